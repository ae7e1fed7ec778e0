import { formatNaira } from './format.js';
import { formatLagosTime, nextMinute } from './lagosTime.js';
import { Refusal } from './refusal.js';

// What stops a payment whatever its details. The API and the app say it in the same words.

export function frozenRefusal() {
    return new Refusal(
        'ACCOUNT_FROZEN',
        'Payments from your account are on hold. Please message support.',
    );
}

export function pinLockedRefusal(lockedUntil) {
    const message = `Too many wrong PINs. Try again after ${formatLagosTime(nextMinute(lockedUntil))}, Lagos time.`;
    return new Refusal('PIN_LOCKED', message, { lockedUntil });
}

export function transfersPausedRefusal() {
    return new Refusal(
        'SERVICE_UNAVAILABLE',
        'Transfers are paused on our side for now. Your money is safe.',
    );
}

/** For a payment to a bank or biller, or null if we can make it. */
export function payoutRefusal(kobo, mostPayableKobo) {
    if (mostPayableKobo === null || kobo <= mostPayableKobo) return null;
    const what = mostPayableKobo === 0 ? 'banks or billers' : 'out that much';
    return new Refusal(
        'SERVICE_UNAVAILABLE',
        `We cannot pay ${what} just now. The fault is ours, and your money is safe. Try again later.`,
    );
}

export function amountChangedRefusal(nairaKobo) {
    return new Refusal(
        'AMOUNT_CHANGED',
        `The amount is now ${formatNaira(nairaKobo)}. Check it, and confirm again.`,
    );
}
