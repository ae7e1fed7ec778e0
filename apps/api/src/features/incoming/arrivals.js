import { findRow } from '@crypto-naira/service/db/findRow';
import { Decimal, NAIRA } from '@crypto-naira/shared/amounts';
import { sql } from 'kysely';
import { findTransaction } from '../../money/transactions.js';

/*
 * An arrival is money coming in, as one report of a deposit or a bank credit tells of it:
 *
 *   key               its identity
 *   userId            whose address or account it reached, if anyone's
 *   currency, amount  as reported; naira is in kobo
 *   status            pending while it confirms, then completed, or failed if it is dropped
 *   summary           what came and where, for support
 *   obstacle          why it cannot be credited, if it cannot: see obstacles.js
 *
 * What we hold of it is its owner's transaction, or a row of `set_asides`.
 */

/** Makes reports of one arrival take turns, and reads what we hold. It comes before a user's lock. */
export async function lockArrival(trx, key) {
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(trx);
    return {
        transaction: await findTransaction(trx, { sourceKey: key }),
        aside: await findRow(trx, 'setAsides', { key }),
    };
}

/** The `{currency, amount}` that was reported for a transaction or a set-aside row. */
function reportedFor(held) {
    if (held.key) return held;
    return held.assetCode
        ? { currency: held.assetCode, amount: held.details.reportedAmount ?? held.cryptoAmount }
        : { currency: NAIRA, amount: held.nairaKobo };
}

export function isSameMoney(held, { currency, amount }) {
    const reported = reportedFor(held);
    return reported.currency === currency && Decimal(reported.amount).eq(amount);
}

export function isSameArrival(held, arrival) {
    return held.userId === arrival.userId && isSameMoney(held, arrival);
}
