// Stand-ins for what only a phone has.

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-gesture-handler', () => ({
    GestureHandlerRootView: 'GestureHandlerRootView',
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-print', () => ({
    printToFileAsync: jest.fn(async () => ({ uri: 'file:///receipt.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
    requestMediaLibraryPermissionsAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-localization', () => ({
    getLocales: jest.fn(() => [{ decimalSeparator: '.' }]),
}));

jest.mock('expo-image-manipulator', () => ({
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: {
        manipulate: (uri) => ({
            resize() {},
            renderAsync: async () => ({ saveAsync: async () => ({ uri }) }),
        }),
    },
}));
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, create() {}, write: jest.fn() })),
}));
jest.mock('expo-screen-capture', () => ({
    allowScreenCaptureAsync: jest.fn(),
    enableAppSwitcherProtectionAsync: jest.fn(),
    preventScreenCaptureAsync: jest.fn(),
}));

// As in the library, a component that mounts under an open keyboard starts from its present state.
jest.mock('react-native-keyboard-controller', () => ({
    ...require('react-native-keyboard-controller/jest'),
    useKeyboardState: require('zustand').create(() => ({ isVisible: false, height: 0 })),
}));

// A phone with a screen lock and no fingerprint reader.
jest.mock('expo-local-authentication', () => ({
    SecurityLevel: { NONE: 0, SECRET: 1 },
    hasHardwareAsync: async () => false,
    getEnrolledLevelAsync: async () => 1,
    authenticateAsync: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
    const items = new Map();
    return {
        items,
        getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
        setItemAsync: async (key, value) => void items.set(key, value),
        deleteItemAsync: async (key) => void items.delete(key),
    };
});
