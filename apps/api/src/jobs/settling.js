import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@crypto-naira/service/time';
import { createLanes } from '../money/lanes.js';
import { applyAnswer, hearFromRails } from '../money/settle.js';
import { SETTLEMENT_DUE, claimDue } from '../money/settlementQueue.js';

/** Under load, jobs are left this long to gather, since one claim costs the same for many. */
const GATHER_MS = 25;

/** Gives `startDue()`, which claims what each lane has room for, and gives those checks' promises. */
export function createSettler(ctx, onRoom = () => {}) {
    const lanes = createLanes(ctx);

    async function check(job) {
        const leave = lanes.enter(job);
        const answer = await hearFromRails(ctx, job);
        leave(answer);
        if (answer.status) onRoom();
        await applyAnswer(ctx, job, answer);
    }

    return async () => (await claimDue(ctx.db, ctx.now(), lanes.room())).map(check);
}

/** `ready` is awaited before the first send. */
export function startSettling(ctx, ready) {
    const inFlight = new Set();
    const startDue = createSettler(ctx, () => loop.wake());
    let isReady = false;

    const loop = ctx.loops.start('settling', { everyMs: SECOND / 2 }, async () => {
        if (!isReady) return;
        const checks = await startDue();
        for (const check of checks) {
            const running = check
                // The job's lease runs out, and it is claimed again.
                .catch((err) => ctx.log.error({ err }, 'a check failed'))
                .finally(() => inFlight.delete(running));
            inFlight.add(running);
        }
        if (checks.length > 1) await sleep(GATHER_MS);
    });
    ctx.signals.on(SETTLEMENT_DUE, loop.wake);
    ready.then(() => {
        isReady = true;
        loop.wake();
    });

    return { finish: () => Promise.all(inFlight) };
}
