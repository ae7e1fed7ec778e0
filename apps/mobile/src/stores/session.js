import { create } from 'zustand';
import * as vault from '../platform/vault';

const SESSION = 'session';
const DEVICE = 'device';

/** `session` is `{userId, hasPin, accessToken, refreshToken}`, or null when signed out. */
export const useSession = create(() => ({ isRestored: false, session: null }));

export const currentSession = () => useSession.getState().session;

export async function restoreSession() {
    let session = null;
    try {
        session = JSON.parse(await vault.read(SESSION));
    } catch {
        // After a reinstall the store can hold what it no longer has the key to.
        await Promise.allSettled([vault.erase(SESSION), vault.erase(DEVICE)]);
    }
    useSession.setState({ isRestored: true, session });
}

/** Takes the reply to any way of signing in. */
export async function saveSession({ accessToken, refreshToken, deviceToken, user }) {
    const session = { userId: user.id, hasPin: user.hasPin, accessToken, refreshToken };
    const saving = Promise.allSettled([
        vault.write(SESSION, JSON.stringify(session)),
        vault.write(DEVICE, deviceToken),
    ]);
    useSession.setState({ session });
    await saving;
}

export async function forgetSession() {
    useSession.setState({ session: null });
    await vault.erase(SESSION);
}

/** It outlasts a sign-out, so that a stranger's wrong guesses cannot lock this phone out. */
export function readDeviceToken() {
    return vault.read(DEVICE).catch(() => null);
}
