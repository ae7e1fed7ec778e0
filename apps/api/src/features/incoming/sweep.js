import { findRow } from '@crypto-naira/service/db/findRow';
import { digest } from '@crypto-naira/service/secrets';
import { DAY, MINUTE, plus } from '@crypto-naira/service/time';
import { flagForSupport } from '../../money/holds.js';
import { REPORTS, applyReport, withOurRecords } from './reports.js';

// No event is needed: whatever one would tell of is also on its connector's statement.

/** Covers a connector whose clock is behind ours, or whose commit comes after its timestamp. */
const OVERLAP_MS = MINUTE;
const FAR_BACK_MS = 7 * DAY;

export function describeEntry({ entry, problem }) {
    return `A statement entry cannot be used (${problem}): ${JSON.stringify(entry).slice(0, 600)}`;
}

function flagEntry({ db, now }, faulty) {
    // A deposit's entry changes as it confirms, and is still the one entry.
    const { confirmations, at, ...lasting } = { ...faulty.entry };
    return flagForSupport(db, now(), {
        key: `entry ${digest(JSON.stringify(lasting))}`,
        kind: 'unreadable',
        summary: describeEntry(faulty),
    });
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

/** Applies what is new on one connector's statement. Its mark moves only after a complete read. */
export async function sweepStatement(ctx, statement) {
    const parts = statement.parts.join(' ');
    const readAt = ctx.now();
    const mark = await findRow(ctx.db, 'statementMarks', { parts });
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
