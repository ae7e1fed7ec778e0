import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Settings of this phone, whoever is signed in. */
export const usePreferences = create(
    persist(() => ({ unlockBeforePin: false, hidesBalances: false }), {
        name: 'preferences',
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

/** What stands for an amount while balances are hidden. */
export const HIDDEN = '••••';
