import { RAILS_TIMEOUT_MS } from '@crypto-naira/rails/client';
import { MINUTE, SECOND, plus } from '@crypto-naira/service/time';
import { sql } from 'kysely';
import { defineWrite } from '../db/changes.js';

// Each unfinished payment on a rail has one row in `settlements`. The row has no retry count to run
// out and no expiry: only a definite answer from the rails removes it.

/** The signal that wakes workers. */
export const SETTLEMENT_DUE = 'settle';

export const STUCK_AFTER_MS = 10 * MINUTE;

/** Narrows a query of transactions to the payments that have been pending for too long. */
export function stuckOnly(query, now) {
    return query
        .innerJoin('settlements', 'settlements.transactionId', 'transactions.id')
        .where('status', '=', 'pending')
        .where('transactions.createdAt', '<', plus(now, -STUCK_AFTER_MS));
}

/** A check makes at most two calls. After this long its worker is taken to be dead. */
const LEASE_MS = 2 * RAILS_TIMEOUT_MS + 4 * SECOND;

/** A freeze or a pause stops sends, first or repeated. */
const maySend = sql`(not (select payouts_paused from installation) and not (
    select frozen from transactions t join users u on u.id = t.user_id where t.id = transaction_id))`;

const jobOf = (rail, transaction) => ({
    id: transaction.id,
    lane: `${rail.name} ${rail.payeeOf(transaction)}`,
});

const addJob = defineWrite({
    columns: { id: 'uuid', lane: 'text' },
    statement: ({ given, at }) => `
        insert into settlements (transaction_id, lane, next_check_at) select *, ${at} from ${given}`,
    signal: () => SETTLEMENT_DUE,
});

// The rails have spoken of it, so it counts as sent. It goes ahead of its lane's other re-queries.
const addPrompt = defineWrite({
    columns: { id: 'uuid', lane: 'text' },
    statement: ({ given, at }) => `
        insert into settlements (transaction_id, lane, next_check_at, last_send_at)
        select *, 'epoch', ${at} from ${given}
        on conflict (transaction_id) do update set next_check_at = 'epoch', turn = default,
            last_send_at = coalesce(settlements.last_send_at, ${at})`,
    signal: () => SETTLEMENT_DUE,
});

export const queuePayment = (rail, transaction) => addJob(jobOf(rail, transaction));

/** The change that asks for a re-query now, whatever the transaction's status. */
export const promptCheck = (rail, transaction) => addPrompt(jobOf(rail, transaction));

// These leave alone a job that was claimed or prompted again since its `turn`.

export const checkLater = defineWrite({
    columns: { id: 'uuid', turn: 'bigint', dueAt: 'timestamptz' },
    statement: ({ given }) => `
        update settlements set next_check_at = "dueAt", leased_until = null
        from ${given} where transaction_id = id and settlements.turn = given.turn`,
});

export const finishJob = defineWrite({
    columns: { id: 'uuid', turn: 'bigint' },
    statement: ({ given }) => `
        delete from settlements using ${given} where transaction_id = id and settlements.turn = given.turn`,
});

/**
 * Leases the due jobs of each lane, first sends first. `room` gives `[calls, re-queries]` by lane,
 * and under '' for any other. A job is its transaction's row, with the job's own columns.
 */
export async function claimDue(db, now, room) {
    const leasedUntil = plus(now, LEASE_MS);
    const next = (which, limit) => sql`select * from (
        select transaction_id, unsent from settlements where lane = lanes.lane and ${which}
        order by next_check_at limit ${limit} for update skip locked) jobs`;
    const { rows } = await sql`
        with recursive lanes (lane) as (
            select min(lane) from settlements
            union all
            select (select min(lane) from settlements where lane > lanes.lane) from lanes where lane is not null
        ), due as materialized (
            select due.* from lanes,
                lateral (select coalesce(rooms->lane, rooms->'') as room from cast(${JSON.stringify(room)}::text as jsonb) rooms) found,
                lateral (
                    ${next(sql`unsent and ${maySend}`, sql`(room->0)::integer`)}
                    union all
                    ${next(sql`not unsent and next_check_at <= ${now}`, sql`(room->1)::integer`)}
                    limit (room->0)::integer) due
        ), claimed as (
            update settlements set
                next_check_at = ${leasedUntil}, leased_until = ${leasedUntil}, turn = default,
                first_check_at = coalesce(first_check_at, ${now}), last_send_at = coalesce(last_send_at, ${now})
            where transaction_id = any (array(select transaction_id from due))
            returning transaction_id, lane, turn, first_check_at,
                transaction_id in (select transaction_id from due where unsent) as is_first_send
        )
        select t.*, lane, turn, first_check_at, is_first_send from claimed,
            lateral (select *, xmin::text as version from transactions where id = transaction_id limit 1) t
    `.execute(db);
    return rows;
}

/** Records that a job is about to be sent again. False if it is held, or no longer this worker's. */
export async function beginResend(db, { id, turn }, now) {
    const begun = await db
        .updateTable('settlements')
        .set({ lastSendAt: now })
        .where('transactionId', '=', id)
        .where('turn', '=', turn)
        .where(maySend)
        .returning('turn')
        .executeTakeFirst();
    return Boolean(begun);
}
