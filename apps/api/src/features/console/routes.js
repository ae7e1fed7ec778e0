import { oneTimeCode, password, requiredText } from '@crypto-naira/shared/schemas/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { adjustmentRoutes } from '../adjustments/routes.js';
import { financeRoutes } from '../books/routes.js';
import { limitReviewRoutes } from '../limitRequests/review.js';
import { signInAgent, signOutAgent } from '../staff/shifts.js';
import { statusRoutes } from '../status/routes.js';
import { attentionCounts, attentionRoutes } from './attention.js';
import { logRoute } from './log.js';
import { onlyFor, read } from './routeKinds.js';
import { searchRoute } from './search.js';
import { ticketDeskRoutes } from './tickets.js';
import { userDeskRoutes } from './users.js';

const email = requiredText('Enter your e-mail address.', 254).transform((text) =>
    text.toLowerCase(),
);

/** Who is signed in, and how much waits for them on each page. */
async function deskOf(ctx, { auth: { email, name, role, csrfToken } }) {
    const [attention, { rows }] = await Promise.all([
        attentionCounts(ctx),
        sql`select (select count(*) from troubles) as status,
            (select count(*) from tickets where status = 'open') as tickets,
            (select count(*) from adjustments where status = 'waiting') as adjustments,
            (select count(*) from limit_requests where status = 'waiting') as limits`.execute(
            ctx.db,
        ),
    ]);
    const items = Object.values(attention).reduce((sum, count) => sum + count);
    return { email, name, role, csrfToken, waiting: { ...rows[0], attention: items } };
}

/** The console's own routes, under /console/api. */
export const consoleRoutes = [
    {
        method: 'post',
        path: '/session',
        access: 'public',
        body: z.object({ email, password, code: oneTimeCode.optional() }),
        handle: (ctx, { body, address, res }) => signInAgent(ctx, body, address(), res),
    },
    {
        method: 'delete',
        path: '/session',
        handle: (ctx, { auth, res }) => signOutAgent(ctx, auth, res),
    },
    read('/session', {}, deskOf),
    ...ticketDeskRoutes,
    ...attentionRoutes,
    ...userDeskRoutes,
    searchRoute,
    logRoute,
    ...statusRoutes,
    ...onlyFor('manager', [...financeRoutes, ...adjustmentRoutes, ...limitReviewRoutes]),
];
