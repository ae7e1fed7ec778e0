import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Whether our own API answers is what counts, so the library need not call another host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onChange(isOnline)` now and on each change. Returns a function that stops it. */
export function watchNetwork(onChange) {
    const stop = NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
    // An app in the background is not told of a change.
    const watch = AppState.addEventListener(
        'change',
        (state) => state === 'active' && NetInfo.refresh(),
    );
    return () => {
        stop();
        watch.remove();
    };
}
