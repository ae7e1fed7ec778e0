import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { useHasPaused } from '../../hooks/useTypingPause';
import { startStopwatch } from '../../platform/stopwatch';

async function fetchQuote(input) {
    const stopwatch = startStopwatch();
    const quote = await api.post('/quotes', input);
    return {
        ...quote,
        countdown: { stopwatch, lifeMs: Date.parse(quote.expiresAt) - Date.parse(quote.createdAt) },
    };
}

/** The quote for `input`, fetched when typing pauses. It changes only with the input or by `renew`. */
export function useQuote(input, canAsk) {
    const [round, setRound] = useState(0);
    const isSettled = useHasPaused(input ?? null);
    const { data, error } = useQuery({
        queryKey: keys.quote({ ...input, round }),
        queryFn: () => fetchQuote(input),
        enabled: Boolean(input) && isSettled && canAsk,
        staleTime: 'static',
        gcTime: 0,
        retry: false,
        // A refusal goes by itself once its cause does.
        refetchInterval: ({ state }) => state.status === 'error' && 3000,
    });
    return { quote: data, quoteError: error, renew: () => setRound((last) => last + 1) };
}
