import { list, nextPage } from '@crypto-naira/shared/schemas/replyFields';
import { messageSchema, ticketSchema } from '@crypto-naira/shared/schemas/support';
import { z } from 'zod';
import { pageField } from '../../db/paging.js';
import { sendImage } from './images.js';
import { Ticket } from './ticketReply.js';
import { listTickets, openTicket, readThread, replyAsUser } from './tickets.js';
import { readUpload } from './uploads.js';

const withImage = { method: 'post', before: readUpload, upload: 'image', reply: Ticket };

export const supportRoutes = [
    {
        ...withImage,
        path: '/tickets',
        summary: 'Open a ticket',
        body: ticketSchema,
        handle: (ctx, { auth, body, req }) =>
            openTicket(ctx, auth.userId, { ...body, file: req.file }),
    },
    {
        ...withImage,
        path: '/tickets/:id/messages',
        summary: 'Add a message to a ticket',
        body: messageSchema,
        handle: (ctx, { auth, params, body, req }) =>
            replyAsUser(ctx, auth.userId, params.id, { ...body, file: req.file }),
    },
    {
        method: 'get',
        path: '/tickets',
        summary: 'List tickets, newest first, without their messages',
        query: z.object({ page: pageField }),
        reply: list('tickets', Ticket, { nextPage }),
        handle: ({ db }, { auth, query }) => listTickets(db, auth.userId, query.page),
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
