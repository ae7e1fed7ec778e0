import { useRef } from 'react';

/**
 * For a call that uses up its own proof, such as a code. Once a reply has been lost, a refusal may
 * only mean that the first try worked, so `attempt(call, recover)` then gives what `recover` does.
 */
export function useRetriable() {
    const wasLost = useRef(false);
    return async function attempt(call, recover) {
        try {
            return await call();
        } catch (error) {
            if (error.isRefusal && wasLost.current)
                return recover().catch(() => Promise.reject(error));
            wasLost.current ||= !error.isRefusal;
            throw error;
        }
    };
}
