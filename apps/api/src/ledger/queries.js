import { NAIRA } from '@crypto-naira/shared/amounts';
import { sql } from 'kysely';

/** Reads a user's `balances` by currency, as decimal strings. Naira is in kobo. */
export function balancesQuery(db, userId) {
    return db
        .selectFrom('balances')
        .select(
            sql`coalesce(json_object_agg(currency, trim_scale(amount)::text), '{}')`.as('balances'),
        )
        .where('userId', '=', userId);
}

export async function balancesOf(db, userId) {
    return (await balancesQuery(db, userId).executeTakeFirst()).balances;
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
    return entries.map((entry) => ({ ...entry, transactionId, step: 'reverse' }));
}
