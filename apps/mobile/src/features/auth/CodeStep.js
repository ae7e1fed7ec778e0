import { useState } from 'react';
import { postSignedOut } from '../../api/http';
import { DigitsStep } from '../../components/DigitsStep';
import { Button, Notice, Text } from '../../components/ui';

export function sendCode(contact, purpose) {
    return postSignedOut('/auth/otp', { contact, purpose });
}

/** Throws for a wrong code, so that the user hears of it before the next step. */
export function checkCode(contact, purpose, code) {
    return postSignedOut('/auth/otp/check', { contact, purpose, code });
}

/** Takes the code that was sent to `contact`, and can send another. */
export function CodeStep({ contact, purpose, onEntered }) {
    const [resent, setResent] = useState({});
    function resend() {
        setResent({ isBusy: true });
        sendCode(contact, purpose).then(
            () => setResent({ tone: 'good', message: 'We sent a new code.' }),
            ({ message }) => setResent({ message }),
        );
    }
    return (
        <>
            <Text tone="quiet">Enter the 6-digit code that we sent to {contact}.</Text>
            <DigitsStep label="Code" onEntered={onEntered} />
            {resent.message && <Notice tone={resent.tone}>{resent.message}</Notice>}
            <Button kind="link" label="Send a new code" busy={resent.isBusy} onPress={resend} />
        </>
    );
}
