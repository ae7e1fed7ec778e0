import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../platform/announce';
import { radius, space, useColors } from '../../theme';
import { CircleAlert, CircleCheck, Clock, Info } from '../icons';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { bad: CircleAlert, waiting: Clock, good: CircleCheck };

/** A message on a tinted card. `actions` are `[label, onPress]` pairs. */
export function Notice({ tone = 'bad', icon, title, actions = [], children }) {
    const { ink, tint } = useColors().tones[tone];
    const Icon = icon ?? ICONS[tone] ?? Info;
    useAnnouncement([title, Children.toArray(children).join('')].filter(Boolean).join('. '));
    return (
        <View role="alert" style={[styles.notice, { backgroundColor: tint }]}>
            <Icon size={18} color={ink} />
            <Stack gap="xs" fill>
                {title && (
                    <Text variant="strong" tone={tone} style={styles.title}>
                        {title}
                    </Text>
                )}
                <Text variant="label" tone={tone}>
                    {children}
                </Text>
                {actions.length > 0 && (
                    <Inline gap="lg" spread style={styles.actions}>
                        {actions.map(([label, onPress]) => (
                            <Touchable key={label} onPress={onPress} style={styles.action}>
                                <Text variant="strong" tone={tone} style={styles.link}>
                                    {label}
                                </Text>
                            </Touchable>
                        ))}
                    </Inline>
                )}
            </Stack>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.md },
    title: { marginTop: -2 },
    actions: { justifyContent: 'flex-start', marginTop: -space.xs, marginBottom: -space.sm },
    action: { maxWidth: '100%' },
    link: { textDecorationLine: 'underline' },
});
