import { Refusal } from '@crypto-naira/shared/refusal';
import { z } from 'zod';
import { waitField, waitMsOf } from '../../db/holdUntil.js';
import { idempotencyKey } from '../../db/makeOnce.js';
import { submit } from '../../money/submit.js';
import { awaitTransaction } from './queries.js';
import { Transaction } from './transactionReply.js';
import { transactionView } from './view.js';

function keyReused(transaction) {
    const message = 'An earlier payment already went through. Check it before you send another.';
    return new Refusal('KEY_REUSED', message, { transaction });
}

/** A route that moves money. `kindOf(body)` picks the kind of payment. */
export function paymentRoute({ kindOf, ...route }) {
    return {
        ...route,
        method: 'post',
        // submit checks the sign-in under the user's lock, which saves a round trip.
        access: 'token',
        headers: z.object({ 'idempotency-key': idempotencyKey }),
        query: z.object({ wait: waitField }),
        reply: Transaction,
        async handle(ctx, { auth, headers, query: { wait }, body }) {
            const result = await submit(ctx, kindOf(body), {
                auth,
                key: headers['idempotency-key'],
                body,
            });
            const transaction = transactionView(result.transaction);
            if (result.isAnother) throw keyReused(transaction);
            const isHeld = wait > 0 && transaction.status === 'pending';
            return isHeld
                ? awaitTransaction(ctx, auth.userId, transaction.id, waitMsOf(wait))
                : transaction;
        },
    };
}
