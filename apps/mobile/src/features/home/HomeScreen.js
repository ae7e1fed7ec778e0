import { formatCrypto, formatNaira } from '@crypto-naira/shared/format';
import { useNavigation } from '@react-navigation/native';
import { keys } from '../../api/keys';
import { useGet, useMe, useWallets } from '../../api/queries';
import { ReceiptText } from '../../components/icons';
import { LastUpdated } from '../../components/LastUpdated';
import {
    Button,
    Card,
    Divider,
    Empty,
    Inline,
    Loaded,
    Notice,
    RowGroup,
    Screen,
    Stack,
    Text,
} from '../../components/ui';
import { useIsOnline } from '../../stores/connection';
import { CheckingNotice } from '../confirm/CheckingNotice';
import { isHeld, isPriced } from '../market/offered';
import { BellButton } from '../notifications/BellButton';
import { TransactionRow } from '../transactions/TransactionRow';
import { QuickActions } from './QuickActions';

function Amount({ label, kobo, variant }) {
    return (
        <Stack gap="xs">
            <Text variant="label" tone="quiet">
                {label}
            </Text>
            <Text
                aria-label={`${label} ${formatNaira(kobo)}`}
                role="heading"
                variant={variant}
                figures
            >
                {formatNaira(kobo)}
            </Text>
        </Stack>
    );
}

function Uncounted() {
    const { data } = useWallets({ refetchInterval: false });
    const unpriced = data?.wallets.filter((wallet) => isHeld(wallet) && !isPriced(wallet)) ?? [];
    return unpriced.map(({ assetCode, balance }) => (
        <Text key={assetCode} variant="small" tone="quiet">
            Plus {formatCrypto(balance, assetCode)}, which has no price yet
        </Text>
    ));
}

function Section({ title, action, transactions, opens }) {
    if (transactions.length === 0) return null;
    return (
        <Stack gap="sm">
            <Inline spread>
                <Text role="heading" variant="heading">
                    {title}
                </Text>
                {action}
            </Inline>
            <RowGroup>
                {transactions.map((transaction) => (
                    <TransactionRow key={transaction.id} transaction={transaction} opens={opens} />
                ))}
            </RowGroup>
        </Stack>
    );
}

function Overview({ home: { nairaKobo, cryptoValueKobo, transactions, pending } }) {
    const { navigate } = useNavigation();
    const isOnline = useIsOnline();
    const settled = transactions.filter(({ id }) => !pending.some((each) => each.id === id));
    return (
        <>
            <Card>
                <Amount label="Crypto value" kobo={cryptoValueKobo} variant="display" />
                <Uncounted />
                <Inline spread>
                    <Amount label="Naira balance" kobo={nairaKobo} variant="title" />
                    <Button kind="link" label="Add naira" onPress={() => navigate('Fund')} />
                </Inline>
                <Divider />
                <QuickActions />
            </Card>
            <Section title="In progress" transactions={pending} opens="Result" />
            <Section
                title="Recent"
                transactions={settled}
                action={
                    <Button kind="link" label="See all" onPress={() => navigate('Transactions')} />
                }
            />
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

export function HomeScreen({ navigation }) {
    const me = useMe().data;
    const query = useGet(keys.home, '/home', {
        refetchInterval: ({ state }) => (state.data?.pending.length ? 3000 : 30_000),
    });
    return (
        <Screen
            tab
            title={me ? `Hi, ${me.fullName.split(' ')[0]}` : 'Home'}
            action={<BellButton />}
            onRefresh={query.refetch}
        >
            <CheckingNotice dismissible />
            {me?.frozen && (
                <Notice
                    title="Payments are on hold"
                    actions={[['Message support', () => navigation.navigate('Support')]]}
                >
                    You can still receive money.
                </Notice>
            )}
            <LastUpdated query={query} />
            <Loaded query={query}>{(home) => <Overview home={home} />}</Loaded>
        </Screen>
    );
}
