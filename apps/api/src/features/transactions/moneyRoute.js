import { z } from 'zod';
import { submit } from '../../money/submit.js';
import { Transaction } from '../../replies.js';

const KEY_RULE = 'Send an Idempotency-Key header of 1 to 255 printable characters.';

export const idempotencyKey = z.string({ message: KEY_RULE }).regex(/^[ -~]{1,255}$/, KEY_RULE);

/** A route that moves money. `actionOf(body)` picks the action to submit. */
export function moneyRoute({ actionOf, ...route }) {
    return {
        ...route,
        method: 'post',
        // submit checks the sign-in under the user's lock, which saves a round trip.
        access: 'token',
        headers: z.object({ 'idempotency-key': idempotencyKey }),
        reply: Transaction,
        handle: (ctx, { auth, headers, body }) =>
            submit(ctx, actionOf(body), { auth, key: headers['idempotency-key'], body }),
    };
}
