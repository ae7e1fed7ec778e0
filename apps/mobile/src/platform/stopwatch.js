// Time spans are measured on the phone, but never its date, which may be wrong.

export function startStopwatch() {
    return { steady: performance.now(), wall: Date.now() };
}

/** The steady clock can pause while a phone sleeps and the wall clock can be set back: take the longer. */
export function elapsedMs({ steady, wall }) {
    return Math.max(performance.now() - steady, Date.now() - wall);
}
