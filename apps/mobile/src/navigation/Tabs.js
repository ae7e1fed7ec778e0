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
            <Screen name="Home" component={HomeScreen} />
            <Screen name="Wallets" component={WalletsScreen} />
            <Screen name="Transactions" component={TransactionsScreen} />
            <Screen name="More" component={MoreScreen} />
        </Navigator>
    );
}
