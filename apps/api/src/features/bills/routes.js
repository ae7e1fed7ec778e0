import { billCustomerSchema } from '@crypto-naira/shared/schemas/payments';
import { kobo, list, object, text } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';
import { lookUpCustomer } from './billers.js';

const Biller = object({
    code: text,
    name: text,
    category: text,
    validates: z.boolean(),
    plans: z.array(object({ code: text, name: text, amountKobo: kobo })),
});

export const billRoutes = [
    {
        method: 'get',
        path: '/billers',
        summary: 'List the bill providers and their plans',
        reply: list('billers', Biller),
        handle: ({ rails }) => rails.billers(),
    },
    {
        method: 'post',
        path: '/billers/resolve',
        summary: "Check a customer number, and get the customer's name where the provider gives it",
        body: billCustomerSchema,
        reply: object({ customerNumber: text, customerName: text.nullable() }),
        async handle(ctx, { auth, body }) {
            const { customerNumber, customerName } = await lookUpCustomer(ctx, auth.userId, body);
            return { customerNumber, customerName };
        },
    },
];
