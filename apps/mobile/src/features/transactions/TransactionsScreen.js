import { formatLagosDate } from '@crypto-naira/shared/lagosTime';
import { useState } from 'react';
import { DateField } from '../../components/DateField';
import { CalendarDays, FileText, ReceiptText } from '../../components/icons';
import { LastUpdated } from '../../components/LastUpdated';
import { Chips, Empty, Field, IconButton, ListScreen, Text } from '../../components/ui';
import { usePausedValue } from '../../hooks/useTypingPause';
import { TransactionRow } from './TransactionRow';
import { useHistory } from './useHistory';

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
    ['pending', 'Pending'],
    ['completed', 'Completed'],
    // A payment that fails is reversed at once.
    ['failed,reversed', 'Failed'],
    ['reversed', 'Reversed'],
];

export function TransactionsScreen({ navigation }) {
    const [filters, setFilters] = useState({});
    const [hasDates, setHasDates] = useState(false);
    const control = (name) => ({
        value: filters[name],
        onChange: (value) => setFilters({ ...filters, [name]: value ?? undefined }),
    });
    const query = useHistory({ ...filters, q: usePausedValue(filters.q?.trim() || undefined) });

    function toggleDates() {
        setHasDates(!hasDates);
        setFilters({ ...filters, from: undefined, to: undefined });
    }
    const empty = Object.values(filters).some(Boolean) ? (
        <Empty
            icon={ReceiptText}
            title="Nothing matches"
            action="Clear filters"
            onAction={() => setFilters({})}
        >
            Try fewer words, or other dates.
        </Empty>
    ) : (
        <Empty
            icon={ReceiptText}
            title="No transactions yet"
            action="Receive crypto"
            onAction={() => navigation.navigate('Receive')}
        >
            Receive crypto or add naira to get started.
        </Empty>
    );
    return (
        <ListScreen
            tab
            title="Transactions"
            action={
                <IconButton
                    label="Statement"
                    icon={FileText}
                    onPress={() => navigation.navigate('Statement')}
                />
            }
            query={query}
            empty={empty}
            groupOf={({ createdAt }) => formatLagosDate(createdAt)}
            renderRow={(transaction) => <TransactionRow transaction={transaction} isTimed />}
        >
            <Field
                aria-label="Search"
                placeholder="Name, note or amount"
                maxLength={140}
                value={filters.q ?? ''}
                onChangeText={control('q').onChange}
                end={
                    <IconButton
                        label="Dates"
                        aria-expanded={hasDates}
                        icon={CalendarDays}
                        onPress={toggleDates}
                    />
                }
            />
            {hasDates && <DateField label="From" latest={filters.to} {...control('from')} />}
            {hasDates && <DateField label="To" earliest={filters.from} {...control('to')} />}
            <Chips label="Type" options={TYPES} {...control('type')} />
            <Chips label="Status" options={STATUS_OPTIONS} {...control('status')} />
            <LastUpdated query={query} />
            {query.data?.some(({ quiet }) => quiet) && (
                <Text variant="small" tone="quiet">
                    Deposits worth under ₦10 are credited too, and show only here.
                </Text>
            )}
        </ListScreen>
    );
}
