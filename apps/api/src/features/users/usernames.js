import { findRow } from '@crypto-naira/service/db/findRow';
import { DAY } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { spendTry } from '../../db/throttles.js';
import { withUser } from '../../db/userLocks.js';
import { updateUser } from './queries.js';

export const RELEASED_FOR_MS = 90 * DAY;
/** Each change keeps a name from others, so changes are few. */
const CHANGES_PER_DAY = 5;
const UNIQUE_VIOLATION = '23505';

const OURS_ANYWHERE = /cryptonaira|customer(care|service)|helpdesk/;
const OURS_AS_A_WORD =
    /^(the)?(support|admin(istrator)?|help|official|staff|security|system|compliance)(team|desk|ng)?$/;
const LOOK_ALIKES = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't' };

export function passesForOurs(username) {
    const spellings = [username, username.replace(/\d/g, (digit) => LOOK_ALIKES[digit] ?? '')];
    return spellings
        .map((spelling) => spelling.match(/[a-z]+/g))
        .some(
            (words) =>
                OURS_ANYWHERE.test(words.join('')) ||
                [words.join(''), ...words].some((word) => OURS_AS_A_WORD.test(word)),
        );
}

/** Whether someone else gave this name up so lately that people may still send to it. */
export async function isKeptFrom(db, at, username, userId) {
    const released = await findRow(db, 'releasedUsernames', { username });
    return (
        Boolean(released) &&
        released.userId !== userId &&
        at - released.releasedAt < RELEASED_FOR_MS
    );
}

function taken() {
    const message = 'Someone already has that username.';
    return new Refusal('USERNAME_TAKEN', message, { fields: { username: message } });
}

async function rename(trx, at, user, username) {
    if (username === user.username) return user;
    const renamed = await updateUser(trx, user.id, { username });
    // Checked after the update, which waits for a holder who is giving the name up just now.
    if (passesForOurs(username) || (await isKeptFrom(trx, at, username, user.id))) throw taken();
    const released = { username: user.username, userId: user.id, releasedAt: at };
    await trx
        .insertInto('releasedUsernames')
        .values(released)
        .onConflict((conflict) => conflict.column('username').doUpdateSet(released))
        .execute();
    return renamed;
}

export async function changeUsername(ctx, userId, username) {
    const takeBack = await spendTry(
        ctx,
        [{ key: `username ${userId}`, limit: CHANGES_PER_DAY, windowMs: DAY }],
        `A username can be changed ${CHANGES_PER_DAY} times a day. Try again tomorrow.`,
    );
    try {
        return await withUser(ctx, userId, (trx, at, user) => rename(trx, at, user, username));
    } catch (error) {
        await takeBack();
        throw error.code === UNIQUE_VIOLATION ? taken() : error;
    }
}
