import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { showResult } from '../../stores/rootNavigation';
import { createIntentKeeper } from './intentKeeper';

const EAGER_LOOKUPS = 40;

const IntentContext = createContext(null);

/** `{inDoubt, isSending, wasNotFound, submit, hide}`. `submit` gives whether the outcome is known. */
export const useIntent = () => useContext(IntentContext);

function present(client, { transaction, isEarlier }) {
    // They are read again once the result is on screen.
    client.invalidateQueries({ refetchType: 'none' });
    client.setQueryData(keys.transaction(transaction.id), transaction);
    showResult({ id: transaction.id, isFresh: true, isEarlier });
}

/** Sends payments, and looks for one whose reply was lost, also after a restart. It never resends. */
export function IntentProvider({ userId, children }) {
    const client = useQueryClient();
    const [keeper] = useState(() => createIntentKeeper(userId));
    const { inDoubt, isSending } = useStore(keeper.store);
    const isLooking = Boolean(inDoubt) && !isSending;

    const lookup = useQuery({
        queryKey: keys.intent(inDoubt?.attempt),
        queryFn: () => api.get('/transactions', { idempotencyKey: inDoubt.key }),
        enabled: isLooking,
        staleTime: 0,
        retry: false,
        refetchInterval: ({ state }) => (state.dataUpdateCount < EAGER_LOOKUPS ? 3000 : 60_000),
    });
    const transaction = isLooking && lookup.data?.transactions[0];
    useEffect(() => {
        if (!transaction) return;
        present(client, { transaction });
        keeper.found();
    }, [transaction, client, keeper]);

    const wasNotFound = lookup.isSuccess && !transaction;
    const value = useMemo(() => {
        async function submit(payment) {
            const outcome = await keeper.submit(payment);
            if (outcome) present(client, outcome);
            return Boolean(outcome);
        }
        return { inDoubt, isSending, wasNotFound, submit, hide: keeper.hide };
    }, [inDoubt, isSending, wasNotFound, client, keeper]);

    return <IntentContext value={value}>{children}</IntentContext>;
}
