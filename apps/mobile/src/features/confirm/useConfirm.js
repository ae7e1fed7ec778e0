import { useState } from 'react';
import { unlockDevice } from '../../platform/deviceUnlock';
import { useIsOnline } from '../../stores/connection';
import { usePreferences } from '../../stores/preferences';
import { useIntent } from './IntentProvider';

const PIN_REFUSALS = ['WRONG_PIN', 'PIN_LOCKED'];

/**
 * Review, PIN, result: the one way that the app confirms a payment. `open(payment)` takes
 * `{label, facts, path, body, countdown?}` and keeps that copy, so what was reviewed is what is sent.
 */
export function useConfirm(onRefused) {
    const { submit } = useIntent();
    const isOnline = useIsOnline();
    const [{ payment, isChecking, refusal }, setState] = useState({});

    function refuse(error) {
        setState({ refusal: error });
        onRefused?.(error);
    }

    async function open(reviewed) {
        if (usePreferences.getState().unlockBeforePin && !(await unlockDevice())) {
            return setState({ refusal: { message: 'Unlock your phone to continue.' } });
        }
        setState({ payment: reviewed });
    }

    async function enterPin(pin) {
        try {
            const isKnown = await submit({ ...payment, body: { ...payment.body, pin } });
            setState(isKnown ? {} : { payment, isChecking: true });
        } catch (error) {
            if (PIN_REFUSALS.includes(error.code)) throw error;
            refuse(error);
        }
    }

    return {
        payment,
        isChecking,
        refusal,
        isOnline,
        open,
        enterPin,
        refuse,
        close: () => setState({}),
    };
}
