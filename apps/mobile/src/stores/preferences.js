import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Settings of this phone, whoever is signed in. */
export const usePreferences = create(
    persist(() => ({ unlockBeforePin: false }), {
        name: 'preferences',
        storage: createJSONStorage(() => AsyncStorage),
    }),
);
