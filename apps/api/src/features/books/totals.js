import { NAIRA } from '@crypto-naira/shared/amounts';
import { sql } from 'kysely';

// Reads the running totals that the database keeps: see migration 011.

/** Folds the rows that have been added into one for each total. */
export async function foldTotals(db) {
    await sql`
        with taken as (delete from ledger_totals where (account, currency) in (
            select account, currency from ledger_totals group by 1, 2 having count(*) > 1) returning *)
        insert into ledger_totals select account, currency, sum(amount) from taken group by 1, 2`.execute(
        db,
    );
    await sql`
        with taken as (delete from payment_totals where day in (
            select day from payment_totals group by day, type, bank_code, status having count(*) > 1) returning *)
        insert into payment_totals
        select day, type, bank_code, status, sum(count), sum(naira_kobo), sum(fee_kobo), sum(seconds)
        from taken group by 1, 2, 3, 4`.execute(db);
}

/** Each currency's accounts. What we hold equals the others together, less losses. */
export async function positions(db) {
    const total = (...accounts) =>
        sql`coalesce(sum(amount) filter (where account = any (${accounts})), 0)`;
    const columns = {
        held: sql`-${total('bank', 'custody')}`,
        owed: total('user'),
        inTransit: total('in_transit'),
        suspense: total('suspense'),
        trading: total('trading'),
        fees: total('fees'),
        capital: total('capital'),
        losses: sql`-${total('losses')}`,
    };
    return db
        .selectFrom('ledgerTotals')
        .select([
            'currency',
            ...Object.entries(columns).map(([name, sum]) => sql`trim_scale(${sum})`.as(name)),
        ])
        .groupBy('currency')
        .orderBy(sql`currency <> ${NAIRA}, currency`)
        .execute();
}

/** The payments of a period that have ended, summed by `groups`: any of `day` and `bankCode`. */
export function paymentTotals(db, { from, to }, groups) {
    const total = (column, which) =>
        sql`coalesce(sum(${sql.ref(column)}) filter (where ${which}), 0)::bigint`;
    const [isPaid, isPayout] = [sql`status = 'completed'`, sql`bank_code is not null`];
    const paidOut = total('count', sql`${isPaid} and ${isPayout}`);
    return db
        .selectFrom('paymentTotals')
        .select(groups.map((group) => sql`${sql.ref(group)}::text`.as(group)))
        .select([
            total('count', isPaid).as('payments'),
            total('nairaKobo', isPaid).as('volumeKobo'),
            total('nairaKobo', sql`${isPaid} and type = 'sell'`).as('salesKobo'),
            total('feeKobo', isPaid).as('feesKobo'),
            total('count', isPayout).as('payouts'),
            paidOut.as('payoutsPaid'),
            sql`round(sum(seconds) filter (where ${isPaid} and ${isPayout}) / nullif(${paidOut}, 0), 1)::float8`.as(
                'meanSeconds',
            ),
        ])
        .where(sql`day between ${from}::date and ${to}::date`)
        .groupBy(groups)
        .orderBy(sql.join(groups.map((group) => sql.ref(group))))
        .execute();
}
