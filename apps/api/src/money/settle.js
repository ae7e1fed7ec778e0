import { RailsError } from '@crypto-naira/rails/client';
import { DAY, SECOND, plus } from '@crypto-naira/service/time';
import { sql } from 'kysely';
import { flagForSupport } from '../db/attention.js';
import { composeReading } from '../db/readings.js';
import { withExtras } from './endings.js';
import { askRails, railOf } from './kinds.js';
import {
    STUCK_AFTER_MS,
    beginResend,
    checkLater,
    finishJob,
    promptCheck,
} from './settlementQueue.js';
import { saveTransaction } from './transactions.js';
import { transitionFor } from './transitions.js';

const EARLY_CHECKS_MS = [2, 5, 15, 30, 60, 120, 300, 600].map((seconds) => seconds * SECOND);
/** Short, so that what waited on the rails or a hold goes as soon as it can. Its lane bounds the rate. */
const RETRY_MS = 2 * SECOND;
const AWAIT_MS = DAY;

const DEFINITE = ['paid', 'failed', 'returned'];

/**
 * The rails' outcome; the status 'unknown' if they deny a payment that must not be sent again; or no
 * status if it is held. The reference is the same on every try, so a repeat cannot pay twice.
 */
async function ask(ctx, rail, job) {
    if (!job.isFirstSend) {
        const known = await askRails(ctx, job);
        if (known || job.sentAt || job.status !== 'pending') return known ?? { status: 'unknown' };
        if (!(await beginResend(ctx.db, job, ctx.now()))) return {};
    }
    return ctx.rails[rail.name].send(job.reference, rail.instruction(job));
}

/** Asks the rails about a claimed job. No call to them happens inside a database transaction. */
export async function hearFromRails(ctx, job) {
    const askedAt = ctx.now();
    try {
        const outcome = await ask(ctx, railOf(ctx, job), job);
        return { ...outcome, askedAt, isDefinite: DEFINITE.includes(outcome.status) };
    } catch (error) {
        if (job.isFirstSend || !(error instanceof RailsError))
            ctx.log.warn(
                { err: error.cause ?? error, reference: job.reference },
                'no clear answer from the rails',
            );
        return { retryAfterMs: error.retryAfterMs };
    }
}

function nextCheckAt({ firstCheckAt }, now) {
    const early = EARLY_CHECKS_MS.find((delay) => delay > now - firstCheckAt);
    return early ? plus(firstCheckAt, early) : plus(now, STUCK_AFTER_MS);
}

/** What becomes of the job, now that its transaction stands as `ended`. */
function jobChanges({ rail, job, answer }, ended, now) {
    const { id, turn, reference, userId } = job;
    const awaited = ended.status === 'completed' && rail.awaited?.(ended);
    const isOverdue = awaited && now - new Date(ended.timeline.at(-1).at) >= AWAIT_MS;
    if ([ended.status, answer.status].includes('pending') || (awaited && !isOverdue))
        return checkLater({ id, turn, dueAt: nextCheckAt(job, now) });
    const summary = `${reference} was paid a day ago, and ${awaited} has not come.`;
    const item = {
        key: `${reference} lacks ${awaited}`,
        kind: 'incomplete',
        summary,
        userId,
        transactionId: id,
    };
    return [finishJob({ id, turn }), isOverdue && flagForSupport(item)];
}

let versionReading;

/** Applies the rails' answer to a claimed job, in one commit. */
export async function applyAnswer(ctx, job, answer) {
    const check = { ctx, rail: railOf(ctx, job), job, answer };
    const transition = await transitionFor(check);
    const { id, turn, userId } = job;

    function changesFor({ stored, user }, now) {
        if (!answer.status)
            return checkLater({ id, turn, dueAt: plus(now, answer.retryAfterMs ?? RETRY_MS) });
        // If another check changed it first, which answer is the newer is unknown. So ask again.
        if (stored.version !== job.version) return promptCheck(check.rail, job);
        const sentAt = job.sentAt ?? (answer.status === 'unknown' ? null : answer.askedAt);
        const heard = withExtras({ ...job, sentAt }, now, answer);
        const { ended = heard, changes } = transition(heard, now, user);
        const isNews =
            changes ||
            sentAt !== job.sentAt ||
            heard.sessionId !== job.sessionId ||
            heard.details.token !== job.details.token;
        return [isNews && saveTransaction(ended), changes, jobChanges(check, ended, now)];
    }

    versionReading ??= composeReading(ctx.db, 'version', {
        user: (db, given) =>
            db.selectFrom('users').select(['id', 'closedAt']).where('id', '=', given('userId')),
        stored: (db, given) =>
            db
                .selectFrom('transactions')
                .select(sql`xmin::text`.as('version'))
                .where('id', '=', given('id')),
    });
    await ctx.inBatch({
        userIds: [userId],
        reading: versionReading,
        input: () => ({ id, userId }),
        decide: (state, now) => ({ changes: changesFor(state, now) }),
    });
}
