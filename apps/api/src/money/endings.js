import { notify } from '../db/notify.js';
import { HOUSE, move, post, posting } from '../ledger/postings.js';
import { forfeit } from './forfeit.js';
import { advanced, netKobo } from './transactions.js';

// The ways that a payment on a rail ends. Each gives the `ended` row, which its caller saves, and
// the `changes` that go with it.

export function completion(rail, transaction, at) {
    const ended = advanced(transaction, at, ['completed']);
    const paid = posting(ended.id, 'paid', [move(HOUSE.inTransit, HOUSE.bank, netKobo(ended))]);
    return { ended, changes: [post(paid), notify(rail.notices.paid(ended))] };
}

/** `entries` are those of reversalOf. A closed account keeps nothing that comes back. */
export function reversal(rail, transaction, at, { entries, user, ...fields }) {
    const statuses = transaction.status === 'pending' ? ['failed', 'reversed'] : ['reversed'];
    const ended = advanced(transaction, at, statuses, {
        failureReason: rail.reasons.failed,
        ...fields,
    });
    const sequel = user.closedAt
        ? entries
              .filter(({ userId }) => userId)
              .map((refund) => forfeit(at, refund, { isOwed: true }))
        : notify(rail.notices.reversed(ended));
    return { ended, changes: [post(entries), sequel] };
}

/** The row with the session id and the token that the rails, or an operator, gave for it. */
export function withExtras(transaction, at, { sessionId, token }) {
    return advanced(transaction, at, [], {
        sessionId: sessionId || transaction.sessionId,
        details: { token: transaction.details.token ?? (token || undefined) },
    });
}
