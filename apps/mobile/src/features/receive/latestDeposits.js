import { isTooSmall } from '../market/offered';

/** Long enough to leave for an exchange's app, send from there and come back. */
const NEWS_FOR_MS = 30 * 60_000;

const isPending = ({ status }) => status === 'pending';
const lastStepAt = ({ timeline }) => Date.parse(timeline.at(-1).at);

function isSoldBy(deposit, { type, status, assetCode, createdAt }) {
    const isSale = type === 'sell' && status !== 'reversed' && assetCode === deposit.assetCode;
    return isSale && Date.parse(createdAt) >= lastStepAt(deposit);
}

function isNews(deposit, { transactions, serverTime }, forMs) {
    const isRecent = Date.parse(serverTime) - lastStepAt(deposit) < forMs;
    return (
        isPending(deposit) || (isRecent && !transactions.some((each) => isSoldBy(deposit, each)))
    );
}

/** Spam follows real deposits, so one too small to sell comes last. Before that: confirming, then newest. */
function byInterest(wallets) {
    const isSmall = ({ assetCode, cryptoAmount }) =>
        wallets.some(
            (wallet) => wallet.assetCode === assetCode && isTooSmall(wallet, cryptoAmount),
        );
    return (one, other) =>
        isSmall(one) - isSmall(other) ||
        isPending(other) - isPending(one) ||
        lastStepAt(other) - lastStepAt(one);
}

/** The overview's deposits that are confirming, or that lately ended and are not yet sold. */
export function arrivalsIn(overview, { forMs = NEWS_FOR_MS } = {}) {
    return overview.transactions
        .filter((each) => each.deposit && isNews(each, overview, forMs))
        .sort(byInterest(overview.wallets));
}
