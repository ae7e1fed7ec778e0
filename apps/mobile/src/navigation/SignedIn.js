import { useQueryClient } from '@tanstack/react-query';
import { BankAccountsScreen } from '../features/banks/BankAccountsScreen';
import { BillsScreen } from '../features/bills/BillsScreen';
import { IntentProvider } from '../features/confirm/IntentProvider';
import { ChangePasswordScreen } from '../features/more/ChangePasswordScreen';
import { ChangePinScreen } from '../features/more/ChangePinScreen';
import { CloseAccountScreen } from '../features/more/CloseAccountScreen';
import { DevicesScreen } from '../features/more/DevicesScreen';
import { ForgotPinScreen } from '../features/more/ForgotPinScreen';
import { LimitsScreen } from '../features/more/LimitsScreen';
import { ProfileScreen } from '../features/more/ProfileScreen';
import { RaiseLimitScreen } from '../features/more/RaiseLimitScreen';
import { SecurityScreen } from '../features/more/SecurityScreen';
import { ArrivalBanner } from '../features/notifications/ArrivalBanner';
import { NotificationsScreen } from '../features/notifications/NotificationsScreen';
import { ReceiveScreen } from '../features/receive/ReceiveScreen';
import { NewRequestScreen } from '../features/requests/NewRequestScreen';
import { RequestScreen } from '../features/requests/RequestScreen';
import { RequestsScreen } from '../features/requests/RequestsScreen';
import { SendScreen } from '../features/send/SendScreen';
import { WithdrawScreen } from '../features/send/WithdrawScreen';
import { SupportScreen } from '../features/support/SupportScreen';
import { TicketScreen } from '../features/support/TicketScreen';
import { BuyScreen } from '../features/trade/BuyScreen';
import { CalculatorScreen } from '../features/trade/CalculatorScreen';
import { SellScreen } from '../features/trade/SellScreen';
import { ResultScreen } from '../features/transactions/ResultScreen';
import { StatementScreen } from '../features/transactions/StatementScreen';
import { TransactionScreen } from '../features/transactions/TransactionScreen';
import { FundScreen } from '../features/wallets/FundScreen';
import { hideFromAppSwitcher } from '../platform/appSwitcher';
import { UserData } from '../providers/UserData';
import { rootNavigation } from '../stores/rootNavigation';
import { AppStack } from './AppStack';
import { Tabs } from './Tabs';

const SCREENS = {
    Tabs: () => Tabs,
    BankAccounts: () => BankAccountsScreen,
    Bills: () => BillsScreen,
    Buy: () => BuyScreen,
    Calculator: () => CalculatorScreen,
    ChangePassword: () => ChangePasswordScreen,
    ChangePin: () => ChangePinScreen,
    CloseAccount: () => CloseAccountScreen,
    Devices: () => DevicesScreen,
    ForgotPin: () => ForgotPinScreen,
    Fund: () => FundScreen,
    Limits: () => LimitsScreen,
    NewRequest: () => NewRequestScreen,
    Notifications: () => NotificationsScreen,
    Profile: () => ProfileScreen,
    RaiseLimit: () => RaiseLimitScreen,
    Receive: () => ReceiveScreen,
    Request: () => RequestScreen,
    Requests: () => RequestsScreen,
    Result: () => ResultScreen,
    Security: () => SecurityScreen,
    Sell: () => SellScreen,
    Send: () => SendScreen,
    Statement: () => StatementScreen,
    Support: () => SupportScreen,
    Ticket: () => TicketScreen,
    Transaction: () => TransactionScreen,
    Withdraw: () => WithdrawScreen,
};

/** People send pictures of these as proof, or to be paid. */
const FOR_SHARING = ['Fund', 'Receive', 'Request', 'Result', 'Transaction'];
/** A new screen is drawn first. */
const CATCH_UP_AFTER_MS = 200;

const guardScreen = () =>
    hideFromAppSwitcher({
        isForSharing: FOR_SHARING.includes(rootNavigation.getCurrentRoute().name),
    });

function Screens({ userId }) {
    const client = useQueryClient();
    // Screens stay mounted under the one in front, so moving about is when they catch up.
    const refreshStale = () =>
        client.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    function onMove() {
        guardScreen();
        setTimeout(refreshStale, CATCH_UP_AFTER_MS);
    }
    return (
        <IntentProvider userId={userId}>
            <AppStack
                ref={rootNavigation}
                screens={SCREENS}
                onReady={guardScreen}
                onStateChange={onMove}
            >
                <ArrivalBanner />
            </AppStack>
        </IntentProvider>
    );
}

export function SignedIn({ userId }) {
    return (
        <UserData userId={userId}>
            <Screens userId={userId} />
        </UserData>
    );
}
