import { MAX_BANK_ACCOUNTS } from '@crypto-naira/shared/limits';
import { useState } from 'react';
import { Landmark, Plus, Wallet } from '../../components/icons';
import { OptionSheet } from '../../components/Picker';
import { Avatar, Button, Row, RowGroup } from '../../components/ui';
import { describeAccount, shortBankName } from './accounts';
import { AddAccountForm } from './AddAccountForm';
import { BankHealthPill, BankWarning } from './BankHealth';

export const TO_BALANCE = 'balance';
const NEW = 'new';

const BALANCE_OPTION = {
    code: TO_BALANCE,
    name: 'My naira balance',
    detail: 'Keep it here, to send or spend',
    icon: Wallet,
};
const NEW_OPTION = { code: NEW, name: 'Add a bank account', icon: Plus };

/**
 * Where money is to go: `asked` for, or else the first saved account that is not among `tried`. It is
 * chosen once, so it changes only when the user changes it.
 */
export function useDestination(accounts, { asked, tried = [] } = {}) {
    const [code, choose] = useState(
        () => asked ?? accounts.find(({ id }) => !tried.includes(id))?.id ?? NEW,
    );
    return {
        accounts,
        code,
        choose,
        account: accounts.find(({ id }) => id === code),
        isBalance: code === TO_BALANCE,
    };
}

export function Destination({ destination: { accounts, code, choose, account }, offersBalance }) {
    const [isChoosing, setChoosing] = useState(false);
    const options = [
        ...accounts.map((each) => ({
            code: each.id,
            name: describeAccount(each),
            detail: each.accountName,
            lead: <Avatar name={shortBankName(each.bankName)} />,
        })),
        offersBalance && BALANCE_OPTION,
        accounts.length < MAX_BANK_ACCOUNTS && NEW_OPTION,
    ].filter(Boolean);
    const gone = {
        name: 'Choose an account',
        detail: code === NEW ? undefined : 'The one that you used has been deleted',
        icon: Landmark,
    };
    const { name, detail, icon, lead } = options.find((option) => option.code === code) ?? gone;
    const isAdding = code === NEW && options.includes(NEW_OPTION);
    const open = () => setChoosing(true);
    return (
        <>
            {isAdding ? (
                <AddAccountForm onSaved={({ id }) => choose(id)}>
                    {options.length > 1 && (
                        <Button kind="link" label="Pay somewhere else" onPress={open} />
                    )}
                </AddAccountForm>
            ) : (
                <RowGroup>
                    <Row
                        aria-label={`Pay to: ${name}`}
                        title={name}
                        {...{ detail, icon, lead }}
                        badge={account && <BankHealthPill bank={account} />}
                        onPress={open}
                    />
                </RowGroup>
            )}
            {account && <BankWarning bank={account} />}
            {isChoosing && (
                <OptionSheet
                    title="Pay to"
                    options={options}
                    onChoose={choose}
                    onClose={() => setChoosing(false)}
                />
            )}
        </>
    );
}
