import { digest } from '@crypto-naira/service/secrets';
import { frozenRefusal } from '@crypto-naira/shared/holds';
import { lagosDayStart } from '@crypto-naira/shared/lagosTime';
import { Refusal, signedOut } from '@crypto-naira/shared/refusal';
import { composeReading } from '../db/readings.js';
import { standingSignIn } from '../db/standingSignIn.js';
import { post } from '../ledger/postings.js';
import { balancesQuery } from '../ledger/queries.js';
import { limitsQuery } from './limits.js';
import { pausesQuery } from './pauses.js';
import { checkPin } from './pin.js';
import { checkBalances, checkLimits, reserveFloat } from './planChecks.js';
import { queuePayment } from './settlementQueue.js';
import { addTransaction, findTransaction, newTransaction } from './transactions.js';

// The one way that a user moves money. It knows the user, their key, PIN, limits and balances. All
// else is the kind's: see kinds.js.

function originalQuery(db, userId, key) {
    return db
        .selectFrom('transactions')
        .select('id')
        .where('userId', '=', userId)
        .where('idempotencyKey', '=', key);
}

const PAYER_READS = {
    signIn: (db, given) => standingSignIn(db, given('signInId')),
    user: (db, given) =>
        db
            .selectFrom('users')
            .select(['id', 'fullName', 'username', 'frozen'])
            .select(['pinHash', 'pinFailedCount', 'pinLockedUntil'])
            .where('id', '=', given('userId')),
    original: (db, given) => originalQuery(db, given('userId'), given('key', 'text')),
    limits: (db, given) => limitsQuery(db, given('userId'), given('dayStart', 'timestamptz')),
    wallet: (db, given) => balancesQuery(db, given('userId')),
    pauses: pausesQuery,
};

const readings = new Map();

function readingOf(db, kind) {
    if (!readings.has(kind))
        readings.set(kind, composeReading(db, kind.name, { ...PAYER_READS, ...kind.reads }));
    return readings.get(kind);
}

function asRefusal(error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
}

/** A refusal from here waits its turn behind the PIN. A repeat needs no facts, so it waits for none. */
async function factsFor(ctx, kind, { userId, key, input }) {
    if (!kind.prepare || (await originalQuery(ctx.db, userId, key).executeTakeFirst())) return {};
    return kind.prepare(ctx, userId, input).catch(asRefusal);
}

/** Runs the checks that follow the PIN, in their fixed order. */
function planPayment(ctx, kind, situation) {
    try {
        if (situation.user.frozen) throw frozenRefusal();
        if (situation.facts.refusal) throw situation.facts.refusal;
        const plan = kind.plan(situation);
        checkLimits(plan, situation);
        checkBalances(plan, situation);
        const { transactions, postings, changes } = plan;
        const forRails = transactions.filter(({ status }) => status === 'pending');
        reserveFloat(ctx.float, forRails, situation);
        return {
            transaction: transactions[0],
            changes: [
                transactions.map(addTransaction),
                postings.map(post),
                forRails.map((transaction) => queuePayment(kind.rail, transaction)),
                changes,
            ],
        };
    } catch (error) {
        return asRefusal(error);
    }
}

/**
 * Gives `{transaction}`, or `{transaction, isAnother: true}` if the key was used for another request.
 * Refusals come in this order: PIN, a freeze, the kind's own, limits, balance, a pause or the float.
 */
export async function submit(
    ctx,
    kind,
    { auth: { userId, signInId }, key, body: { pin, ...input } },
) {
    const fingerprint = digest(JSON.stringify([kind.type, input]));
    const facts = await factsFor(ctx, kind, { userId, key, input });
    const own = {
        userId,
        type: kind.type,
        kind: kind.name,
        direction: 'out',
        idempotencyKey: key,
        fingerprint,
    };

    function decide(state, now) {
        if (!state.signIn) throw signedOut();
        if (state.original) return { result: { original: state.original } };
        const checked = checkPin(state.user, pin, ctx.settings.pinPepper, now);
        const create = (fields) => newTransaction(now, fields, own);
        const { changes, ...result } = checked.refusal
            ? { refusal: checked.refusal }
            : planPayment(ctx, kind, Object.assign(state, { input, facts, now, create }));
        return { changes: [checked.changes, changes], result };
    }

    const { original, refusal, transaction } = await ctx.inBatch({
        userIds: facts.otherUser ? [userId, facts.otherUser.id] : [userId],
        reading: readingOf(ctx.db, kind),
        input: (now) =>
            Object.assign({}, input, {
                userId,
                signInId,
                key,
                otherUserId: facts.otherUser?.id,
                dayStart: lagosDayStart(now).toISOString(),
            }),
        decide,
    });
    if (refusal) throw (await kind.explain?.(ctx, userId, refusal)) ?? refusal;
    if (transaction) return { transaction };
    const first = await findTransaction(ctx.db, original);
    return { transaction: first, isAnother: first.fingerprint !== fingerprint };
}
