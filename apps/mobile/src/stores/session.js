import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import * as vault from '../platform/vault';

const SESSION = 'session';
const DEVICE = 'device';
const INSTALLED = 'installed';

/** `session` is `{userId, hasPin, accessToken, refreshToken}`, or null when signed out, perhaps with a `reason`. */
export const useSession = create(() => ({ isRestored: false, session: null }));

export const currentSession = () => useSession.getState().session;

export const readSavedSession = async () => JSON.parse(await vault.read(SESSION));

/** iOS keeps the Keychain when an app is deleted, and drops its other storage. */
async function isFromThisInstall({ userId }) {
    return (await AsyncStorage.getAllKeys()).some((key) =>
        [INSTALLED, `cache:${userId}`].includes(key),
    );
}

export async function restoreSession() {
    let session = null;
    try {
        const saved = await readSavedSession();
        if (saved && (await isFromThisInstall(saved))) session = saved;
        else await vault.erase(SESSION);
        await AsyncStorage.setItem(INSTALLED, 'yes').catch(() => {});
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
        AsyncStorage.setItem(INSTALLED, 'yes'),
    ]);
    useSession.setState({ session });
    await saving;
}

export async function forgetSession(reason) {
    useSession.setState({ session: null, reason });
    await vault.erase(SESSION);
}

/** It outlasts a sign-out, so that a stranger's wrong guesses cannot lock this phone out. */
export function readDeviceToken() {
    return vault.read(DEVICE).catch(() => null);
}
