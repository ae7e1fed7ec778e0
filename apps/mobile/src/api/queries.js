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

/**
 * All that the tabs show: the user, balances, limits, bank accounts and latest transactions. It is one
 * reply and is saved as one, so they always agree. The notifier keeps it current.
 */
export const useOverview = (options) =>
    useGet(keys.overview, '/overview', { staleTime: 60_000, ...options });
export const useMe = () => useOverview({ select: ({ user }) => user });
export const useLimits = () => useOverview({ select: ({ limits }) => limits });
export const useCanRaiseLimit = () => useLimits().data?.tier === 1;
export const usePrices = (options) =>
    useQuery({ queryKey: keys.prices, queryFn: fetchPrices, retry: false, ...options });
