import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const PAUSE_MS = 350;

/** `text` as it stood when typing last paused. */
export function usePausedValue(text) {
    const [paused, setPaused] = useState(text);
    const pause = useMemo(() => debounce(setPaused, PAUSE_MS), []);
    useEffect(() => {
        pause(text);
        return pause.cancel;
    }, [text, pause]);
    return paused;
}

/** Whether `input` has stayed the same since typing last paused. */
export function useHasPaused(input) {
    const text = JSON.stringify(input);
    return usePausedValue(text) === text;
}
