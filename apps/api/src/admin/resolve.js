import { SetupError } from '@crypto-naira/service/setupError';
import { audited } from '../db/auditLog.js';
import { record } from '../db/changes.js';
import { lockUser } from '../db/userLocks.js';
import { reversalOf } from '../ledger/queries.js';
import { completion, reversal, withExtras } from '../money/endings.js';
import { askRails, railOf } from '../money/kinds.js';
import { STUCK_AFTER_MS } from '../money/settlementQueue.js';
import { findTransaction, saveTransaction } from '../money/transactions.js';

const NEEDS_TWO = 'Failing it now takes two people: propose it in the console, under Adjustments.';

/** Why a refund might also be paid, or nothing if it cannot be. */
function doubtAboutFailing({ transaction, job, said, at }) {
    const { reference, sentAt } = transaction;
    if (said?.status === 'paid') return `The rails say that ${reference} is paid.`;
    if (['failed', 'returned'].includes(said?.status) || (job?.unsent && !said)) return;
    if (said) return `The rails say that ${reference} is still pending. ${NEEDS_TWO}`;
    if (said === undefined)
        return `The rails are not answering, and may have paid ${reference}. ${NEEDS_TWO}`;
    if (sentAt || !job) return `The rails once acknowledged ${reference}. ${NEEDS_TWO}`;
    if (at - job.lastSendAt < STUCK_AFTER_MS)
        return `${reference} was last sent under 10 minutes ago, and may yet arrive.`;
}

function doubtAboutPaying({ transaction, said }) {
    return (
        ['failed', 'returned'].includes(said?.status) &&
        `The rails say that ${transaction.reference} is ${said.status}.`
    );
}

const ENDINGS = {
    paid: {
        from: ['pending'],
        doubt: doubtAboutPaying,
        end: (_trx, ...payment) => completion(...payment),
    },
    failed: {
        from: ['pending', 'completed'],
        doubt: doubtAboutFailing,
        end: async (trx, rail, transaction, at, user) =>
            reversal(rail, transaction, at, {
                entries: await reversalOf(trx, transaction.id),
                user,
            }),
    },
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
    return job;
}

/** Ends a payout, transfer or bill that the rails cannot settle, through the ledger. */
export async function resolve(ctx, actor, { reference, outcome, reason, ...extras }) {
    const { from, doubt, end } = ENDINGS[outcome];
    const seen = await findTransaction(ctx.db, { reference });
    const rail = railOf(ctx, seen);
    if (!rail) throw new SetupError(`No payout, transfer or bill has the reference ${reference}.`);
    // Null if they do not know it, and undefined if they do not answer.
    const said = await askRails(ctx, seen).catch(() => undefined);

    await audited(ctx, actor, async (trx, at) => {
        const user = await lockUser(trx, seen.userId);
        const transaction = await findTransaction(trx, { reference });
        if (!from.includes(transaction.status))
            throw new SetupError(`${reference} is already ${transaction.status}.`);
        const job = await takeJob(trx, transaction, at);
        const problem = doubt({ transaction, job, said, at });
        if (problem) throw new SetupError(problem);
        const { ended, changes } = await end(
            trx,
            rail,
            withExtras(transaction, at, { ...said, ...extras }),
            at,
            user,
        );
        await record(trx, at, saveTransaction(ended), changes);
        return { action: `resolved ${reference} as ${outcome}`, userId: user.id, detail: reason };
    });
}
