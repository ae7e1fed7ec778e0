import { useElapsed } from '../../hooks/useElapsed';
import { elapsedMs } from '../../platform/stopwatch';

// A countdown is `{lifeMs, stopwatch}`: a span set by the server, timed from when we asked for it.

export function hasRunOut({ lifeMs, stopwatch }) {
    return elapsedMs(stopwatch) >= lifeMs;
}

/** Whole seconds left, or null without a countdown. */
export function useSecondsLeft(countdown) {
    return useElapsed(countdown?.stopwatch, (ms) =>
        countdown ? Math.max(Math.ceil((countdown.lifeMs - ms) / 1000), 0) : null,
    );
}

export function useHasRunOut(countdown) {
    return useElapsed(countdown?.stopwatch, (ms) => ms >= countdown?.lifeMs);
}
