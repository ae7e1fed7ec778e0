import { DAY, HOUR, SECOND, plus } from '@crypto-naira/service/time';
import { lagosDate } from '@crypto-naira/shared/lagosTime';
import { Refusal } from '@crypto-naira/shared/refusal';
import { spendTry } from '../db/throttles.js';
import { wordMessage } from '../features/notifications/messageText.js';
import {
    claimMessages,
    putOffMessage,
    removeMessage,
} from '../features/notifications/unsentMessages.js';
import { contactOf } from '../features/users/queries.js';

/*
 * A closed app hears nothing, so a notification that is recorded with a `message` also goes by SMS
 * or e-mail:
 *
 *   kind        'security' and a payment's 'outcome' always go. 'update' goes unless an app fetches
 *               the notification first. So does 'incoming', within the limits below.
 *   worthKobo   optional; what the incoming money is worth
 *   parts       optional; its text in place of the body, as [before, what an SMS may shorten, after]
 */

const MIN_WORTH_KOBO = 10_000;
const INCOMING_PER_DAY = 10;
const FIRST_RETRY_MS = 5 * SECOND;
const BATCH_SIZE = 50;

/** Anyone can send a user money, and so could flood their phone at our cost. */
async function isWithinLimits(ctx, { kind, worthKobo, userId, firstFailedAt }) {
    if (kind !== 'incoming' || firstFailedAt) return true;
    if (worthKobo !== null && worthKobo < MIN_WORTH_KOBO) return false;
    const key = `incoming messages ${userId} ${lagosDate(ctx.now())}`;
    try {
        await spendTry(ctx, [{ key, limit: INCOMING_PER_DAY, windowMs: DAY }]);
        return true;
    } catch (error) {
        if (error instanceof Refusal) return false;
        throw error;
    }
}

/** Each wait is as long as all before it, up to an hour. */
function retryLater({ db, now, log }, { id, firstFailedAt }) {
    firstFailedAt ??= now();
    const failingMs = now() - firstFailedAt;
    if (failingMs >= DAY) {
        log.error({ notificationId: id }, 'gave up on a message');
        return removeMessage(db, id);
    }
    const nextTryAt = plus(now(), Math.min(Math.max(failingMs, FIRST_RETRY_MS), HOUR));
    return putOffMessage(db, id, { firstFailedAt, nextTryAt });
}

/** Returns whether the rails took it. */
async function deliver(ctx, message) {
    const { id } = message;
    try {
        await ctx.rails.sendMessage({ id, ...wordMessage(message) });
    } catch (error) {
        ctx.log.warn({ err: error.cause ?? error, notificationId: id }, 'a message was not sent');
        await retryLater(ctx, message);
        return false;
    }
    await removeMessage(ctx.db, id);
    return true;
}

/** Sends what is due. It ends after a batch with a failure, so an outage holds up no shutdown. */
export async function sendQueuedMessages(ctx) {
    for (;;) {
        const batch = await claimMessages(ctx.db, ctx.now(), BATCH_SIZE);
        const going = [];
        for (const message of batch) {
            // A closed account has no contact.
            if (contactOf(message) && (await isWithinLimits(ctx, message))) going.push(message);
            else await removeMessage(ctx.db, message.id);
        }
        const results = await Promise.all(going.map((message) => deliver(ctx, message)));
        if (batch.length < BATCH_SIZE || results.includes(false)) return;
    }
}
