/**
 * Runs `task` now and then `everyMs` after each run ends, never two at once. `wake` runs it early,
 * or straight after the run in progress. `firstRun` resolves once it has been tried.
 */
export function repeat(name, everyMs, log, task) {
    let timer;
    let running;
    let woken = false;
    let stopped = false;

    async function run() {
        do {
            woken = false;
            await task().catch((error) =>
                log.warn({ err: error.cause ?? error }, `${name} failed`),
            );
        } while (woken && !stopped);
        running = undefined;
        if (!stopped) timer = setTimeout(wake, everyMs);
    }

    function wake() {
        if (stopped) return;
        woken = true;
        clearTimeout(timer);
        running ??= run();
    }

    wake();
    return {
        firstRun: running,
        wake,
        async stop() {
            stopped = true;
            clearTimeout(timer);
            await running;
        },
    };
}
