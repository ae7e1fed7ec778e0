import { z } from 'zod';
import { CRYPTO_DIGITS, MAX_KOBO, plain } from '../amounts.js';
import { parseDollars, parseNaira } from '../typedAmount.js';
import { parseAccountNumber, withoutSeparators } from '../typedText.js';

// Control characters and halves of surrogate pairs cannot be stored or shown.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

/** A string of at most `max` characters. `missing` is the message when there is none. */
export function string(missing, max = 256) {
    return z
        .string({ message: missing })
        .max(max, `Use at most ${max} characters.`)
        .refine((value) => !UNSTORABLE.test(value), 'Remove the hidden characters from this text.');
}

/** A string that goes through one of the typed-input parsers. */
export function typed(parse, missing) {
    return string(missing).transform((value, context) => {
        const parsed = parse(value);
        if (!parsed.error) return parsed.value;
        context.addIssue({ code: 'custom', message: parsed.error, fatal: true });
        return z.NEVER;
    });
}

export function requiredText(missing, max) {
    return string(missing, max)
        .transform((value) => value.trim())
        .refine(Boolean, missing);
}

/** Text that may be left out or blank, either of which gives undefined. */
export function optionalText(max) {
    return string('This must be text.', max)
        .nullish()
        .transform((value) => value?.trim() || undefined);
}

export function id(missing) {
    return z.string({ message: missing }).uuid(missing).toLowerCase();
}

export function code(missing) {
    return z.string({ message: missing }).regex(/^\w[\w.-]{0,63}$/, missing);
}

export const kobo = z
    .number({ message: 'Give the amount in kobo, as a whole number.' })
    .int('Give the amount in whole kobo.')
    .positive('Enter an amount above zero.')
    .max(MAX_KOBO, 'That amount is too large.');

/** A form's naira field: text in, kobo out. */
export const typedNaira = typed(parseNaira, 'Enter an amount.');

const CENTS_RULE = 'Give the amount in whole cents.';

export const usdCents = z
    .number({ message: CENTS_RULE })
    .int(CENTS_RULE)
    .min(100, 'Ask for at least $1.')
    .max(50_000_000, 'Ask for at most $500,000.');

export const typedDollars = typed(parseDollars, 'Enter an amount.').pipe(usdCents);

export const cryptoAmount = z
    .string({ message: 'Give the amount as a decimal string, such as "0.01".' })
    .regex(
        new RegExp(`^\\d{1,${CRYPTO_DIGITS}}(\\.\\d{1,${CRYPTO_DIGITS}})?$`),
        `Give a positive decimal with at most ${CRYPTO_DIGITS} digits on each side of the point.`,
    )
    .transform(plain)
    .refine((value) => value !== '0', 'Enter an amount above zero.');

export const pin = z.string({ message: 'Enter your PIN.' }).regex(/^\d{4}$/, 'A PIN is 4 digits.');

export const oneTimeCode = string('Enter the code.')
    .transform(withoutSeparators)
    .refine((value) => /^\d{6}$/.test(value), 'The code is 6 digits.');

export const password = string('Enter your password.').refine(Boolean, 'Enter your password.');

export const newPassword = string('Choose a password.').refine(
    (value) => value.length >= 8,
    'Use at least 8 characters.',
);

export const bankCode = code('Choose a bank.');
export const accountNumber = typed(parseAccountNumber, 'Enter the 10-digit account number.');
export const note = optionalText(140);
export const networkField = code('Choose a network.').toLowerCase();
