import { randomInt } from 'node:crypto';
import { Refusal } from '@crypto-naira/shared/refusal';
import { recordChanges } from '../../db/changes.js';
import { changedNotice } from '../../money/securityNotices.js';
import { plainLetters } from '../users/plainLetters.js';
import { contactColumn, findUser, updateUser } from '../users/queries.js';
import { proveCode } from './codes.js';
import {
    hashPassword,
    isKnownDevice,
    knownDeviceThrottles,
    provePassword,
    strangerThrottles,
} from './passwords.js';
import { endOtherSessions, startSession } from './sessions.js';

/** 'Sa’adatu Ɗanjuma' gives 'saadatu.danjuma'. */
function usernameFrom(fullName) {
    const words = plainLetters(fullName)
        .toLowerCase()
        .replace(/[^a-z ]/g, '')
        .split(' ')
        .filter(Boolean);
    const username = words.slice(0, 2).join('.').slice(0, 18);
    return username.length >= 3 ? username : 'user';
}

export async function register(ctx, { contact, code, password, fullName }) {
    await proveCode(ctx, { contact, code, purpose: 'register' });
    const passwordHash = await hashPassword(password);
    const row = { ...contactColumn(contact), fullName, passwordHash, createdAt: ctx.now() };
    return ctx.db.transaction().execute(async (trx) => {
        for (let suffix = ''; ; suffix = randomInt(10, 100_000)) {
            const user = await trx
                .insertInto('users')
                .values({ ...row, username: usernameFrom(fullName) + suffix })
                .onConflict((conflict) => conflict.doNothing())
                .returning('id')
                .executeTakeFirst();
            if (user) return startSession(ctx, trx, user.id);
            if (await findUser(trx, contactColumn(contact))) {
                throw new Refusal('CONTACT_TAKEN', 'You already have an account. Sign in instead.');
            }
        }
    });
}

export async function logIn(ctx, { contact, password, deviceToken }, address) {
    const user = await findUser(ctx.db, contactColumn(contact));
    await provePassword(ctx, {
        passwordHash: user?.passwordHash,
        password,
        throttles: isKnownDevice(ctx.settings.jwtSecret, user?.id, deviceToken)
            ? knownDeviceThrottles(deviceToken.split('.')[0])
            : strangerThrottles(contact, address),
        wrongMessage: 'That phone number or e-mail and password do not match.',
    });
    return startSession(ctx, ctx.db, user.id);
}

export async function resetPassword(ctx, { contact, code, password }) {
    await proveCode(ctx, { contact, code, purpose: 'reset_password' });
    const user = await findUser(ctx.db, contactColumn(contact));
    if (!user) throw new Refusal('NOT_FOUND', `No account uses ${contact}. Create one instead.`);
    const passwordHash = await hashPassword(password);
    return ctx.db.transaction().execute(async (trx) => {
        const at = ctx.now();
        await updateUser(trx, user.id, { passwordHash, passwordResetAt: at });
        await recordChanges(trx, { at, notifications: [changedNotice(user.id, 'password', at)] });
        await endOtherSessions(trx, user.id);
        return startSession(ctx, trx, user.id);
    });
}
