import { DAY, plus } from '@crypto-naira/service/time';
import { NAIRA, toNairaText } from '@crypto-naira/shared/amounts';
import { lagosDate } from '@crypto-naira/shared/lagosTime';
import { periodRefusal, periodSchema } from '@crypto-naira/shared/schemas/period';
import { pendingKobo } from '../../money/float.js';
import { read } from '../console/routeKinds.js';
import { asText, sendCsv } from '../statements/csv.js';
import { paymentTotals, positions } from './totals.js';

const USUAL_DAYS = 30;
const MAX_DAYS = 366;

function periodOf(
    { now },
    { to = lagosDate(now()), from = lagosDate(plus(new Date(to), (1 - USUAL_DAYS) * DAY)) },
) {
    const refusal = periodRefusal({ from, to }, MAX_DAYS);
    if (refusal) throw refusal;
    return { from, to };
}

async function namingBanks({ rails }, rows) {
    const { banks } = await rails.banks().catch(() => ({ banks: [] }));
    const nameOf = (bankCode) => banks.find(({ code }) => code === bankCode)?.name ?? bankCode;
    return rows.map((row) => ({ ...row, bankName: nameOf(row.bankCode) }));
}

async function financeOf(ctx, { query }) {
    const { db, float } = ctx;
    const period = periodOf(ctx, query);
    const [currencies, days, banks, withRailsKobo] = await Promise.all([
        positions(db),
        paymentTotals(db, period, ['day']),
        paymentTotals(db, period, ['bankCode']),
        pendingKobo(db, { isAcknowledged: true }),
    ]);
    const heldKobo = Number(currencies.find(({ currency }) => currency === NAIRA)?.held ?? 0);
    return {
        ...period,
        currencies,
        // The bank has already taken what it has acknowledged.
        float: { bankKobo: float.balanceKobo(), ledgerKobo: heldKobo - withRailsKobo },
        days,
        banks: await namingBanks(
            ctx,
            banks.filter(({ payouts }) => payouts > 0),
        ),
    };
}

const CSV_COLUMNS = {
    Day: ({ day }) => day,
    Bank: ({ bankName }) => asText(bankName) ?? 'Not a payout',
    'Payments completed': ({ payments }) => payments,
    'Volume (NGN)': ({ volumeKobo }) => toNairaText(volumeKobo),
    'Of which sales (NGN)': ({ salesKobo }) => toNairaText(salesKobo),
    'Fees (NGN)': ({ feesKobo }) => toNairaText(feesKobo),
    'Payouts ended': ({ payouts }) => payouts,
    'Payouts paid': ({ payoutsPaid }) => payoutsPaid,
    'Share paid': ({ payouts, payoutsPaid }) => (payouts ? (payoutsPaid / payouts).toFixed(3) : ''),
    'Mean seconds to paid': ({ meanSeconds }) => meanSeconds,
};

export const financeRoutes = [
    read('/finance', periodSchema.shape, financeOf),
    read('/finance.csv', periodSchema.shape, async (ctx, { query, res }) => {
        const period = periodOf(ctx, query);
        const rows = await namingBanks(
            ctx,
            await paymentTotals(ctx.db, period, ['day', 'bankCode']),
        );
        await sendCsv(res, `finance-${period.from}-to-${period.to}`, CSV_COLUMNS, rows);
    }),
];
