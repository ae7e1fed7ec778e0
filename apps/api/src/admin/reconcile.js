import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@crypto-naira/service/time';
import { Decimal } from '@crypto-naira/shared/amounts';
import { formatCrypto, formatNaira } from '@crypto-naira/shared/format';
import { sql } from 'kysely';
import { creditKey } from '../features/incoming/credits.js';
import { depositKey, statusOfDeposit } from '../features/incoming/deposits.js';
import { listMarkets } from '../features/prices/market.js';
import { ledgerDifferences } from '../ledger/check.js';
import { railsAmountKobo } from '../money/records.js';
import { STUCK_AFTER_MS } from '../money/settlementQueue.js';

const STATUS_FOR = {
    pending: 'pending',
    paid: 'completed',
    failed: 'reversed',
    returned: 'reversed',
};
const LEDGER_PAGE = 5000;

function comparePayment(entry, ours, { now }) {
    const name = `The ${entry.kind} ${entry.reference} of ${formatNaira(entry.amountKobo)}`;
    if (!ours) return `${name} is ${entry.status} at the rails, and the ledger lacks it.`;
    if (railsAmountKobo(ours) !== entry.amountKobo) {
        return `${name} is for ${formatNaira(railsAmountKobo(ours))} in the ledger.`;
    }
    if (entry.accountNumber !== ours.details.bank?.accountNumber)
        return `${name} went to another account than the ledger's.`;
    // Its job asks again within 10 minutes, and a pending one has a job.
    const isSettling = ours.status === 'pending' && now - ours.createdAt < STUCK_AFTER_MS;
    if (isSettling || STATUS_FOR[entry.status] === ours.status) return null;
    return `${name} is ${entry.status} at the rails and ${ours.status} in the ledger.`;
}

function compareDeposit(entry, ours, { assets }) {
    const name = `The deposit ${entry.txid}:${entry.index} of ${formatCrypto(entry.amount, entry.assetCode)}`;
    const asset = assets.find(({ code }) => code === entry.assetCode) ?? { confirmations: 1 };
    const isFinal = statusOfDeposit(entry, asset) === 'completed';
    if (ours?.status !== 'completed')
        return isFinal ? `${name} is confirmed and was not credited.` : null;
    if (entry.dropped) return `${name} was dropped, and ${ours.reference} credited it.`;
    const isSame =
        ours.assetCode === entry.assetCode && Decimal(ours.cryptoAmount).eq(entry.amount);
    return isSame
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

const payment = { keyOf: ({ reference }) => reference, compare: comparePayment };
const KINDS = {
    payout: payment,
    bill: payment,
    deposit: { keyOf: depositKey, compare: compareDeposit },
    credit: { keyOf: creditKey, compare: compareCredit },
};

async function* statementPages(rails, since) {
    for (const statement of rails.statements) yield* statement.read(since);
}

/** Holds each statement entry to the ledger. Adds the ids of the transactions met to `seen`. */
async function railsAgainstLedger({ db, rails, now }, since, seen) {
    const facts = { now: now(), assets: await listMarkets(db) };
    const differences = [];
    for await (const { entries, unreadable } of statementPages(rails, since)) {
        differences.push(
            ...unreadable.map(({ problem }) => `A statement entry cannot be read: ${problem}.`),
        );
        const keys = entries.map((entry) => KINDS[entry.kind].keyOf(entry));
        const isListed = (column) => sql`${sql.ref(column)} = any (${keys})`;
        const [rows, setAside] = await Promise.all([
            db
                .selectFrom('transactions')
                .selectAll()
                .where((is) => is.or([isListed('reference'), isListed('sourceKey')]))
                .execute(),
            db.selectFrom('attentionItems').select('key').where(isListed('key')).execute(),
        ]);
        const byKey = new Map(rows.map((row) => [row.sourceKey ?? row.reference, row]));
        entries.forEach((entry, place) => {
            const ours = byKey.get(keys[place]);
            if (ours) seen.add(ours.id);
            // Money that could not be credited is accounted for under "Needs attention".
            else if (setAside.some(({ key }) => key === keys[place])) return;
            differences.push(KINDS[entry.kind].compare(entry, ours, facts));
        });
    }
    return differences.filter(Boolean);
}

/** Completed transactions that needed the rails and that their statement lacks. */
async function ledgerAgainstRails({ db }, since, seen) {
    const differences = [];
    let rows;
    do {
        rows = await db
            .selectFrom('transactions')
            .select(['id', 'reference', 'type'])
            .where('status', '=', 'completed')
            .where('createdAt', '>=', since)
            .where(
                sql`(type in ('sell', 'transfer_bank', 'bill') or (direction = 'in' and source_key is not null))`,
            )
            .where('reference', '>', rows?.at(-1).reference ?? '')
            .orderBy('reference')
            .limit(LEDGER_PAGE)
            .execute();
        for (const { id, reference, type } of rows) {
            if (!seen.has(id))
                differences.push(
                    `${reference} (${type}) is completed, and the rails' statement lacks it.`,
                );
        }
    } while (rows.length === LEDGER_PAGE);
    return differences;
}

async function statementDifferences(ctx, since) {
    const seen = new Set();
    return [
        ...(await railsAgainstLedger(ctx, since, seen)),
        ...(await ledgerAgainstRails(ctx, since, seen)),
    ];
}

/** Everything that differs, inside the ledger and between it and the rails, a sentence each. */
export async function reconcile(ctx, { since = new Date(0), secondLookMs = 2 * SECOND } = {}) {
    const inside = await ledgerDifferences(ctx.db);
    const first = await statementDifferences(ctx, since);
    if (first.length === 0) return inside;
    // Money that moves during the comparison differs for a moment. A real difference stays.
    await sleep(secondLookMs);
    const second = new Set(await statementDifferences(ctx, since));
    return [...inside, ...first.filter((difference) => second.has(difference))];
}
