import { formatNaira } from '@crypto-naira/shared/format';
import { flagForSupport, wasFlagged } from '../db/attention.js';
import { SYSTEM } from '../db/auditLog.js';
import { notify } from '../db/notify.js';
import { reversalOf } from '../ledger/queries.js';
import { completion, reversal } from './endings.js';
import { freeze } from './freezes.js';
import { netKobo } from './transactions.js';

// The one state machine for payments on a rail: our status, then what the rails say. A transition
// may look things up, and gives `(transaction, at, user) => {ended?, changes}` to run under the user's lock.

const OUR_FAULT = 'We could not pay out just now. The fault is ours, not yours or the receiver’s.';

async function complete({ rail }) {
    return (transaction, at) => completion(rail, transaction, at);
}

async function reverse({ ctx, rail, job, answer }) {
    const isOurFault = answer.status === 'failed' && (await ctx.float.isShortOf(netKobo(job)));
    const fields = isOurFault
        ? { failureReason: OUR_FAULT, details: { isOurFault } }
        : { failureReason: answer.reason || rail.reasons[answer.status] };
    const entries = await reversalOf(ctx.db, job.id);
    return (transaction, at, user) => reversal(rail, transaction, at, { entries, user, ...fields });
}

async function announceArrival({ rail, job }) {
    const hasArrived = (transaction) => rail.awaited?.(job) && !rail.awaited(transaction);
    return (transaction) => ({
        changes: hasArrived(transaction) && notify(rail.notices.arrived(transaction)),
    });
}

function contradiction({ job, answer: { status: says } }) {
    const { id, reference, status, userId } = job;
    const words = says === 'unknown' ? 'that they never had it' : says;
    return {
        key: `${reference} ${status} ${says}`,
        kind: 'contradiction',
        summary: `${reference} (${formatNaira(netKobo(job))}) is ${status} here, and the rails now say ${words}.`,
        userId,
        transactionId: id,
    };
}

async function flag(check) {
    return () => ({ changes: flagForSupport(contradiction(check)) });
}

async function flagAndFreeze(check) {
    const item = contradiction(check);
    const isNews = !(await wasFlagged(check.ctx.db, item));
    return () => ({
        changes: isNews && [flagForSupport(item), freeze(SYSTEM, item.userId, item.summary)],
    });
}

const TRANSITIONS = {
    pending: { paid: complete, failed: reverse, returned: reverse, unknown: flag },
    completed: { paid: announceArrival, failed: flag, returned: reverse, unknown: flag },
    reversed: { paid: flagAndFreeze },
};

/** For `{ctx, rail, job, answer}`. What is not in the table changes nothing. */
export async function transitionFor(check) {
    return (await TRANSITIONS[check.job.status][check.answer.status]?.(check)) ?? (() => ({}));
}
