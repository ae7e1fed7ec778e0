import { randomInt, randomUUID } from 'node:crypto';
import { findRow } from '@crypto-naira/service/db/findRow';
import { defineWrite } from '../db/changes.js';
import { post, posting } from '../ledger/postings.js';

// No I, L, O or U, so that a reference survives being read out.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const REFERENCE_SHAPE = /^CN[0-9A-Z]{14}$/;

function newReference() {
    let reference = 'CN';
    while (reference.length < 16) reference += ALPHABET[randomInt(ALPHABET.length)];
    return reference;
}

/** A transaction's row, ready for addTransaction. Every timeline starts at pending. */
export function newTransaction(now, fields, defaults) {
    const at = now.toISOString();
    const statuses = fields.status === 'pending' ? ['pending'] : ['pending', fields.status];
    const blank = {
        id: randomUUID(),
        reference: newReference(),
        feeKobo: 0,
        details: {},
        timeline: statuses.map((status) => ({ status, at })),
        createdAt: at,
        updatedAt: at,
    };
    return Object.assign(blank, defaults, fields);
}

export const addTransaction = defineWrite({
    columns: {
        id: 'uuid',
        userId: 'uuid',
        type: 'text',
        kind: 'text',
        direction: 'text',
        status: 'text',
        assetCode: 'text',
        cryptoAmount: 'numeric',
        nairaKobo: 'bigint',
        feeKobo: 'bigint',
        counterparty: 'text',
        reference: 'text',
        quoteId: 'uuid',
        idempotencyKey: 'text',
        fingerprint: 'text',
        sourceKey: 'text',
        bankCode: 'text',
        sessionId: 'text',
        details: 'jsonb',
        timeline: 'jsonb',
    },
    statement: ({ given, at }) => `
        insert into transactions (
            id, user_id, type, kind, direction, status, asset_code, crypto_amount, naira_kobo, fee_kobo,
            counterparty, reference, quote_id, idempotency_key, fingerprint, source_key, bank_code,
            session_id, details, timeline, created_at, updated_at)
        select *, ${at}, ${at} from ${given}`,
});

/** The row once it has gone through `statuses` and taken `fields`, whose `details` add to its own. */
export function advanced(transaction, at, statuses, fields = {}) {
    return {
        ...transaction,
        ...fields,
        status: statuses.at(-1) ?? transaction.status,
        details: { ...transaction.details, ...fields.details },
        timeline: [...transaction.timeline, ...statuses.map((status) => ({ status, at }))],
        updatedAt: at,
    };
}

const rewrite = defineWrite({
    columns: {
        id: 'uuid',
        status: 'text',
        details: 'jsonb',
        timeline: 'jsonb',
        sentAt: 'timestamptz',
        sessionId: 'text',
        failureReason: 'text',
        listing: 'text',
        sourceKey: 'text',
    },
    statement: ({ given, at }) => `
        update transactions set
            status = given.status, details = given.details, timeline = given.timeline,
            sent_at = "sentAt", session_id = "sessionId", failure_reason = "failureReason",
            listing = given.listing, source_key = "sourceKey", updated_at = ${at}
        from ${given} where transactions.id = given.id`,
    signal: ({ id }) => id,
});

/** The change that stores an advanced row. It must have been read under its owner's lock. */
export function saveTransaction(row) {
    const { id, status, details, timeline, sentAt, sessionId, failureReason, listing, sourceKey } =
        row;
    return rewrite({
        id,
        status,
        details,
        timeline,
        sentAt,
        sessionId,
        failureReason,
        listing,
        sourceKey,
    });
}

/** The changes that make `moves` as a completed transaction. With no `userId` it is the house's own. */
export function booking(at, fields, moves) {
    const transaction = newTransaction(at, { status: 'completed', nairaKobo: 0, ...fields });
    return {
        transaction,
        changes: [addTransaction(transaction), post(posting(transaction.id, 'open', moves))],
    };
}

export function findTransaction(db, where) {
    return findRow(db, 'transactions', where);
}

/** A transaction's naira less its fee, which is what the rails are asked to pay. */
export function netKobo({ nairaKobo, feeKobo }) {
    return nairaKobo - feeKobo;
}
