import { api, signOut } from '../../api/client';
import { postSignedOut } from '../../api/http';
import { Button, Screen } from '../../components/ui';
import { currentSession, saveSession } from '../../stores/session';
import { NewPinSteps } from './NewPinSteps';

async function setPin(pin) {
    const session = await api.post('/auth/pin', { pin }).catch((error) => {
        if (error.code !== 'PIN_ALREADY_SET') throw error;
        // An earlier try worked and its reply was lost.
        return postSignedOut('/auth/refresh', { refreshToken: currentSession().refreshToken });
    });
    await saveSession(session);
}

export function SetPinScreen() {
    return (
        <Screen title="Set your PIN">
            <NewPinSteps onChosen={setPin} />
            <Button kind="link" label="Sign out" onPress={signOut} />
        </Screen>
    );
}
