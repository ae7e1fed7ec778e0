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

/** An icon on a soft tile. */
export function Tile({ icon: Icon, tone = 'good', size = 40 }) {
    const { ink, tint } = useColors().tones[tone];
    const shape = { width: size, height: size, borderRadius: size / 2.8, backgroundColor: tint };
    return (
        <View aria-hidden style={[styles.tile, shape]}>
            <Icon size={size / 2} color={ink} />
        </View>
    );
}

const AVATAR_TONES = ['info', 'waiting', 'neutral'];

/** A name's initials. The same name always has the same colour. */
export function Avatar({ name, size = 40 }) {
    const words = name.normalize('NFC').split(/\s+/, 2);
    const letters = words.map(([first = '']) => first.toUpperCase()).join('');
    const tone = AVATAR_TONES[(name.codePointAt(0) + name.length) % AVATAR_TONES.length];
    const shape = {
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: useColors().tones[tone].tint,
    };
    return (
        <View aria-hidden style={[styles.tile, shape]}>
            <Text
                variant="strong"
                tone={tone}
                allowFontScaling={false}
                style={{ fontSize: size * 0.38 }}
            >
                {letters}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.round },
    tile: { alignItems: 'center', justifyContent: 'center' },
});
