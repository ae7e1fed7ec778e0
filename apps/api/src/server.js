import { acceptTasks } from '@crypto-naira/service/db/relay';
import { listen } from '@crypto-naira/service/listen';
import { repeat } from '@crypto-naira/service/repeat';
import { drain } from '@crypto-naira/service/shutdown';
import { SECOND } from '@crypto-naira/service/time';
import { runTask } from './admin/tasks.js';
import { createApp } from './app.js';
import { openContext } from './context.js';
import { readWatchedPairs } from './features/incoming/networks.js';
import { readPriceFeed } from './features/prices/feed.js';
import { startWorker } from './jobs/worker.js';

/** Runs the API, the worker or both, as ROLE says. Returns `{ctx, server, stop}`. */
export async function startServer(settings, overrides) {
    const ctx = await openContext(settings, overrides);
    const priceFeed = repeat('reading prices', 5 * SECOND, ctx.log, () => readPriceFeed(ctx));
    const pairs = repeat('reading networks', 5 * SECOND, ctx.log, () => readWatchedPairs(ctx));
    let server;
    let worker;

    async function stop() {
        if (server) await drain(server);
        await Promise.all([worker?.stop(), priceFeed.stop(), pairs.stop()]);
        await ctx.close();
    }

    try {
        await Promise.all([priceFeed.firstRun, pairs.firstRun]);
        if (settings.role !== 'worker') {
            server = await listen(createApp(ctx), settings, 'PORT');
            // Longer than proxies keep an idle connection, so that none is closed under a request.
            server.keepAliveTimeout = 75 * SECOND;
        }
    } catch (error) {
        await stop();
        throw error;
    }
    if (settings.role !== 'api') worker = startWorker(ctx);
    acceptTasks(ctx.database, settings.jwtSecret, (task) => runTask(ctx, task));
    const { mode, role, host } = settings;
    ctx.log.info({ mode, role, host, port: server?.address().port }, 'started');
    return { ctx, server, stop };
}
