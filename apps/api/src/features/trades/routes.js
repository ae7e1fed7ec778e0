import { quoteSchema, sellSchema } from '@crypto-naira/shared/schemas/trade';
import { Quote } from '../../replies.js';
import { moneyRoute } from '../transactions/moneyRoute.js';
import { sell } from './actions.js';
import { createQuote } from './quotes.js';

export const tradeRoutes = [
    moneyRoute({
        path: '/sell',
        summary: 'Sell crypto to a saved bank account',
        body: sellSchema,
        actionOf: () => sell,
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
