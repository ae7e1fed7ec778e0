import { DAY, HOUR, MINUTE, SECOND } from '@crypto-naira/service/time';
import { upkeepUpdate } from '../db/upkeep.js';
import { RECONCILE_DUE, reconcileIfDue } from '../features/books/daily.js';
import { foldTotals } from '../features/books/totals.js';
import { SWEEP_DUE } from '../features/incoming/reports.js';
import { isBehindOnPayments, sweepStatement } from '../features/incoming/sweep.js';
import { cleanUp } from './housekeeping.js';
import { sendQueuedMessages } from './messages.js';
import { startSettling } from './settling.js';

/** Each connector has a loop of its own, so one that is down delays no other. */
function startSweeping(ctx, statement) {
    const name = `reading the statement of ${statement.parts.join(', ')}`;
    const loop = ctx.loops.start(name, { everyMs: 30 * SECOND, stallMs: HOUR }, () =>
        sweepStatement(ctx, statement),
    );
    ctx.signals.on(SWEEP_DUE, loop.wake);
    return loop;
}

/** The database may be an old backup, which only a statement can show. */
async function sweepIfBehind(ctx, statement) {
    const mustWait = await isBehindOnPayments(ctx, statement).catch(() => true);
    const { firstRun } = startSweeping(ctx, statement);
    if (mustWait) await firstRun;
}

/** Starts the worker's loops. Once `ctx.loops` have stopped, `finish()` waits for its calls to the rails. */
export function startWorker(ctx) {
    ctx.loops.start('sending messages', { everyMs: SECOND, stallMs: 10 * MINUTE }, () =>
        sendQueuedMessages(ctx),
    );
    ctx.loops.start('cleaning up', { everyMs: HOUR, stallMs: HOUR }, () => cleanUp(ctx));
    ctx.loops.start('folding totals', { everyMs: MINUTE, stallMs: HOUR }, () =>
        foldTotals(ctx.database.patientDb),
    );
    ctx.loops.start('showing that it is alive', { everyMs: 5 * SECOND }, async () => {
        if (ctx.loops.stalled().length === 0)
            await upkeepUpdate(ctx.db, { workerSeenAt: ctx.now() }).execute();
    });
    const reconciling = ctx.loops.start('reconciling', { everyMs: MINUTE, stallMs: DAY }, () =>
        reconcileIfDue(ctx),
    );
    ctx.signals.on(RECONCILE_DUE, reconciling.wake);
    return startSettling(
        ctx,
        Promise.all(ctx.rails.statements.map((statement) => sweepIfBehind(ctx, statement))),
    );
}
