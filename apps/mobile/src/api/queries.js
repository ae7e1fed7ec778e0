import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { startStopwatch } from '../platform/stopwatch';
import { api } from './client';
import { keys } from './keys';

export function useGet(queryKey, path, options) {
    return useQuery({ queryKey, queryFn: () => api.get(path), ...options });
}

/** A paged list, whose data is the rows under `name` in all the pages read so far. */
export function usePages(queryKey, name, params, options) {
    return useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => api.get(`/${name}`, { ...params, page: pageParam }),
        initialPageParam: null,
        getNextPageParam: ({ nextPage }) => nextPage,
        select: ({ pages }) => pages.flatMap((page) => page[name]),
        ...options,
    });
}

async function fetchPrices() {
    const stopwatch = startStopwatch();
    return { ...(await api.get('/prices')), stopwatch };
}

// What several features read.
export const useMe = () => useGet(keys.me, '/me');
export const useLimits = () => useGet(keys.limits, '/limits');
export const useWallets = (options) =>
    useGet(keys.wallets, '/wallets', { refetchInterval: 30_000, ...options });
export const usePrices = (options) =>
    useQuery({ queryKey: keys.prices, queryFn: fetchPrices, retry: false, ...options });
