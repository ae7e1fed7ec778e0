import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '../features/home/HomeScreen';
import { MoreScreen } from '../features/more/MoreScreen';
import { TransactionsScreen } from '../features/transactions/TransactionsScreen';
import { WalletsScreen } from '../features/wallets/WalletsScreen';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

export function Tabs() {
    return (
        <Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            <Screen name="Home" getComponent={() => HomeScreen} />
            <Screen name="Wallets" getComponent={() => WalletsScreen} />
            <Screen name="Transactions" getComponent={() => TransactionsScreen} />
            <Screen name="More" getComponent={() => MoreScreen} />
        </Navigator>
    );
}
