import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { showResult } from '../../stores/rootNavigation';
import { createIntentKeeper } from './intentKeeper';

const EAGER_LOOKUPS = 40;

const IntentContext = createContext(null);
// Apart, so that a whole form is not drawn again between the last digit and the send.
const SubmitContext = createContext(null);

/** `{inDoubt, isSending, wasNotFound, hide}` */
export const useIntent = () => useContext(IntentContext);

/** `submit(payment)`, which gives whether the outcome is known. */
export const useSubmitPayment = () => useContext(SubmitContext);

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
    const intent = useMemo(
        () => ({ inDoubt, isSending, wasNotFound, hide: keeper.hide }),
        [inDoubt, isSending, wasNotFound, keeper],
    );
    const submit = useCallback(
        async (payment) => {
            const outcome = await keeper.submit(payment);
            if (outcome) present(client, outcome);
            return Boolean(outcome);
        },
        [client, keeper],
    );

    return (
        <SubmitContext value={submit}>
            <IntentContext value={intent}>{children}</IntentContext>
        </SubmitContext>
    );
}
