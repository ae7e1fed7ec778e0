import { digest } from '@crypto-naira/service/secrets';
import { DAY } from '@crypto-naira/service/time';
import { lagosDate } from '@crypto-naira/shared/lagosTime';
import { Refusal } from '@crypto-naira/shared/refusal';
import { sharedLimiter, spendTry } from '../../db/throttles.js';
import { findUser } from './queries.js';

const PER_DAY = 100;

/** Keeps a user from harvesting names. Looking the same `subject` up again that day is free. */
export async function countLookup(ctx, userId, subject) {
    const today = `lookups ${userId} ${lagosDate(ctx.now())}`;
    const seen = sharedLimiter(ctx, { limit: 1, windowMs: DAY });
    const key = `${today} ${digest(subject)}`;
    if (await seen.get(key)) return;
    await spendTry(
        ctx,
        [{ key: today, limit: PER_DAY, windowMs: DAY }],
        `You can look up ${PER_DAY} people or accounts a day. Try again tomorrow.`,
    );
    await seen.penalty(key);
}

/** The other user whose whole username or phone number this is. */
export async function findOtherUser(ctx, userId, handle) {
    const user = await findUser(
        ctx.db,
        handle.startsWith('+') ? { phone: handle } : { username: handle },
    );
    await countLookup(ctx, userId, user?.id ?? handle);
    if (!user || user.closedAt)
        throw new Refusal('NOT_FOUND', 'No one here has that username or phone number.');
    if (user.id === userId) throw new Refusal('SELF_TRANSFER', 'That is you. Choose someone else.');
    return user;
}
