import { randomInt } from 'node:crypto';
import { lagosDayStart } from '@crypto-naira/shared/lagosTime';
import { Refusal } from '@crypto-naira/shared/refusal';
import { signInSchema } from '@crypto-naira/shared/schemas/auth';
import { record } from '../../db/changes.js';
import { notify } from '../../db/notify.js';
import { transact } from '../../db/transact.js';
import { withUser } from '../../db/userLocks.js';
import { limitsQuery } from '../../money/limits.js';
import { changedNotice } from '../../money/securityNotices.js';
import { plainLetters } from '../users/plainLetters.js';
import { contactColumn, findUser, updateUser } from '../users/queries.js';
import { isKeptFrom, passesForOurs } from '../users/usernames.js';
import { proveCode } from './codes.js';
import { endSignIns, otherThan } from './devices.js';
import { checkNewPassword } from './guessable.js';
import {
    hashPassword,
    isKnownDevice,
    knownDeviceThrottles,
    proveOwnPassword,
    provePassword,
    strangerThrottles,
} from './passwords.js';
import { spendChange } from './pins.js';
import { startSignIn } from './signIns.js';

/** 'Sa’adatu Ɗanjuma' gives 'saadatu.danjuma'. */
function usernameFrom(fullName) {
    const words = plainLetters(fullName)
        .toLowerCase()
        .replace(/[^a-z ]/g, '')
        .split(' ')
        .filter(Boolean);
    const username = words.slice(0, 2).join('.').slice(0, 18);
    return username.length >= 3 && !passesForOurs(username) ? username : 'user';
}

/** Closing an account and signing up again gives no new day. */
async function inheritedTotals({ db, now }, contact) {
    const earlier = await db
        .selectFrom('users')
        .select('id')
        .where('closedContact', '=', contact)
        .orderBy('closedAt', 'desc')
        .limit(1)
        .executeTakeFirst();
    if (!earlier) return {};
    const inheritedDay = lagosDayStart(now());
    const used = await limitsQuery(db, earlier.id, inheritedDay).executeTakeFirst();
    return {
        inheritedDay,
        inheritedKobo: used.usedTodayKobo,
        inheritedBillsKobo: used.billsTodayKobo,
    };
}

export async function register(
    ctx,
    { contact, code, password, fullName },
    { address, deviceName },
) {
    await checkNewPassword(password);
    await proveCode(ctx, { contact, code, purpose: 'register' }, { address });
    const passwordHash = await hashPassword(password);
    const row = {
        ...contactColumn(contact),
        ...(await inheritedTotals(ctx, contact)),
        fullName,
        passwordHash,
        createdAt: ctx.now(),
    };
    return transact(ctx, async (trx, at) => {
        for (let suffix = ''; ; suffix = randomInt(10, 100_000)) {
            const username = usernameFrom(fullName) + suffix;
            if (await isKeptFrom(trx, at, username)) continue;
            const user = await trx
                .insertInto('users')
                .values({ ...row, username })
                .onConflict((conflict) => conflict.doNothing())
                .returning('id')
                .executeTakeFirst();
            if (user) return startSignIn(ctx, trx, user.id, deviceName);
            if (await findUser(trx, contactColumn(contact))) {
                throw new Refusal('CONTACT_TAKEN', 'You already have an account. Sign in instead.');
            }
        }
    });
}

/** The device of a sign-in, if it has signed in to that account before. */
export async function knownDeviceOf({ db, settings }, body) {
    const { contact, deviceToken } = signInSchema.safeParse(body).data ?? {};
    const user = deviceToken && (await findUser(db, contactColumn(contact)));
    return isKnownDevice(settings.jwtSecret, user?.id, deviceToken) && `devices of ${user.id}`;
}

export async function logIn(ctx, { contact, password, deviceToken }, { address, deviceName }) {
    const user = await findUser(ctx.db, contactColumn(contact));
    await provePassword(ctx, {
        passwordHash: user?.passwordHash,
        password,
        throttles: isKnownDevice(ctx.settings.jwtSecret, user?.id, deviceToken)
            ? knownDeviceThrottles(deviceToken.split('.')[0])
            : strangerThrottles(contact, address),
        wrongMessage: 'That phone number or e-mail and password do not match.',
    });
    return withUser(ctx, user.id, (trx) => startSignIn(ctx, trx, user.id, deviceName));
}

export async function resetPassword(ctx, { contact, code, password }, { address, deviceName }) {
    await checkNewPassword(password);
    await proveCode(ctx, { contact, code, purpose: 'reset_password' }, { address });
    const user = await findUser(ctx.db, contactColumn(contact));
    if (!user) throw new Refusal('NOT_FOUND', `No account uses ${contact}. Create one instead.`);
    const passwordHash = await hashPassword(password);
    return withUser(ctx, user.id, async (trx, at) => {
        await updateUser(trx, user.id, { passwordHash, passwordResetAt: at });
        await record(trx, at, notify(changedNotice(user.id, 'password', at)));
        await endSignIns(trx, at, { userId: user.id, why: 'passwordReset' });
        return startSignIn(ctx, trx, user.id, deviceName);
    });
}

export async function changePassword(ctx, { userId, signInId }, { password, newPassword }) {
    await checkNewPassword(newPassword, 'newPassword');
    await proveOwnPassword(ctx, userId, password);
    await spendChange(ctx, userId, 'password');
    const passwordHash = await hashPassword(newPassword);
    await withUser(ctx, userId, async (trx, at) => {
        await updateUser(trx, userId, { passwordHash });
        await record(trx, at, notify(changedNotice(userId, 'password', at)));
        await endSignIns(trx, at, { userId, why: 'passwordChange' }, otherThan(signInId));
    });
}
