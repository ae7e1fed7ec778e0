import { CRYPTO_DIGITS, Decimal, MAX_KOBO, decimalPlaces, plain, toKobo } from './amounts.js';

// Each parser returns `{value}`, or `{error}` with a message for the field.

const NOT_AN_AMOUNT = { error: 'Enter an amount in digits, such as 2500.50.' };
const TOO_LARGE = { error: 'That amount is too large.' };
const MAX_LENGTH = 64;

// How an amount may be written: its pattern, and its decimal mark.
const NOTATIONS = [
    [/^\d*\.?\d*$/, '.'],
    [/^\d*,\d*$/, ','],
    [/^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, '.'],
    [/^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, ','],
    [/^[1-9]\d{0,2}( \d{3})+(\.\d*)?$/, '.'],
    [/^[1-9]\d{0,2}( \d{3})+,\d*$/, ','],
];

function readWith(text, mark) {
    const [whole, fraction = ''] = text.split(mark);
    return plain(`0${whole.replace(/\D/g, '')}.${fraction}0`);
}

/** `pick` chooses for text such as '1,500', where the one mark may be either kind. */
function parseDecimal(typed, unit, pick) {
    if (typed.length > MAX_LENGTH) return TOO_LARGE;
    const text = typed.normalize('NFKC').replace(unit, '').replace(/\s+/g, ' ').trim();
    if (!text) return { error: 'Enter an amount.' };
    if (/^[-−–]/.test(text)) return { error: 'The amount cannot be negative.' };
    const marks = NOTATIONS.filter(([pattern]) => pattern.test(text)).map(([, mark]) => mark);
    if (marks.length === 0 || !/\d/.test(text)) return NOT_AN_AMOUNT;

    const readings = marks.map((mark) => readWith(text, mark));
    const parsed = marks.length === 1 ? { value: readings[0] } : pick(text, readings);
    return parsed.value === '0' ? { error: 'Enter an amount above zero.' } : parsed;
}

const NAIRA = { unit: /^\s*(₦|NGN|N|#)|(NGN|naira)\s*$/gi, name: 'Naira' };
const DOLLARS = { unit: /^\s*(USD|(US)?\$)|(USD|dollars?|\$)\s*$/gi, name: 'A dollar amount' };

function parseCurrency(typed, { unit, name }) {
    return parseDecimal(typed, unit, (text, [small, large]) =>
        text.includes(',')
            ? { value: large }
            : { error: `${name} has two decimals. Type ${small} or ${large}, whichever you mean.` },
    );
}

const isTooMuch = (amount) => Decimal(amount).times(100).gt(MAX_KOBO);

function parseHundredths(typed, currency) {
    const parsed = parseCurrency(typed, currency);
    if (parsed.error) return parsed;
    if (decimalPlaces(parsed.value) > 2)
        return { error: `${currency.name} has at most two decimals.` };
    return isTooMuch(parsed.value) ? TOO_LARGE : { value: toKobo(parsed.value) };
}

/** Naira as typed or pasted, to kobo. */
export const parseNaira = (typed) => parseHundredths(typed, NAIRA);

/** Dollars as typed or pasted, to cents. */
export const parseDollars = (typed) => parseHundredths(typed, DOLLARS);

/** A rate in naira as typed or pasted, to a decimal string. It may be finer than a kobo. */
export function parseNairaRate(typed, decimals) {
    const parsed = parseCurrency(typed, NAIRA);
    if (parsed.error) return parsed;
    if (decimalPlaces(parsed.value) > decimals) {
        return { error: `A rate has at most ${decimals} decimals.` };
    }
    return isTooMuch(parsed.value) ? TOO_LARGE : parsed;
}

/** An amount of `{code, decimals}` as typed or pasted, to a decimal string. */
export function parseCrypto(typed, asset) {
    const unit = new RegExp(`^\\s*${asset.code}|${asset.code}\\s*$`, 'gi');
    const parsed = parseDecimal(typed, unit, (text, [small, large]) =>
        text.includes('.')
            ? { value: small }
            : { error: `That could be ${small} or ${large}. Type the one you mean.` },
    );
    if (parsed.error) return parsed;
    if (decimalPlaces(parsed.value) > asset.decimals) {
        return { error: `${asset.code} has at most ${asset.decimals} decimals.` };
    }
    return Decimal(parsed.value).e >= CRYPTO_DIGITS ? TOO_LARGE : parsed;
}
