import { MAX_BANK_ACCOUNTS } from '@crypto-naira/shared/limits';
import { useState } from 'react';
import { Picker } from '../../components/Picker';
import { Button, Loaded } from '../../components/ui';
import { describeAccount, payeeFacts, useBankAccounts } from '../banks/accounts';
import { AddAccountForm } from '../banks/AddAccountForm';
import { BankWarning } from '../banks/BankWarning';
import { WithWallets } from '../market/WithWallets';
import { TradeForm } from './TradeForm';

function PayoutAccount({ accounts, account, onChoose, onAdd }) {
    const addButton = (close) =>
        accounts.length < MAX_BANK_ACCOUNTS && (
            <Button
                kind="link"
                label="Add another account"
                onPress={() => {
                    close();
                    onAdd();
                }}
            />
        );
    if (!account)
        return (
            <AddAccountForm
                onSaved={({ id }) => onChoose(id)}
                onCancel={accounts.length > 0 ? () => onChoose(accounts[0].id) : undefined}
            />
        );
    const options = accounts.map((each) => ({
        code: each.id,
        name: describeAccount(each),
        detail: each.accountName,
    }));
    return (
        <>
            <Picker
                label="Pay to"
                placeholder="Choose an account"
                options={options}
                value={account.id}
                onChange={onChoose}
                footer={addButton}
            />
            <BankWarning bank={account} />
        </>
    );
}

/** Its params may refill an earlier sale: `assetCode`, `cryptoAmount`, and `bankAccountId` or `avoidAccountId`. */
export function SellScreen({ route: { params = {} } }) {
    const query = useBankAccounts();
    const [{ id, isAdding }, setChoice] = useState({ id: params.bankAccountId });
    const accounts = query.data ?? [];
    const account = isAdding
        ? undefined
        : (accounts.find((each) => each.id === id) ??
          accounts.find((each) => each.id !== params.avoidAccountId));
    const order = account && {
        path: '/sell',
        body: { bankAccountId: account.id },
        facts: payeeFacts(account),
    };
    return (
        <WithWallets title="Sell">
            {(holdings) => (
                <TradeForm side="sell" holdings={holdings} start={params} order={order}>
                    <Loaded query={query}>
                        {() => (
                            <PayoutAccount
                                accounts={accounts}
                                account={account}
                                onChoose={(chosen) => setChoice({ id: chosen })}
                                onAdd={() => setChoice({ isAdding: true })}
                            />
                        )}
                    </Loaded>
                </TradeForm>
            )}
        </WithWallets>
    );
}
