import { sql } from 'kysely';
import { z } from 'zod';
import { numberedPage, pageNumber, withUserName } from '../console/lists.js';
import { action, read, reason } from '../console/routeKinds.js';
import { ADJUSTMENT_KINDS, approve, decline, propose } from './adjustments.js';

const proposal = z.discriminatedUnion(
    'kind',
    Object.entries(ADJUSTMENT_KINDS).map(([kind, { fields }]) =>
        z.object({ kind: z.literal(kind), reason, ...fields }),
    ),
    { message: 'Choose a kind of adjustment.' },
);

function listAdjustments({ db }, { query: { kind, page } }) {
    const query = withUserName(db, 'adjustments')
        .where('kind', kind ? '=' : '<>', 'treasury')
        .orderBy(sql`status <> 'waiting', seq desc`);
    return numberedPage(query, 'adjustments', page);
}

export const adjustmentRoutes = [
    read(
        '/adjustments',
        { kind: z.literal('treasury').optional(), page: pageNumber },
        listAdjustments,
    ),
    read('/suspense', { page: pageNumber }, ({ db }, { query }) =>
        numberedPage(
            withUserName(db, 'setAsides')
                .select('key as id')
                .where(sql`in_suspense`)
                .orderBy(sql`item_key like 'spam %', set_asides.created_at desc, key`),
            'setAsides',
            query.page,
        ),
    ),
    action('/adjustments', proposal, propose),
    action('/adjustments/:id/approve', {}, approve),
    action('/adjustments/:id/decline', {}, decline),
];
