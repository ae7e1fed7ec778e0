import { id, object, text, time } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';

export const Ticket = object({
    id,
    userId: id,
    subject: text,
    transactionRef: text.nullable(),
    status: z.enum(['open', 'answered', 'closed']),
    createdAt: time,
    updatedAt: time,
    messages: z
        .array(
            object({
                id,
                ticketId: id,
                from: z.enum(['user', 'agent']),
                text,
                imageUrl: text.nullable(),
                createdAt: time,
            }),
        )
        .optional(),
});
