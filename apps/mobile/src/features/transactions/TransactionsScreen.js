import { useState } from 'react';
import { keys } from '../../api/keys';
import { usePages } from '../../api/queries';
import { ReceiptText } from '../../components/icons';
import { LastUpdated } from '../../components/LastUpdated';
import { Chips, Empty, ListScreen, Text } from '../../components/ui';
import { STATUSES } from './describe';
import { TransactionRow } from './TransactionRow';

const TYPES = [
    [undefined, 'All types'],
    ['sell', 'Sales'],
    ['buy', 'Buys'],
    ['deposit_crypto', 'Deposits'],
    ['fund_naira', 'Naira added'],
    ['transfer_user', 'User transfers'],
    ['transfer_bank', 'Bank transfers'],
    ['request_payment', 'Requests'],
    ['bill', 'Bills'],
];
const STATUS_OPTIONS = [
    [undefined, 'Any status'],
    ...Object.entries(STATUSES).map(([status, { label }]) => [status, label]),
];

export function TransactionsScreen() {
    const [filters, setFilters] = useState({});
    const query = usePages(keys.transactions(filters), 'transactions', filters);
    const empty =
        filters.type || filters.status ? (
            <Empty
                icon={ReceiptText}
                title="Nothing matches"
                action="Clear filters"
                onAction={() => setFilters({})}
            >
                You have no transactions of that kind.
            </Empty>
        ) : (
            <Empty icon={ReceiptText} title="No transactions yet">
                Receive crypto or add naira to get started.
            </Empty>
        );
    return (
        <ListScreen
            tab
            title="Transactions"
            query={query}
            empty={empty}
            renderRow={(transaction) => <TransactionRow transaction={transaction} />}
        >
            <Chips
                label="Type"
                options={TYPES}
                value={filters.type}
                onChange={(type) => setFilters({ ...filters, type })}
            />
            <Chips
                label="Status"
                options={STATUS_OPTIONS}
                value={filters.status}
                onChange={(status) => setFilters({ ...filters, status })}
            />
            <LastUpdated query={query} />
            {query.data?.some(({ quiet }) => quiet) && (
                <Text variant="small" tone="quiet">
                    Deposits worth under ₦10 are credited too, and show only here.
                </Text>
            )}
        </ListScreen>
    );
}
