import { MAX_BANK_ACCOUNTS } from '@crypto-naira/shared/limits';
import { useState } from 'react';
import { api } from '../../api/client';
import { useOverview } from '../../api/queries';
import { AskSheet } from '../../components/AskSheet';
import { Landmark, Plus, Trash } from '../../components/icons';
import { OverviewAge } from '../../components/LastUpdated';
import {
    Avatar,
    Button,
    Empty,
    IconButton,
    Loaded,
    Row,
    RowGroup,
    Screen,
    Text,
} from '../../components/ui';
import { describeAccount, shortBankName } from './accounts';
import { AddAccountForm } from './AddAccountForm';

function Accounts({ accounts, onDelete }) {
    const [isAdding, setAdding] = useState(false);
    const stopAdding = () => setAdding(false);
    if (isAdding)
        return (
            <AddAccountForm onSaved={stopAdding}>
                <Button kind="link" label="Cancel" onPress={stopAdding} />
            </AddAccountForm>
        );
    if (accounts.length === 0) {
        return (
            <Empty
                icon={Landmark}
                title="No bank accounts yet"
                action="Add an account"
                onAction={() => setAdding(true)}
            >
                Your sales are paid to an account that you save here.
            </Empty>
        );
    }
    return (
        <>
            <RowGroup>
                {accounts.map((account) => (
                    <Row
                        key={account.id}
                        lead={<Avatar name={shortBankName(account.bankName)} />}
                        title={account.accountName}
                        detail={`${account.bankName} · ${account.accountNumber}`}
                        end={
                            <IconButton
                                label={`Delete ${describeAccount(account)}`}
                                icon={Trash}
                                onPress={() => onDelete(account)}
                            />
                        }
                    />
                ))}
            </RowGroup>
            {accounts.length < MAX_BANK_ACCOUNTS ? (
                <Button
                    kind="secondary"
                    icon={Plus}
                    label="Add an account"
                    onPress={() => setAdding(true)}
                />
            ) : (
                <Text variant="small" tone="quiet">
                    You can save {MAX_BANK_ACCOUNTS} accounts. Delete one to add another.
                </Text>
            )}
        </>
    );
}

export function BankAccountsScreen() {
    const query = useOverview({ select: ({ bankAccounts }) => bankAccounts });
    const [doomed, setDoomed] = useState(null);
    return (
        <Screen title="Bank accounts" onRefresh={query.refetch}>
            <OverviewAge />
            <Loaded query={query}>
                {(accounts) => <Accounts accounts={accounts} onDelete={setDoomed} />}
            </Loaded>
            {doomed && (
                <AskSheet
                    title="Delete this account?"
                    action="Delete"
                    onAction={() => api.delete(`/bank-accounts/${doomed.id}`)}
                    onClose={() => setDoomed(null)}
                >
                    {describeAccount(doomed)} will leave your list. Your receipts keep its details.
                </AskSheet>
            )}
        </Screen>
    );
}
