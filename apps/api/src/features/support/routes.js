import { optionalText } from '@crypto-naira/shared/schemas/fields';
import { list, nextPage } from '@crypto-naira/shared/schemas/replyFields';
import { ticketSchema, userMessageSchema } from '@crypto-naira/shared/schemas/support';
import { z } from 'zod';
import { optionalKeyHeader } from '../../db/makeOnce.js';
import { pageField } from '../../db/paging.js';
import { sendImage } from './images.js';
import { Ticket } from './ticketReply.js';
import { listTickets, openTicket, readThread, replyAsUser } from './tickets.js';
import { readUpload } from './uploads.js';

const withImage = {
    method: 'post',
    before: readUpload,
    upload: 'image',
    headers: optionalKeyHeader,
    reply: Ticket,
};
const messageOf = ({ body, headers, req }) => ({
    ...body,
    file: req.file,
    key: headers['idempotency-key'],
});

export const supportRoutes = [
    {
        ...withImage,
        path: '/tickets',
        summary: 'Open a ticket, or add to the one that is still open about that transaction',
        body: ticketSchema,
        handle: (ctx, call) => openTicket(ctx, call.auth.userId, messageOf(call)),
    },
    {
        ...withImage,
        path: '/tickets/:id/messages',
        summary: 'Add a message to a ticket',
        body: userMessageSchema,
        handle: (ctx, call) => replyAsUser(ctx, call.auth.userId, call.params.id, messageOf(call)),
    },
    {
        method: 'get',
        path: '/tickets',
        summary: 'List tickets, newest first, without their messages',
        query: z.object({ page: pageField, transactionRef: optionalText(64) }),
        reply: list('tickets', Ticket, { nextPage }),
        handle: ({ db }, { auth, query }) => listTickets(db, auth.userId, query),
    },
    {
        method: 'get',
        path: '/tickets/:id',
        summary: 'Get a ticket with its messages',
        reply: Ticket,
        handle: ({ db }, { auth, params }) =>
            readThread(db, { id: params.id, userId: auth.userId }),
    },
    {
        method: 'get',
        path: '/images/:id',
        summary: 'Get an image that the user attached',
        download: 'image/jpeg',
        handle: ({ db }, { auth, params, res }) =>
            sendImage(db, res, { id: params.id, userId: auth.userId }),
    },
];
