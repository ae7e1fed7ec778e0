import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { OFFLINE_ROOTS } from '../api/keys';
import { useOverview } from '../api/queries';
import { useIsOnline } from '../stores/connection';
import { currentSession } from '../stores/session';

/** Raise it when the shape of a kept reply changes. The old cache is then read again from the API. */
const CACHE_VERSION = '2';

function createClient() {
    const client = new QueryClient({
        defaultOptions: {
            queries: {
                networkMode: 'always',
                staleTime: 2000,
                retry: (tries, error) => tries < 1 && !error.isRefusal,
            },
            // By default a mutation made offline waits, and is sent by itself when the signal returns.
            mutations: { networkMode: 'always', retry: false },
        },
    });
    for (const root of OFFLINE_ROOTS) client.setQueryDefaults([root], { gcTime: Infinity });
    return client;
}

function createPersistOptions(userId) {
    const isSignedIn = () => currentSession()?.userId === userId;
    const storage = {
        ...AsyncStorage,
        setItem: async (key, value) => isSignedIn() && AsyncStorage.setItem(key, value),
    };
    return {
        persister: createAsyncStoragePersister({
            storage,
            key: `cache:${userId}`,
            throttleTime: 250,
        }),
        maxAge: Infinity,
        buster: CACHE_VERSION,
        dehydrateOptions: {
            shouldDehydrateMutation: () => false,
            // Also a query whose last refresh failed: offline, that is every one of them.
            shouldDehydrateQuery: ({ queryKey, state }) =>
                state.data !== undefined && OFFLINE_ROOTS.includes(queryKey[0]),
        },
    };
}

const PAUSE_CHECK_MS = 10_000;

/** No notification says that a pause, a PIN lock or the day has ended. */
function nextChangeMs({ user, limits, serverTime }) {
    if (limits.mostPayableKobo !== null || limits.transfersPaused) return PAUSE_CHECK_MS;
    const isSpent = limits.usedTodayKobo + limits.billsTodayKobo > 0;
    const [next] = [user.pinLockedUntil, isSpent && limits.resetsAt]
        .filter((time) => time > serverTime)
        .sort();
    return Boolean(next) && Date.parse(next) - Date.parse(serverTime) + 500;
}

function ClockWatch() {
    useOverview({
        refetchInterval: ({ state }) => state.data && nextChangeMs(state.data),
        refetchOnWindowFocus: 'always',
    });
    return null;
}

/** Screens wait the moment that the saved data takes, so that they are drawn once. */
function WhenRestored({ children }) {
    return useIsRestoring() ? null : children;
}

/** One user's server data and offline cache. Both go when that user signs out. */
export function UserData({ userId, children }) {
    const [client] = useState(createClient);
    const [persistOptions] = useState(() => createPersistOptions(userId));
    const isOnline = useIsOnline();

    useEffect(() => {
        if (isOnline) client.invalidateQueries(undefined, { cancelRefetch: false });
    }, [client, isOnline]);

    useEffect(
        () => () => {
            client.clear();
            if (currentSession()?.userId !== userId) persistOptions.persister.removeClient();
        },
        [client, persistOptions, userId],
    );

    return (
        <PersistQueryClientProvider
            client={client}
            persistOptions={persistOptions}
            onSuccess={() => void client.invalidateQueries()}
        >
            <ClockWatch />
            <WhenRestored>{children}</WhenRestored>
        </PersistQueryClientProvider>
    );
}
