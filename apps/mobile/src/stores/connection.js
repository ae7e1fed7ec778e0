import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `server` is the last reply of /health, kept so that an offline start still knows its mode. */
export const useConnection = create(
    persist(() => ({ phoneOnline: true, apiReachable: true, server: null }), {
        name: 'server',
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ server }) => ({ server }),
    }),
);

export function setApiReachable(apiReachable) {
    if (useConnection.getState().apiReachable !== apiReachable)
        useConnection.setState({ apiReachable });
}

export function useIsOnline() {
    return useConnection(({ phoneOnline, apiReachable }) => phoneOnline && apiReachable);
}
