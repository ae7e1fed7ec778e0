import { randomUUID } from 'node:crypto';
import { formatMoney } from '@crypto-naira/shared/format';
import { flagForSupport } from '../db/attention.js';
import { defineWrite } from '../db/changes.js';
import { HOUSE, move, walletOf } from '../ledger/postings.js';
import { booking } from './transactions.js';

const addSetAside = defineWrite({
    columns: { key: 'text', userId: 'uuid', currency: 'text', amount: 'numeric', summary: 'text' },
    statement: ({ given, at }) => `
        insert into set_asides (key, user_id, currency, amount, summary, item_key, status, in_suspense, created_at, updated_at)
        select *, key, 'completed', true, ${at}, ${at} from ${given}`,
});

/** The changes that move money from a closed account to `suspense`. One that `isOwed` goes to support. */
export function forfeit(at, { userId, currency, amount }, { isOwed } = {}) {
    const key = `closed ${randomUUID()}`;
    const summary = `${formatMoney(amount, currency)} ${isOwed ? 'came back to' : 'was left in'} a closed account.`;
    const moves = [move(walletOf(userId), HOUSE.suspense, amount, currency)];
    return [
        booking(at, { type: 'suspense', direction: 'in', details: { key } }, moves).changes,
        addSetAside({ key, userId, currency, amount, summary }),
        isOwed && flagForSupport({ key, kind: 'not_credited', summary, userId }),
    ];
}
