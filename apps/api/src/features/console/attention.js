import { found } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';
import { z } from 'zod';
import { closeItems } from '../../db/attention.js';
import { audited } from '../../db/auditLog.js';
import { record } from '../../db/changes.js';
import { askRails, railOf } from '../../money/kinds.js';
import { promptCheck, stuckOnly } from '../../money/settlementQueue.js';
import { findTransaction } from '../../money/transactions.js';
import { namedTransaction, numberedPage, pageNumber, withUserName } from './lists.js';
import { action, changed, read, reason } from './routeKinds.js';

/** The kinds of item, gravest first. */
const KINDS = [
    'lost_payment',
    'contradiction',
    'not_credited',
    'incomplete',
    'halted',
    'unreadable',
    'spam',
];

export async function attentionCounts({ db, now }) {
    const count = db.fn.countAll().as('count');
    const rows = await db
        .selectFrom('attentionItems')
        .select(['kind', count])
        .where('handledAt', 'is', null)
        .groupBy('kind')
        .unionAll(
            stuckOnly(db.selectFrom('transactions'), now()).select([
                sql`'stuck'`.as('kind'),
                count,
            ]),
        )
        .execute();
    return Object.fromEntries(rows.map((row) => [row.kind, row.count]));
}

export async function needsAttention(ctx, { kind, page = 1 } = {}) {
    const itemQuery = withUserName(ctx.db, 'attentionItems')
        .leftJoin('transactions', 'transactions.id', 'transactionId')
        .select(['type as transactionType', 'reference'])
        .where('handledAt', 'is', null)
        .$if(Boolean(kind), (some) => some.where('attentionItems.kind', '=', kind))
        .orderBy(
            sql`array_position(${KINDS}::text[], attention_items.kind), attention_items.created_at, key`,
        );
    const stuckQuery = stuckOnly(withUserName(ctx.db, 'transactions'), ctx.now())
        .where(sql.lit(!kind || kind === 'stuck'))
        .orderBy('seq');
    const [counts, items, stuck] = await Promise.all([
        attentionCounts(ctx),
        numberedPage(itemQuery, 'items', page),
        numberedPage(stuckQuery, 'stuck', page, namedTransaction),
    ]);
    return { counts, ...items, ...stuck, nextPage: items.nextPage ?? stuck.nextPage };
}

/** Gives what the rails `said`: a status, 'unknown' if they never had it, or null if they did not answer. */
async function requery(ctx, actor, { id }) {
    const transaction = await findTransaction(ctx.db, { id });
    const rail = found(railOf(ctx, transaction), 'payout or bill');
    const { userId, reference } = transaction;
    const answer = await askRails(ctx, transaction).catch(() => undefined);
    const said = answer === null ? 'unknown' : (answer?.status ?? null);
    await audited(ctx, actor, async (trx, at) => {
        // A prompt counts a payment as sent, so one that is still held gets none.
        await record(trx, at, answer && promptCheck(rail, transaction));
        return { action: 're-queried', userId, detail: `${reference}: ${said ?? 'no answer'}` };
    });
    return { said, at: ctx.now() };
}

function markHandled(ctx, actor, { id, reason }) {
    return audited(ctx, actor, async (trx, at) => {
        const [item] = await closeItems(trx, at, { id });
        if (!item) throw changed('That item has already been handled.');
        return {
            action: 'marked an item handled',
            userId: item.userId,
            detail: `${reason} (${item.summary})`,
        };
    });
}

export const attentionRoutes = [
    read(
        '/attention',
        { kind: z.enum([...KINDS, 'stuck']).optional(), page: pageNumber },
        (ctx, { query }) => needsAttention(ctx, query),
    ),
    action('/attention/:id/handled', { reason }, markHandled),
    action('/transactions/:id/requery', {}, requery),
];
