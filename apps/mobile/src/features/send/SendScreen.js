import { typedNaira } from '@crypto-naira/shared/schemas/fields';
import { bankTransferSchema, userTransferSchema } from '@crypto-naira/shared/schemas/payments';
import { useState } from 'react';
import { FormField, NairaField } from '../../components/Form';
import { Chips, Screen } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { AccountFields, NO_ACCOUNT, useAccountLookup } from '../banks/AccountFields';
import { describeAccount, payeeFacts } from '../banks/accounts';
import { BankWarning } from '../banks/BankHealth';
import { ConfirmFooter } from '../confirm/ConfirmFooter';
import { nairaPayment, useBalanceHint, useEntered } from '../confirm/nairaPayment';
import { useConfirm } from '../confirm/useConfirm';
import { Payees } from './Payees';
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
    const isToUser = type === 'transfer_user';
    const form = useApiForm(SCHEMAS[type], BLANK);
    const { values, nairaKobo } = useEntered(form);
    const confirm = useConfirm(
        { type, nairaKobo, isToUser, payoutKobo: isToUser ? undefined : nairaKobo },
        [type, values],
    );
    const user = useUserLookup(form, 'recipient');
    const holder = useAccountLookup(form);
    const payee = isToUser
        ? user.found && [['To', user.label]]
        : holder.account && payeeFacts(holder.account);

    const review = (checked) =>
        confirm.open(
            nairaPayment('transfer', [...payee, ['Note', checked.note]], {
                type,
                ...checked,
                ...(isToUser && { recipientId: user.found.id }),
            }),
        );

    return (
        <Screen
            title="Send money"
            footer={
                <ConfirmFooter
                    confirm={confirm}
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
            <NairaField form={form} hint={useBalanceHint()} />
            <FormField form={form} name="note" label="Note (optional)" autoCapitalize="sentences" />
            {!payee && (
                <Payees
                    which={({ kind }) => kind === (isToUser ? 'user' : 'bank')}
                    nameOf={(each) =>
                        isToUser
                            ? [each.fullName, `@${each.username}`]
                            : [each.accountName, describeAccount(each)]
                    }
                    onChoose={({ username, bankCode, accountNumber }) =>
                        form.fill(
                            isToUser ? { recipient: `@${username}` } : { bankCode, accountNumber },
                        )
                    }
                />
            )}
        </Screen>
    );
}
