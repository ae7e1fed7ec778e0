import {
    allowScreenCaptureAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Android can hide a screen from the app switcher only by barring screenshots, so one that `isForSharing` is left out. */
export function hideFromAppSwitcher({ isForSharing }) {
    if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(1);
    return isForSharing ? allowScreenCaptureAsync() : preventScreenCaptureAsync();
}
