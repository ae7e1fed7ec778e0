import { SECOND } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

/** A limiter whose counts are in the database, so that it holds across processes. */
export function sharedLimiter({ database }, { limit, windowMs }) {
    return new RateLimiterPostgres({
        points: limit,
        duration: windowMs / SECOND,
        keyPrefix: '',
        storeClient: database.pool,
        storeType: 'pool',
        tableName: 'throttles',
        tableCreated: true,
        clearExpiredByTimeout: false,
    });
}

export function tooMany(message, { msBeforeNext }) {
    return new Refusal('RATE_LIMITED', message, {
        retryAfterSeconds: Math.ceil(msBeforeNext / SECOND),
    });
}

/**
 * Counts one try against each `{key, limit, windowMs}`, or against none and throws RATE_LIMITED.
 * List a caller's own first, so that one who is stopped uses up nothing that others share. Returns
 * a function that takes the try back. Never call it inside a database transaction.
 */
export async function spendTry(ctx, throttles, message) {
    const spent = [];
    const takeBack = () =>
        Promise.all(spent.map((each) => sharedLimiter(ctx, each).reward(each.key)));
    for (const throttle of throttles) {
        const count = await sharedLimiter(ctx, throttle).penalty(throttle.key);
        spent.push(throttle);
        if (count.consumedPoints > throttle.limit) {
            await takeBack();
            throw tooMany(message, count);
        }
    }
    return takeBack;
}
