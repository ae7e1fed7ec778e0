import { SECOND } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { Mutex, withTimeout } from 'async-mutex';
import { transact } from './transact.js';

/** The app gives up after 15 seconds. */
export const USER_WAIT_MS = 10 * SECOND;

export function userIsBusy() {
    return new Refusal(
        'SERVICE_UNAVAILABLE',
        'We are busy, and nothing was done. Try again shortly.',
    );
}

/** Locks a user's row and returns it. It comes before any other lock on what they own. */
export function lockUser(trx, userId) {
    return trx
        .selectFrom('users')
        .selectAll()
        .where('id', '=', userId)
        .forNoKeyUpdate()
        .executeTakeFirst();
}

const queues = new Map();

/**
 * Runs `work(trx, at, user)` under a user's lock. Their calls queue here, so that a user whose row
 * is held takes up one connection and not the pool.
 */
export async function withUser(ctx, userId, work) {
    if (!queues.has(userId))
        queues.set(userId, withTimeout(new Mutex(), USER_WAIT_MS, userIsBusy()));
    const queue = queues.get(userId);
    try {
        return await queue.runExclusive(() =>
            transact(ctx, async (trx, at) => work(trx, at, await lockUser(trx, userId))),
        );
    } finally {
        if (!queue.isLocked()) queues.delete(userId);
    }
}
