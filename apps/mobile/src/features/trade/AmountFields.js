import { formatNaira, formatRate } from '@crypto-naira/shared/format';
import { midRate, tradeRate } from '@crypto-naira/shared/pricing';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { ArrowDown } from '../../components/icons';
import { Facts, FieldNote, Inline, Stack, Text, useFittedText } from '../../components/ui';
import { radius, space, themedStyles, type, useColors } from '../../theme';

/** A screen's padding and a card's, and the unit beside the figures. */
const BESIDE_FIGURES = 150;

function AmountBox({ label, unit, isCrypto, error, hint, action, ...input }) {
    const styles = useStyles();
    const colors = useColors();
    const [isFocused, setFocused] = useState(false);
    const fitted = useFittedText(input.value, 'hero', BESIDE_FIGURES);
    return (
        <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.wrong]}>
            <Text variant="label" tone="quiet">
                {label}
            </Text>
            <Inline gap="xs">
                {!isCrypto && (
                    <Text
                        variant="hero"
                        maxFontSizeMultiplier={1}
                        {...fitted}
                        style={[styles.unit, fitted.style]}
                    >
                        ₦
                    </Text>
                )}
                <TextInput
                    aria-label={isCrypto ? `${label} (${unit})` : label}
                    autoCorrect={false}
                    maxFontSizeMultiplier={1}
                    placeholderTextColor={colors.quiet}
                    {...input}
                    style={[
                        styles.figures,
                        fitted.style && {
                            fontSize: Math.min(fitted.style.fontSize, type.hero.fontSize),
                        },
                    ]}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                />
                {isCrypto && (
                    <Text
                        variant="heading"
                        tone="quiet"
                        maxFontSizeMultiplier={1.3}
                        style={styles.unit}
                    >
                        {unit}
                    </Text>
                )}
            </Inline>
            {Boolean(error || hint) && (
                <Inline spread>
                    <FieldNote error={error} hint={hint} />
                    {action && <View style={styles.action}>{action}</View>}
                </Inline>
            )}
        </View>
    );
}

/** What is given, over what is got. `more` are props of the first. */
export function AmountFields({
    side,
    assetCode,
    amounts,
    trade,
    proceedsLabel = 'Your bank receives',
    ...more
}) {
    const styles = useStyles();
    const [gives, gets] = side === 'sell' ? ['You sell', proceedsLabel] : ['You pay', 'You get'];
    const box = (label, isCrypto, props) => (
        <AmountBox
            label={label}
            unit={assetCode}
            isCrypto={isCrypto}
            {...props}
            {...amounts.fieldProps(isCrypto, trade)}
        />
    );
    return (
        <View>
            {box(gives, side === 'sell', more)}
            <View aria-hidden style={styles.arrow}>
                <ArrowDown size={16} color={useColors().mark} />
            </View>
            {box(gets, side === 'buy')}
        </View>
    );
}

export function Breakdown({ side, assetCode, price, trade, more = [] }) {
    const styles = useStyles();
    if (!price) return null;
    const facts = [
        [`Our rate for 1 ${assetCode}`, formatRate(trade?.rateNgn ?? tradeRate(price, side))],
        ['Market rate', formatRate(trade?.midNgn ?? midRate(price))],
        ['Fee', trade ? formatNaira(trade.feeKobo) : '0.5%, at least ₦50'],
        ...more,
    ];
    return (
        <Stack gap="xs" style={styles.breakdown}>
            <Facts facts={facts} />
        </Stack>
    );
}

const useStyles = themedStyles((colors) => ({
    box: {
        paddingHorizontal: space.lg,
        paddingVertical: 14,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.mark, boxShadow: `0 0 0 1px ${colors.mark}` },
    wrong: { borderColor: colors.tones.bad.ink },
    figures: {
        flex: 1,
        minWidth: 0,
        height: 48,
        padding: 0,
        color: colors.text,
        fontFamily: type.hero.fontFamily,
        fontSize: type.hero.fontSize,
        letterSpacing: type.hero.letterSpacing,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    unit: { flexShrink: 0 },
    action: { marginVertical: -space.md },
    arrow: {
        zIndex: 1,
        alignSelf: 'center',
        marginVertical: -space.md,
        padding: 7,
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    breakdown: { paddingHorizontal: space.xs },
}));
