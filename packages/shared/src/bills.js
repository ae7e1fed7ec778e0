import { formatNaira } from './format.js';

export const BILL_CATEGORIES = ['power', 'airtime', 'data', 'tv'];

/** Categories that are sold by plan. The others take an amount. */
export const PLAN_CATEGORIES = ['data', 'tv'];

/** Categories whose customer number is a phone number. */
export const PHONE_CATEGORIES = ['airtime', 'data'];

const AIRTIME = { minKobo: 5000, maxKobo: 5_000_000 };

/** Why this amount cannot be paid in this category, or null if it can. */
export function billAmountProblem(category, nairaKobo) {
    const { minKobo, maxKobo } = AIRTIME;
    if (category !== 'airtime' || (nairaKobo >= minKobo && nairaKobo <= maxKobo)) return null;
    return `Airtime is from ${formatNaira(minKobo)} to ${formatNaira(maxKobo)}.`;
}
