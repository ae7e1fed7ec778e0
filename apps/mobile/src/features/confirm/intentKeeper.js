import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { api } from '../../api/client';

/** A bank that answers at once then needs no second call, and no screen in between. */
const WAIT_SECONDS = 0.1;

/*
 * A user has at most one idempotency key in play. It is saved before a payment is sent, and goes
 * only when a transaction has been seen or every attempt has been refused. While an attempt is in
 * doubt, whatever the user confirms next uses the same key, so at most one of the two can happen.
 */
export function createIntentKeeper(userId) {
    const storageKey = `intent:${userId}`;
    const store = createStore(() => ({ inDoubt: null, isSending: false }));

    const restored = AsyncStorage.getItem(storageKey).then((saved) =>
        store.setState({ inDoubt: JSON.parse(saved) }),
    );
    const save = (intent) =>
        intent
            ? AsyncStorage.setItem(storageKey, JSON.stringify(intent))
            : AsyncStorage.removeItem(storageKey);

    function settleOn(inDoubt) {
        store.setState({ inDoubt, isSending: false });
        // If this fails, the key saved before sending stays, which is the safe side.
        return save(inDoubt).catch(() => {});
    }

    async function saveKey(label) {
        try {
            await restored;
            // What was learnt of an earlier attempt says nothing of this one.
            const attempt = randomUUID();
            const intent = { key: store.getState().inDoubt?.key ?? attempt, attempt, label };
            await save(intent);
            return intent;
        } catch {
            store.setState({ isSending: false });
            throw new Error(
                'Nothing was sent, because this phone could not save the payment. Free some space and try again.',
            );
        }
    }

    /** Gives `{transaction, isEarlier?}`, or null when the outcome is unknown. Throws a refusal. */
    async function submit({ path, body, label }) {
        store.setState({ isSending: true });
        const intent = await saveKey(label);
        try {
            const transaction = await api.post(path, body, {
                headers: { 'Idempotency-Key': intent.key },
                params: { wait: WAIT_SECONDS },
            });
            await settleOn(null);
            return { transaction };
        } catch (error) {
            if (error.code === 'KEY_REUSED') {
                await settleOn(null);
                return { transaction: error.transaction, isEarlier: true };
            }
            await settleOn(error.isRefusal ? store.getState().inDoubt : intent);
            if (error.isRefusal) throw error;
            return null;
        }
    }

    return {
        store,
        submit,
        found: () => settleOn(null),
        /** Stops showing the doubt. The key stays in play. */
        hide: () => settleOn({ ...store.getState().inDoubt, isHidden: true }),
    };
}
