import { SECOND } from '@crypto-naira/service/time';
import { list, nextPage } from '@crypto-naira/shared/schemas/replyFields';
import { TRANSACTION_STATUSES } from '@crypto-naira/shared/transactions';
import { z } from 'zod';
import { pageField } from '../../db/paging.js';
import { PAYMENT_KINDS } from '../paymentKinds.js';
import { idempotencyKey, paymentRoute } from './paymentRoute.js';
import { awaitTransaction, listTransactions } from './queries.js';
import { Transaction } from './transactionReply.js';
import { TRANSACTION_TYPES } from './view.js';

const MAX_WAIT_SECONDS = 10;

const KINDS = PAYMENT_KINDS.filter(({ hasOwnRoute }) => !hasOwnRoute);

export const transactionRoutes = [
    {
        method: 'get',
        path: '/transactions/:id',
        summary:
            'Get a transaction; `wait` holds a pending one for that many seconds or until it ends or gains a confirmation',
        query: z.object({ wait: z.coerce.number().min(0).default(0) }),
        reply: Transaction,
        handle: (ctx, { auth, params, query }) =>
            awaitTransaction(
                ctx,
                auth.userId,
                params.id.toLowerCase(),
                Math.min(query.wait, MAX_WAIT_SECONDS) * SECOND,
            ),
    },
    {
        method: 'get',
        path: '/transactions',
        summary: 'List transactions, newest first',
        query: z.object({
            type: z.enum(TRANSACTION_TYPES).optional(),
            status: z.enum(TRANSACTION_STATUSES).optional(),
            idempotencyKey: idempotencyKey.optional(),
            page: pageField,
        }),
        reply: list('transactions', Transaction, { nextPage }),
        handle: ({ db }, { auth, query }) =>
            listTransactions(db, { ...query, userId: auth.userId }),
    },
    paymentRoute({
        path: '/transactions',
        summary: 'Buy, sell to the naira balance, send, pay a request or pay a bill',
        body: z.discriminatedUnion(
            'type',
            KINDS.map(({ schema, type }) => schema.extend({ type: z.literal(type) })),
        ),
        kindOf: (body) => KINDS.find(({ type }) => type === body.type),
    }),
];
