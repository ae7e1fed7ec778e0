import {
    formatCrypto,
    formatNaira,
    formatPowerToken,
    formatRate,
    formatShortCrypto,
} from '@crypto-naira/shared/format';
import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { formatDebit } from '@crypto-naira/shared/transactions';
import { payeeFacts } from '../banks/accounts';

// A transaction in words: for rows, the Result screen, its detail and its receipt.

export const STATUSES = {
    pending: { label: 'Pending', tone: 'waiting' },
    completed: { label: 'Completed', tone: 'good' },
    failed: { label: 'Failed', tone: 'bad' },
    reversed: { label: 'Reversed', tone: 'info' },
};

// History outlives the pairs that are on offer, so it cannot take these names from the wallets.
const NETWORK_NAMES = {
    bitcoin: 'Bitcoin',
    tron: 'Tron (TRC20)',
    bsc: 'BNB Smart Chain (BEP20)',
    ethereum: 'Ethereum (ERC20)',
};

export const networkOf = ({ network }) => NETWORK_NAMES[network] ?? network;

export const progressOf = ({ confirmations, requiredConfirmations }) =>
    `${Math.min(confirmations, requiredConfirmations)} of ${requiredConfirmations} confirmations`;

/** The amount that the user thinks of it by. */
export function mainAmount({ rateNgn, cryptoAmount, assetCode, payoutKobo, nairaKobo }) {
    return cryptoAmount && !rateNgn
        ? formatShortCrypto(cryptoAmount, assetCode)
        : formatNaira(payoutKobo ?? nairaKobo);
}

function partyFacts({ bank, bill, counterparty, direction }, me) {
    const own = me && `${me.fullName} (@${me.username})`;
    if (direction === 'in')
        return [
            ['From', counterparty],
            ['To', own],
        ];
    if (bank ?? bill) return [['From', own], ...(bank ? payeeFacts(bank) : billFacts(bill))];
    return [
        ['From', own],
        ['To', counterparty ?? 'Crypto Naira'],
    ];
}

export function billFacts({ providerName, customerNumber, customerName, planName }) {
    return [
        ['Provider', providerName],
        ['Number', customerNumber],
        ['Customer', customerName],
        ['Plan', planName],
    ];
}

function tradeFacts({
    type,
    status,
    cryptoAmount,
    assetCode,
    rateNgn,
    nairaKobo,
    feeKobo,
    payoutKobo,
}) {
    const crypto = [
        'Crypto',
        cryptoAmount && formatCrypto(cryptoAmount, assetCode),
        { exact: true },
    ];
    if (!rateNgn) return [crypto];
    const isReversed = status === 'reversed';
    return [
        crypto,
        ['Rate', formatRate(rateNgn)],
        [type === 'sell' ? 'Naira value' : 'Paid', formatNaira(nairaKobo)],
        ['Fee', isReversed ? 'Not charged' : formatNaira(feeKobo)],
        ['Payout', !isReversed && payoutKobo && formatNaira(payoutKobo)],
    ];
}

export function factsOf(transaction, me) {
    const { note, token, deposit, reference, sessionId, createdAt } = transaction;
    return [
        ...tradeFacts(transaction),
        ...partyFacts(transaction, me),
        ['Note', note],
        ['Token', token && formatPowerToken(token)],
        ['Network', deposit && networkOf(deposit)],
        ['Chain transaction', deposit?.txid, { code: true }],
        ['Reference', reference],
        ['NIP session id', sessionId],
        ['Lagos time', formatLagosDateTime(createdAt, { seconds: true })],
    ].filter(([, value]) => value);
}

function duration(ms) {
    const [count, unit] =
        ms < 90_000
            ? [ms / 1000, 'second']
            : ms < 5_400_000
              ? [ms / 60_000, 'minute']
              : [ms / 3_600_000, 'hour'];
    const whole = Math.max(Math.round(count), 1);
    return `${whole} ${unit}${whole === 1 ? '' : 's'}`;
}

function payoutSteps(transaction) {
    const { status, sentAt, createdAt, bill, timeline } = transaction;
    const payee = bill ? 'the provider' : 'the bank';
    const endings = {
        completed: (at) => ({
            label: `Paid in ${duration(Date.parse(at) - Date.parse(createdAt))}`,
            tone: 'good',
        }),
        failed: () => ({ label: `Not paid by ${payee}`, tone: 'bad' }),
        reversed: () => ({
            label: `${formatDebit(transaction)} returned to your wallet`,
            tone: 'info',
        }),
    };
    const isPending = status === 'pending';
    return [
        { label: `${formatDebit(transaction)} debited`, at: createdAt, tone: 'good' },
        sentAt && { label: `Sent to ${payee}`, at: sentAt, tone: 'good' },
        isPending && { label: sentAt ? `Waiting for ${payee}…` : `Sending to ${payee}…` },
        ...timeline.slice(1).map((step) => ({ ...endings[step.status](step.at), at: step.at })),
    ];
}

function depositSteps({ status, timeline, deposit }) {
    const labels = {
        pending: 'Seen on the network',
        failed: 'Dropped by the network',
        completed: 'Credited to your wallet',
    };
    return [
        ...timeline.map((step) => ({
            label: labels[step.status],
            at: step.at,
            tone: step.status === 'failed' ? 'bad' : 'good',
        })),
        status === 'pending' && { label: `${progressOf(deposit)}…` },
    ];
}

/** `{label, at, tone}` for each step so far. One still under way has only a label. */
export function stepsOf(transaction) {
    const { bank, bill, deposit, updatedAt } = transaction;
    if (bank ?? bill) return payoutSteps(transaction).filter(Boolean);
    return deposit
        ? depositSteps(transaction).filter(Boolean)
        : [{ label: 'Completed', at: updatedAt, tone: 'good' }];
}
