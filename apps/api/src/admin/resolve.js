import { SetupError } from '@crypto-naira/service/setupError';
import { audited } from '../features/console/auditLog.js';
import { complete, reverse } from '../money/endings.js';
import { lockUser } from '../money/holds.js';
import { findTransaction, isPaidByRails } from '../money/records.js';
import { railOf } from '../money/settle.js';

const ENDINGS = {
    paid: { end: complete, from: ['pending'], contradictedBy: ['failed', 'returned'] },
    failed: { end: reverse, from: ['pending', 'completed'], contradictedBy: ['paid'] },
};

/** Takes the job away from the workers, unless one of them may be sending the payment right now. */
async function takeJob(trx, { id, reference }, now) {
    const job = await trx
        .deleteFrom('settlements')
        .where('transactionId', '=', id)
        .returningAll()
        .executeTakeFirst();
    if (job?.leasedUntil > now) {
        throw new SetupError(
            `The rails are being asked about ${reference} right now. Try again in 30 seconds.`,
        );
    }
}

/** Ends a payout, transfer or bill that the rails cannot settle, through the ledger. */
export async function resolve(ctx, actor, { reference, outcome, reason, sessionId, token }) {
    const { end, from, contradictedBy } = ENDINGS[outcome];
    const transaction = await findTransaction(ctx.db, { reference });
    if (!transaction || !isPaidByRails(transaction)) {
        throw new SetupError(`No payout, transfer or bill has the reference ${reference}.`);
    }
    if (!from.includes(transaction.status))
        throw new SetupError(`${reference} is already ${transaction.status}.`);
    const known = await railOf(ctx.rails, transaction)
        .find(reference)
        .catch(() => null);
    if (contradictedBy.includes(known?.status))
        throw new SetupError(`The rails say that ${reference} is ${known.status}.`);

    await audited(ctx, actor, async (trx, at) => {
        await lockUser(trx, transaction.userId);
        if (!(await end(ctx, trx, transaction, { status: outcome, sessionId, token }))) {
            throw new SetupError(`${reference} has just been settled. Look at it again.`);
        }
        await takeJob(trx, transaction, at);
        return {
            action: `resolved ${reference} as ${outcome}`,
            userId: transaction.userId,
            detail: reason,
        };
    });
    ctx.signals.send(transaction.id);
}
