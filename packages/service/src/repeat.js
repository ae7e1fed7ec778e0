import { SECOND } from './time.js';

/**
 * Runs `task` now and then `everyMs` after each run ends. `wake` runs it early, or straight after the
 * run in progress. `firstRun` resolves once it has been tried. Runs never overlap, but one that
 * lasts `stallMs` is logged and left behind.
 */
export function repeat(name, everyMs, log, task, stallMs) {
    let timer;
    let running;
    let woken = false;
    let stopped = false;
    let isStalled = false;
    let restsUntil = 0;

    function tryOnce() {
        return new Promise((resolve) => {
            const stall = () => {
                log.error(`${name} has stalled, and starts again`);
                resolve((isStalled = true));
            };
            const watch = stallMs && setTimeout(stall, stallMs);
            task()
                .catch((error) => {
                    restsUntil = performance.now() + (error.retryAfterMs ?? 0);
                    log.warn({ err: error.cause ?? error }, `${name} failed`);
                })
                .finally(() => {
                    clearTimeout(watch);
                    resolve((isStalled = false));
                });
        });
    }

    const restMs = () => restsUntil - performance.now();

    async function run() {
        do {
            woken = false;
            await tryOnce();
        } while (woken && !stopped && restMs() <= 0);
        running = undefined;
        if (!stopped) timer = setTimeout(start, Math.max(everyMs, restMs()));
    }

    function start() {
        woken = true;
        clearTimeout(timer);
        running ??= run();
    }

    start();
    return {
        name,
        firstRun: running,
        wake: () => void (stopped || restMs() > 0 || start()),
        isStalled: () => isStalled,
        async stop() {
            stopped = true;
            clearTimeout(timer);
            await running;
        },
    };
}

/** A process's loops, which are watched for stalls and stop together. */
export function createLoops(log) {
    const loops = [];
    const stopper = new AbortController();
    return {
        /** Long runs end early once this is aborted. */
        stopping: stopper.signal,
        start(name, { everyMs, stallMs = 30 * SECOND }, task) {
            const loop = repeat(name, everyMs, log, task, stallMs);
            if (stopper.signal.aborted) loop.stop();
            loops.push(loop);
            return loop;
        },
        stalled: () => loops.filter((loop) => loop.isStalled()).map(({ name }) => name),
        stop() {
            stopper.abort();
            return Promise.all(loops.map((loop) => loop.stop()));
        },
    };
}
