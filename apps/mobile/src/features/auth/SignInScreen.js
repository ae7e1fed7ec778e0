import { signInSchema } from '@crypto-naira/shared/schemas/auth';
import { openURL } from 'expo-linking';
import { FormError } from '../../components/Form';
import { Button, Inline, Mark, Screen, Stack, Text, Touchable } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useConnection } from '../../stores/connection';
import { saveSession } from '../../stores/session';
import { ContactField, PasswordField } from './fields';
import { signIn } from './signIn';

function SupportLink() {
    const contact = useConnection(({ server }) => server?.supportContact);
    if (!contact) return null;
    // A phone with no app for the link still shows the address.
    const open = () =>
        openURL(`${contact.includes('@') ? 'mailto' : 'tel'}:${contact}`).catch(() => {});
    return (
        <Touchable role="link" onPress={open}>
            <Text variant="small" tone="quiet" center>
                Locked out, or lost your SIM? Reach support at {contact}
            </Text>
        </Touchable>
    );
}

export function SignInScreen({ navigation }) {
    const form = useApiForm(signInSchema, { contact: '', password: '' }, (values) =>
        signIn(values).then(saveSession),
    );
    return (
        <Screen title="Welcome back">
            <Inline gap="md">
                <Mark />
                <Stack gap="xs" fill>
                    <Text variant="heading">Crypto Naira</Text>
                    <Text variant="small" tone="quiet">
                        Sign in to see and move your money.
                    </Text>
                </Stack>
            </Inline>
            <ContactField form={form} />
            <PasswordField form={form} />
            <FormError form={form} />
            <Button label="Sign in" busy={form.isBusy} onPress={form.submit} />
            <Button
                kind="link"
                label="Forgot password?"
                onPress={() =>
                    navigation.navigate('ForgotPassword', { contact: form.getValues('contact') })
                }
            />
            <SupportLink />
        </Screen>
    );
}
