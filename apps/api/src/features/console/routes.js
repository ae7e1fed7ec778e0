import { password, requiredText } from '@crypto-naira/shared/schemas/fields';
import { messageSchema } from '@crypto-naira/shared/schemas/support';
import { z } from 'zod';
import { pageField } from '../../db/paging.js';
import { sendImage } from '../support/images.js';
import { readThread } from '../support/tickets.js';
import { listTransactions } from '../transactions/queries.js';
import { answerTicket, closeTicket, markHandled, requery, setFrozen, setTier } from './actions.js';
import { signInAgent, signOutAgent } from './agents.js';
import { needsAttention, recentActions, search, ticketQueue, userFile } from './queries.js';

const reason = requiredText('Give a reason.', 500);
const email = requiredText('Enter your e-mail address.', 254).transform((text) =>
    text.toLowerCase(),
);

const read = (path, handle, query) => ({ method: 'get', path, query, handle });

/** `act(ctx, actor, id, body)` is done by the signed-in agent to the record in the path. */
function action(path, act, body) {
    return {
        method: 'post',
        path,
        body,
        handle: (ctx, input) => act(ctx, input.auth.email, input.params.id, input.body),
    };
}

/** The console's own routes, under /console/api. */
export const consoleRoutes = [
    {
        method: 'post',
        path: '/session',
        access: 'public',
        body: z.object({ email, password }),
        handle: (ctx, { body, address, res }) => signInAgent(ctx, body, address(), res),
    },
    {
        method: 'delete',
        path: '/session',
        handle: (ctx, { auth, res }) => signOutAgent(ctx, auth, res),
    },
    read('/session', (_ctx, { auth }) => ({ name: auth.name, csrfToken: auth.csrfToken })),
    read(
        '/tickets',
        ({ db }, { query }) => ticketQueue(db, query.status),
        z.object({ status: z.enum(['open', 'answered', 'closed']).default('open') }),
    ),
    read('/tickets/:id', ({ db }, { params }) =>
        readThread(db, { id: params.id }, '/console/api/images'),
    ),
    read('/images/:id', ({ db }, { params, res }) => sendImage(db, res, { id: params.id })),
    read('/attention', needsAttention),
    read(
        '/search',
        ({ db }, { query }) => search(db, query.q),
        z.object({ q: requiredText('Type what to look for.', 254) }),
    ),
    read('/users/:id', (ctx, { params }) => userFile(ctx, params.id)),
    read(
        '/users/:id/transactions',
        ({ db }, { params, query }) => listTransactions(db, { userId: params.id, ...query }),
        z.object({ page: pageField }),
    ),
    read('/log', async ({ db }) => ({ actions: await recentActions(db) })),
    action(
        '/tickets/:id/reply',
        (ctx, actor, id, { text }) => answerTicket(ctx, actor, id, text),
        messageSchema,
    ),
    action('/tickets/:id/close', closeTicket),
    action('/transactions/:id/requery', requery),
    action(
        '/attention/:id/handled',
        (ctx, actor, id, body) => markHandled(ctx, actor, id, body.reason),
        z.object({ reason }),
    ),
    action(
        '/users/:id/tier',
        (ctx, actor, id, { tier }) => setTier(ctx, actor, id, tier),
        z.object({ tier: z.number().int().min(1).max(100) }),
    ),
    action('/users/:id/frozen', setFrozen, z.object({ frozen: z.boolean(), reason })),
];
