import { View } from 'react-native';
import { Banknote, House, List, Menu, Wallet } from '../components/icons';
import { Text, Touchable } from '../components/ui';
import { useIsOnline } from '../stores/connection';
import { RAISED, radius, space, themedStyles, useColors } from '../theme';

const ICONS = { Home: House, Wallets: Wallet, Transactions: List, More: Menu };

function Slot({ name, isCurrent, children, style, ...props }) {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={name}
            accessibilityState={{ selected: isCurrent }}
            style={[styles.slot, style]}
            {...props}
        >
            {children}
            <Text
                variant="tiny"
                tone={isCurrent ? 'good' : 'quiet'}
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.label}
            >
                {name}
            </Text>
        </Touchable>
    );
}

export function TabBar({ state, navigation, insets }) {
    const styles = useStyles();
    const colors = useColors();
    const isOnline = useIsOnline();
    const tabs = state.routes.map(({ name }, place) => {
        const Icon = ICONS[name];
        const isCurrent = place === state.index;
        return (
            <Slot
                key={name}
                name={name}
                isCurrent={isCurrent}
                onPress={() => navigation.navigate(name)}
            >
                <View style={[styles.marker, isCurrent && styles.current]} />
                <Icon size={24} color={isCurrent ? colors.mark : colors.quiet} />
            </Slot>
        );
    });
    return (
        <View
            role="navigation"
            style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
        >
            {tabs.slice(0, 2)}
            <Slot
                name="Sell"
                disabled={!isOnline}
                style={styles.middle}
                onPress={() => navigation.navigate('Sell')}
            >
                <View style={styles.raised}>
                    <Banknote size={26} color={colors.onFill} />
                </View>
            </Slot>
            {tabs.slice(2)}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    slot: { flex: 1, alignItems: 'center', gap: space.xs, minWidth: 66, paddingTop: 6 },
    label: { maxWidth: 80, letterSpacing: -0.2 },
    middle: { minWidth: 56, marginTop: -24 },
    marker: { width: 28, height: 3, borderRadius: radius.round },
    current: { backgroundColor: colors.mark },
    raised: {
        ...RAISED,
        alignItems: 'center',
        justifyContent: 'center',
        width: 54,
        height: 54,
        borderRadius: radius.round,
        backgroundColor: colors.fill,
    },
}));
