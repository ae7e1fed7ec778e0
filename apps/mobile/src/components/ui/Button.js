import { ActivityIndicator } from 'react-native';
import { MIN_TOUCH, radius, space, themedStyles, useColors } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TEXT_TONES = { primary: 'onFill', secondary: 'text', link: 'good', danger: 'bad' };

export function Button({
    label,
    kind = 'primary',
    icon: Icon,
    busy,
    disabled,
    grow,
    small,
    ...props
}) {
    const styles = useStyles();
    const colors = useColors();
    const tone = TEXT_TONES[kind];
    const color = colors.tones[tone]?.ink ?? colors[tone];
    return (
        <Touchable
            aria-label={label}
            aria-busy={Boolean(busy)}
            disabled={disabled || busy}
            style={[
                styles.button,
                kind !== 'link' && styles.box,
                styles[kind],
                grow && styles.grow,
                small && styles.small,
            ]}
            {...props}
        >
            {busy ? (
                <ActivityIndicator aria-hidden color={color} />
            ) : (
                Icon && <Icon size={18} color={color} />
            )}
            <Text variant="strong" tone={tone} center>
                {label}
            </Text>
        </Touchable>
    );
}

export function IconButton({ label, icon: Icon, main, children, ...props }) {
    const styles = useStyles();
    const colors = useColors();
    return (
        <Touchable aria-label={label} style={[styles.button, main && styles.round]} {...props}>
            <Icon size={22} color={main ? colors.onFill : colors.text} />
            {children}
        </Touchable>
    );
}

const useStyles = themedStyles((colors) => ({
    button: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    box: {
        minHeight: 52,
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
        borderRadius: radius.md,
    },
    primary: { backgroundColor: colors.fill },
    secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
    danger: { backgroundColor: colors.tones.bad.tint },
    small: { minHeight: MIN_TOUCH },
    round: { borderRadius: radius.round, backgroundColor: colors.fill },
    grow: { flexGrow: 1 },
}));
