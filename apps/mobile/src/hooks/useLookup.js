import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { keys } from '../api/keys';
import { useHasPaused } from './useTypingPause';

/**
 * Looks `input` up when typing pauses. `input` is undefined while it is not complete. What comes
 * back always belongs to the input on screen, never to an earlier one.
 */
export function useLookup(path, input) {
    const isSettled = useHasPaused(input ?? null);
    const { data, error, refetch } = useQuery({
        queryKey: keys.lookup(path, input),
        queryFn: () => api.post(path, input),
        enabled: Boolean(input) && isSettled,
        staleTime: Infinity,
        gcTime: 60_000,
        retry: false,
    });
    const isFinal = error?.isRefusal && error.code !== 'SERVICE_UNAVAILABLE';
    return {
        retry: isFinal ? undefined : () => refetch(),
        found: isFinal ? undefined : data,
        problem: data && !isFinal ? undefined : error?.message,
        isLooking: Boolean(input) && !data && !error,
    };
}
