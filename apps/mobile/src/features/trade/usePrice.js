import { PRICE_LIFE_MS } from '@crypto-naira/shared/pricing';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { useElapsed } from '../../hooks/useElapsed';
import { startStopwatch } from '../../platform/stopwatch';

async function fetchPrices() {
    const stopwatch = startStopwatch();
    return { ...(await api.get('/prices')), stopwatch };
}

/** An asset's price while it is under 2 minutes old by the server's clock, and otherwise why not. */
export function usePrice(assetCode) {
    const { data, isFetched } = useQuery({
        queryKey: keys.prices,
        queryFn: fetchPrices,
        refetchInterval: 5000,
        retry: false,
    });
    const reading = data?.prices.find((price) => price.assetCode === assetCode);
    const ageMs = reading && Date.parse(data.serverTime) - Date.parse(reading.fetchedAt);
    const isFresh = useElapsed(data?.stopwatch, (ms) => ageMs + ms <= PRICE_LIFE_MS);
    return {
        price: isFresh ? reading : undefined,
        isUnavailable: isFetched && !isFresh,
        isPaused: data?.tradingPaused,
    };
}
