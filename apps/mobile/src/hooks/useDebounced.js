import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const PAUSE_MS = 350;

/** Whether `input` has stayed the same since typing last paused. */
export function useDebounced(input) {
    const text = JSON.stringify(input);
    const [settled, setSettled] = useState(text);
    const settle = useMemo(() => debounce(setSettled, PAUSE_MS), []);
    useEffect(() => {
        settle(text);
        return settle.cancel;
    }, [text, settle]);
    return settled === text;
}
