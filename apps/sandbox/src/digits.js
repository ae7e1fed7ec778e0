import { randomInt } from 'node:crypto';

export function randomDigits(length) {
    return Array.from({ length }, () => randomInt(10)).join('');
}

/** A NIP session id: the sending bank's code, the time, and 12 digits more. */
export function newSessionId(now) {
    return `999999${now.toISOString().replace(/\D/g, '').slice(2, 14)}${randomDigits(12)}`;
}
