import { count, id, kobo, object, text, time } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';

export const PaymentRequest = object({
    id,
    requesterId: id,
    requesterName: text,
    requesterUsername: text,
    hasPaidBefore: z.boolean().describe('Whether the payer has ever paid the requester'),
    payerUserId: id.nullable(),
    payerLabel: text,
    nairaKobo: kobo,
    receivedKobo: kobo,
    usdCents: count
        .nullable()
        .describe('For a dollar request, whose `nairaKobo` is its worth when it was made'),
    receivedUsdCents: count.nullable(),
    description: text,
    dueDate: text.date().nullable(),
    status: z.enum(['open', 'paid', 'declined', 'cancelled', 'expired']),
    shareCode: text,
    shareUrl: text,
    paidTransactionId: id.nullable(),
    createdAt: time,
});
