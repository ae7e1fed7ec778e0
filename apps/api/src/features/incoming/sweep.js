import { findRow } from '@crypto-naira/service/db/findRow';
import { digest } from '@crypto-naira/service/secrets';
import { DAY, MINUTE, plus } from '@crypto-naira/service/time';
import { flagForSupport } from '../../db/attention.js';
import { record } from '../../db/changes.js';
import { transact } from '../../db/transact.js';
import { REPORTS, applyReport, withOurRecords } from './reports.js';

// No event is needed: whatever one would tell of is also on its connector's statement.

/** Covers a connector whose clock is behind ours, or whose commit comes after its timestamp. */
const OVERLAP_MS = MINUTE;
const FAR_BACK_MS = 7 * DAY;
const BEHIND_MS = 2 * MINUTE;

export function describeEntry({ entry, problem }) {
    return `A statement entry cannot be used (${problem}): ${JSON.stringify(entry).slice(0, 600)}`;
}

function flagEntry(ctx, faulty) {
    // A deposit's entry changes as it confirms, and is still the one entry.
    const { confirmations, at, ...lasting } = { ...faulty.entry };
    const item = {
        key: `entry ${digest(JSON.stringify(lasting))}`,
        kind: 'unreadable',
        summary: describeEntry(faulty),
    };
    return transact(ctx, (trx, at) => record(trx, at, flagForSupport(item)));
}

/** Returns whether the entry needs no second look. */
async function applyEntry(ctx, entry, readAt) {
    try {
        return await applyReport(ctx, REPORTS[entry.kind], entry, { readAt });
    } catch (error) {
        ctx.log.error({ err: error.cause ?? error }, 'a statement entry could not be applied');
        await flagEntry(ctx, { entry, problem: 'applying it failed, and will be tried again' });
        return false;
    }
}

const markOf = (db, { parts }) => findRow(db, 'statementMarks', { parts: parts.join(' ') });

/** Whether a statement that lists our payments has gone unread for a while. */
export async function isBehindOnPayments({ db, now }, statement) {
    if (statement.parts.every((part) => part === 'chains')) return false;
    return !(now() - (await markOf(db, statement))?.readAt <= BEHIND_MS);
}

/** Applies what is new on one connector's statement. Its mark moves only after a complete read. */
export async function sweepStatement(ctx, statement) {
    const parts = statement.parts.join(' ');
    const readAt = ctx.now();
    const mark = await markOf(ctx.db, statement);
    const isFar = !mark || readAt - mark.readFarAt >= DAY;
    const backMs = Math.max(isFar ? FAR_BACK_MS : 0, mark ? readAt - mark.readAt : 0);

    let isComplete = true;
    for await (const { entries, unreadable } of statement.read(
        plus(readAt, -backMs - OVERLAP_MS),
    )) {
        for (const faulty of unreadable) await flagEntry(ctx, faulty);
        for (const { entry, held } of await withOurRecords(ctx.db, entries)) {
            if (held && REPORTS[entry.kind].isKnown(entry, held)) continue;
            if (!(await applyEntry(ctx, entry, readAt))) isComplete = false;
        }
    }
    if (!isComplete) return;
    const moved = { readAt, readFarAt: isFar ? readAt : mark.readFarAt };
    await ctx.db
        .insertInto('statementMarks')
        .values({ parts, ...moved })
        .onConflict((conflict) => conflict.column('parts').doUpdateSet(moved))
        .execute();
}
