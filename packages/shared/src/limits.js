import { isMoreThan } from './amounts.js';
import { formatMoney, formatNaira } from './format.js';
import { Refusal } from './refusal.js';

export const MAX_BANK_ACCOUNTS = 5;

/** This type has a daily total of its own. All other payments share one. */
export const OWN_TOTAL_TYPE = 'bill';

const RAIL_MINIMUM_KOBO = 5000;

const totalOf = (type) => (type === OWN_TOTAL_TYPE ? 'billsTodayKobo' : 'usedTodayKobo');

export function leftTodayKobo(limits, type) {
    return Math.max(limits.dailyKobo - limits[totalOf(type)], 0);
}

export function afterSpending(limits, type, nairaKobo) {
    return { ...limits, [totalOf(type)]: limits[totalOf(type)] + nairaKobo };
}

/** The Refusal for an amount over a user's limits, or null if it fits. */
export function limitRefusal(type, nairaKobo, limits) {
    const leftKobo = leftTodayKobo(limits, type);
    const maxKobo = Math.min(limits.perTxKobo, leftKobo);
    if (nairaKobo <= maxKobo) return null;
    if (nairaKobo > limits.perTxKobo) {
        const message = `Your limit is ${formatNaira(limits.perTxKobo)} per transaction.`;
        return new Refusal('OVER_TRANSACTION_LIMIT', message, { maxKobo });
    }
    const what = type === OWN_TOTAL_TYPE ? 'limit for bills' : 'limit';
    const message = `You have ${formatNaira(leftKobo)} left of today's ${formatNaira(limits.dailyKobo)} ${what}.`;
    return new Refusal('OVER_DAILY_LIMIT', message, { maxKobo });
}

/** For a bank transfer or a bill. */
export function railMinimumRefusal(nairaKobo) {
    if (nairaKobo >= RAIL_MINIMUM_KOBO) return null;
    return new Refusal(
        'BELOW_MINIMUM',
        `The least you can pay is ${formatNaira(RAIL_MINIMUM_KOBO)}.`,
    );
}

/** Both are in `currency`, and naira is in kobo. */
export function balanceRefusal(amount, balance, currency) {
    if (!isMoreThan(amount, balance)) return null;
    return new Refusal(
        'INSUFFICIENT_BALANCE',
        `That is more than your balance of ${formatMoney(balance, currency)}.`,
        { currency },
    );
}
