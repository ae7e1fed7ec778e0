import {
    SecurityLevel,
    authenticateAsync,
    getEnrolledLevelAsync,
    hasHardwareAsync,
} from 'expo-local-authentication';

export async function canUnlockDevice() {
    return (await hasHardwareAsync()) && (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Whether the owner unlocked the phone. One whose lock has been removed passes, and the PIN still guards. */
export async function unlockDevice() {
    return (
        !(await canUnlockDevice()) ||
        (await authenticateAsync({ promptMessage: 'Unlock to enter your PIN' })).success
    );
}
