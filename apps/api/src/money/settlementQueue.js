import { RAILS_TIMEOUT_MS } from '@crypto-naira/rails/client';
import { MINUTE, SECOND, plus } from '@crypto-naira/service/time';
import { sql } from 'kysely';

// Each unfinished payout, transfer or bill has one row in `settlements`. The row has no retry
// count to run out and no expiry: only a definite answer from the rails removes it.

/** The signal that wakes workers. */
export const SETTLEMENT_DUE = 'settle';

export const STUCK_AFTER_MS = 10 * MINUTE;

/** A check makes at most two calls. After this long its worker is taken to be dead. */
const LEASE_MS = 2 * RAILS_TIMEOUT_MS + 4 * SECOND;

const EARLY_CHECKS_MS = [2, 5, 15, 30, 60, 120, 300, 600].map((seconds) => seconds * SECOND);

function nextCheckAt(firstCheckAt, now) {
    const early = EARLY_CHECKS_MS.find((delay) => delay > now - firstCheckAt);
    return early ? plus(firstCheckAt, early) : plus(now, STUCK_AFTER_MS);
}

/** Leases up to `limit` due jobs. Each is its transaction's row, with the job's own columns. */
export async function claimDue(db, now, limit) {
    const leasedUntil = plus(now, LEASE_MS);
    const { rows } = await sql`
        with claimed as (
            update settlements set
                next_check_at = ${leasedUntil}, leased_until = ${leasedUntil},
                first_check_at = coalesce(first_check_at, ${now}), checks = checks + 1, turn = default
            where transaction_id = any (array(
                select transaction_id from settlements where next_check_at <= ${now}
                order by next_check_at limit ${limit} for update skip locked))
            returning transaction_id, turn, checks, first_check_at
        )
        select t.*, turn, checks, first_check_at from claimed join transactions t on t.id = transaction_id
    `.execute(db);
    return rows;
}

/** Asks for a re-query now, whatever the transaction's status. */
export async function promptCheck(db, transactionId, now) {
    await db
        .insertInto('settlements')
        .values({ transactionId, nextCheckAt: now })
        .onConflict((conflict) =>
            conflict.column('transactionId').doUpdateSet({ nextCheckAt: now, turn: sql`default` }),
        )
        .execute();
}

export async function checkLater(db, job, now) {
    await db
        .updateTable('settlements')
        .set({ nextCheckAt: nextCheckAt(job.firstCheckAt, now), leasedUntil: null })
        .where('transactionId', '=', job.id)
        .where('turn', '=', job.turn)
        .execute();
}

/** Removes a job, unless it was prompted again since it was claimed. */
export async function finishJob(db, job) {
    await db
        .deleteFrom('settlements')
        .where('transactionId', '=', job.id)
        .where('turn', '=', job.turn)
        .execute();
}
