import { bankAccountSchema } from '@crypto-naira/shared/schemas/trade';
import { useQueryClient } from '@tanstack/react-query';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { FormError } from '../../components/Form';
import { Button, Card, Text } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { AccountFields, NO_ACCOUNT, useAccountLookup } from './AccountFields';

export function AddAccountForm({ onSaved, children }) {
    const client = useQueryClient();
    const form = useApiForm(bankAccountSchema, NO_ACCOUNT, async (values) => {
        const saved = await api.post('/bank-accounts', values);
        // A read that began earlier would lack it.
        await client.cancelQueries({ queryKey: keys.overview });
        client.setQueryData(keys.overview, ({ bankAccounts, ...rest }) => ({
            ...rest,
            bankAccounts: [saved, ...bankAccounts.filter(({ id }) => id !== saved.id)],
        }));
        client.invalidateQueries({ queryKey: keys.overview });
        onSaved(saved);
    });
    const holder = useAccountLookup(form);
    return (
        <Card>
            <Text variant="heading">Add a bank account</Text>
            <AccountFields form={form} holder={holder} />
            <FormError form={form} />
            <Button
                kind="secondary"
                label="Save account"
                busy={form.isBusy}
                disabled={!holder.account}
                onPress={form.submit}
            />
            {children}
        </Card>
    );
}
