import { findRow } from '@crypto-naira/service/db/findRow';
import { digest, randomToken } from '@crypto-naira/service/secrets';
import { DAY, plus } from '@crypto-naira/service/time';
import { signedOut } from '../../refusals.js';
import { findUser, userView } from '../users/queries.js';
import { deviceTokenFor } from './passwords.js';

/** A sign-in ends after this long without a refresh. */
const IDLE_LIFE_MS = 30 * DAY;

/** The reply to every way of signing in. */
export async function issueTokens(ctx, db, session) {
    const refreshToken = randomToken();
    await db
        .insertInto('refreshTokens')
        .values({
            hash: digest(refreshToken),
            sessionId: session.id,
            parentHash: session.lastUsedToken,
            createdAt: ctx.now(),
        })
        .execute();
    return {
        accessToken: await ctx.accessTokens.sign(session.userId, session.id),
        refreshToken,
        deviceToken: deviceTokenFor(ctx.settings.jwtSecret, session.userId),
        user: userView(await findUser(db, { id: session.userId })),
    };
}

export async function startSession(ctx, db, userId) {
    const session = await db
        .insertInto('sessions')
        .values({ userId, expiresAt: plus(ctx.now(), IDLE_LIFE_MS) })
        .returningAll()
        .executeTakeFirst();
    return issueTokens(ctx, db, session);
}

export function findSession(db, id) {
    return findRow(db, 'sessions', { id });
}

/** A token works until its successor is first used, so a lost reply signs no one out. */
export async function refreshSession(ctx, refreshToken) {
    const hash = digest(refreshToken);
    const tokens = await ctx.db.transaction().execute(async (trx) => {
        const session = await trx
            .selectFrom('sessions')
            .innerJoin('refreshTokens', 'sessionId', 'id')
            .select(['id', 'userId', 'lastUsedToken', 'parentHash'])
            .where('hash', '=', hash)
            .where('expiresAt', '>', ctx.now())
            .forUpdate('sessions')
            .executeTakeFirst();
        if (!session) return null;
        if (![hash, session.parentHash].includes(session.lastUsedToken)) {
            // Two holders of one sign-in: one of them stole it.
            await trx.deleteFrom('sessions').where('id', '=', session.id).execute();
            return null;
        }
        const renewed = { lastUsedToken: hash, expiresAt: plus(ctx.now(), IDLE_LIFE_MS) };
        await trx.updateTable('sessions').set(renewed).where('id', '=', session.id).execute();
        return issueTokens(ctx, trx, { ...session, ...renewed });
    });
    if (!tokens) throw signedOut();
    return tokens;
}

export async function endSession(db, refreshToken) {
    const owner = db
        .selectFrom('refreshTokens')
        .select('sessionId')
        .where('hash', '=', digest(refreshToken));
    await db.deleteFrom('sessions').where('id', '=', owner).execute();
}

export async function endOtherSessions(db, userId, keptId) {
    await db
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .$if(Boolean(keptId), (others) => others.where('id', '<>', keptId))
        .execute();
}

/** An access token stops working as soon as its sign-in ends. */
export async function requireUser(ctx, auth, access) {
    if (!auth) throw signedOut();
    if (access !== 'token' && !(await findSession(ctx.db, auth.sessionId))) throw signedOut();
}
