import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of `[value, label]` options, of which one is chosen. It scrolls out to the screen's edges. */
export function Chips({ label, options, value, onChange }) {
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
        >
            <View role="radiogroup" aria-label={label} style={styles.chips}>
                {options.map(([option, name]) => (
                    <Touchable
                        key={name}
                        role="radio"
                        aria-checked={option === value}
                        onPress={() => onChange(option)}
                    >
                        <View style={[styles.chip, option === value && styles.chosen]}>
                            <Text variant="label" tone={option === value ? 'onFill' : 'text'}>
                                {name}
                            </Text>
                        </View>
                    </Touchable>
                ))}
            </View>
        </ScrollView>
    );
}

const useStyles = themedStyles((colors) => ({
    scroller: { flexGrow: 0, marginHorizontal: -space.xl, marginVertical: -space.xs },
    chips: { flexDirection: 'row', gap: 5, paddingHorizontal: space.xl },
    chip: {
        alignItems: 'center',
        paddingHorizontal: 11,
        paddingVertical: space.sm,
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    chosen: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
