import { Refusal } from '@crypto-naira/shared/refusal';
import { profileSchema } from '@crypto-naira/shared/schemas/auth';
import { userLookupSchema } from '@crypto-naira/shared/schemas/payments';
import { User, count, kobo, object, text, time } from '../../replies.js';
import { findOtherUser, findUser, limitsOf, updateUser, userView } from './queries.js';

const UNIQUE_VIOLATION = '23505';

function explainTaken(error) {
    if (error.code !== UNIQUE_VIOLATION) throw error;
    const message = 'Someone already has that username.';
    throw new Refusal('USERNAME_TAKEN', message, { fields: { username: message } });
}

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
        handle: ({ db }, { auth, body }) =>
            updateUser(db, auth.userId, body).then(userView, explainTaken),
    },
    {
        method: 'get',
        path: '/limits',
        summary: "Get the limits and today's use",
        reply: object({
            tier: count,
            perTxKobo: kobo,
            dailyKobo: kobo,
            usedTodayKobo: kobo,
            leftTodayKobo: kobo,
            resetsAt: time,
        }),
        handle: ({ db, now }, { auth }) => limitsOf(db, auth.userId, now()),
    },
    {
        method: 'post',
        path: '/users/lookup',
        summary: 'Find another user by their whole username or phone number',
        body: userLookupSchema,
        reply: object({ fullName: text, username: text }),
        async handle({ db }, { auth, body }) {
            const { fullName, username } = await findOtherUser(db, auth.userId, body.handle);
            return { fullName, username };
        },
    },
];
