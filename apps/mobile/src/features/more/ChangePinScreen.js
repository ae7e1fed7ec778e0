import { useState } from 'react';
import { api } from '../../api/client';
import { DigitsStep } from '../../components/DigitsStep';
import { Notice, Screen, Text } from '../../components/ui';
import { NewPinSteps } from '../auth/NewPinSteps';

export function ChangePinScreen({ navigation }) {
    const [{ oldPin, problem }, setState] = useState({});
    const change = (newPin) =>
        api.post('/auth/pin/change', { oldPin, newPin }).then(
            () => navigation.popTo('Security', { hasNewPin: true }),
            ({ message }) => setState({ problem: message }),
        );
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
                        onEntered={(pin) => setState({ oldPin: pin })}
                    />
                    {problem && <Notice>{problem}</Notice>}
                </>
            )}
        </Screen>
    );
}
