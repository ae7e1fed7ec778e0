import { optionalText } from '@crypto-naira/shared/schemas/fields';
import { periodSchema } from '@crypto-naira/shared/schemas/period';
import { list, nextPage } from '@crypto-naira/shared/schemas/replyFields';
import { TRANSACTION_STATUSES } from '@crypto-naira/shared/transactions';
import { z } from 'zod';
import { waitField, waitMsOf } from '../../db/holdUntil.js';
import { idempotencyKey } from '../../db/makeOnce.js';
import { pageField } from '../../db/paging.js';
import { PAYMENT_KINDS } from '../paymentKinds.js';
import { paymentRoute } from './paymentRoute.js';
import { awaitTransaction, listTransactions } from './queries.js';
import { Transaction } from './transactionReply.js';
import { TRANSACTION_TYPES } from './view.js';

const statuses = z
    .string()
    .describe('One status, or several split by commas')
    .transform((listed) => listed.split(','))
    .pipe(z.array(z.enum(TRANSACTION_STATUSES)));

const KINDS = PAYMENT_KINDS.filter(({ hasOwnRoute }) => !hasOwnRoute);

export const transactionRoutes = [
    {
        method: 'get',
        path: '/transactions/:id',
        summary:
            'Get a transaction; `wait` holds a pending one for that many seconds or until it ends or gains a confirmation',
        query: z.object({ wait: waitField }),
        reply: Transaction,
        handle: (ctx, { auth, params, query }) =>
            awaitTransaction(ctx, auth.userId, params.id.toLowerCase(), waitMsOf(query.wait)),
    },
    {
        method: 'get',
        path: '/transactions',
        summary: 'List transactions, newest first',
        query: periodSchema.extend({
            q: optionalText(140).describe('A name, note, reference or amount'),
            type: z.enum(TRANSACTION_TYPES).optional(),
            status: statuses.optional(),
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
