import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no secure store. The web build is served only by the sandbox.
export const { getItem: read, setItem: write, removeItem: erase } = AsyncStorage;
