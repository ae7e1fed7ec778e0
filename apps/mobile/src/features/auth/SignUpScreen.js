import { registerSchema } from '@crypto-naira/shared/schemas/auth';
import { useState } from 'react';
import { postSignedOut } from '../../api/http';
import { FormError, FormField } from '../../components/Form';
import { Button, Screen, Text } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { saveSession } from '../../stores/session';
import { CodeStep, checkCode, sendCode } from './CodeStep';
import { ContactField, PasswordField } from './fields';

const detailsSchema = registerSchema.pick({ contact: true, password: true });
const nameSchema = registerSchema.pick({ fullName: true });

export function SignUpScreen({ navigation }) {
    const [details, setDetails] = useState(null);
    const [code, setCode] = useState(null);
    const detailsForm = useApiForm(detailsSchema, { contact: '', password: '' }, async (values) => {
        await sendCode(values.contact, 'register');
        setDetails(values);
    });
    const nameForm = useApiForm(nameSchema, { fullName: '' }, async ({ fullName }) => {
        await saveSession(await postSignedOut('/auth/register', { ...details, code, fullName }));
    });
    const signInInstead = (
        <Button
            kind="link"
            label="I already have an account"
            onPress={() => navigation.replace('SignIn')}
        />
    );

    async function takeCode(entered) {
        await checkCode(details.contact, 'register', entered);
        setCode(entered);
    }

    if (code) {
        return (
            <Screen key="name" title="Your name" onBack={() => setCode(null)}>
                <Text tone="quiet">People see it when they send you money.</Text>
                <FormField
                    form={nameForm}
                    name="fullName"
                    label="Full name"
                    autoFocus
                    autoCapitalize="words"
                    autoComplete="name"
                    onSubmitEditing={nameForm.submit}
                />
                <FormError form={nameForm} />
                <Button label="Continue" busy={nameForm.isBusy} onPress={nameForm.submit} />
                {nameForm.formState.errors.root && signInInstead}
            </Screen>
        );
    }
    if (details) {
        return (
            <Screen key="code" title="Enter the code" onBack={() => setDetails(null)}>
                <CodeStep contact={details.contact} purpose="register" onEntered={takeCode} />
            </Screen>
        );
    }
    return (
        <Screen title="Create account">
            <Text tone="quiet">It takes about a minute.</Text>
            <ContactField form={detailsForm} />
            <PasswordField form={detailsForm} isNew />
            <FormError form={detailsForm} />
            <Button label="Send code" busy={detailsForm.isBusy} onPress={detailsForm.submit} />
            {signInInstead}
        </Screen>
    );
}
