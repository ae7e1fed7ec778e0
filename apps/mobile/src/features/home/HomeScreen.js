import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useOverview } from '../../api/queries';
import { HandCoins, ReceiptText } from '../../components/icons';
import { OverviewAge } from '../../components/LastUpdated';
import {
    Button,
    Card,
    Empty,
    Inline,
    Loaded,
    Notice,
    Row,
    RowGroup,
    Screen,
    Stack,
    Text,
} from '../../components/ui';
import { useIsOnline } from '../../stores/connection';
import { usePreferences } from '../../stores/preferences';
import { CheckingNotice } from '../confirm/CheckingNotice';
import { byHolding, findWallet, isHeld, isSpeck } from '../market/offered';
import { BellButton } from '../notifications/BellButton';
import { Arrival } from '../receive/Arrival';
import { arrivalsIn } from '../receive/latestDeposits';
import { saleOfDeposit } from '../transactions/nextSale';
import { TransactionRow } from '../transactions/TransactionRow';
import { Balances, Holdings } from './Balances';
import { QuickActions } from './QuickActions';

const RECENT_ROWS = 5;

function Section({ title, action, children }) {
    return (
        <Stack gap="sm">
            <Inline spread>
                <Text role="heading" variant="heading">
                    {title}
                </Text>
                {action}
            </Inline>
            {children}
        </Stack>
    );
}

/** The latest deposit, while it waits to be sold. */
function Landed({ overview }) {
    const deposit = arrivalsIn(overview, { forMs: 86_400_000 }).find((each) =>
        saleOfDeposit(each, overview),
    );
    return deposit ? (
        <Card>
            <Arrival
                transaction={deposit}
                wallet={findWallet(overview.wallets, deposit.assetCode)}
            />
        </Card>
    ) : null;
}

function Summary({ overview }) {
    const { navigate } = useNavigation();
    const isOnline = useIsOnline();
    const isHidden = usePreferences(({ hidesBalances }) => hidesBalances);
    const { user, transactions, pending, wallets, waitingRequests } = overview;
    const held = wallets.filter((wallet) => isHeld(wallet) && !isSpeck(wallet)).sort(byHolding);
    const settled = transactions.slice(0, RECENT_ROWS).filter(({ status }) => status !== 'pending');
    const rows = (listed, opens) => (
        <RowGroup>
            {listed.map((transaction) => (
                <TransactionRow key={transaction.id} {...{ transaction, opens, isHidden }} />
            ))}
        </RowGroup>
    );
    return (
        <>
            {user.frozen && (
                <Notice
                    title="Payments are on hold"
                    actions={[['Message support', () => navigate('Support')]]}
                >
                    You can still receive money.
                </Notice>
            )}
            <Balances overview={overview} isHidden={isHidden} />
            {!isHidden && <Landed overview={overview} />}
            <QuickActions />
            {waitingRequests > 0 && (
                <RowGroup>
                    <Row
                        icon={HandCoins}
                        tone="waiting"
                        title={
                            waitingRequests === 1
                                ? '1 request to pay'
                                : `${waitingRequests} requests to pay`
                        }
                        onPress={() => navigate('Requests', { box: 'received' })}
                    />
                </RowGroup>
            )}
            {pending.length > 0 && (
                <Section title="In progress">
                    {rows(pending.slice(0, RECENT_ROWS), 'Result')}
                </Section>
            )}
            {held.length > 0 && (
                <Section title="Your coins">
                    <Holdings wallets={held} isHidden={isHidden} />
                </Section>
            )}
            {settled.length > 0 && (
                <Section
                    title="Recent"
                    action={
                        <Button
                            kind="link"
                            label="See all"
                            onPress={() => navigate('Transactions')}
                        />
                    }
                >
                    {rows(settled)}
                </Section>
            )}
            {transactions.length === 0 && (
                <Empty
                    icon={ReceiptText}
                    title="No transactions yet"
                    action={isOnline && 'Buy crypto'}
                    onAction={() => navigate('Buy')}
                >
                    Buy some crypto, or receive it from another wallet.
                </Empty>
            )}
        </>
    );
}

export function HomeScreen() {
    const client = useQueryClient();
    const query = useOverview();
    const name = query.data?.user.fullName.split(' ')[0];
    return (
        <Screen
            tab
            title={name ? `Hi, ${name}` : 'Home'}
            action={<BellButton />}
            onRefresh={() => client.invalidateQueries()}
        >
            <CheckingNotice dismissible />
            <OverviewAge />
            <Loaded query={query}>{(overview) => <Summary overview={overview} />}</Loaded>
        </Screen>
    );
}
