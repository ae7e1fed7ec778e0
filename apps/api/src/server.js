import { once } from 'node:events';
import { acceptCommands } from './admin/relay.js';
import { createApp } from './app.js';
import { openContext } from './context.js';
import { readPriceFeed } from './features/prices/feed.js';
import { repeat } from './jobs/repeat.js';
import { startWorker } from './jobs/worker.js';
import { listen } from './listen.js';
import { SECOND } from './time.js';

/** Lets requests in progress finish, and closes each connection as it falls idle. */
async function drain(server) {
    server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
    const closing = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), 15 * SECOND);
    await once(server.close(), 'close');
    clearInterval(closing);
    clearTimeout(deadline);
}

/** Runs the API, the worker or both, as ROLE says. Returns `{ctx, server, stop}`. */
export async function startServer(settings, overrides) {
    const ctx = await openContext(settings, overrides);
    const priceFeed = repeat('reading prices', 5 * SECOND, ctx.log, () => readPriceFeed(ctx));
    let server;
    let worker;

    async function stop() {
        if (server) await drain(server);
        await Promise.all([worker?.stop(), priceFeed.stop()]);
        await ctx.close();
    }

    try {
        await priceFeed.firstRun;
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
    if (ctx.database.lock) acceptCommands(ctx);
    const { mode, role, host } = settings;
    ctx.log.info({ mode, role, host, port: server?.address().port }, 'started');
    return { ctx, server, stop };
}
