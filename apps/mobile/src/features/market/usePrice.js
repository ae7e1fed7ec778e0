import { PRICE_LIFE_MS } from '@crypto-naira/shared/pricing';
import { useIsFocused } from '@react-navigation/native';
import { usePrices } from '../../api/queries';
import { useElapsed } from '../../hooks/useElapsed';

/** An asset's price while it is under 2 minutes old by the server's clock, and otherwise why not. */
export function usePrice(assetCode, everyMs) {
    const { data, isFetched, error } = usePrices({ refetchInterval: useIsFocused() && everyMs });
    const reading = error?.isRefusal
        ? undefined
        : data?.prices.find((price) => price.assetCode === assetCode);
    const ageMs = reading && Date.parse(data.serverTime) - Date.parse(reading.fetchedAt);
    const isFresh = useElapsed(data?.stopwatch, (ms) => ageMs + ms <= PRICE_LIFE_MS);
    // A price that only grew old here, as the phone slept, is no sign that the server has none.
    const wasServed = !error && ageMs <= PRICE_LIFE_MS;
    return {
        price: isFresh ? reading : undefined,
        isUnavailable: isFetched && !isFresh && !wasServed,
        isPaused: data?.tradingPaused,
    };
}
