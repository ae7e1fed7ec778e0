import { z } from 'zod';
import { accountNumber, bankCode, code, cryptoAmount, id, kobo, pin } from './fields.js';

const AMOUNT_FIELDS = ['cryptoAmount', 'nairaKobo', 'payoutKobo'];
const quoteId = id('Get a quote first.');

export const bankAccountSchema = z.object({ bankCode, accountNumber });

export const quoteSchema = z
    .object({
        assetCode: code('Choose an asset.').toUpperCase(),
        side: z.enum(['buy', 'sell'], { message: 'The side is buy or sell.' }),
        cryptoAmount: cryptoAmount.optional(),
        nairaKobo: kobo.optional(),
        payoutKobo: kobo.optional(),
    })
    .refine((input) => AMOUNT_FIELDS.filter((name) => input[name] !== undefined).length === 1, {
        path: ['cryptoAmount'],
        message: 'Give exactly one of cryptoAmount, nairaKobo and payoutKobo.',
    })
    .refine((input) => input.side === 'sell' || input.payoutKobo === undefined, {
        path: ['payoutKobo'],
        message: 'Only a sale has a payout.',
    });

export const sellSchema = z.object({ quoteId, bankAccountId: id('Choose a bank account.'), pin });
export const tradeSchema = z.object({ quoteId, pin });
