import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

/** A screen lock counts, also on a phone with no fingerprint reader. */
export async function canUnlockDevice() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Whether the owner unlocked the phone. One whose lock has been removed passes, and the PIN still guards. */
export async function unlockDevice() {
    return (
        !(await canUnlockDevice()) ||
        (await authenticateAsync({ promptMessage: 'Unlock to enter your PIN' })).success
    );
}
