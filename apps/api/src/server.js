import { acceptTasks } from '@crypto-naira/service/db/relay';
import { listen } from '@crypto-naira/service/listen';
import { drain } from '@crypto-naira/service/shutdown';
import { SECOND } from '@crypto-naira/service/time';
import { runTask } from './admin/tasks.js';
import { openContext } from './context.js';
import { readWatchedPairs } from './features/incoming/networks.js';
import { readPriceFeed } from './features/prices/feed.js';
import { createApp } from './http/app.js';
import { createMetrics } from './http/metrics.js';
import { startWatching } from './jobs/watching.js';
import { startWorker } from './jobs/worker.js';

/** What every process keeps reading from the rails, so that no request waits on them to know. */
function watchRails(ctx) {
    const watch = (name, read) => ctx.loops.start(name, { everyMs: 5 * SECOND }, read).firstRun;
    return Promise.all([
        watch('reading prices', () => readPriceFeed(ctx)),
        watch('reading networks', () => readWatchedPairs(ctx)),
        watch('reading the float', ctx.float.read),
        watch('reading banks', ctx.rails.banks),
        watch('reading billers', ctx.rails.billers),
    ]);
}

/** Runs the API, the worker or both, as ROLE says. Returns `{ctx, server, stop}`. */
export async function startServer(settings, overrides) {
    const ctx = await openContext(settings, overrides);
    let server;
    let metricsServer;
    let worker;

    async function stop() {
        await Promise.all([server, metricsServer].filter(Boolean).map(drain));
        await ctx.loops.stop();
        await worker?.finish();
        await ctx.close();
    }

    try {
        await watchRails(ctx);
        const { metricsHost: host, metricsPort: port } = settings;
        const metrics = port && createMetrics(ctx);
        if (metrics) metricsServer = await listen(metrics.app, { host, port }, 'METRICS_PORT');
        if (settings.role !== 'worker')
            server = await listen(createApp(ctx, metrics), settings, 'PORT');
    } catch (error) {
        await stop();
        throw error;
    }
    if (settings.role !== 'api') worker = startWorker(ctx);
    startWatching(ctx);
    acceptTasks(ctx.database, settings.jwtSecret, (task) => runTask(ctx, task));
    const { mode, role, host } = settings;
    ctx.log.info({ mode, role, host, port: server?.address().port }, 'started');
    return { ctx, server, stop };
}
