import { jwtDecode } from 'jwt-decode';
import * as vault from '../platform/vault';
import { currentSession, forgetSession, saveSession } from '../stores/session';
import { ApiError } from './errors';
import { postSignedOut, send } from './http';

const REFRESH_EARLY_MS = 60_000;

let refreshing;
let lastRefresh;

function sessionOf(userId) {
    const session = currentSession();
    if (!session || session.userId !== userId)
        throw new ApiError({ code: 'UNAUTHENTICATED', message: 'Please sign in again.' });
    return session;
}

/** Only a refusal signs the user out. A reply that comes after a sign-out is dropped. */
async function swapTokens(refreshToken) {
    const isCurrent = () => currentSession()?.refreshToken === refreshToken;
    try {
        const tokens = await postSignedOut('/auth/refresh', { refreshToken });
        lastRefresh = { accessToken: tokens.accessToken, at: Date.now() };
        if (isCurrent()) await saveSession(tokens);
    } catch (error) {
        if (error.code === 'UNAUTHENTICATED' && isCurrent()) await forgetSession(error.message);
        throw error;
    }
}

/** Replaces the tokens of `stale`, once however many calls ask. */
function refresh({ refreshToken }) {
    if (refreshing?.refreshToken === refreshToken) return refreshing.done;
    if (currentSession()?.refreshToken !== refreshToken) return Promise.resolve();
    const done = swapTokens(refreshToken).finally(() => {
        if (refreshing?.done === done) refreshing = undefined;
    });
    refreshing = { refreshToken, done };
    return done;
}

/** A token that we saw arrive is timed from then, so that a wrong clock cannot make every call refresh. */
function expiresSoon({ accessToken }) {
    const { iat, exp } = jwtDecode(accessToken);
    const issuedAt = lastRefresh?.accessToken === accessToken ? lastRefresh.at : iat * 1000;
    return Date.now() > issuedAt + (exp - iat) * 1000 - REFRESH_EARLY_MS;
}

async function call(request) {
    const userId = currentSession()?.userId;
    const sendAs = ({ accessToken }) =>
        send({
            ...request,
            headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
        });

    if (expiresSoon(sessionOf(userId))) await refresh(sessionOf(userId));
    const session = sessionOf(userId);
    try {
        return await sendAs(session);
    } catch (error) {
        if (error.code !== 'UNAUTHENTICATED') throw error;
        await refresh(session);
        return sendAs(sessionOf(userId));
    }
}

/** Calls made as the signed-in user. Each gives the reply's body, or throws an ApiError. */
export const api = {
    get: (url, params, more) => call({ url, params, ...more }),
    post: (url, data, more) => call({ method: 'post', url, data, ...more }),
    patch: (url, data) => call({ method: 'patch', url, data }),
    delete: (url) => call({ method: 'delete', url }),
};

const LEFT_BEHIND = 'leftBehind';
const readLeftBehind = async () => JSON.parse(await vault.read(LEFT_BEHIND)) ?? [];

/** Ends the sign-ins that this phone left while the server could not be told. */
export async function finishSignOuts() {
    for (const refreshToken of await readLeftBehind()) {
        await postSignedOut('/auth/logout', { refreshToken });
        const left = (await readLeftBehind()).filter((token) => token !== refreshToken);
        await (left.length > 0
            ? vault.write(LEFT_BEHIND, JSON.stringify(left))
            : vault.erase(LEFT_BEHIND));
    }
}

export async function signOut() {
    const { refreshToken } = currentSession();
    await vault.write(LEFT_BEHIND, JSON.stringify([...(await readLeftBehind()), refreshToken]));
    await forgetSession();
    finishSignOuts().catch(() => {});
}
