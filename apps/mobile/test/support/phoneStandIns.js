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
    getCalendars: () => [{ timeZone: 'Africa/Lagos' }],
    getLocales: jest.fn(() => [{ decimalSeparator: '.' }]),
}));

jest.mock('expo-local-authentication', () => ({
    SecurityLevel: { NONE: 0 },
    hasHardwareAsync: async () => true,
    getEnrolledLevelAsync: async () => 2,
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
