import { z } from 'zod';
import { BILL_CATEGORIES, PHONE_CATEGORIES } from '../bills.js';
import { parseHandle, parseNigerianPhone } from '../typedContact.js';
import { parseCustomerNumber } from '../typedText.js';
import * as field from './fields.js';
import { date } from './period.js';

const handle = field.typed(parseHandle, 'Enter a username or phone number.');

export const userLookupSchema = z.object({ handle });

export const userTransferSchema = z.object({
    recipient: handle,
    recipientId: field.id('Look the recipient up first.').optional(),
    nairaKobo: field.kobo,
    note: field.note,
    pin: field.pin,
});

export const bankTransferSchema = z.object({
    bankCode: field.bankCode,
    accountNumber: field.accountNumber,
    nairaKobo: field.kobo,
    note: field.note,
    pin: field.pin,
});

/** The fields of a payment request, for forms to pick from. */
export const requestFields = z.object({
    payer: handle.optional(),
    payerLabel: field.optionalText(100),
    nairaKobo: field.kobo.optional(),
    usdCents: field.usdCents.optional(),
    description: field.requiredText('Say what the money is for.', 140),
    dueDate: date.nullish(),
});

export const requestSchema = requestFields
    .refine(({ payer, payerLabel }) => payer || payerLabel, {
        path: ['payer'],
        message: 'Say who should pay.',
    })
    .refine(({ nairaKobo, usdCents }) => !nairaKobo !== !usdCents, {
        path: ['nairaKobo'],
        message: 'Give exactly one of nairaKobo and usdCents.',
    })
    .refine(({ payer, usdCents }) => !(payer && usdCents), {
        path: ['usdCents'],
        message: 'Only an outside payer can be asked for dollars.',
    });

export const requestPaymentSchema = z.object({
    requestId: field.id('Choose a request.'),
    nairaKobo: field.kobo.optional().describe('What the payer saw was left to pay'),
    pin: field.pin,
});

/** A bill's customer number as its provider takes it. Phones are in the local form, 0803…. */
export function parseBillCustomer(category, typed) {
    if (!PHONE_CATEGORIES.includes(category)) return parseCustomerNumber(typed);
    const parsed = parseNigerianPhone(typed);
    return parsed.error ? parsed : { value: parsed.value.replace('+234', '0') };
}

export const billCustomerSchema = z.object({
    category: z.enum(BILL_CATEGORIES, { message: 'The category is power, airtime, data or tv.' }),
    providerCode: field.code('Choose a provider.'),
    customerNumber: field.string('Enter the customer number.'),
});

export const billSchema = billCustomerSchema.extend({
    nairaKobo: field.kobo.optional(),
    planCode: field.code('Choose a plan.').optional(),
    pin: field.pin,
});
