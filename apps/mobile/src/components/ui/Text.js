import { StyleSheet, Text as PlainText } from 'react-native';
import { MAX_FONT_SCALE, type, useColors } from '../../theme';

/** `tone` is 'text', 'quiet', 'onFill' or one of the theme's tones. `figures` lines digits up. */
export function Text({ variant = 'body', tone = 'text', center, figures, style, ...props }) {
    const colors = useColors();
    const color = colors.tones[tone]?.ink ?? colors[tone];
    return (
        <PlainText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
                styles[variant],
                styles.text,
                { color },
                center && styles.center,
                figures && styles.figures,
                style,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    ...type,
    text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
    center: { textAlign: 'center' },
    figures: { fontVariant: ['tabular-nums'] },
});
