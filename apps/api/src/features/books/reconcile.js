import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, SECOND, plus } from '@crypto-naira/service/time';
import { Decimal } from '@crypto-naira/shared/amounts';
import { formatCrypto, formatNaira } from '@crypto-naira/shared/format';
import { sql } from 'kysely';
import { ledgerDifferences } from '../../ledger/check.js';
import { STUCK_AFTER_MS } from '../../money/settlementQueue.js';
import { netKobo } from '../../money/transactions.js';
import { isSameMoney } from '../incoming/arrivals.js';
import { statusOfDeposit } from '../incoming/assessDeposit.js';
import { STATUS_FOR } from '../incoming/payments.js';
import { withOurRecords } from '../incoming/reports.js';
import { describeEntry } from '../incoming/sweep.js';

const LEDGER_PAGE = 5000;
const LATE_MS = 8 * DAY;

/** What adjustments have settled: `has(kind, reference)`, and `asSettled(row)`, the row as its money now stands. */
async function readSettled(db) {
    const approved = await db
        .selectFrom('adjustments')
        .select(sql`kind || ' ' || matter`.as('name'))
        .where(sql`status = 'approved' and matter is not null`)
        .execute();
    const names = new Set(approved.map(({ name }) => name));
    const has = (kind, reference) => names.has(`${kind} ${reference}`);
    const takenBack = { reversed: 'completed', completed: 'failed' };
    return {
        has,
        asSettled: (row) =>
            has('take_back', row?.reference) ? { ...row, status: takenBack[row.status] } : row,
    };
}

function comparePayment(entry, ours, { now, settled }) {
    const name = `The ${entry.kind} ${entry.reference} of ${formatNaira(entry.amountKobo)}`;
    if (settled.has('lost_payment', entry.reference))
        return entry.status !== 'paid' && `${name} was booked as paid, and is now ${entry.status}.`;
    if (!ours) {
        const hasMoved = STATUS_FOR[entry.status] !== 'reversed';
        return hasMoved && `${name} is ${entry.status} at the rails, and the ledger lacks it.`;
    }
    if (netKobo(ours) !== entry.amountKobo) {
        return `${name} is for ${formatNaira(netKobo(ours))} in the ledger.`;
    }
    if (entry.accountNumber !== ours.details.bank?.accountNumber)
        return `${name} went to another account than the ledger's.`;
    // Its job asks again within 10 minutes, and a pending one has a job.
    const isSettling = ours.status === 'pending' && now - ours.createdAt < STUCK_AFTER_MS;
    const isGivenUp = entry.status === 'pending' && settled.has('fail_payout', entry.reference);
    if (isSettling || isGivenUp || STATUS_FOR[entry.status] === ours.status) return null;
    return `${name} is ${entry.status} at the rails and ${ours.status} in the ledger.`;
}

function compareDeposit(entry, ours, { networks }) {
    const { txid, index, amount, assetCode: currency } = entry;
    const name = `The deposit ${txid}:${index} of ${formatCrypto(amount, currency)}`;
    const network = networks.find(({ code }) => code === entry.network);
    const isOwed = statusOfDeposit(entry, network) === 'completed' && Decimal(amount).gt(0);
    if (ours?.status !== 'completed')
        return isOwed ? `${name} is confirmed and was not credited.` : null;
    if (entry.dropped) return `${name} was dropped, and ${ours.reference} credited it.`;
    return isSameMoney(ours, { currency, amount })
        ? null
        : `${name} was credited as ${formatCrypto(ours.cryptoAmount, ours.assetCode)}.`;
}

function compareCredit(entry, ours) {
    const name = `The bank credit ${entry.sessionId} of ${formatNaira(entry.amountKobo)}`;
    if (!ours) return `${name} was not credited.`;
    return ours.nairaKobo === entry.amountKobo
        ? null
        : `${name} was credited as ${formatNaira(ours.nairaKobo)}.`;
}

const COMPARE = {
    payout: comparePayment,
    bill: comparePayment,
    deposit: compareDeposit,
    credit: compareCredit,
};

async function* statementPages(rails, since) {
    for (const statement of rails.statements) yield* statement.read(since);
}

/** Holds each statement entry to the ledger. Adds the ids of the transactions met to `seen`. */
async function railsAgainstLedger({ db, rails, now }, since, seen, settled) {
    const facts = {
        settled,
        now: now(),
        networks: await db.selectFrom('networks').selectAll().execute(),
    };
    const differences = [];
    for await (const { entries, unreadable } of statementPages(rails, since)) {
        differences.push(...unreadable.map(describeEntry));
        for (const { entry, held } of await withOurRecords(db, entries)) {
            // Money that was set aside is accounted for in suspense and under "Needs attention".
            if (held?.key) continue;
            if (held) seen.add(held.id);
            if (settled.has('other', held?.reference ?? entry.reference?.toUpperCase())) continue;
            differences.push(COMPARE[entry.kind](entry, settled.asSettled(held), facts));
        }
    }
    return differences.filter(Boolean);
}

/** Completed transactions that needed the rails and that their statement lacks. */
async function ledgerAgainstRails({ database: { patientDb: db }, kinds }, since, seen, settled) {
    const onRails = [...kinds.values()].filter(({ rail }) => rail).map(({ name }) => name);
    const differences = [];
    let rows;
    do {
        rows = await db
            .selectFrom('transactions')
            .select(['id', 'reference', 'type'])
            .where('status', '=', 'completed')
            .where('createdAt', '>=', since)
            .where(sql`(kind = any (${onRails}) or (direction = 'in' and source_key is not null))`)
            .where('reference', '>', rows?.at(-1).reference ?? '')
            .orderBy('reference')
            .limit(LEDGER_PAGE)
            .execute();
        for (const { id, reference, type } of rows) {
            if (
                !seen.has(id) &&
                !['take_back', 'other'].some((kind) => settled.has(kind, reference))
            )
                differences.push(
                    `${reference} (${type}) is completed, and the rails' statement lacks it.`,
                );
        }
    } while (rows.length === LEDGER_PAGE);
    return differences;
}

async function statementDifferences(ctx, since) {
    const seen = new Set();
    const settled = await readSettled(ctx.db);
    const differences = await railsAgainstLedger(ctx, since, seen, settled);
    const lacking = () => ledgerAgainstRails(ctx, since, seen, settled);
    // Money that we booked in the period may have reached the rails before it.
    if (since > LATE_MS && (await lacking()).length > 0)
        await railsAgainstLedger(ctx, plus(since, -LATE_MS), seen, settled);
    return [...differences, ...(await lacking())];
}

/** Everything that differs, inside the ledger and between it and the rails, a sentence each. */
export async function reconcile(ctx, { since = new Date(0), secondLookMs = 2 * SECOND } = {}) {
    const inside = await ledgerDifferences(ctx.database.patientDb);
    const first = await statementDifferences(ctx, since);
    if (first.length === 0) return inside;
    // Money that moves during the comparison differs for a moment. A real difference stays.
    await sleep(secondLookMs);
    const second = new Set(await statementDifferences(ctx, since));
    return [...inside, ...first.filter((difference) => second.has(difference))];
}
