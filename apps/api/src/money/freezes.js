import { logAction } from '../db/auditLog.js';
import { defineWrite } from '../db/changes.js';
import { notify } from '../db/notify.js';
import { SETTLEMENT_DUE } from './settlementQueue.js';

const setFrozen = defineWrite({
    columns: { userId: 'uuid', reason: 'text' },
    statement: ({ given }) => `
        update users set frozen = reason is not null, frozen_reason = reason
        from ${given} where id = "userId"`,
    signal: () => SETTLEMENT_DUE,
});

/** The changes that stop a user's payments, those not yet sent included. The reason is for staff. */
export function freeze(actor, userId, reason) {
    const body = 'You can still receive money and message support.';
    return [
        setFrozen({ userId, reason }),
        notify({ userId, title: 'Payments are on hold', body }),
        logAction({ actor, userId, action: 'froze the account', detail: reason }),
    ];
}

export function unfreeze(actor, userId, reason) {
    const body = 'You can sell, buy, send and pay again.';
    return [
        setFrozen({ userId }),
        notify({ userId, title: 'Payments are back on', body }),
        logAction({ actor, userId, action: 'unfroze the account', detail: reason }),
    ];
}
