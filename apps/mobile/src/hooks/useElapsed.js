import { useCallback, useSyncExternalStore } from 'react';
import { elapsedMs } from '../platform/stopwatch';

function everyQuarterSecond(onTick) {
    const timer = setInterval(onTick, 250);
    return () => clearInterval(timer);
}

/** `read(ms)` of a stopwatch, kept current. It renders again only when that answer changes. */
export function useElapsed(stopwatch, read) {
    const isRunning = Boolean(stopwatch);
    const subscribe = useCallback(
        (onTick) => (isRunning ? everyQuarterSecond(onTick) : () => {}),
        [isRunning],
    );
    return useSyncExternalStore(subscribe, () => read(stopwatch ? elapsedMs(stopwatch) : 0));
}
