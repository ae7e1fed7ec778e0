import { changePasswordSchema } from '@crypto-naira/shared/schemas/auth';
import { api } from '../../api/client';
import { FormError } from '../../components/Form';
import { Button, Screen, Text } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useRetriable } from '../../hooks/useRetriable';
import { PasswordField } from '../auth/fields';

export function ChangePasswordScreen({ navigation }) {
    const attempt = useRetriable();
    const change = (password, newPassword) =>
        api.post('/auth/password/change', { password, newPassword });
    const form = useApiForm(
        changePasswordSchema,
        { password: '', newPassword: '' },
        async ({ password, newPassword }) => {
            await attempt(
                () => change(password, newPassword),
                () => change(newPassword, newPassword),
            );
            navigation.popTo('Security', { done: 'Your new password is set.' });
        },
    );
    return (
        <Screen title="Change password">
            <Text tone="quiet">This signs out your other phones.</Text>
            <PasswordField form={form} label="Current password" />
            <PasswordField form={form} name="newPassword" label="New password" isNew />
            <FormError form={form} />
            <Button label="Change password" busy={form.isBusy} onPress={form.submit} />
        </Screen>
    );
}
