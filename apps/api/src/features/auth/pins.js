import { DAY, plus } from '@crypto-naira/service/time';
import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { Refusal } from '@crypto-naira/shared/refusal';
import { recordChanges } from '../../db/changes.js';
import { lockUser } from '../../money/holds.js';
import { checkPin, hashPin } from '../../money/pin.js';
import { changedNotice } from '../../money/securityNotices.js';
import { contactOf, findUser, updateUser, userView } from '../users/queries.js';
import { proveCode } from './codes.js';
import { knownDeviceThrottles, provePassword } from './passwords.js';
import { endOtherSessions, findSession, issueTokens } from './sessions.js';
import { spendTry } from './throttle.js';

/** Each change sends an SMS at our cost. */
const CHANGES_PER_DAY = 10;

function savePin(ctx, trx, userId, pin) {
    return updateUser(trx, userId, { pinHash: hashPin(ctx.settings.pinPepper, pin) });
}

async function replacePin(ctx, trx, userId, pin) {
    const at = ctx.now();
    const saved = await savePin(ctx, trx, userId, pin);
    await recordChanges(trx, { at, notifications: [changedNotice(userId, 'PIN', at)] });
    return saved;
}

export function setFirstPin(ctx, { userId, sessionId }, pin) {
    return ctx.db.transaction().execute(async (trx) => {
        const user = await lockUser(trx, userId);
        if (user.pinHash) throw new Refusal('PIN_ALREADY_SET', 'You already have a PIN.');
        await savePin(ctx, trx, userId, pin);
        return issueTokens(ctx, trx, await findSession(trx, sessionId));
    });
}

export async function changePin(ctx, userId, { oldPin, newPin }) {
    const takeBack = await spendTry(
        ctx,
        [{ key: `PIN change ${userId}`, limit: CHANGES_PER_DAY, windowMs: DAY }],
        `A PIN can be changed ${CHANGES_PER_DAY} times a day. Try again tomorrow, or reset it.`,
    );
    const refused = await ctx.db.transaction().execute(async (trx) => {
        const at = ctx.now();
        const { refusal, changes } = checkPin(
            await lockUser(trx, userId),
            oldPin,
            ctx.settings.pinPepper,
            at,
        );
        await recordChanges(trx, { at, ...changes });
        if (!refusal) await replacePin(ctx, trx, userId, newPin);
        return refusal;
    });
    if (!refused) return;
    await takeBack();
    throw refused;
}

/** The wait after a password reset gives the owner of a stolen SIM time to reach support. */
function checkResetIsAllowed({ passwordResetAt }, now) {
    const allowedAt = passwordResetAt && plus(passwordResetAt, DAY);
    if (allowedAt <= now) return;
    const message = `Your password was just reset, so your PIN can be reset from ${formatLagosDateTime(allowedAt)}.`;
    throw new Refusal('PIN_RESET_BLOCKED', message, { allowedAt });
}

/** Sets a new PIN. A lock stays until its time is up. */
export async function resetPin(ctx, { userId, sessionId }, { password, code, pin }) {
    const user = await findUser(ctx.db, { id: userId });
    checkResetIsAllowed(user, ctx.now());
    await provePassword(ctx, {
        passwordHash: user.passwordHash,
        password,
        throttles: knownDeviceThrottles(userId),
        wrongMessage: 'That password is wrong.',
    });
    await proveCode(ctx, { contact: contactOf(user), code, purpose: 'reset_pin' });
    return ctx.db.transaction().execute(async (trx) => {
        const saved = await replacePin(ctx, trx, userId, pin);
        await endOtherSessions(trx, userId, sessionId);
        return userView(saved);
    });
}
