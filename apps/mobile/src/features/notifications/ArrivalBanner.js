import { useEffect, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { X } from '../../components/icons';
import { Button, IconButton, Text, Touchable } from '../../components/ui';
import { useAnnouncement } from '../../platform/announce';
import { rootNavigation } from '../../stores/rootNavigation';
import { RAISED, radius, space, themedStyles } from '../../theme';
import { useIntent } from '../confirm/IntentProvider';
import { subjectOf, useInbox } from './inbox';
import { useNews } from './useNews';

const SHOWN_MS = 6000;
/** Under the header, so that it never covers Back. */
const BELOW_HEADER = 60;

const useOpenId = () =>
    useSyncExternalStore(
        (onChange) => rootNavigation.addListener('state', onChange),
        () => rootNavigation.isReady() && rootNavigation.getCurrentRoute().params?.id,
    );

/** Shows each notification as it arrives. One about what is on screen is only marked as read. */
export function ArrivalBanner() {
    const styles = useStyles();
    const { open, sellNowFor, markRead } = useInbox();
    const [message, setMessage] = useState(null);
    useNews(setMessage);
    // The notice of a payment can come before its reply does.
    const { isSending } = useIntent();
    const openId = useOpenId();
    const isSeen = Boolean(message && openId) && subjectOf(message)[1]?.id === openId;

    useEffect(() => {
        if (!message || isSending) return;
        if (isSeen) markRead([message.id]);
        const timer = setTimeout(setMessage, isSeen ? 0 : SHOWN_MS, null);
        return () => clearTimeout(timer);
    }, [message, isSeen, isSending, markRead]);

    if (!message || isSeen || isSending) return null;
    const leaving = (act) => () => {
        setMessage(null);
        act?.(message);
    };
    const sellNow = sellNowFor(message);
    return (
        <View role="status" aria-live="polite" style={styles.banner}>
            <Touchable style={styles.words} onPress={leaving(open)}>
                <Words {...message} />
            </Touchable>
            {sellNow && <Button kind="link" label="Sell now" onPress={leaving(sellNow)} />}
            <IconButton label="Dismiss" icon={X} onPress={leaving()} />
        </View>
    );
}

function Words({ title, body }) {
    useAnnouncement(`${title}. ${body}`);
    return (
        <>
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="quiet" numberOfLines={2}>
                {body}
            </Text>
        </>
    );
}

const useStyles = themedStyles((colors) => ({
    banner: {
        ...RAISED,
        position: 'absolute',
        top: BELOW_HEADER,
        left: space.md,
        right: space.md,
        flexDirection: 'row',
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    words: { flex: 1, paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
}));
