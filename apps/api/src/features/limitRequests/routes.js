import { DAY } from '@crypto-naira/service/time';
import { Refusal, invalidField } from '@crypto-naira/shared/refusal';
import { limitRequestSchema } from '@crypto-naira/shared/schemas/auth';
import { object, text } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';
import { spendTry } from '../../db/throttles.js';
import { cleanImage } from '../support/images.js';
import { readUpload } from '../support/uploads.js';
import { findUser } from '../users/queries.js';
import { RAISED_TIER } from './review.js';

const PER_DAY = 5;

const reply = object({
    request: object({
        status: z.enum(['waiting', 'approved', 'declined']),
        reason: text.nullable(),
    }).nullable(),
});

async function latestOf(db, userId) {
    const request = await db
        .selectFrom('limitRequests')
        .select(['status', 'reason'])
        .where('userId', '=', userId)
        .orderBy('seq', 'desc')
        .limit(1)
        .executeTakeFirst();
    return { request: request ?? null };
}

async function askForRaise(ctx, { auth: { userId }, body: { legalName }, req: { file } }) {
    if ((await findUser(ctx.db, { id: userId })).tier >= RAISED_TIER)
        throw new Refusal('FORBIDDEN', 'You have our highest limits.');
    if (!file) throw invalidField('image', 'Add a photo of your ID.');
    const jpeg = await cleanImage(file.buffer);
    await spendTry(
        ctx,
        [{ key: `limit requests ${userId}`, limit: PER_DAY, windowMs: DAY }],
        `You can ask ${PER_DAY} times a day. Try again tomorrow.`,
    );
    await ctx.db
        .insertInto('limitRequests')
        .values({ userId, legalName, jpeg, createdAt: ctx.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return latestOf(ctx.db, userId);
}

export const limitRequestRoutes = [
    {
        method: 'get',
        path: '/limits/request',
        summary: 'Get the latest request for a higher limit',
        reply,
        handle: ({ db }, { auth }) => latestOf(db, auth.userId),
    },
    {
        method: 'post',
        path: '/limits/request',
        summary:
            'Ask for a higher limit, with a photo of an ID. While one request waits, another changes nothing',
        before: readUpload,
        upload: 'image',
        body: limitRequestSchema,
        reply,
        handle: askForRaise,
    },
];
