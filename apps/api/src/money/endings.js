import { formatNaira } from '@crypto-naira/shared/format';
import { recordChanges } from '../db/changes.js';
import { HOUSE, move, posting } from '../ledger/postings.js';
import { reversalOf } from '../ledger/queries.js';
import { flagForSupport, freezeUser, lockUser } from './holds.js';
import { lateTokenNotice, paidNotice, reversedNotice } from './notices.js';
import { advance, findTransaction, railsAmountKobo } from './records.js';

// What an answer from the rails can do to a transaction. Each runs inside a database transaction
// and returns false if the status is no longer the one in `transaction`.

function extrasOf({ sessionId, token }) {
    return { sessionId: sessionId || undefined, details: token ? { token } : {} };
}

export async function complete(ctx, trx, transaction, outcome) {
    const at = ctx.now();
    const fields = { ...extrasOf(outcome), sentAt: transaction.sentAt };
    const paid = await advance(trx, at, transaction, ['completed'], fields);
    if (!paid) return false;
    await recordChanges(trx, {
        at,
        postings: [
            posting(paid.id, 'paid', [move(HOUSE.inTransit, HOUSE.bank, railsAmountKobo(paid))]),
        ],
        notifications: [paidNotice(paid)],
    });
    return true;
}

function defaultReason(transaction, outcome) {
    if (transaction.type === 'bill') return 'The provider could not complete the payment.';
    return outcome.status === 'returned'
        ? 'The bank returned the money.'
        : 'The bank could not complete the transfer.';
}

export async function reverse(ctx, trx, transaction, outcome) {
    await lockUser(trx, transaction.userId);
    const at = ctx.now();
    const statuses = transaction.status === 'pending' ? ['failed', 'reversed'] : ['reversed'];
    const reversed = await advance(trx, at, transaction, statuses, {
        sentAt: transaction.sentAt,
        failureReason: outcome.reason || defaultReason(transaction, outcome),
    });
    if (!reversed) return false;
    const postings = [await reversalOf(trx, reversed.id)];
    await recordChanges(trx, { at, postings, notifications: [reversedNotice(reversed)] });
    return true;
}

/** A power token or a session id can arrive after the payment itself. */
export async function keepExtras(ctx, trx, transaction, outcome) {
    const isNew =
        (outcome.token && !transaction.details.token) ||
        (outcome.sessionId && !transaction.sessionId);
    if (!isNew) return true;
    // Two checks can bring the same token at once, and only the first announces it.
    await lockUser(trx, transaction.userId);
    const { details } = await findTransaction(trx, { id: transaction.id });
    const at = ctx.now();
    const kept = await advance(trx, at, transaction, [], extrasOf(outcome));
    if (kept?.details.token && !details.token) {
        await recordChanges(trx, { at, notifications: [lateTokenNotice(kept)] });
    }
    return Boolean(kept);
}

function flagContradiction(ctx, trx, transaction, says) {
    const { id, reference, status, userId } = transaction;
    const amount = formatNaira(railsAmountKobo(transaction));
    return flagForSupport(trx, ctx.now(), {
        key: `${reference} ${status} ${says}`,
        kind: 'contradiction',
        summary: `${reference} (${amount}) is ${status} here, and the rails now say ${says}.`,
        userId,
        transactionId: id,
    });
}

export async function flagFailedAfterPaid(ctx, trx, transaction) {
    await flagContradiction(ctx, trx, transaction, 'failed');
    return true;
}

export async function flagPaidAfterReversal(ctx, trx, transaction) {
    if (await flagContradiction(ctx, trx, transaction, 'paid')) {
        await freezeUser(trx, ctx.now(), transaction);
    }
    return true;
}
