import { amountChangedRefusal } from '@crypto-naira/shared/holds';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useOverview } from '../../api/queries';
import { unlockDevice } from '../../platform/deviceUnlock';
import { useIsOnline } from '../../stores/connection';
import { usePreferences } from '../../stores/preferences';
import { useSubmitPayment } from './IntentProvider';
import { obstacleTo } from './obstacle';

/**
 * Review, PIN, result: the one way that the app confirms a payment. `needs` are those of obstacleTo,
 * for the form as it stands, and `subject` is whatever else the user has entered. `open(payment)`
 * takes `{label, facts, path, body, countdown?}` and keeps that copy, so what was reviewed is sent.
 */
export function useConfirm(needs, subject, onRefused) {
    const client = useQueryClient();
    const submit = useSubmitPayment();
    const isOnline = useIsOnline();
    const overview = useOverview({ staleTime: 2000 }).data;
    const [{ payment, isChecking, refused }, setState] = useState({});

    const obstacle = obstacleTo(needs, overview, isOnline);
    const entered = JSON.stringify(subject);
    // A refusal that we could not foresee lasts only until its input changes, or its cause is known.
    const isExplained = obstacle && refused?.error.code !== 'QUOTE_EXPIRED';
    if (refused && (isExplained || refused.entered !== entered)) setState({});

    function refuse(error) {
        setState({ refused: { error, entered } });
        client.invalidateQueries();
        onRefused?.(error);
    }

    async function open(reviewed) {
        if (usePreferences.getState().unlockBeforePin && !(await unlockDevice()))
            return refuse({ message: 'Unlock your phone to continue.' });
        setState({ payment: { needs, ...reviewed } });
    }

    async function enterPin(pin) {
        try {
            const isKnown = await submit({ ...payment, body: { ...payment.body, pin } });
            setState(isKnown ? {} : { payment, isChecking: true });
        } catch (error) {
            if (error.code === 'WRONG_PIN') throw error;
            refuse(error);
        }
    }

    // A quote holds its amounts. Any other amount that moves under the sheet must be checked again.
    const hasMoved = payment && !payment.countdown && payment.needs.nairaKobo !== needs.nairaKobo;
    const problem = needs.problem ?? (hasMoved ? amountChangedRefusal(needs.nairaKobo) : null);
    return {
        payment,
        isChecking,
        isOnline,
        obstacle,
        paymentObstacle: payment && obstacleTo({ ...payment.needs, problem }, overview, isOnline),
        refusal: obstacle ?? refused?.error,
        open,
        enterPin,
        refuse,
        close: () => setState({}),
    };
}
