import { optionalText } from '@crypto-naira/shared/schemas/fields';
import { z } from 'zod';
import { audited } from '../../db/auditLog.js';
import { readUpkeep } from '../../db/upkeep.js';
import { pausesQuery } from '../../money/pauses.js';
import { askForReconcile } from '../books/daily.js';
import { action, onlyFor, read } from '../console/routeKinds.js';
import { listMarkets } from '../prices/market.js';
import { latestCrashes } from './crashes.js';
import { SWITCHES, flipSwitch } from './switches.js';
import { listConditions } from './troubles.js';

async function statusOf({ db }) {
    const [conditions, pauses, markets, upkeep, crashes] = await Promise.all([
        listConditions(db),
        pausesQuery(db).executeTakeFirst(),
        listMarkets(db),
        readUpkeep(db),
        latestCrashes(db),
    ]);
    const { booksCheckedAt, differenceCount, differences } = upkeep;
    return {
        conditions,
        pauses,
        assets: markets.map(({ code, enabled }) => ({ code, enabled })),
        books: { checkedAt: booksCheckedAt, differenceCount, differences },
        crashes,
    };
}

export const statusRoutes = [
    read('/status', {}, statusOf),
    ...onlyFor('manager', [
        action(
            '/switches',
            { name: z.enum(Object.keys(SWITCHES)), code: optionalText(12) },
            flipSwitch,
        ),
        action('/reconcile', {}, (ctx, actor) =>
            audited(ctx, actor, async (trx) => {
                await askForReconcile(trx);
                return { action: 'asked for a reconcile' };
            }),
        ),
    ]),
];
