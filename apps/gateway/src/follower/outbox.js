import { sql } from 'kysely';
import { describeDeposit, nextReportHeight } from './confirmations.js';
import { lockCursor } from './cursor.js';
import { AT_ONCE } from './deposits.js';

export const EVENTS_DUE = 'gateway-events-due';

const EVENTS_AT_A_TIME = 1000;

/** Queues an event for each deposit that is due one, and says whether there were any. */
async function queueEvents(trx, network, at) {
    const cursorHeight = sql`(select height from cursors where network = ${network})`;
    const due = await trx
        .selectFrom('deposits')
        .selectAll()
        .select(cursorHeight.as('cursorHeight'))
        .where('network', '=', network)
        // With both bounds, the planner expects few rows and keeps to the index.
        .where(sql`report_height between ${AT_ONCE} and ${cursorHeight}`)
        .execute();
    if (due.length === 0) return false;
    const reports = due.map((deposit) => ({
        id: deposit.id,
        data: describeDeposit(deposit, deposit.cursorHeight),
        next: nextReportHeight(deposit, deposit.cursorHeight),
    }));
    await sql`
        with reports as (
            select * from json_to_recordset(${JSON.stringify(reports)}::text::json)
                as report (id bigint, data jsonb, next bigint)
        ), queued as (
            insert into outbox (deposit_id, data) select id, data from reports order by id
        )
        update deposits set report_height = reports.next, reported_at = ${at}
        from reports where deposits.id = reports.id
    `.execute(trx);
    return true;
}

/**
 * The one way to change a chain's records. `change(trx, cursor)` runs with the cursor locked, and
 * returns false if what it read is out of date. Otherwise its events commit with it.
 */
export async function commit(ctx, network, change) {
    let hasEvents = false;
    const isDone = await ctx.db.transaction().execute(async (trx) => {
        if (!(await change(trx, await lockCursor(trx, network)))) return false;
        hasEvents = await queueEvents(trx, network, ctx.now());
        return true;
    });
    if (hasEvents) ctx.signals.send(EVENTS_DUE);
    return isDone;
}

/** The store that the rails' event sender delivers from. */
export function eventOutbox(db) {
    return {
        async waiting() {
            const rows = await db
                .selectFrom('outbox')
                .select(['id', 'depositId', 'data'])
                .orderBy('place')
                .limit(EVENTS_AT_A_TIME)
                .execute();
            return rows.map(({ id, depositId, data }) => ({
                id,
                type: 'deposit.seen',
                data,
                group: String(depositId),
            }));
        },
        remove: (id) => db.deleteFrom('outbox').where('id', '=', id).execute(),
    };
}
