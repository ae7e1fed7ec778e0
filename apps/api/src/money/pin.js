import { isSameSecret, keyedDigest, randomToken } from '@crypto-naira/service/secrets';
import { MINUTE, plus } from '@crypto-naira/service/time';
import { pinLockedRefusal } from '@crypto-naira/shared/holds';
import { Refusal } from '@crypto-naira/shared/refusal';
import { defineWrite } from '../db/changes.js';
import { notify } from '../db/notify.js';
import { pinLockedNotice } from './securityNotices.js';

const MAX_TRIES = 5;
const LOCK_MS = 30 * MINUTE;

const countTries = defineWrite({
    columns: { userId: 'uuid', pinFailedCount: 'integer', pinLockedUntil: 'timestamptz' },
    statement: ({ given }) => `
        update users set pin_failed_count = "pinFailedCount", pin_locked_until = "pinLockedUntil"
        from ${given} where id = "userId"`,
});

// A slow hash would not protect 10,000 possible values. The pepper and the lock do.
export function hashPin(pepper, pin, salt = randomToken(16)) {
    return `${salt}.${keyedDigest(pepper, `${salt}.${pin}`)}`;
}

/**
 * Checks the PIN of a user whose row is locked. Returns `{refusal, changes}`, either of which may
 * be missing. The changes must be committed even when there is a refusal.
 */
export function checkPin(user, pin, pepper, now) {
    if (!user.pinHash) return { refusal: new Refusal('PIN_NOT_SET', 'Set your PIN first.') };
    const lockedUntil = user.pinLockedUntil;
    if (lockedUntil > now) return { refusal: pinLockedRefusal(lockedUntil) };

    const userId = user.id;
    if (isSameSecret(hashPin(pepper, pin, user.pinHash.split('.')[0]), user.pinHash)) {
        return { changes: user.pinFailedCount > 0 && countTries({ userId, pinFailedCount: 0 }) };
    }
    const pinFailedCount = (lockedUntil ? 0 : user.pinFailedCount) + 1;
    const triesLeft = MAX_TRIES - pinFailedCount;
    if (triesLeft === 0) {
        const pinLockedUntil = plus(now, LOCK_MS);
        return {
            refusal: pinLockedRefusal(pinLockedUntil),
            changes: [
                countTries({ userId, pinFailedCount, pinLockedUntil }),
                notify(pinLockedNotice(userId, pinLockedUntil)),
            ],
        };
    }
    const message = `Wrong PIN. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`;
    return {
        refusal: new Refusal('WRONG_PIN', message, { triesLeft }),
        changes: countTries({ userId, pinFailedCount }),
    };
}
