import { NAIRA, plain } from '@crypto-naira/shared/amounts';
import { sql } from 'kysely';

/** A user's balances by currency, as decimal strings. Naira is in kobo. */
export async function balancesOf(db, userId) {
    const rows = await db.selectFrom('balances').selectAll().where('userId', '=', userId).execute();
    return Object.fromEntries(rows.map(({ currency, amount }) => [currency, plain(amount)]));
}

export function nairaKoboOf(balances) {
    return Number(balances[NAIRA] ?? 0);
}

/** The posting that undoes all that a transaction has posted, its fee included. */
export async function reversalOf(db, transactionId) {
    const entries = await db
        .selectFrom('ledgerEntries')
        .select(['account', 'currency', 'userId', sql`-sum(amount)`.as('amount')])
        .where('transactionId', '=', transactionId)
        .groupBy(['account', 'currency', 'userId'])
        .having(sql`sum(amount) <> 0`)
        .execute();
    return { transactionId, step: 'reverse', entries };
}
