import { notify } from '../db/notify.js';
import { HOUSE, move, post, posting } from '../ledger/postings.js';
import { advanced, netKobo } from './transactions.js';

// The ways that a payment on a rail ends. Each gives the `ended` row, which its caller saves, and
// the `changes` that go with it.

export function completion(rail, transaction, at) {
    const ended = advanced(transaction, at, ['completed']);
    const paid = posting(ended.id, 'paid', [move(HOUSE.inTransit, HOUSE.bank, netKobo(ended))]);
    return { ended, changes: [post(paid), notify(rail.notices.paid(ended))] };
}

/** `entries` are those of reversalOf. */
export function reversal(rail, transaction, at, { entries, ...fields }) {
    const statuses = transaction.status === 'pending' ? ['failed', 'reversed'] : ['reversed'];
    const ended = advanced(transaction, at, statuses, {
        failureReason: rail.reasons.failed,
        ...fields,
    });
    return { ended, changes: [post(entries), notify(rail.notices.reversed(ended))] };
}

/** The row with the session id and the token that the rails, or an operator, gave for it. */
export function withExtras(transaction, at, { sessionId, token }) {
    return advanced(transaction, at, [], {
        sessionId: sessionId || transaction.sessionId,
        details: { token: transaction.details.token ?? (token || undefined) },
    });
}
