import { useNavigation } from '@react-navigation/native';
import { HandCoins, ReceiptText } from '../../components/icons';
import { Button, Empty, Inline, Row, RowGroup, Stack, Text } from '../../components/ui';
import { useIsOnline } from '../../stores/connection';
import { byHolding, isHeld, isSpeck } from '../market/offered';
import { TransactionRow } from '../transactions/TransactionRow';
import { Holdings } from './Balances';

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

export function Activity({ overview, isHidden }) {
    const { navigate } = useNavigation();
    const isOnline = useIsOnline();
    const { transactions, pending, wallets, waitingRequests } = overview;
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
