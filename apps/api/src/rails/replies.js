import { z } from 'zod';

// What the rails may say. A reply that does not fit counts as no answer.

/** Outside text, made safe to store and short enough to show. */
export const text = z.string().transform((value) =>
    value
        .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
        .trim()
        .replace(/^(.{200}).+$/su, '$1'),
);
export const name = text.refine(Boolean);
export const decimal = z.string().regex(/^\d{1,18}(\.\d{1,40})?$/);
const time = z.string().datetime({ offset: true }).pipe(z.coerce.date());
const kobo = z.number().int().positive().safe();

// A faulty extra must not hide a definite status.
const extra = text.nullish().catch(undefined);

export const outcome = z.object({
    status: z.enum(['pending', 'paid', 'failed', 'returned']),
    reason: extra,
    sessionId: extra,
    token: extra,
});

// One bad price must not cost the others their reading.
export const prices = z.object({
    asOf: time,
    usdNgn: decimal,
    pricesUsd: z.record(decimal.nullable().catch(null)),
});

export const priceHistory = z.object({
    points: z.array(z.object({ at: time, priceUsd: decimal })),
});
export const banks = z.object({ banks: z.array(z.object({ code: name, name })) });
export const accountName = z.object({ accountName: name });
export const address = z.object({ address: name, memo: text.nullish() });
export const virtualAccount = z.object({ accountNumber: name, bankName: name });
export const customer = z.object({ name });

export const billers = z.object({
    billers: z.array(
        z.object({
            code: name,
            name,
            category: name,
            validates: z.boolean(),
            plans: z.array(z.object({ code: name, name, amountKobo: kobo })).default([]),
        }),
    ),
});

export const deposit = z.object({
    network: name,
    address: name,
    assetCode: name,
    txid: name,
    index: z.number().int().nonnegative(),
    amount: decimal,
    confirmations: z.number().int().nonnegative().safe(),
    dropped: z.boolean().nullish(),
});

export const credit = z.object({
    accountNumber: name,
    amountKobo: kobo,
    sessionId: name,
    senderName: extra,
});

const payment = outcome.extend({ reference: name, amountKobo: kobo });

export const statement = z.object({
    entries: z.array(
        z.discriminatedUnion('kind', [
            payment.extend({ kind: z.literal('payout'), accountNumber: name }),
            payment.extend({ kind: z.literal('bill') }),
            deposit.extend({ kind: z.literal('deposit') }),
            credit.extend({ kind: z.literal('credit') }),
        ]),
    ),
    nextCursor: z.string().nullish(),
});
