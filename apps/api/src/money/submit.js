import { digest } from '@crypto-naira/service/secrets';
import { NAIRA, isMoreThan } from '@crypto-naira/shared/amounts';
import { formatCrypto, formatNaira } from '@crypto-naira/shared/format';
import { lagosDayStart } from '@crypto-naira/shared/lagosTime';
import { DAILY_LIMIT_TYPES, limitRefusal } from '@crypto-naira/shared/limits';
import { Refusal } from '@crypto-naira/shared/refusal';
import { changesStatement } from '../db/changes.js';
import { readThenWrite } from '../db/readThenWrite.js';
import { signedOut } from '../refusals.js';
import { checkPin } from './pin.js';
import { findTransaction, newTransaction, transactionView } from './records.js';
import { SETTLEMENT_DUE } from './settlementQueue.js';

/*
 * The one way that a user moves money. An action supplies only what is its own:
 *
 *   type      the transaction's type
 *   prepare   optional; (ctx, userId, input) => facts to look up first, outside the database
 *             transaction. A `facts.otherUser` is locked together with the user.
 *   plan      ({input, facts, user, quote, bankAccount, request, now, create}) => the changes to
 *             record, or throws a Refusal. `create(fields)` makes the user's own transaction,
 *             which comes first in `transactions`.
 *   explain   optional; (ctx, userId, refusal) => a fuller refusal, made after the commit
 */

function lockAndRead(auth, key, input, facts, now) {
    return {
        name: 'open',
        text: 'select open_action($1, $2, $3, $4, $5, $6, $7, $8, $9) as state',
        values: [
            auth.userId,
            auth.sessionId,
            facts.otherUser?.id ?? null,
            key,
            input.quoteId ?? null,
            input.bankAccountId ?? null,
            input.requestId ?? null,
            DAILY_LIMIT_TYPES,
            lagosDayStart(now).toISOString(),
        ],
    };
}

function balanceRefusal({ entries }, balances) {
    const debit = entries.find(({ userId, amount }) => userId && amount.startsWith('-'));
    const balance = balances[debit.currency] ?? '0';
    if (!isMoreThan(debit.amount.slice(1), balance)) return null;
    const held =
        debit.currency === NAIRA
            ? formatNaira(Number(balance))
            : formatCrypto(balance, debit.currency);
    return new Refusal('INSUFFICIENT_BALANCE', `That is more than your balance of ${held}.`);
}

/** Runs the checks that follow the PIN, in their fixed order. Returns `{changes}` or `{refusal}`. */
function planAction(action, situation) {
    const { user, facts, limits, balances } = situation;
    if (user.frozen) {
        const message = 'Payments from your account are on hold. Please message support.';
        return { refusal: new Refusal('ACCOUNT_FROZEN', message) };
    }
    if (facts.refusal) return { refusal: facts.refusal };
    try {
        const changes = action.plan(situation);
        const refusal =
            limitRefusal(action.type, changes.transactions[0].nairaKobo, limits) ??
            balanceRefusal(changes.postings[0], balances);
        return refusal ? { refusal } : { changes };
    } catch (error) {
        return asRefusal(error);
    }
}

function asRefusal(error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
}

async function replay(db, original, fingerprint) {
    const transaction = transactionView(await findTransaction(db, { id: original.id }));
    if (original.fingerprint === fingerprint) return transaction;
    const message = 'An earlier payment already went through. Check it before you send another.';
    throw new Refusal('KEY_REUSED', message, { transaction });
}

/** Refusals come in this order: key, PIN, ownership, quote, limits, balance. */
export async function submit(ctx, action, { auth, key, body: { pin, ...input } }) {
    const { userId } = auth;
    const fingerprint = digest(JSON.stringify([action.type, input]));
    // A refusal from here waits its turn, so that a repeat gets its original even with the rails down.
    const facts = (await action.prepare?.(ctx, userId, input).catch(asRefusal)) ?? {};
    const now = ctx.now();
    const own = { userId, type: action.type, direction: 'out', idempotencyKey: key, fingerprint };
    const create = (fields) => newTransaction(now, { ...own, ...fields });

    function decide({ state }) {
        if (!state?.signedIn) return { refusal: signedOut() };
        if (state.original) return { original: state.original };
        const checked = checkPin(state.user, pin, ctx.settings.pinPepper, now);
        const { refusal, changes } = checked.refusal
            ? { refusal: checked.refusal }
            : planAction(action, { ...state, input, facts, now, create });
        const transaction = changes?.transactions[0];
        const settle = transaction?.status === 'pending' ? transaction.id : undefined;
        const write =
            (changes || checked.changes) &&
            changesStatement({ at: now, settle, ...checked.changes, ...changes });
        return { refusal, transaction, write };
    }

    const read = lockAndRead(auth, key, input, facts, now);
    const { original, refusal, transaction } = await readThenWrite(ctx.database.pool, read, decide);
    if (original) return replay(ctx.db, original, fingerprint);
    if (refusal) throw (await action.explain?.(ctx, userId, refusal)) ?? refusal;
    if (transaction.status === 'pending') ctx.signals.send(SETTLEMENT_DUE);
    return transactionView(transaction);
}
