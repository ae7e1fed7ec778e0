import { DAY, plus } from '@crypto-naira/service/time';
import { formatLagosDateTime, nextMinute } from '@crypto-naira/shared/lagosTime';
import { Refusal } from '@crypto-naira/shared/refusal';
import { record } from '../../db/changes.js';
import { notify } from '../../db/notify.js';
import { standingSignIn } from '../../db/standingSignIn.js';
import { spendTry } from '../../db/throttles.js';
import { withUser } from '../../db/userLocks.js';
import { checkPin, hashPin } from '../../money/pin.js';
import { changedNotice } from '../../money/securityNotices.js';
import { contactOf, findUser, updateUser, userView } from '../users/queries.js';
import { proveCode } from './codes.js';
import { endSignIns, otherThan } from './devices.js';
import { checkNewPin } from './guessable.js';
import { proveOwnPassword } from './passwords.js';
import { issueTokens } from './signIns.js';

/** Each change sends an SMS at our cost. */
const CHANGES_PER_DAY = 10;

function savePin(ctx, trx, userId, pin) {
    return updateUser(trx, userId, {
        pinHash: hashPin(ctx.settings.pinPepper, pin),
        pinFailedCount: 0,
    });
}

async function replacePin(ctx, trx, userId, pin) {
    const at = ctx.now();
    const saved = await savePin(ctx, trx, userId, pin);
    await record(trx, at, notify(changedNotice(userId, 'PIN', at)));
    return saved;
}

export function setFirstPin(ctx, { userId, signInId }, pin) {
    checkNewPin(ctx.settings, pin);
    return withUser(ctx, userId, async (trx, _at, user) => {
        if (user.pinHash) throw new Refusal('PIN_ALREADY_SET', 'You already have a PIN.');
        await savePin(ctx, trx, userId, pin);
        return issueTokens(ctx, trx, await standingSignIn(trx, signInId).executeTakeFirst());
    });
}

export function spendChange(ctx, userId, secret) {
    return spendTry(
        ctx,
        [{ key: `${secret} change ${userId}`, limit: CHANGES_PER_DAY, windowMs: DAY }],
        `A ${secret} can be changed ${CHANGES_PER_DAY} times a day. Try again tomorrow, or reset it.`,
    );
}

/** Runs `work(trx, at, user)` under the user's lock if the PIN is right. A wrong one counts as a try. */
export async function withPin(ctx, userId, pin, work) {
    const { refusal, result } = await withUser(ctx, userId, async (trx, at, user) => {
        const checked = checkPin(user, pin, ctx.settings.pinPepper, at);
        await record(trx, at, checked.changes);
        return checked.refusal ? checked : { result: await work?.(trx, at, user) };
    });
    if (refusal) throw refusal;
    return result;
}

export async function changePin(ctx, userId, { oldPin, newPin }) {
    checkNewPin(ctx.settings, newPin, 'newPin');
    const takeBack = await spendChange(ctx, userId, 'PIN');
    await withPin(ctx, userId, oldPin, (trx) => replacePin(ctx, trx, userId, newPin)).catch(
        async (error) => {
            await takeBack();
            throw error;
        },
    );
}

/** The wait after a password reset gives the owner of a stolen SIM time to reach support. */
function checkResetIsAllowed({ passwordResetAt }, now) {
    const allowedAt = passwordResetAt && plus(passwordResetAt, DAY);
    if (allowedAt <= now) return;
    const message = `Your password was just reset, so your PIN can be reset from ${formatLagosDateTime(nextMinute(allowedAt))}.`;
    throw new Refusal('PIN_RESET_BLOCKED', message, { allowedAt });
}

export async function checkPinReset(ctx, userId, password) {
    checkResetIsAllowed(await findUser(ctx.db, { id: userId }), ctx.now());
    return proveOwnPassword(ctx, userId, password);
}

/** Sets a new PIN and clears the count of wrong tries. A lock stays until its time is up. */
export async function resetPin(ctx, { userId, signInId }, { password, code, pin }, address) {
    checkNewPin(ctx.settings, pin);
    const user = await checkPinReset(ctx, userId, password);
    await proveCode(ctx, { contact: contactOf(user), code, purpose: 'reset_pin' }, { address });
    return withUser(ctx, userId, async (trx, at) => {
        const saved = await replacePin(ctx, trx, userId, pin);
        await endSignIns(trx, at, { userId, why: 'pinReset' }, otherThan(signInId));
        return userView(saved);
    });
}
