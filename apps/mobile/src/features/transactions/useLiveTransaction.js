import { FAST_POLL_WINDOW_MS } from '@crypto-naira/shared/transactions';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { elapsedMs, startStopwatch } from '../../platform/stopwatch';

const HOLD_SECONDS = 3;
const SLOW_POLL_MS = 15_000;

/** Polls every 3 seconds for 2 minutes, then slower. Each poll is held, so an answer shows at once. */
function pollWhilePending(client, id) {
    const opened = startStopwatch();
    let timer;
    let isStopped = false;

    async function poll() {
        const asked = startStopwatch();
        const transaction = await api
            .get(`/transactions/${id}`, { wait: HOLD_SECONDS })
            .catch(() => null);
        if (isStopped) return;
        if (transaction) client.setQueryData(keys.transaction(id), transaction);
        const everyMs =
            elapsedMs(opened) < FAST_POLL_WINDOW_MS ? HOLD_SECONDS * 1000 : SLOW_POLL_MS;
        timer = setTimeout(poll, everyMs - elapsedMs(asked));
    }

    poll();
    return () => {
        isStopped = true;
        clearTimeout(timer);
    };
}

/** A transaction that keeps itself current. `known` is a copy from a list, to show meanwhile or offline. */
export function useLiveTransaction(id, known) {
    const client = useQueryClient();
    const query = useGet(keys.transaction(id), `/transactions/${id}`, {
        initialData: known,
        initialDataUpdatedAt: 0,
    });
    const isPending = query.data?.status === 'pending';
    useEffect(
        () => (isPending ? pollWhilePending(client, id) : undefined),
        [isPending, client, id],
    );
    return query;
}
