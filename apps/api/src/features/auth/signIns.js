import { findRow } from '@crypto-naira/service/db/findRow';
import { digest, randomToken } from '@crypto-naira/service/secrets';
import { DAY, plus } from '@crypto-naira/service/time';
import { signedOut } from '@crypto-naira/shared/refusal';
import { standingSignIn } from '../../db/standingSignIn.js';
import { findUser, userView } from '../users/queries.js';
import { deviceTokenFor } from './passwords.js';

/** A sign-in ends after this long without a refresh. */
export const IDLE_LIFE_MS = 30 * DAY;

/** The reply to every way of signing in. */
export async function issueTokens(ctx, db, signIn) {
    const refreshToken = randomToken();
    await db
        .insertInto('refreshTokens')
        .values({
            hash: digest(refreshToken),
            sessionId: signIn.id,
            parentHash: signIn.lastUsedToken,
            createdAt: ctx.now(),
        })
        .execute();
    return {
        accessToken: await ctx.accessTokens.sign(signIn.userId, signIn.id),
        refreshToken,
        deviceToken: deviceTokenFor(ctx.settings.jwtSecret, signIn.userId),
        user: userView(await findUser(db, { id: signIn.userId })),
    };
}

export async function startSignIn(ctx, db, userId, deviceName) {
    const signIn = await db
        .insertInto('sessions')
        .values({
            userId,
            deviceName,
            createdAt: ctx.now(),
            expiresAt: plus(ctx.now(), IDLE_LIFE_MS),
        })
        .returningAll()
        .executeTakeFirst();
    return issueTokens(ctx, db, signIn);
}

/** A token works until its successor is first used, so a lost reply signs no one out. */
export async function refreshSignIn(ctx, refreshToken) {
    const hash = digest(refreshToken);
    const tokens = await ctx.db.transaction().execute(async (trx) => {
        const signIn = await trx
            .selectFrom('sessions')
            .innerJoin('refreshTokens', 'sessionId', 'id')
            .select(['id', 'userId', 'lastUsedToken', 'parentHash'])
            .where('hash', '=', hash)
            .where('expiresAt', '>', ctx.now())
            .forUpdate('sessions')
            .executeTakeFirst();
        if (!signIn) return null;
        if (![hash, signIn.parentHash].includes(signIn.lastUsedToken)) {
            // Two holders of one sign-in: one of them stole it.
            await trx.deleteFrom('sessions').where('id', '=', signIn.id).execute();
            return null;
        }
        const renewed = { lastUsedToken: hash, expiresAt: plus(ctx.now(), IDLE_LIFE_MS) };
        await trx.updateTable('sessions').set(renewed).where('id', '=', signIn.id).execute();
        return issueTokens(ctx, trx, { ...signIn, ...renewed });
    });
    if (!tokens)
        throw signedOut((await findRow(ctx.db, 'endedSignIns', { tokenHash: hash }))?.reason);
    return tokens;
}

export async function endSignIn(db, refreshToken) {
    const owner = db
        .selectFrom('refreshTokens')
        .select('sessionId')
        .where('hash', '=', digest(refreshToken));
    await db.deleteFrom('sessions').where('id', '=', owner).execute();
}

/** `{userId, signInId}` when the request has a good access token. */
export function identifyUser({ accessTokens }, req) {
    const token = req.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    return token && accessTokens.verify(token);
}

export async function requireUser({ db }, auth, access) {
    if (!auth) throw signedOut();
    if (access !== 'token' && !(await standingSignIn(db, auth.signInId).executeTakeFirst()))
        throw signedOut();
}
