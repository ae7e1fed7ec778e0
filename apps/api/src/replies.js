import { TRANSACTION_STATUSES, TRANSACTION_TYPES } from '@crypto-naira/shared/transactions';
import { z } from 'zod';

// The objects that the API sends. The OpenAPI document is made from these, and the tests hold
// every reply to them.

export const text = z.string();
export const count = z.number().int();
export const kobo = count.describe('Naira, in kobo');
export const decimal = text.regex(/^\d+(\.\d+)?$/);
export const time = text.datetime();
export const id = text.uuid();
export const object = (shape) => z.object(shape).strict();
export const list = (name, item, more = {}) => object({ [name]: z.array(item), ...more });
export const nextPage = text.nullable();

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

export const Session = object({
    accessToken: text,
    refreshToken: text,
    deviceToken: text.describe('Send it with later sign-ins from this device.'),
    user: User,
});

const bankDetails = { bankCode: text, bankName: text, accountNumber: text, accountName: text };
export const BankAccount = object({ id, userId: id, ...bankDetails, createdAt: time });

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

const status = z.enum(TRANSACTION_STATUSES);

export const Transaction = object({
    id,
    userId: id,
    type: z.enum(TRANSACTION_TYPES),
    direction: z.enum(['in', 'out']),
    status,
    assetCode: text.nullable(),
    cryptoAmount: decimal.nullable(),
    nairaKobo: kobo,
    feeKobo: kobo,
    payoutKobo: kobo.nullable(),
    rateNgn: decimal.nullable(),
    counterparty: text.nullable(),
    note: text.nullable(),
    quoteId: id.nullable(),
    requestId: id.nullable(),
    idempotencyKey: text.nullable(),
    reference: text,
    failureReason: text.nullable(),
    sessionId: text.nullable(),
    token: text.nullable(),
    bank: object({ bankAccountId: id.optional(), ...bankDetails }).nullable(),
    bill: object({
        category: text,
        providerCode: text,
        providerName: text,
        customerNumber: text,
        customerName: text.nullable(),
        planCode: text.nullable(),
        planName: text.nullable(),
    }).nullable(),
    deposit: object({
        network: text,
        txid: text,
        index: count,
        confirmations: count,
        requiredConfirmations: count,
    }).nullable(),
    quiet: z.boolean().describe('A deposit under ₦10, which is listed only under its type'),
    timeline: z.array(object({ status, at: time })),
    sentAt: time.nullable().describe('When the rails were known to have the payment'),
    createdAt: time,
    updatedAt: time,
});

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
