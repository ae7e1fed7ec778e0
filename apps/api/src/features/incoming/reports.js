import { NAIRA } from '@crypto-naira/shared/amounts';
import { sql } from 'kysely';
import { transact } from '../../db/transact.js';
import { isSameMoney } from './arrivals.js';
import { receiveCredit } from './credits.js';
import { askForOwnAddress, receiveDeposit } from './deposits.js';
import { creditKey, depositKey } from './identity.js';
import { STATUS_FOR, promptRequery } from './payments.js';

/** The signal that has the statements read now. */
export const SWEEP_DUE = 'sweep';

const payment = {
    keyOf: ({ reference }) => reference,
    isKnown: ({ status }, held) => STATUS_FOR[status] === held.status,
    apply: promptRequery,
};

const isFinal = (held, currency, amount) =>
    held.status === 'completed' && isSameMoney(held, { currency, amount });

/*
 * What the rails can report, by an event or on a statement:
 *
 *   keyOf     the reference or key under which we hold it
 *   isKnown   (report, held) => whether it is sure to change nothing, so that a sweep can pass it by
 *   prepare   optional; (ctx, report), for calls to the rails, which no transaction may wait on
 *   apply     (trx, at, report, {ctx, readAt}) => `{inDoubt: true}` to leave it to the statement
 */
export const REPORTS = {
    payout: payment,
    bill: payment,
    deposit: {
        keyOf: depositKey,
        isKnown: (seen, held) => !seen.dropped && isFinal(held, seen.assetCode, seen.amount),
        prepare: askForOwnAddress,
        apply: receiveDeposit,
    },
    credit: {
        keyOf: creditKey,
        isKnown: ({ amountKobo }, held) => isFinal(held, NAIRA, amountKobo),
        apply: receiveCredit,
    },
};

/** Each statement entry as `{entry, held}`: its transaction or set-aside row, if it has one. */
export async function withOurRecords(db, entries) {
    const keys = entries.map((entry) => REPORTS[entry.kind].keyOf(entry));
    const isListed = (column) => sql`${sql.ref(column)} = any (${keys})`;
    const rows = await Promise.all([
        db.selectFrom('transactions').selectAll().where(isListed('reference')).execute(),
        db.selectFrom('transactions').selectAll().where(isListed('sourceKey')).execute(),
        db.selectFrom('setAsides').selectAll().where(isListed('key')).execute(),
    ]);
    const byKey = new Map(
        rows.flat().map((row) => [row.key ?? row.sourceKey ?? row.reference, row]),
    );
    return entries.map((entry, place) => ({ entry, held: byKey.get(keys[place]) }));
}

/**
 * The one path of events and of the sweep. Returns false if the report was left to the statement.
 *
 *   readAt   for a statement's entry: when that read began
 *   admit    for an event: (trx, at) => whether it is new. It commits with what the event does.
 */
export async function applyReport(ctx, { prepare, apply }, report, { readAt, admit }) {
    await prepare?.(ctx, report);
    const result = await transact(ctx, async (trx, at) => {
        if (!admit || (await admit(trx, at))) return apply(trx, at, report, { ctx, readAt });
    });
    return !result?.inDoubt;
}
