import { id, object, text, time } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';

export const Notification = object({
    id,
    userId: id,
    title: text,
    body: text,
    transactionId: id.nullable(),
    requestId: id.nullable(),
    ticketId: id.nullable(),
    read: z.boolean(),
    createdAt: time,
});
