import { isSameSecret, keyedDigest, randomToken } from '@crypto-naira/service/secrets';
import { HOUR, MINUTE } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { hash, verify } from '@node-rs/argon2';
import { spendTry } from '../../db/throttles.js';
import { findUser } from '../users/queries.js';

const QUARTER_HOUR = 15 * MINUTE;

/** Argon2id at the library's defaults. The same letters typed on any keyboard are one password. */
export function hashPassword(password) {
    return hash(password.normalize('NFKC'));
}

/** Proof that a device has signed in to this account before. */
export function deviceTokenFor(secret, userId, device = randomToken(12)) {
    return `${device}.${keyedDigest(secret, `device ${userId} ${device}`)}`;
}

export function isKnownDevice(secret, userId, token) {
    return (
        Boolean(token) && isSameSecret(token, deviceTokenFor(secret, userId, token.split('.')[0]))
    );
}

/** A known device has tries of its own, which no stranger can use up. */
export function knownDeviceThrottles(device) {
    return [{ key: `password ${device}`, limit: 10, windowMs: QUARTER_HOUR }];
}

/** One address alone cannot use up the account's tries, so the owner's new phone still gets in. */
export function strangerThrottles(account, address) {
    return [
        { key: `password ${account} ${address}`, limit: 10, windowMs: QUARTER_HOUR },
        { key: `password ${account}`, limit: 50, windowMs: HOUR },
    ];
}

/** Throws WRONG_PASSWORD or RATE_LIMITED. It takes as long when there is no such account. */
export async function provePassword(ctx, { passwordHash, password, throttles, wrongMessage }) {
    const takeBack = await spendTry(
        ctx,
        throttles,
        'Too many wrong passwords. Try again later, or reset it.',
    );
    const isRight = passwordHash
        ? await verify(passwordHash, password.normalize('NFKC'))
        : await hashPassword(password).then(() => false);
    if (!isRight) throw new Refusal('WRONG_PASSWORD', wrongMessage);
    await takeBack();
}

/** For a user who is signed in. Returns their row. */
export async function proveOwnPassword(ctx, userId, password) {
    const user = await findUser(ctx.db, { id: userId });
    const { passwordHash } = user;
    await provePassword(ctx, {
        passwordHash,
        password,
        throttles: knownDeviceThrottles(userId),
        wrongMessage: 'That password is wrong.',
    });
    return user;
}
