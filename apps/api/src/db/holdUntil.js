import { SECOND } from '@crypto-naira/service/time';
import { z } from 'zod';

const MAX_WAIT_SECONDS = 10;

export const waitField = z.coerce.number().min(0).default(0);
export const waitMsOf = (seconds) => Math.min(seconds, MAX_WAIT_SECONDS) * SECOND;

/**
 * Gives what `read()` gives, once `isDone` with it or `waitMs` have passed. It reads again at each
 * signal of `topic`, and keeps no connection in between.
 */
export async function holdUntil({ signals }, { topic, waitMs, read, isDone }) {
    let wake;
    let isOver = waitMs === 0;
    // Listening starts before the first read, so that a change between the two is not missed.
    const stopListening = signals.on(topic, () => wake(true));
    const timer = setTimeout(() => {
        isOver = true;
        wake(false);
    }, waitMs);
    try {
        for (;;) {
            const signalled = new Promise((resolve) => (wake = resolve));
            const result = await read();
            if (isDone(result) || isOver || !(await signalled)) return result;
        }
    } finally {
        stopListening();
        clearTimeout(timer);
    }
}
