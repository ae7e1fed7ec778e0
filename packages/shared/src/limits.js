import { formatNaira } from './format.js';
import { Refusal } from './refusal.js';

export const MAX_BANK_ACCOUNTS = 5;

/** The outward transactions that use up the daily limit. Bills do not. */
export const DAILY_LIMIT_TYPES = [
    'buy',
    'sell',
    'transfer_user',
    'transfer_bank',
    'request_payment',
];

export function leftTodayKobo({ dailyKobo, usedTodayKobo }) {
    return Math.max(dailyKobo - usedTodayKobo, 0);
}

/** The largest transaction of this type that the limits allow now. */
function mostAllowedKobo(type, limits) {
    return DAILY_LIMIT_TYPES.includes(type)
        ? Math.min(limits.perTxKobo, leftTodayKobo(limits))
        : limits.perTxKobo;
}

/** The Refusal for an amount over `{perTxKobo, dailyKobo, usedTodayKobo}`, or null if it fits. */
export function limitRefusal(type, nairaKobo, limits) {
    const maxKobo = mostAllowedKobo(type, limits);
    if (nairaKobo <= maxKobo) return null;
    if (nairaKobo > limits.perTxKobo) {
        const message = `Your limit is ${formatNaira(limits.perTxKobo)} per transaction.`;
        return new Refusal('OVER_TRANSACTION_LIMIT', message, { maxKobo });
    }
    const left = formatNaira(leftTodayKobo(limits));
    const message = `You have ${left} left of today's ${formatNaira(limits.dailyKobo)} limit.`;
    return new Refusal('OVER_DAILY_LIMIT', message, { maxKobo });
}
