import { MINUTE, plus } from '@crypto-naira/service/time';
import { SignJWT, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';

const LIFE_MS = 15 * MINUTE;

export function createAccessTokens(secret, now) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    const key = crypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
        'sign',
        'verify',
    ]);
    // A token is used for many calls, and its signature need be checked only once.
    const verified = new LRUCache({ max: 20_000 });

    async function readClaims(token) {
        const options = { algorithms: ['HS256'], currentDate: now() };
        const { payload } = await jwtVerify(token, await key, options).catch(() => ({}));
        if (!payload) return null;
        const claims = {
            userId: payload.sub,
            signInId: payload.sid,
            expiresAt: payload.exp * 1000,
        };
        verified.set(token, claims);
        return claims;
    }

    return {
        async sign(userId, signInId) {
            return new SignJWT({ sid: signInId })
                .setProtectedHeader({ alg: 'HS256' })
                .setSubject(userId)
                .setIssuedAt(now())
                .setExpirationTime(plus(now(), LIFE_MS))
                .sign(await key);
        },
        /** `{userId, signInId}`, or null for a token that is forged or has expired. */
        async verify(token) {
            const claims = verified.get(token) ?? (await readClaims(token));
            return claims?.expiresAt > now() ? claims : null;
        },
    };
}
