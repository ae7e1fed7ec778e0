import { quoteSchema } from '@crypto-naira/shared/schemas/trade';
import { paymentRoute } from '../transactions/paymentRoute.js';
import { sellToBank } from './kinds.js';
import { Quote } from './quoteReply.js';
import { createQuote } from './quotes.js';

export const tradeRoutes = [
    paymentRoute({
        path: '/sell',
        summary: 'Sell crypto to a saved bank account',
        body: sellToBank.schema,
        kindOf: () => sellToBank,
    }),
    {
        method: 'post',
        path: '/quotes',
        summary: 'Get a quote, good once and for 30 seconds',
        body: quoteSchema,
        reply: Quote,
        handle: (ctx, { auth, body }) => createQuote(ctx, auth.userId, body),
    },
];
