import Big from 'big.js';

/** The ledger's code for naira, which it counts in kobo. */
export const NAIRA = 'NGN';

/** ₦10 trillion. Sums of a few such amounts are still exact as JSON integers. */
export const MAX_KOBO = 1e15;

/** Coins worth under ₦10 are most likely spam. */
export const DUST_KOBO = 1000;

/** Crypto is stored as numeric(36,18): 18 digits on each side of the point. */
export const CRYPTO_DIGITS = 18;

/** Exact decimals. Division keeps more places than any asset has, and never rounds up. */
export const Decimal = Big();
Decimal.DP = 40;
Decimal.RM = Big.roundDown;

/** A decimal as the API writes it: no exponent and no trailing zeros. */
export function plain(value) {
    return Decimal(value).toFixed();
}

export function decimalPlaces(value) {
    return plain(value).split('.')[1]?.length ?? 0;
}

export function roundedDown(value, decimals) {
    return Decimal(value).round(decimals, Decimal.roundDown).toFixed();
}

export function isMoreThan(amount, other) {
    return Decimal(amount).gt(other);
}

/** Naira to whole kobo, rounded down. */
export function toKobo(naira) {
    return Decimal(naira).times(100).round(0, Decimal.roundDown).toNumber();
}

/** Kobo to naira as a form field shows it, with no symbol or grouping: '5000' or '19.90'. */
export function toNairaText(kobo) {
    return Decimal(kobo)
        .div(100)
        .toFixed(kobo % 100 === 0 ? 0 : 2);
}
