import { formatMoney } from '@crypto-naira/shared/format';
import { forgottenPinSchema } from '@crypto-naira/shared/schemas/auth';
import { useState } from 'react';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { DigitsStep } from '../../components/DigitsStep';
import { FormError } from '../../components/Form';
import { Sheet } from '../../components/Sheet';
import { Button, Loaded, Notice, Screen, Text } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { forgetSession } from '../../stores/session';
import { PasswordField } from '../auth/fields';

const schema = forgottenPinSchema.pick({ password: true });

function Closing({ leftovers }) {
    const [password, setPassword] = useState(null);
    const form = useApiForm(schema, { password: '' }, (values) => setPassword(values.password));

    async function close(pin) {
        try {
            await api.post('/me/close', { password, pin });
            await forgetSession('Your account is closed.');
        } catch (error) {
            if (error.code === 'WRONG_PIN') throw error;
            setPassword(null);
            form.showRefusal(error);
        }
    }
    const amounts = leftovers
        .map(({ amount, currency }) => formatMoney(amount, currency))
        .join(' and ');
    return (
        <>
            <Text tone="quiet">
                This cancels your open requests and signs out every device. It cannot be undone. We
                keep your records, and money that is sent to you later is held for support. Share a
                statement first if you need one.
            </Text>
            {amounts !== '' && (
                <Notice tone="waiting">{`You give up ${amounts}, which is too little to sell or send.`}</Notice>
            )}
            <PasswordField form={form} />
            <FormError form={form} />
            <Button kind="danger" label="Close my account" onPress={form.submit} />
            {password && (
                <Sheet title="Enter your PIN to close it" onClose={() => setPassword(null)}>
                    <DigitsStep pin label="PIN" onEntered={close} />
                </Sheet>
            )}
        </>
    );
}

export function CloseAccountScreen() {
    return (
        <Screen title="Close account">
            <Loaded query={useGet(keys.closing, '/me/close', { gcTime: 0 })}>
                {(reply) => <Closing {...reply} />}
            </Loaded>
        </Screen>
    );
}
