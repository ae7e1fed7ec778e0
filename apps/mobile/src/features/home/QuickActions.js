import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
    Banknote,
    Calculator,
    HandCoins,
    LifeBuoy,
    Plus,
    QrCode,
    Send,
    Zap,
} from '../../components/icons';
import { Text, Tile, Touchable } from '../../components/ui';
import { useIsOnline } from '../../stores/connection';
import { space } from '../../theme';

const ACTIONS = [
    { route: 'Sell', icon: Banknote, tone: 'good', movesMoney: true },
    { route: 'Buy', icon: Plus, tone: 'good', movesMoney: true },
    { route: 'Receive', icon: QrCode, tone: 'good' },
    { route: 'Send', icon: Send, tone: 'info', movesMoney: true },
    { route: 'Requests', label: 'Request', icon: HandCoins, tone: 'info', movesMoney: true },
    { route: 'Bills', icon: Zap, tone: 'waiting', movesMoney: true },
    { route: 'Calculator', icon: Calculator, tone: 'waiting' },
    { route: 'Support', icon: LifeBuoy, tone: 'info' },
];

export function QuickActions() {
    const { navigate } = useNavigation();
    const isOnline = useIsOnline();
    return (
        <View style={styles.grid}>
            {ACTIONS.map(({ route, label = route, icon, tone, movesMoney }) => (
                <Touchable
                    key={route}
                    disabled={movesMoney && !isOnline}
                    style={styles.action}
                    onPress={() => navigate(route)}
                >
                    <Tile icon={icon} tone={tone} size={44} />
                    <Text variant="tiny" center>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginHorizontal: -space.sm },
    action: { flexGrow: 1, minWidth: '25%', alignItems: 'center', gap: space.xs },
});
