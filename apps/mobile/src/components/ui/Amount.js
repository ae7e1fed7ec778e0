import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, type } from '../../theme';
import { Text } from './Text';

/** A tabular figure of Inter Bold is this share of the font's size wide, and a mark about half that. */
const FIGURE = 0.66;
/** A screen's padding and a card's, on both sides. */
const USUAL_INSET = 76;

/** The props that keep `text` on one line of a screen that has `inset` taken up, at any text size. */
export function useFittedText(text, variant, inset = USUAL_INSET) {
    const { width, fontScale } = useWindowDimensions();
    const figures = text.length - text.replace(/[^,. ]/g, '').length / 2;
    const fitting = Math.floor((width - inset) / (figures * FIGURE));
    const usual = type[variant].fontSize;
    if (usual * MAX_FONT_SCALE <= fitting) return {};
    const fontSize = Math.min(usual * fontScale, fitting);
    return { allowFontScaling: false, style: { fontSize, lineHeight: Math.ceil(fontSize * 1.3) } };
}

/** A sum of money. It shrinks sooner than wrap or be cut. */
export function Amount({ variant = 'strong', inset, children, style, ...props }) {
    const fitted = useFittedText(children, variant, inset);
    return (
        <Text
            variant={variant}
            figures
            numberOfLines={1}
            testID="amount"
            {...fitted}
            {...props}
            style={[fitted.style, style]}
        >
            {children}
        </Text>
    );
}
