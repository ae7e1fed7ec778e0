import { findRow } from '@crypto-naira/service/db/findRow';
import { digest, isSameSecret, randomToken } from '@crypto-naira/service/secrets';
import { HOUR, SECOND, plus } from '@crypto-naira/service/time';
import { Refusal, signedOut } from '@crypto-naira/shared/refusal';
import { parse, serialize } from 'cookie';
import { audited } from '../../db/auditLog.js';
import { provePassword, strangerThrottles } from '../auth/passwords.js';
import { proveAuthenticator } from './authenticator.js';
import { requireRole } from './roles.js';

const COOKIE = 'agent_session';
const SHIFT_MS = 12 * HOUR;

function setCookie({ settings }, res, token, lifeMs) {
    const options = {
        httpOnly: true,
        sameSite: 'strict',
        secure: settings.mode === 'live',
        path: '/console',
    };
    res.setHeader('Set-Cookie', serialize(COOKIE, token, { ...options, maxAge: lifeMs / SECOND }));
}

export async function signInAgent(ctx, { email, password, code }, address, res) {
    const agent = await findRow(ctx.db, 'agents', { email });
    await provePassword(ctx, {
        passwordHash: agent?.passwordHash,
        password,
        throttles: strangerThrottles(`agent ${email}`, address),
        wrongMessage: 'That e-mail and password do not match.',
    });
    const gaveCode = ctx.settings.mode === 'live';
    if (gaveCode) await proveAuthenticator(ctx, agent, code);
    const token = randomToken();
    const expiresAt = plus(ctx.now(), SHIFT_MS);
    await ctx.db
        .insertInto('agentSessions')
        .values({
            tokenHash: digest(token),
            agentId: agent.id,
            csrfToken: randomToken(),
            gaveCode,
            expiresAt,
        })
        .execute();
    const detail =
        gaveCode && agent.authenticatorStep === null ? 'Enrolled an authenticator' : undefined;
    await audited(ctx, email, () => ({ action: 'signed in', detail }));
    setCookie(ctx, res, token, SHIFT_MS);
}

export async function signOutAgent(ctx, { tokenHash }, res) {
    await ctx.db.deleteFrom('agentSessions').where('tokenHash', '=', tokenHash).execute();
    setCookie(ctx, res, '', 0);
}

export function identifyAgent(ctx, req) {
    return ctx.db
        .selectFrom('agentSessions')
        .innerJoin('agents', 'id', 'agentId')
        .select(['agentId', 'email', 'name', 'role', 'tokenHash', 'csrfToken'])
        .where('tokenHash', '=', digest(parse(req.headers.cookie ?? '')[COOKIE] ?? ''))
        .where('expiresAt', '>', ctx.now())
        .where('gaveCode', '=', ctx.settings.mode === 'live')
        .executeTakeFirst();
}

/** A request that changes anything must also carry the session's CSRF token. */
export function requireAgent(req, role) {
    if (!req.auth) throw signedOut();
    if (
        req.method !== 'GET' &&
        !isSameSecret(req.headers['x-csrf-token'] ?? '', req.auth.csrfToken)
    ) {
        throw new Refusal('FORBIDDEN', 'This page is out of date. Reload it and try again.');
    }
    requireRole(req.auth, role);
}
