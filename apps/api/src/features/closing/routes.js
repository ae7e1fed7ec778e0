import { password, pin } from '@crypto-naira/shared/schemas/fields';
import { decimal, list, object, text } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';
import { findUser } from '../users/queries.js';
import { closeAccount, leftoversOf } from './closeAccount.js';

const reply = list(
    'leftovers',
    object({ currency: text, amount: decimal.describe('Naira is in kobo') }),
);

export const closingRoutes = [
    {
        method: 'get',
        path: '/me/close',
        summary:
            'Check that the account can close, and list the balances too small to sell or send',
        reply,
        handle: async ({ db }, { auth }) => ({
            leftovers: await leftoversOf(db, await findUser(db, { id: auth.userId })),
        }),
    },
    {
        method: 'post',
        path: '/me/close',
        summary: 'Close the account, and give up those balances',
        body: z.object({ password, pin }),
        reply,
        handle: (ctx, { auth, body }) => closeAccount(ctx, auth.userId, body),
    },
];
