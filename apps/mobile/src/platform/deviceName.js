import { Platform } from 'react-native';

export const DEVICE_NAME = Platform.select({
    android:
        [Platform.constants?.Brand, Platform.constants?.Model]
            .join(' ')
            .replace(/[^ -~]/g, '')
            .trim()
            .slice(0, 60) || 'Android phone',
    ios: 'iPhone',
    default: 'Web browser',
});
