import { SECOND } from '@crypto-naira/service/time';
import * as payments from '@crypto-naira/shared/schemas/payments';
import { buySchema } from '@crypto-naira/shared/schemas/trade';
import { TRANSACTION_STATUSES, TRANSACTION_TYPES } from '@crypto-naira/shared/transactions';
import { z } from 'zod';
import { pageField } from '../../db/paging.js';
import { Transaction, list, nextPage } from '../../replies.js';
import { payBill } from '../bills/action.js';
import { payRequest } from '../requests/action.js';
import { buy } from '../trades/actions.js';
import { transferToBank, transferToUser } from '../transfers/actions.js';
import { idempotencyKey, moneyRoute } from './moneyRoute.js';
import { awaitTransaction, listTransactions } from './queries.js';

const MAX_WAIT_SECONDS = 10;

const SCHEMAS = new Map([
    [buy, buySchema],
    [transferToUser, payments.userTransferSchema],
    [transferToBank, payments.bankTransferSchema],
    [payRequest, payments.requestPaymentSchema],
    [payBill, payments.billSchema],
]);
const ACTIONS = [...SCHEMAS.keys()];

export const transactionRoutes = [
    {
        method: 'get',
        path: '/transactions/:id',
        summary:
            'Get a transaction; `wait` holds a pending one for that many seconds or until it changes',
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
    moneyRoute({
        path: '/transactions',
        summary: 'Buy, send, pay a request or pay a bill',
        body: z.discriminatedUnion(
            'type',
            ACTIONS.map((action) => SCHEMAS.get(action).extend({ type: z.literal(action.type) })),
        ),
        actionOf: (body) => ACTIONS.find(({ type }) => type === body.type),
    }),
];
