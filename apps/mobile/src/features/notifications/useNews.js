import { useQueryClient } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import { keys } from '../../api/keys';
import { useOverview } from '../../api/queries';
import { createLocalNotifier } from './localNotifier';

/** Refreshes every screen when the notifier has news, and calls `onNotice` with each notification. */
export function useNews(onNotice) {
    const client = useQueryClient();
    const { data, isFetchedAfterMount } = useOverview({ select: ({ user }) => user.id });
    const isReady = Boolean(data) && isFetchedAfterMount;
    useEffect(() => {
        if (!isReady) return;
        const notifier = createLocalNotifier(client.getQueryData(keys.overview).cursor);
        const refresh = debounce(() => client.invalidateQueries(), 30);
        notifier.onMessage((message) => {
            if (message.title) onNotice(message);
            refresh();
        });
        return notifier.register();
    }, [client, isReady, onNotice]);
}
