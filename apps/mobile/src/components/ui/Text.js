import { Text as PlainText, StyleSheet } from 'react-native';
import { type, useColors } from '../../theme';

/** `tone` is 'text', 'quiet', 'onFill' or one of the theme's tones. `figures` lines digits up. */
export function Text({ variant = 'body', tone = 'text', center, figures, style, ...props }) {
    const colors = useColors();
    const color = colors.tones[tone]?.ink ?? colors[tone];
    return (
        <PlainText
            maxFontSizeMultiplier={2}
            style={[
                styles[variant],
                styles.text,
                { color },
                center && styles.center,
                figures && styles.figures,
                props.selectable && !figures && styles.literal,
                style,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    ...type,
    // Inter would draw the x of an address such as 0x12 as a multiplication sign.
    literal: { fontVariant: ['no-contextual'] },
    text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
    center: { textAlign: 'center' },
    figures: { fontVariant: ['tabular-nums'] },
});
