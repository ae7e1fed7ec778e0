import { plus } from '@crypto-naira/service/time';
import { found } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';
import { newsFor } from '../../db/notify.js';
import { signalAfter } from '../../db/transact.js';
import { withUser } from '../../db/userLocks.js';
import { IDLE_LIFE_MS } from './signIns.js';

const ENDED = {
    passwordReset: 'Your password was reset, so this device was signed out.',
    passwordChange: 'Your password was changed, so this device was signed out.',
    pinReset: 'Your PIN was reset, so this device was signed out.',
    byOwner: 'This device was signed out from another one.',
    closed: 'Your account is closed.',
};

/** Ends those of a user's sign-ins that `narrow(query)` keeps, and leaves word of `why`. Gives how many. */
export async function endSignIns(trx, at, { userId, why }, narrow = (query) => query) {
    const ids = narrow(trx.selectFrom('sessions').select('id').where('userId', '=', userId));
    await sql`
        insert into ended_sign_ins
        select hash, ${ENDED[why]}, ${at} from refresh_tokens join sessions on id = session_id
        where id in ${ids} and (last_used_token is null or last_used_token in (hash, parent_hash))`.execute(
        trx,
    );
    signalAfter(trx, newsFor(userId));
    return (await trx.deleteFrom('sessions').where('id', 'in', ids).returning('id').execute())
        .length;
}

export const otherThan = (signInId) => (query) => query.where('id', '<>', signInId);

export async function listDevices(db, { userId, signInId }, now) {
    const rows = await db
        .selectFrom('sessions')
        .selectAll()
        .where('userId', '=', userId)
        .where('expiresAt', '>', now)
        .orderBy('expiresAt', 'desc')
        .limit(100)
        .execute();
    return rows.map(({ id, deviceName, createdAt, expiresAt }) => ({
        id,
        name: deviceName ?? 'Unknown device',
        current: id === signInId,
        createdAt,
        lastSeenAt: plus(expiresAt, -IDLE_LIFE_MS),
    }));
}

export async function signOutDevice(ctx, userId, id) {
    await withUser(ctx, userId, async (trx, at) =>
        found(
            await endSignIns(trx, at, { userId, why: 'byOwner' }, (query) =>
                query.where('id', '=', id),
            ),
            'device',
        ),
    );
}
