import { forgottenPinSchema } from '@crypto-naira/shared/schemas/auth';
import { useState } from 'react';
import { api } from '../../api/client';
import { useMe } from '../../api/queries';
import { FormError } from '../../components/Form';
import { Button, Screen, Text } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { CodeStep, checkCode, sendCode } from '../auth/CodeStep';
import { PasswordField } from '../auth/fields';
import { NewPinSteps } from '../auth/NewPinSteps';

const PURPOSE = 'reset_pin';
const schema = forgottenPinSchema.pick({ password: true });

export function ForgotPinScreen({ navigation }) {
    const me = useMe().data;
    const contact = me?.phone ?? me?.email;
    const [{ password, code }, setProof] = useState({});
    const form = useApiForm(schema, { password: '' }, async (values) => {
        // A wrong password does not use up the code, so there is no need for another.
        if (!code) await sendCode(contact, PURPOSE);
        setProof({ ...values, code });
    });

    async function takeCode(entered) {
        await checkCode(contact, PURPOSE, entered);
        setProof({ password, code: entered });
    }

    async function reset(pin) {
        try {
            await api.post('/auth/pin/reset', { password, code, pin });
            navigation.popTo('Security', { hasNewPin: true });
        } catch (error) {
            setProof(error.code === 'WRONG_PASSWORD' ? { code } : {});
            form.showRefusal(error);
        }
    }

    return (
        <Screen title="Forgot PIN">
            {password && code && <NewPinSteps onChosen={reset} />}
            {password && !code && (
                <CodeStep contact={contact} purpose={PURPOSE} onEntered={takeCode} />
            )}
            {!password && (
                <>
                    <Text tone="quiet">
                        You need your password and a code. This signs out your other phones.
                    </Text>
                    <PasswordField form={form} />
                    <FormError form={form} />
                    <Button
                        label="Continue"
                        busy={form.isBusy}
                        disabled={!contact}
                        onPress={form.submit}
                    />
                </>
            )}
        </Screen>
    );
}
