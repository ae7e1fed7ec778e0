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
const whole = z.number().int().max(Number.MAX_SAFE_INTEGER);
const kobo = whole.positive();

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
export const customer = z.object({
    name,
    postpaid: z.boolean().optional().catch(undefined).describe('A postpaid meter gets no token'),
});
export const networks = z.object({
    pairs: z.array(z.object({ assetCode: name, network: name })),
    behind: z
        .array(z.object({ network: name, reason: z.string().max(300) }))
        .optional()
        .describe('The networks whose new blocks are not being read'),
});
export const float = z.object({ balanceKobo: whole });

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
    // Any token can be sent to us, so this takes any uint256 at any number of decimals.
    amount: z.string().regex(/^\d{1,78}(\.\d{1,78})?$/),
    confirmations: whole.nonnegative(),
    dropped: z.boolean().nullish(),
    contract: extra,
});

export const credit = z.object({
    accountNumber: name,
    amountKobo: kobo,
    sessionId: name,
    senderName: extra,
});

export const prompt = z.object({ reference: name });

const payment = outcome.extend({ reference: name, amountKobo: kobo });

export const statementEntry = z.discriminatedUnion('kind', [
    payment.extend({ kind: z.literal('payout'), accountNumber: name }),
    payment.extend({ kind: z.literal('bill') }),
    deposit.extend({ kind: z.literal('deposit') }),
    credit.extend({ kind: z.literal('credit') }),
]);

export const statement = z.object({
    entries: z.array(statementEntry),
    nextCursor: z.string().nullish(),
});

// What the API sends.

const given = z.string().min(1);

export const pathPart = given.max(200).regex(/^\P{Cc}*$/u);

export const messageRequest = z.object({
    to: given.describe('An E.164 number or an e-mail address'),
    text: given,
    subject: given.optional().describe('For an e-mail'),
    id: given.optional().describe('The same on each try'),
});

export const virtualAccountRequest = z.object({ name: given });

export const payoutRequest = z.object({
    bankCode: given,
    accountNumber: given,
    accountName: given,
    amountKobo: kobo,
    narration: z.string(),
});

export const billRequest = z.object({
    providerCode: given,
    customerNumber: given,
    amountKobo: kobo,
    planCode: given.optional(),
});

export const statementRequest = z.object({
    since: z.string().default('1970-01-01T00:00:00Z').pipe(z.coerce.date()),
    cursor: z.string().optional().describe('The `nextCursor` of the page before'),
});
