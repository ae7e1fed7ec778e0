import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { X } from '../../components/icons';
import { IconButton, Text, Touchable } from '../../components/ui';
import { RAISED, radius, space, themedStyles } from '../../theme';
import { useInbox } from './inbox';
import { createLocalNotifier } from './localNotifier';

const SHOWN_MS = 4000;

/** Shows each notification as it arrives, and refreshes whatever it may have changed. */
export function ArrivalBanner() {
    const styles = useStyles();
    const client = useQueryClient();
    const inbox = useInbox();
    const [message, setMessage] = useState(null);

    useEffect(() => {
        const notifier = createLocalNotifier();
        notifier.onMessage((arrived) => {
            setMessage(arrived);
            client.invalidateQueries();
        });
        return notifier.register();
    }, [client]);

    useEffect(() => {
        const timer = message && setTimeout(setMessage, SHOWN_MS, null);
        return () => clearTimeout(timer);
    }, [message]);

    if (!message) return null;
    function open() {
        setMessage(null);
        inbox.open(message);
    }
    return (
        <View role="status" aria-live="polite" style={styles.banner}>
            <Touchable style={styles.words} onPress={open}>
                <Text variant="strong">{message.title}</Text>
                <Text variant="small" tone="quiet" numberOfLines={1}>
                    {message.body}
                </Text>
            </Touchable>
            <IconButton label="Dismiss" icon={X} onPress={() => setMessage(null)} />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    banner: {
        ...RAISED,
        position: 'absolute',
        top: space.xs,
        left: space.md,
        right: space.md,
        flexDirection: 'row',
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    words: { flex: 1, paddingVertical: space.sm, paddingLeft: space.lg },
}));
