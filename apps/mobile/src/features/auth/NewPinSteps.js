import { useState } from 'react';
import { api } from '../../api/client';
import { DigitsStep } from '../../components/DigitsStep';
import { Button, Notice, Text } from '../../components/ui';

/**
 * Takes a new PIN twice, then calls `onChosen(pin)`. After a refusal it starts over. After a lost
 * reply that PIN may already stand, so it can only be sent again.
 */
export function NewPinSteps({ onChosen }) {
    const [first, setFirst] = useState(null);
    const [{ unsure, refusal, isBusy }, setSending] = useState({});

    async function send(pin) {
        setSending({ unsure, isBusy: true });
        await onChosen(pin).catch((error) =>
            setSending(error.isRefusal ? { refusal: error } : { unsure: pin }),
        );
    }

    async function enter(pin) {
        setSending({});
        if (!first) return setFirst(pin);
        setFirst(null);
        if (pin !== first) throw new Error('Those PINs were not the same. Choose your PIN again.');
        await send(pin);
    }

    if (unsure) {
        return (
            <>
                <Notice tone="waiting" title="We did not hear back">
                    The PIN that you just chose may already be set. Try again to make sure.
                </Notice>
                <Button label="Try again" busy={isBusy} onPress={() => send(unsure)} />
            </>
        );
    }
    return (
        <>
            <Text tone="quiet">
                {first
                    ? 'Enter it once more.'
                    : 'Choose 4 digits. You enter them for every payment.'}
            </Text>
            <DigitsStep pin label={first ? 'New PIN again' : 'New PIN'} onEntered={enter} />
            {refusal && <Notice>{refusal.message}</Notice>}
        </>
    );
}

export const checkPin = (pin) => api.post('/auth/pin/check', { pin });
