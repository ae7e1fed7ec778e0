import { profileSchema } from '@crypto-naira/shared/schemas/auth';
import { userLookupSchema } from '@crypto-naira/shared/schemas/payments';
import { count, id, kobo, object, text, time } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';
import { limitsOf } from './limits.js';
import { findOtherUser } from './lookups.js';
import { findUser, userView } from './queries.js';
import { changeUsername } from './usernames.js';
import { User } from './userReply.js';

export const Limits = object({
    tier: count,
    perTxKobo: kobo,
    dailyKobo: kobo,
    usedTodayKobo: kobo,
    leftTodayKobo: kobo,
    billsTodayKobo: kobo.describe('Bills have a daily total of their own'),
    resetsAt: time,
    mostPayableKobo: kobo
        .nullable()
        .describe(
            'Set while we cannot pay a bank or biller more than this; 0 if payouts are paused',
        ),
    transfersPaused: z.boolean(),
});

export const userRoutes = [
    {
        method: 'get',
        path: '/me',
        summary: 'Get the signed-in user',
        reply: User,
        handle: async ({ db }, { auth }) => userView(await findUser(db, { id: auth.userId })),
    },
    {
        method: 'patch',
        path: '/me',
        summary: 'Change the username',
        body: profileSchema,
        reply: User,
        handle: (ctx, { auth, body }) =>
            changeUsername(ctx, auth.userId, body.username).then(userView),
    },
    {
        method: 'get',
        path: '/limits',
        summary: "Get the limits and today's use",
        reply: Limits,
        handle: (ctx, { auth }) => limitsOf(ctx, auth.userId),
    },
    {
        method: 'post',
        path: '/users/lookup',
        summary: 'Find another user by their whole username or phone number',
        body: userLookupSchema,
        reply: object({ id, fullName: text, username: text }),
        async handle(ctx, { auth, body }) {
            const other = await findOtherUser(ctx, auth.userId, body.handle);
            return { id: other.id, fullName: other.fullName, username: other.username };
        },
    },
];
