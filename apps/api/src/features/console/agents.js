import { findRow } from '@crypto-naira/service/db/findRow';
import { digest, isSameSecret, randomToken } from '@crypto-naira/service/secrets';
import { HOUR, plus } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { parse } from 'cookie';
import { signedOut } from '../../refusals.js';
import { hashPassword, provePassword, strangerThrottles } from '../auth/passwords.js';
import { logAction } from './auditLog.js';

const COOKIE = 'agent_session';
const SHIFT_MS = 12 * HOUR;

function cookieOptions({ mode }) {
    return { httpOnly: true, sameSite: 'strict', secure: mode === 'live', path: '/console' };
}

/** Adds an agent. One who is already there gets the new password and is signed out. */
export async function saveAgent(db, { email, name, password }) {
    const passwordHash = await hashPassword(password);
    await removeAgent(db, email);
    await db.insertInto('agents').values({ email, name, passwordHash }).execute();
}

export function removeAgent(db, email) {
    return db.deleteFrom('agents').where('email', '=', email).returning('id').executeTakeFirst();
}

export async function signInAgent(ctx, { email, password }, address, res) {
    const agent = await findRow(ctx.db, 'agents', { email });
    await provePassword(ctx, {
        passwordHash: agent?.passwordHash,
        password,
        throttles: strangerThrottles(`agent ${email}`, address),
        wrongMessage: 'That e-mail and password do not match.',
    });
    const token = randomToken();
    const expiresAt = plus(ctx.now(), SHIFT_MS);
    await ctx.db
        .insertInto('agentSessions')
        .values({
            tokenHash: digest(token),
            agentId: agent.id,
            csrfToken: randomToken(),
            expiresAt,
        })
        .execute();
    await logAction(ctx.db, ctx.now(), { actor: email, action: 'signed in' });
    res.cookie(COOKIE, token, { ...cookieOptions(ctx.settings), maxAge: SHIFT_MS });
}

export async function signOutAgent(ctx, { tokenHash }, res) {
    await ctx.db.deleteFrom('agentSessions').where('tokenHash', '=', tokenHash).execute();
    res.clearCookie(COOKIE, cookieOptions(ctx.settings));
}

/** Sets `req.agent`. A request that changes anything must also carry the session's CSRF token. */
export async function requireAgent(ctx, req) {
    req.agent = await ctx.db
        .selectFrom('agentSessions')
        .innerJoin('agents', 'id', 'agentId')
        .select(['email', 'name', 'tokenHash', 'csrfToken'])
        .where('tokenHash', '=', digest(parse(req.headers.cookie ?? '')[COOKIE] ?? ''))
        .where('expiresAt', '>', ctx.now())
        .executeTakeFirst();
    if (!req.agent) throw signedOut();
    if (req.method !== 'GET' && !isSameSecret(req.get('x-csrf-token') ?? '', req.agent.csrfToken)) {
        throw new Refusal('FORBIDDEN', 'This page is out of date. Reload it and try again.');
    }
}
