import { requestSchema } from '@crypto-naira/shared/schemas/payments';
import { list, nextPage } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';
import { optionalKeyHeader } from '../../db/makeOnce.js';
import { pageField } from '../../db/paging.js';
import { listRequests, ownRequest, requestView } from './queries.js';
import { PaymentRequest } from './requestReply.js';
import { closeRequest, createRequest } from './requests.js';

function closingRoute(verb, status, summary) {
    return {
        method: 'post',
        path: `/requests/:id/${verb}`,
        summary,
        reply: PaymentRequest,
        handle: (ctx, { auth, params }) => closeRequest(ctx, auth.userId, params.id, status),
    };
}

export const requestRoutes = [
    {
        method: 'post',
        path: '/requests',
        summary: 'Ask a user, or an outside payer, for money',
        headers: optionalKeyHeader,
        body: requestSchema,
        reply: PaymentRequest,
        handle: (ctx, { auth, body, headers }) =>
            createRequest(ctx, auth.userId, body, headers['idempotency-key']),
    },
    {
        method: 'get',
        path: '/requests',
        summary: 'List sent or received requests, newest first',
        query: z.object({ box: z.enum(['sent', 'received']).default('sent'), page: pageField }),
        reply: list('requests', PaymentRequest, { nextPage }),
        handle: (ctx, { auth, query }) => listRequests(ctx, auth.userId, query),
    },
    {
        method: 'get',
        path: '/requests/:id',
        summary: 'Get a request',
        reply: PaymentRequest,
        handle: async (ctx, { auth, params }) =>
            requestView(ctx, await ownRequest(ctx.db, params.id, auth.userId)),
    },
    closingRoute('decline', 'declined', 'Decline a request, as its payer'),
    closingRoute('cancel', 'cancelled', 'Cancel a request, as its requester'),
];
