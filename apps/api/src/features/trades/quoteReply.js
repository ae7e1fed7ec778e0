import { decimal, id, kobo, object, text, time } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';

export const Quote = object({
    id,
    userId: id,
    assetCode: text,
    side: z.enum(['buy', 'sell']),
    cryptoAmount: decimal,
    nairaKobo: kobo,
    feeKobo: kobo,
    payoutKobo: kobo.optional(),
    rateNgn: decimal,
    midNgn: decimal,
    createdAt: time,
    expiresAt: time,
});
