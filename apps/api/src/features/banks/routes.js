import { list, object, text } from '@crypto-naira/shared/schemas/replyFields';
import { bankAccountSchema } from '@crypto-naira/shared/schemas/trade';
import { z } from 'zod';
import { BankAccount } from './bankAccountReply.js';
import { healthOf, recentOutcomes } from './health.js';
import { lookUpAccount } from './lookup.js';
import { deleteBankAccount, listBankAccounts, saveBankAccount } from './savedAccounts.js';

export const bankRoutes = [
    {
        method: 'get',
        path: '/banks',
        summary: 'List the banks',
        reply: list('banks', object({ code: text, name: text })),
        handle: ({ rails }) => rails.banks(),
    },
    {
        method: 'get',
        path: '/banks/:bankCode/health',
        summary: 'See how our recent payouts to a bank went',
        reply: object({ status: z.enum(['unknown', 'ok', 'slow', 'failing']) }),
        handle: async ({ db, now }, { params }) => ({
            status: healthOf(await recentOutcomes(db, [params.bankCode], now())),
        }),
    },
    {
        method: 'post',
        path: '/banks/resolve',
        summary: "Look up an account holder's name",
        body: bankAccountSchema,
        reply: object({ accountName: text }),
        handle: async (ctx, { auth, body }) => ({
            accountName: (await lookUpAccount(ctx, auth.userId, body)).accountName,
        }),
    },
    {
        method: 'get',
        path: '/bank-accounts',
        summary: 'List the saved bank accounts, the last used first',
        reply: list('bankAccounts', BankAccount),
        handle: async ({ db }, { auth }) => ({
            bankAccounts: await listBankAccounts(db, auth.userId),
        }),
    },
    {
        method: 'post',
        path: '/bank-accounts',
        summary: 'Save a bank account, or get the one already saved',
        body: bankAccountSchema,
        reply: BankAccount,
        handle: (ctx, { auth, body }) => saveBankAccount(ctx, auth.userId, body),
    },
    {
        method: 'delete',
        path: '/bank-accounts/:id',
        summary: 'Delete a saved bank account',
        handle: (ctx, { auth, params }) => deleteBankAccount(ctx, auth.userId, params.id),
    },
];
