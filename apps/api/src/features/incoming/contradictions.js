import { flagForSupport } from '../../money/holds.js';

/** Tells support, once, that a report is at odds with a credit. Returns whether that is news. */
export function flagCredited(trx, at, { id, userId, reference }, arrival, what) {
    return flagForSupport(trx, at, {
        key: `${reference} ${what}`,
        kind: 'contradiction',
        summary: `${reference} ${what}: ${arrival.summary}.`,
        userId,
        transactionId: id,
    });
}
