import { randomInt, randomUUID } from 'node:crypto';
import { findRow } from '@crypto-naira/service/db/findRow';
import { plain } from '@crypto-naira/shared/amounts';
import { sql } from 'kysely';
import { recordChanges } from '../db/changes.js';
import { posting } from '../ledger/postings.js';

// No I, L, O or U, so that a reference survives being read out.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

function newReference() {
    let reference = 'CN';
    while (reference.length < 16) reference += ALPHABET[randomInt(ALPHABET.length)];
    return reference;
}

/** A transaction's row, ready for recordChanges. Every timeline starts at pending. */
export function newTransaction(now, fields) {
    const at = now.toISOString();
    const statuses = fields.status === 'pending' ? ['pending'] : ['pending', fields.status];
    return {
        id: randomUUID(),
        reference: newReference(),
        feeKobo: 0,
        details: {},
        timeline: statuses.map((status) => ({ status, at })),
        createdAt: at,
        updatedAt: at,
        ...fields,
    };
}

/** Posts `moves` between house accounts, as a transaction that is no user's. */
export function recordForHouse(trx, at, fields, moves) {
    const entry = newTransaction(at, { status: 'completed', nairaKobo: 0, ...fields });
    const postings = [posting(entry.id, 'open', moves)];
    return recordChanges(trx, { at, transactions: [entry], postings });
}

/**
 * Takes a transaction through `statuses` and sets `fields`, only if it still has the status that
 * the caller saw. Returns the new row, or undefined if someone else moved it first.
 */
export function advance(db, at, transaction, statuses, fields = {}) {
    const steps = JSON.stringify(statuses.map((status) => ({ status, at })));
    return db
        .updateTable('transactions')
        .set({
            ...fields,
            status: statuses.at(-1),
            details: sql`details || ${JSON.stringify(fields.details ?? {})}::jsonb`,
            timeline: sql`timeline || ${steps}::jsonb`,
            updatedAt: at,
        })
        .where('id', '=', transaction.id)
        .where('status', '=', transaction.status)
        .returningAll()
        .executeTakeFirst();
}

export function findTransaction(db, where) {
    return findRow(db, 'transactions', where);
}

/** A sale, a bank transfer or a bill. */
export function isPaidByRails({ details }) {
    return Boolean(details.bank ?? details.bill);
}

/** The naira that the rails are asked to pay. */
export function railsAmountKobo({ nairaKobo, feeKobo }) {
    return nairaKobo - feeKobo;
}

/** A transaction as the API shows it. */
export function transactionView(row) {
    const { details } = row;
    return {
        id: row.id,
        userId: row.userId,
        type: row.type,
        direction: row.direction,
        status: row.status,
        assetCode: row.assetCode ?? null,
        cryptoAmount: row.cryptoAmount ? plain(row.cryptoAmount) : null,
        nairaKobo: row.nairaKobo,
        feeKobo: row.feeKobo,
        payoutKobo: details.bank ? railsAmountKobo(row) : null,
        rateNgn: details.rateNgn ?? null,
        counterparty: row.counterparty ?? null,
        note: details.note ?? null,
        quoteId: row.quoteId ?? null,
        requestId: details.requestId ?? null,
        idempotencyKey: row.idempotencyKey ?? null,
        reference: row.reference,
        failureReason: row.failureReason ?? null,
        sessionId: row.sessionId ?? null,
        token: details.token ?? null,
        bank: details.bank ?? null,
        bill: details.bill ?? null,
        deposit: details.deposit ?? null,
        quiet: row.listing === 'quiet',
        timeline: row.timeline,
        sentAt: row.sentAt ?? null,
        createdAt: row.createdAt,
        updatedAt: row.updatedAt,
    };
}
