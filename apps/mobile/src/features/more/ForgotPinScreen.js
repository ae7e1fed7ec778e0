import { formatLagosTime, nextMinute } from '@crypto-naira/shared/lagosTime';
import { forgottenPinSchema } from '@crypto-naira/shared/schemas/auth';
import { useState } from 'react';
import { api } from '../../api/client';
import { useOverview } from '../../api/queries';
import { FormError } from '../../components/Form';
import { Button, Notice, Screen, Text } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useRetriable } from '../../hooks/useRetriable';
import { CodeStep, checkCode, sendCode } from '../auth/CodeStep';
import { PasswordField } from '../auth/fields';
import { NewPinSteps, checkPin } from '../auth/NewPinSteps';

const PURPOSE = 'reset_pin';
const schema = forgottenPinSchema.pick({ password: true });

function LockNotice() {
    const { user, serverTime } = useOverview({ staleTime: 0 }).data ?? {};
    if (!(user?.pinLockedUntil > serverTime)) return null;
    const until = formatLagosTime(nextMinute(user.pinLockedUntil));
    return (
        <Notice tone="waiting">{`Your PIN is locked until ${until}, Lagos time. A new one will work only from then.`}</Notice>
    );
}

export function ForgotPinScreen({ navigation }) {
    const [{ password, contact, code }, setProof] = useState({});
    const attempt = useRetriable();
    const form = useApiForm(schema, { password: '' }, async (values) => {
        const { phone, email } = await api.post('/auth/pin/reset/check', values);
        await sendCode(phone ?? email, PURPOSE);
        setProof({ ...values, contact: phone ?? email });
    });

    async function takeCode(entered) {
        await checkCode(contact, PURPOSE, entered);
        setProof({ password, contact, code: entered });
    }

    async function reset(pin) {
        await attempt(
            () => api.post('/auth/pin/reset', { password, code, pin }),
            () => checkPin(pin),
        );
        navigation.popTo('Security', { done: 'Your new PIN is set.' });
    }

    return (
        <Screen title="Forgot PIN" onBack={password && (() => setProof({}))}>
            <LockNotice />
            {code && <NewPinSteps onChosen={reset} />}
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
                    <Button label="Continue" busy={form.isBusy} onPress={form.submit} />
                </>
            )}
        </Screen>
    );
}
