import { ScrollView, StyleSheet } from 'react-native';
import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { Avatar, Inline, Labelled, Text, Touchable } from '../../components/ui';
import { space } from '../../theme';

/** Those who were paid lately, to pay again in one tap. `nameOf(payee)` gives its two lines. */
export function Payees({ which, first = [], nameOf, onChoose }) {
    const payees = [...first, ...(useGet(keys.payees, '/payees').data?.payees.filter(which) ?? [])];
    if (payees.length === 0) return null;
    return (
        <Labelled label="Recent">
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                style={styles.scroller}
            >
                <Inline role="toolbar" aria-label="Recent" style={styles.payees}>
                    {payees.map((payee, place) => {
                        const [name, detail] = nameOf(payee);
                        return (
                            <Touchable
                                key={place}
                                aria-label={`${name}, ${detail}`}
                                style={styles.payee}
                                onPress={() => onChoose(payee)}
                            >
                                <Avatar name={name} />
                                <Text variant="tiny" numberOfLines={1}>
                                    {name}
                                </Text>
                                <Text variant="tiny" tone="quiet" numberOfLines={1}>
                                    {detail}
                                </Text>
                            </Touchable>
                        );
                    })}
                </Inline>
            </ScrollView>
        </Labelled>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, marginHorizontal: -space.xl },
    payees: { paddingHorizontal: space.xl },
    payee: { alignItems: 'center', minWidth: 72, maxWidth: 124, gap: 2 },
});
