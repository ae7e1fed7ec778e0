import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

export function randomToken(bytes = 32) {
    return randomBytes(bytes).toString('base64url');
}

export function digest(text) {
    return hash('sha256', text, 'base64url');
}

export function keyedDigest(key, text) {
    return createHmac('sha256', key).update(text).digest('base64url');
}

/** Compares in constant time. */
export function isSameSecret(given, expected) {
    const [a, b] = [Buffer.from(given), Buffer.from(expected)];
    return a.length === b.length && timingSafeEqual(a, b);
}
