import { formatMoney, formatNaira } from '@crypto-naira/shared/format';
import { Loaded } from '../../components/States.jsx';
import { Input } from '../Actions.jsx';
import { BASE, useFiltered } from '../api.js';
import { Filters, Section, Table } from '../Lists.jsx';
import { DayChart } from './DayChart.jsx';
import { Treasury } from './Treasury.jsx';

const money = (name) => (row) => formatMoney(row[name], row.currency);
const percent = (share) => `${(100 * share).toFixed(1)}%`;
const seconds = (mean) => (mean === null ? '' : `${mean} s`);
const sharePaid = ({ payouts, payoutsPaid }) => payoutsPaid / (payouts || 1);

const POSITIONS = {
    Currency: ({ currency }) => currency,
    'Owed to users': money('owed'),
    'We hold': money('held'),
    'Being paid out': money('inTransit'),
    'Trading position': money('trading'),
    Suspense: money('suspense'),
    Losses: money('losses'),
    Fees: money('fees'),
    'Our own money': money('capital'),
};

const BANKS = {
    Bank: ({ bankName }) => bankName,
    'Payouts ended': ({ payouts }) => payouts,
    Paid: (bank) => percent(sharePaid(bank)),
    'Mean time': ({ meanSeconds }) => seconds(meanSeconds),
    Volume: ({ volumeKobo }) => formatNaira(volumeKobo),
};

const CHARTS = [
    { title: 'Volume', valueOf: ({ volumeKobo }) => volumeKobo, format: formatNaira },
    { title: 'Fees', valueOf: ({ feesKobo }) => feesKobo, format: formatNaira },
    { title: 'Payouts paid', valueOf: sharePaid, format: percent },
    { title: 'Mean time to paid', valueOf: ({ meanSeconds }) => meanSeconds ?? 0, format: seconds },
];

function Finance({ currencies, float, banks, ...period }) {
    const { from, to } = period;
    const download = (
        <a className="button" href={`${BASE}/finance.csv?from=${from}&to=${to}`}>
            Download CSV
        </a>
    );
    return (
        <>
            <Table label="By currency" columns={POSITIONS} rows={currencies} />
            <Treasury float={float} />
            <Section title="By day">
                <Filters label="Show" more={download}>
                    {() => (
                        <>
                            <Input label="From" name="from" type="date" defaultValue={from} />
                            <Input label="To" name="to" type="date" defaultValue={to} />
                        </>
                    )}
                </Filters>
                <div className="grid gap-3 md:grid-cols-2">
                    {CHARTS.map((chart) => (
                        <DayChart key={chart.title} {...chart} {...period} />
                    ))}
                </div>
                <Table label="By bank" columns={BANKS} rows={banks} />
            </Section>
        </>
    );
}

export function FinancePage() {
    return (
        <Loaded query={useFiltered('/finance')}>
            {(finance) => <Finance key={finance.from + finance.to} {...finance} />}
        </Loaded>
    );
}
