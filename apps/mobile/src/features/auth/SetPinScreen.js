import { useState } from 'react';
import { api, signOut } from '../../api/client';
import { postSignedOut } from '../../api/http';
import { Button, Notice, Screen } from '../../components/ui';
import { currentSession, saveSession } from '../../stores/session';
import { NewPinSteps, checkPin } from './NewPinSteps';

const carryOn = async () =>
    saveSession(
        await postSignedOut('/auth/refresh', { refreshToken: currentSession().refreshToken }),
    );

export function SetPinScreen() {
    const [hasOther, setHasOther] = useState(false);

    async function setPin(pin) {
        try {
            await saveSession(await api.post('/auth/pin', { pin }));
        } catch (error) {
            if (error.code !== 'PIN_ALREADY_SET') throw error;
            // An earlier try worked and its reply was lost.
            await checkPin(pin).then(carryOn, (problem) =>
                problem.isRefusal ? setHasOther(true) : Promise.reject(problem),
            );
        }
    }

    return (
        <Screen title="Set your PIN">
            {hasOther ? (
                <>
                    <Notice tone="waiting" title="Your first PIN stands">
                        The PIN that you chose earlier was saved, so this one was not. You can
                        change it under More, then Security.
                    </Notice>
                    <Button label="Continue" onPress={() => carryOn().catch(() => {})} />
                </>
            ) : (
                <NewPinSteps onChosen={setPin} />
            )}
            <Button kind="link" label="Sign out" onPress={signOut} />
        </Screen>
    );
}
