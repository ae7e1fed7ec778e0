import { count, id, object, text, time } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';

export const User = object({
    id,
    authUid: id,
    fullName: text,
    phone: text.nullable(),
    email: text.nullable(),
    username: text,
    tier: count,
    frozen: z.boolean(),
    hasPin: z.boolean(),
    pinFailedCount: count,
    pinLockedUntil: time.nullable(),
    createdAt: time,
});
