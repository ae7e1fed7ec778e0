import NetInfo from '@react-native-community/netinfo';

// Whether our own API answers is what counts, so the library need not call another host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onChange(isOnline)` now and on each change. Returns a function that stops it. */
export function watchNetwork(onChange) {
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
