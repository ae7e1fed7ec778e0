import { repeat } from '@crypto-naira/service/repeat';
import { HOUR, SECOND } from '@crypto-naira/service/time';
import { SWEEP_DUE } from '../features/incoming/reports.js';
import { sweepStatement } from '../features/incoming/sweep.js';
import { settle } from '../money/settle.js';
import { SETTLEMENT_DUE, claimDue } from '../money/settlementQueue.js';
import { cleanUp } from './housekeeping.js';
import { sendQueuedMessages } from './messages.js';

/** Room for many calls to hang on one slow bank while the others go on. */
const MAX_IN_FLIGHT = 512;
const BATCH_SIZE = 64;

function startSettling(ctx) {
    const inFlight = new Set();
    let full = false;

    const loop = repeat('settling', SECOND / 2, ctx.log, async () => {
        full = inFlight.size + BATCH_SIZE > MAX_IN_FLIGHT;
        if (full) return;
        const jobs = await claimDue(ctx.db, ctx.now(), BATCH_SIZE);
        for (const job of jobs) {
            const running = settle(ctx, job)
                // The job's lease runs out, and it is claimed again.
                .catch((err) => ctx.log.error({ err, reference: job.reference }, 'a check failed'))
                .finally(() => {
                    inFlight.delete(running);
                    if (full) loop.wake();
                });
            inFlight.add(running);
        }
        if (jobs.length === BATCH_SIZE) loop.wake();
    });
    ctx.signals.on(SETTLEMENT_DUE, loop.wake);

    return {
        async stop() {
            await loop.stop();
            await Promise.all(inFlight);
        },
    };
}

/** Each connector has a loop of its own, so one that is down delays no other. */
function startSweeping(ctx, statement) {
    const loop = repeat('reading a statement', 30 * SECOND, ctx.log, () =>
        sweepStatement(ctx, statement),
    );
    ctx.signals.on(SWEEP_DUE, loop.wake);
    return loop;
}

export function startWorker(ctx) {
    const loops = [
        startSettling(ctx),
        ...ctx.rails.statements.map((statement) => startSweeping(ctx, statement)),
        repeat('sending messages', SECOND, ctx.log, () => sendQueuedMessages(ctx)),
        repeat('cleaning up', HOUR, ctx.log, () => cleanUp(ctx)),
    ];
    return { stop: () => Promise.all(loops.map((loop) => loop.stop())) };
}
