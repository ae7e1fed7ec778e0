import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keys } from '../../api/keys';
import { useGet, usePrices } from '../../api/queries';
import { isTooSmall } from '../market/offered';

const POLL_MS = 3000;
/** Long enough to leave for an exchange's app, send from there and come back. */
const NEWS_FOR_MS = 30 * 60_000;

const isPending = ({ status }) => status === 'pending';
const lastStepAt = ({ timeline }) => Date.parse(timeline.at(-1).at);

function isSoldBy(deposit, { type, status, assetCode, createdAt }) {
    const isSale = type === 'sell' && status !== 'reversed' && assetCode === deposit.assetCode;
    return isSale && Date.parse(createdAt) >= lastStepAt(deposit);
}

function isNews(deposit, transactions, serverTime) {
    const isRecent = Date.parse(serverTime) - lastStepAt(deposit) < NEWS_FOR_MS;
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

/** The deposits that are confirming, or that lately ended and are not yet sold, kept current. */
export function useArrivals(wallets) {
    const client = useQueryClient();
    // Unfiltered, the list has the sales too, and none of the dust that could crowd a deposit out.
    const query = useGet(keys.arrivals, '/transactions', {
        enabled: useIsFocused(),
        refetchInterval: POLL_MS,
        gcTime: 0,
    });
    // The phone's own clock may be wrong.
    const serverTime = usePrices({ refetchInterval: ({ state }) => !state.data && POLL_MS }).data
        ?.serverTime;
    const transactions = query.data?.transactions ?? [];
    const arrivals = transactions
        .filter((each) => each.deposit && isNews(each, transactions, serverTime))
        .sort(byInterest(wallets));

    const credited = arrivals
        .filter(({ status }) => status === 'completed')
        .map(({ id }) => id)
        .join();
    useEffect(() => {
        if (credited) client.invalidateQueries({ queryKey: keys.wallets });
    }, [client, credited]);

    return { arrivals, query };
}
