import { Decimal, NAIRA, isMoreThan, plain, roundedDown, toNairaText } from './amounts.js';

// Formatted from strings: Hermes's Intl.NumberFormat cannot take an exact large number.
export function grouped(decimal) {
    const [whole, fraction] = decimal.split('.');
    const digits = whole.replace(/\B(?=(\d{3})+$)/g, ',');
    return fraction === undefined ? digits : `${digits}.${fraction}`;
}

/** '₦5,000', or '₦882,067.50' when there are kobo. */
export function formatNaira(kobo) {
    return `${kobo < 0 ? '-' : ''}₦${grouped(toNairaText(Math.abs(kobo)))}`;
}

export function formatDollars(cents) {
    return `$${grouped(toNairaText(cents))}`;
}

/** A rate in naira per coin, to the nearest kobo. */
export function formatRate(rateNgn) {
    return formatNaira(Decimal(rateNgn).times(100).round(0, Decimal.roundHalfUp).toNumber());
}

/** '1,250.75 USDT', with every digit that the amount has. */
export function formatCrypto(amount, assetCode) {
    return `${grouped(plain(amount))} ${assetCode}`;
}

const SHOWN_DECIMALS = 8;

/** An amount as screens show it: cut to 8 decimals, and never rounded up. */
export const shortCrypto = (amount) => roundedDown(amount, SHOWN_DECIMALS);

export function formatShortCrypto(amount, assetCode) {
    const short = shortCrypto(amount);
    return short === '0' && isMoreThan(amount, 0)
        ? `<0.00000001 ${assetCode}`
        : formatCrypto(short, assetCode);
}

/** An amount of any currency of the ledger, which counts naira in kobo. */
export function formatMoney(amount, currency) {
    return currency === NAIRA ? formatNaira(Number(amount)) : formatCrypto(amount, currency);
}

export function maskAccountNumber(accountNumber) {
    return `••••${accountNumber.slice(-4)}`;
}

/** An electricity token as meters take it: '1234 5678 9012 3456 7890'. */
export function formatPowerToken(token) {
    return token.replace(/[\s-]/g, '').replace(/(.{4})(?=.)/g, '$1 ');
}
