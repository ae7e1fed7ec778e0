import { forgottenPasswordSchema } from '@crypto-naira/shared/schemas/auth';
import { useState } from 'react';
import { postSignedOut } from '../../api/http';
import { FormError } from '../../components/Form';
import { Button, Screen, Text } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useRetriable } from '../../hooks/useRetriable';
import { saveSession } from '../../stores/session';
import { CodeStep, sendCode } from './CodeStep';
import { ContactField, PasswordField } from './fields';
import { signIn } from './signIn';

const PURPOSE = 'reset_password';
const schema = forgottenPasswordSchema.omit({ code: true });

export function ForgotPasswordScreen({ route }) {
    const [details, setDetails] = useState(null);
    const form = useApiForm(
        schema,
        { contact: route.params.contact, password: '' },
        async (values) => {
            await sendCode(values.contact, PURPOSE);
            setDetails(values);
        },
    );
    const attempt = useRetriable();
    const reset = (code) =>
        attempt(
            () => postSignedOut('/auth/password/reset', { ...details, code }),
            () => signIn(details),
        ).then(saveSession);

    if (details) {
        return (
            <Screen key="code" title="Enter the code" onBack={() => setDetails(null)}>
                <CodeStep contact={details.contact} purpose={PURPOSE} onEntered={reset} />
            </Screen>
        );
    }
    return (
        <Screen title="Reset password">
            <Text tone="quiet">This signs out your other phones. Your PIN stays the same.</Text>
            <ContactField form={form} />
            <PasswordField form={form} label="New password" isNew />
            <FormError form={form} />
            <Button label="Send code" busy={form.isBusy} onPress={form.submit} />
        </Screen>
    );
}
