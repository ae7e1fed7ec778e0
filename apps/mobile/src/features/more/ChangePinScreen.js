import { useState } from 'react';
import { api } from '../../api/client';
import { DigitsStep } from '../../components/DigitsStep';
import { Screen, Text } from '../../components/ui';
import { useRetriable } from '../../hooks/useRetriable';
import { NewPinSteps, checkPin } from '../auth/NewPinSteps';

export function ChangePinScreen({ navigation }) {
    const [oldPin, setOldPin] = useState(null);
    const attempt = useRetriable();
    async function change(newPin) {
        await attempt(
            () => api.post('/auth/pin/change', { oldPin, newPin }),
            () => checkPin(newPin),
        );
        navigation.popTo('Security', { done: 'Your new PIN is set.' });
    }
    return (
        <Screen title="Change PIN">
            {oldPin ? (
                <NewPinSteps onChosen={change} />
            ) : (
                <>
                    <Text tone="quiet">Enter your current PIN.</Text>
                    <DigitsStep
                        pin
                        label="Current PIN"
                        onEntered={(pin) => checkPin(pin).then(() => setOldPin(pin))}
                    />
                </>
            )}
        </Screen>
    );
}
