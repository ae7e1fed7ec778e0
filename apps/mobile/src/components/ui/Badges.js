import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../theme';
import { Text } from './Text';

export function Pill({ label, tone = 'neutral' }) {
    return (
        <View style={[styles.pill, { backgroundColor: useColors().tones[tone].tint }]}>
            <Text variant="tiny" tone={tone}>
                {label}
            </Text>
        </View>
    );
}

/** An icon, or a few `letters`, on a soft tile. */
export function Tile({ icon: Icon, letters, tone = 'good', size = 40 }) {
    const { ink, tint } = useColors().tones[tone];
    const shape = { width: size, height: size, borderRadius: size / 2.8, backgroundColor: tint };
    return (
        <View aria-hidden style={[styles.tile, shape]}>
            {Icon ? (
                <Icon size={size / 2} color={ink} />
            ) : (
                <Text variant="heading" tone={tone} allowFontScaling={false}>
                    {letters}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pill: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.round },
    tile: { alignItems: 'center', justifyContent: 'center' },
});
