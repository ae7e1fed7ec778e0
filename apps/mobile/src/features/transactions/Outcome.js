import { formatNaira, formatPowerToken, formatShortCrypto } from '@crypto-naira/shared/format';
import { formatDebit, reversalTitle } from '@crypto-naira/shared/transactions';
import { useOverview } from '../../api/queries';
import { CopyButton } from '../../components/CopyButton';
import { CircleAlert, CircleCheck, Clock, RotateCcw } from '../../components/icons';
import { Amount, Card, Notice, Pill, Stack, Text, Tile } from '../../components/ui';
import { describeAccount } from '../banks/accounts';
import { STATUSES, mainAmount } from './describe';
import { Timeline } from './Timeline';

const ICONS = { pending: Clock, completed: CircleCheck, failed: CircleAlert, reversed: RotateCcw };

function headline(transaction) {
    const { status, bank, bill } = transaction;
    if (status === 'reversed') return reversalTitle(transaction);
    if (!(bank ?? bill)) return STATUSES[status].label;
    return status === 'completed' ? 'Paid' : 'On its way';
}

function partyLine({
    type,
    status,
    direction,
    counterparty,
    cryptoAmount,
    assetCode,
    rateNgn,
    bank,
}) {
    const party = bank ? `${bank.accountName}, ${describeAccount(bank)}` : counterparty;
    if (party)
        return `${direction === 'in' ? 'From' : status === 'reversed' ? 'Meant for' : 'To'} ${party}`;
    if (rateNgn)
        return type === 'buy'
            ? `For ${formatShortCrypto(cryptoAmount, assetCode)}`
            : 'To your naira balance';
    return direction === 'in' ? 'To your wallet' : 'From your wallet';
}

function Reversal({ transaction }) {
    const {
        data: holdings,
        isFetchedAfterMount,
        isError,
    } = useOverview({ refetchOnMount: 'always' });
    const wallet = holdings?.wallets.find(({ assetCode }) => assetCode === transaction.assetCode);
    const balance =
        holdings &&
        (wallet
            ? formatShortCrypto(wallet.balance, wallet.assetCode)
            : formatNaira(holdings.nairaKobo));
    // Until it has been read again, the balance is the one from before the refund.
    const now = isFetchedAfterMount && !isError ? ` Your balance is ${balance}.` : '';
    return (
        <Notice tone="info" title={transaction.failureReason}>
            You were not charged.{now}
        </Notice>
    );
}

function PowerToken({ token }) {
    return (
        <Card>
            <Text variant="label" tone="quiet" center>
                Your meter token
            </Text>
            <Text variant="heading" center figures selectable>
                {formatPowerToken(token)}
            </Text>
            <CopyButton kind="secondary" label="Copy token" text={token} />
        </Card>
    );
}

/** Where a transaction's money is now, and how it got there. */
export function Outcome({ transaction, isSlow }) {
    const { status, direction, token, tokenDue, bill } = transaction;
    const isReversed = status === 'reversed';
    return (
        <>
            <Stack gap="sm" center>
                <Tile icon={ICONS[status]} tone={STATUSES[status].tone} size={56} />
                <Text role="heading" aria-live="polite" variant="heading" center>
                    {headline(transaction)}
                </Text>
                <Amount variant="hero">
                    {isReversed ? formatDebit(transaction) : mainAmount(transaction)}
                </Amount>
                <Text variant="small" tone="quiet" center>
                    {partyLine(transaction)}
                </Text>
                {(transaction.bank ?? bill) && <Pill {...STATUSES[status]} />}
            </Stack>
            {isReversed && <Reversal transaction={transaction} />}
            {isSlow && status === 'pending' && direction === 'out' && (
                <Notice
                    tone="waiting"
                    title={`The ${bill ? 'provider' : 'bank'} has not answered yet`}
                >
                    Your money is safe. We keep asking until it is paid or comes back to your
                    wallet. You can leave this screen, and we will tell you.
                </Notice>
            )}
            {token && !isReversed && <PowerToken token={token} />}
            {tokenDue && (
                <Notice tone="waiting" title="Your token is on its way">
                    We will show it here, and tell you, as soon as the provider sends it.
                </Notice>
            )}
            <Timeline transaction={transaction} />
        </>
    );
}
