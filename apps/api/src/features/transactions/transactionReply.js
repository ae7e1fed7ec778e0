import {
    count,
    decimal,
    id,
    kobo,
    object,
    text,
    time,
} from '@crypto-naira/shared/schemas/replyFields';
import { TRANSACTION_STATUSES } from '@crypto-naira/shared/transactions';
import { z } from 'zod';
import { bankDetails } from '../banks/bankAccountReply.js';
import { TRANSACTION_TYPES } from './view.js';

const status = z.enum(TRANSACTION_STATUSES);

export const Transaction = object({
    id,
    userId: id,
    type: z.enum(TRANSACTION_TYPES),
    title: text.describe('What to call it. Show this for a type that you do not know'),
    direction: z.enum(['in', 'out']),
    status,
    assetCode: text.nullable(),
    cryptoAmount: decimal.nullable(),
    nairaKobo: kobo,
    feeKobo: kobo,
    payoutKobo: kobo.nullable(),
    rateNgn: decimal.nullable(),
    typedField: text.nullable().describe("Which of a trade's amounts the user typed"),
    counterparty: text.nullable(),
    note: text.nullable(),
    quoteId: id.nullable(),
    requestId: id.nullable(),
    idempotencyKey: text.nullable(),
    reference: text,
    failureReason: text.nullable(),
    sessionId: text.nullable(),
    token: text.nullable(),
    tokenDue: z.boolean().describe('A power bill is paid, and its token is on its way'),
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
    adjustment: object({ id })
        .nullable()
        .describe('Staff made or ended it, and `note` may say why'),
    quiet: z.boolean().describe('A deposit under ₦10, which is listed only under its type'),
    timeline: z.array(object({ status, at: time })),
    sentAt: time.nullable().describe('When the rails were known to have the payment'),
    createdAt: time,
    updatedAt: time,
});
