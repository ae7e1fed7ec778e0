import { useState } from 'react';
import { DigitsStep } from '../../components/DigitsStep';
import { Text } from '../../components/ui';

/** Takes a new PIN twice, then calls `onChosen(pin)`. After any error it starts over. */
export function NewPinSteps({ onChosen }) {
    const [first, setFirst] = useState(null);
    async function enter(pin) {
        if (!first) return setFirst(pin);
        try {
            if (pin !== first)
                throw new Error('Those PINs were not the same. Choose your PIN again.');
            await onChosen(pin);
        } finally {
            setFirst(null);
        }
    }
    return (
        <>
            <Text tone="quiet">
                {first
                    ? 'Enter it once more.'
                    : 'Choose 4 digits. You enter them for every payment.'}
            </Text>
            <DigitsStep pin label={first ? 'New PIN again' : 'New PIN'} onEntered={enter} />
        </>
    );
}
