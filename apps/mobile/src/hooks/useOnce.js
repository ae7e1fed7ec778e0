import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Gives `keyFor(input)`: headers under which that input is made once, however often it is sent. */
export function useOnce() {
    const last = useRef({});
    return function keyFor(input) {
        const text = JSON.stringify(input);
        if (last.current.text !== text) last.current = { text, key: randomUUID() };
        return { 'Idempotency-Key': last.current.key };
    };
}
