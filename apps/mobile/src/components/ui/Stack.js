import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

export function Stack({ gap = 'md', center, fill, style, ...props }) {
    return (
        <View
            style={[{ gap: space[gap] }, center && styles.center, fill && styles.fill, style]}
            {...props}
        />
    );
}

/** `spread` pushes its children apart, and wraps them when they do not fit. */
export function Inline({ gap = 'sm', spread, wrap, center, style, ...props }) {
    const layout = [
        styles.inline,
        spread && styles.spread,
        center && styles.middle,
        (wrap || spread) && styles.wrap,
    ];
    return (
        <View
            style={[
                ...layout,
                { columnGap: space[gap], rowGap: spread || center ? 0 : space[gap] },
                style,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    center: { alignItems: 'center' },
    fill: { flex: 1, minWidth: 0 },
    inline: { flexDirection: 'row', alignItems: 'center' },
    spread: { justifyContent: 'space-between' },
    middle: { justifyContent: 'center' },
    wrap: { flexWrap: 'wrap' },
});
