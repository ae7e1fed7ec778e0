import { ScrollView, View } from 'react-native';
import { MIN_TOUCH, radius, space, themedStyles } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Chip({ name, lead, detail, isChosen }) {
    const styles = useStyles();
    if (!lead) {
        return (
            <View style={[styles.chip, isChosen && styles.chosen]}>
                <Text variant="label" tone={isChosen ? 'onFill' : 'text'}>
                    {name}
                </Text>
            </View>
        );
    }
    return (
        <View style={[styles.chip, styles.pictured, isChosen && styles.ringed]}>
            {lead}
            <View>
                <Text variant="label">{name}</Text>
                {detail && (
                    <Text variant="tiny" tone="quiet" figures>
                        {detail}
                    </Text>
                )}
            </View>
        </View>
    );
}

/** A row of `[value, label, {lead, detail}?]` options, of which one is chosen. It scrolls out to the screen's edges. */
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
                {options.map(([option, name, more]) => (
                    <Touchable
                        key={name}
                        role="radio"
                        aria-label={name}
                        aria-checked={option === value}
                        onPress={() => option !== value && onChange(option)}
                    >
                        <Chip name={name} isChosen={option === value} {...more} />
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
    pictured: {
        flexDirection: 'row',
        gap: space.sm,
        minHeight: MIN_TOUCH,
        paddingLeft: 7,
        paddingRight: 14,
        paddingVertical: space.xs,
    },
    ringed: {
        borderColor: colors.mark,
        backgroundColor: colors.wash,
        boxShadow: `inset 0 0 0 1px ${colors.mark}`,
    },
    chosen: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
