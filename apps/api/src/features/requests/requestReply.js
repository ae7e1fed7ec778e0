import { id, kobo, object, text, time } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';

export const PaymentRequest = object({
    id,
    requesterId: id,
    requesterName: text,
    payerUserId: id.nullable(),
    payerLabel: text,
    nairaKobo: kobo,
    receivedKobo: kobo,
    description: text,
    dueDate: text.date().nullable(),
    status: z.enum(['open', 'paid', 'declined', 'cancelled', 'expired']),
    shareCode: text,
    shareUrl: text,
    paidTransactionId: id.nullable(),
    createdAt: time,
});
