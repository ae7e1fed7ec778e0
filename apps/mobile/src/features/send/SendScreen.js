import { typedNaira } from '@crypto-naira/shared/schemas/fields';
import { bankTransferSchema, userTransferSchema } from '@crypto-naira/shared/schemas/payments';
import { useState } from 'react';
import { FormField, NairaField } from '../../components/Form';
import { Chips, Screen } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { AccountFields, NO_ACCOUNT, useAccountLookup } from '../banks/AccountFields';
import { payeeFacts } from '../banks/accounts';
import { BankWarning } from '../banks/BankWarning';
import { ConfirmFooter } from '../confirm/ConfirmFooter';
import { useNairaPayment } from '../confirm/useNairaPayment';
import { UserField, useUserLookup } from './UserField';

const asForm = (schema) => schema.omit({ pin: true }).extend({ nairaKobo: typedNaira });
const SCHEMAS = {
    transfer_user: asForm(userTransferSchema),
    transfer_bank: asForm(bankTransferSchema),
};
const TABS = [
    ['transfer_user', 'App user'],
    ['transfer_bank', 'Bank account'],
];
const BLANK = { recipient: '', ...NO_ACCOUNT, nairaKobo: '', note: '' };

export function SendScreen() {
    const [type, setType] = useState('transfer_user');
    const payment = useNairaPayment();
    const form = useApiForm(SCHEMAS[type], BLANK);
    const user = useUserLookup(form, 'recipient');
    const holder = useAccountLookup(form);
    const isToUser = type === 'transfer_user';
    const payee = isToUser
        ? user.found && [['To', user.label]]
        : holder.account && payeeFacts(holder.account);

    const review = (values) =>
        payment.pay({
            what: 'transfer',
            nairaKobo: values.nairaKobo,
            facts: [...payee, ['Note', values.note]],
            body: { type, ...values },
        });

    return (
        <Screen
            title="Send money"
            footer={
                <ConfirmFooter
                    confirm={payment}
                    label="Send"
                    disabled={!payee}
                    onPress={form.handleSubmit(review)}
                />
            }
        >
            <Chips label="Send to" options={TABS} value={type} onChange={setType} />
            {isToUser ? (
                <UserField form={form} name="recipient" lookup={user} />
            ) : (
                <AccountFields form={form} holder={holder} />
            )}
            {!isToUser && holder.account && <BankWarning bank={holder.account} />}
            <NairaField form={form} hint={payment.balanceHint} />
            <FormField form={form} name="note" label="Note (optional)" autoCapitalize="sentences" />
        </Screen>
    );
}
