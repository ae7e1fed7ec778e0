import { RailsError } from '@crypto-naira/rails/client';
import {
    complete,
    flagFailedAfterPaid,
    flagPaidAfterReversal,
    keepExtras,
    reverse,
} from './endings.js';
import { advance, railsAmountKobo } from './records.js';
import { SETTLEMENT_DUE, checkLater, finishJob, promptCheck } from './settlementQueue.js';

// The one state machine for sale payouts, bank transfers and bills: our status, then what the
// rails say. Anything not listed changes nothing.
const TRANSITIONS = {
    pending: { paid: complete, failed: reverse, returned: reverse },
    completed: { paid: keepExtras, failed: flagFailedAfterPaid, returned: reverse },
    reversed: { paid: flagPaidAfterReversal },
};

export function railOf(rails, transaction) {
    return transaction.type === 'bill' ? rails.bills : rails.payouts;
}

function instruction(transaction) {
    const { bank, bill, note } = transaction.details;
    const amountKobo = railsAmountKobo(transaction);
    if (bill) {
        const { providerCode, customerNumber, planCode } = bill;
        return { providerCode, customerNumber, amountKobo, planCode: planCode ?? undefined };
    }
    const { bankCode, accountNumber, accountName } = bank;
    const narration = `${transaction.reference} ${note ?? 'Crypto Naira'}`.replace(/\s+/g, ' ');
    return { bankCode, accountNumber, accountName, amountKobo, narration };
}

/** The rails' outcome. The reference is the same on every try, so a repeat cannot pay twice. */
async function ask(rails, job) {
    const rail = railOf(rails, job);
    const known =
        job.status === 'pending' && job.checks === 1 ? null : await rail.find(job.reference);
    if (known || job.status !== 'pending') return known ?? {};
    return rail.send(job.reference, instruction(job));
}

async function waitOn(ctx, job, outcome) {
    const now = ctx.now();
    if (outcome && !job.sentAt) {
        await advance(ctx.db, now, job, [], {
            sentAt: now,
            sessionId: outcome.sessionId ?? undefined,
        });
    }
    await checkLater(ctx.db, job, now);
}

/** Does one claimed job: asks the rails, then applies their answer in one database transaction. */
export async function settle(ctx, job) {
    const askedAt = ctx.now();
    const outcome = await ask(ctx.rails, job).catch((error) => {
        if (!(error instanceof RailsError)) throw error;
        ctx.log.warn(
            { err: error.cause, reference: job.reference },
            'no clear answer from the rails',
        );
    });
    if (!outcome || (job.status === 'pending' && outcome.status === 'pending')) {
        return waitOn(ctx, job, outcome);
    }

    const transition = TRANSITIONS[job.status][outcome.status];
    if (!transition) return finishJob(ctx.db, job);
    const applied = await ctx.db.transaction().execute(async (trx) => {
        const sentAt = job.sentAt ?? askedAt;
        const moved = await transition(ctx, trx, { ...job, sentAt }, outcome);
        // If another check moved it first, which answer is the newer is unknown. So ask again.
        await (moved ? finishJob(trx, job) : promptCheck(trx, job.id, ctx.now()));
        return moved;
    });
    ctx.signals.send(applied ? job.id : SETTLEMENT_DUE);
}
