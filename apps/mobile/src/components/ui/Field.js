import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useAnnouncement } from '../../platform/announce';
import { MAX_FONT_SCALE, radius, space, themedStyles, type, useColors } from '../../theme';
import { ChevronDown, Eye, EyeOff } from '../icons';
import { IconButton } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function FieldNote({ error, hint }) {
    useAnnouncement(error);
    if (!error && !hint) return null;
    return (
        <Text variant="small" tone={error ? 'bad' : 'quiet'} role={error ? 'alert' : undefined}>
            {error || hint}
        </Text>
    );
}

/** A control with its label above it, and its error or hint below. */
export function Labelled({ label, error, hint, children, ...props }) {
    return (
        <Stack gap="xs" {...props}>
            {label && (
                <Text variant="label" tone="quiet">
                    {label}
                </Text>
            )}
            {children}
            <FieldNote error={error} hint={hint} />
        </Stack>
    );
}

export function Field({ label, error, hint, prefix, end, secret, large, style, ...input }) {
    const styles = useStyles();
    const colors = useColors();
    const [isFocused, setFocused] = useState(false);
    const [isShown, setShown] = useState(false);
    return (
        <Labelled label={label} error={error} hint={hint} style={style}>
            <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.wrong]}>
                {prefix && (
                    <Text variant="heading" tone="quiet" style={styles.prefix}>
                        {prefix}
                    </Text>
                )}
                <TextInput
                    aria-label={label}
                    autoCapitalize="none"
                    autoCorrect={false}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    placeholderTextColor={colors.quiet}
                    secureTextEntry={secret && !isShown}
                    style={[styles.input, large && styles.large, input.multiline && styles.tall]}
                    {...input}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                />
                {end}
                {secret && (
                    <IconButton
                        label={isShown ? 'Hide' : 'Show'}
                        icon={isShown ? EyeOff : Eye}
                        onPress={() => setShown(!isShown)}
                    />
                )}
            </View>
        </Labelled>
    );
}

/** A field that opens a chooser. */
export function ChoiceField({ label, value, placeholder, error, hint, onPress }) {
    const styles = useStyles();
    return (
        <Labelled label={label} error={error} hint={hint}>
            <Touchable
                aria-label={`${label}: ${value ?? placeholder}`}
                onPress={onPress}
                style={[styles.box, Boolean(error) && styles.wrong]}
            >
                <Text tone={value ? 'text' : 'quiet'} style={styles.choice}>
                    {value ?? placeholder}
                </Text>
                <ChevronDown size={18} color={useColors().quiet} />
            </Touchable>
        </Labelled>
    );
}

const useStyles = themedStyles((colors) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        minHeight: 52,
        paddingHorizontal: 14,
        borderRadius: radius.sm,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.mark, boxShadow: `0 0 0 1px ${colors.mark}` },
    wrong: { borderColor: colors.tones.bad.ink },
    prefix: { flexShrink: 0 },
    input: {
        flex: 1,
        minWidth: 0,
        paddingVertical: 14,
        color: colors.text,
        fontFamily: type.body.fontFamily,
        fontSize: 16,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    large: { fontFamily: type.heading.fontFamily, fontSize: 18, fontVariant: ['tabular-nums'] },
    tall: { maxHeight: 120, paddingVertical: space.sm },
    choice: { flex: 1, paddingVertical: space.sm },
}));
