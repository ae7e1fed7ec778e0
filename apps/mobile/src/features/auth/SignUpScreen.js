import { registerSchema } from '@crypto-naira/shared/schemas/auth';
import { parseContact } from '@crypto-naira/shared/typedContact';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { postSignedOut } from '../../api/http';
import { FormError, FormField } from '../../components/Form';
import { LegalLinks } from '../../components/LegalLinks';
import { Button, Notice, Screen, Text } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useRetriable } from '../../hooks/useRetriable';
import { saveSession } from '../../stores/session';
import { CodeStep, checkCode, sendCode } from './CodeStep';
import { ContactField, PasswordField } from './fields';
import { signIn } from './signIn';

const detailsSchema = registerSchema.pick({ contact: true, password: true });
const nameSchema = registerSchema.pick({ fullName: true });

function ForeignNumberNotice({ form }) {
    const contact = parseContact(useWatch({ control: form.control, name: 'contact' })).value ?? '';
    return /^\+(?!234)/.test(contact) ? (
        <Notice tone="info">
            You can sign up from abroad, but payouts go only to Nigerian banks.
        </Notice>
    ) : null;
}

export function SignUpScreen({ navigation }) {
    const [details, setDetails] = useState(null);
    const [code, setCode] = useState(null);
    const attempt = useRetriable();
    const detailsForm = useApiForm(detailsSchema, { contact: '', password: '' }, async (values) => {
        await sendCode(values.contact, 'register');
        setDetails(values);
    });
    const nameForm = useApiForm(nameSchema, { fullName: '' }, async ({ fullName }) => {
        const register = () => postSignedOut('/auth/register', { ...details, code, fullName });
        await saveSession(await attempt(register, () => signIn(details)));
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
            <ForeignNumberNotice form={detailsForm} />
            <PasswordField form={detailsForm} isNew />
            <FormError form={detailsForm} />
            <Button label="Send code" busy={detailsForm.isBusy} onPress={detailsForm.submit} />
            {signInInstead}
            <LegalLinks />
        </Screen>
    );
}
