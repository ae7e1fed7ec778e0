import { createEventSender } from '@crypto-naira/rails/events';
import { acceptTasks } from '@crypto-naira/service/db/relay';
import { listen } from '@crypto-naira/service/listen';
import { createLog } from '@crypto-naira/service/log';
import { repeat } from '@crypto-naira/service/repeat';
import { SetupError } from '@crypto-naira/service/setupError';
import { drain } from '@crypto-naira/service/shutdown';
import { SECOND } from '@crypto-naira/service/time';
import { createApp } from './app.js';
import { openContext } from './context.js';
import { EVENTS_DUE, eventOutbox } from './follower/index.js';
import { createMessages } from './messages/index.js';
import { startNetwork } from './network.js';
import { briefly, checkNodes } from './nodes.js';
import { createPrices } from './prices/index.js';
import { beSoleGateway } from './soleGateway.js';
import { runTask } from './tasks.js';

function sendEvents({ settings, db, log, signals }) {
    const sender = createEventSender({
        apiUrl: settings.apiUrl,
        webhookSecret: settings.railsWebhookSecret,
        outbox: eventOutbox(db),
        log,
    });
    const loop = repeat('sending events', SECOND, log, sender.deliver);
    signals.on(EVENTS_DUE, loop.wake);
    return loop;
}

/** No price is taken from a node until it is known to be on the right chain. */
function pricesFrom(ctx, networks) {
    if (Object.keys(ctx.config.feeds).length === 0) return undefined;
    const guarded = Object.entries(ctx.chains).map(([name, chain]) => {
        async function head() {
            if (!networks.get(name).isOpen()) throw new Error(`The ${name} node is not ready`);
            return chain.head();
        }
        return [name, { ...chain, head }];
    });
    return createPrices({ ...ctx, chains: Object.fromEntries(guarded) });
}

/** Runs the gateway. `onReplaced(error)` must end the process: another has taken its database. */
export async function startGateway(settings, { onReplaced }) {
    const log = createLog(settings.logLevel);
    const messages =
        settings.smtpUrl || settings.smsUrl ? createMessages(settings, { log }) : undefined;
    let nodesUp, lock, server;
    async function beforeData(early) {
        if (!messages && Object.keys(early.chains).length === 0) {
            throw new SetupError(
                'There is nothing to serve: give GATEWAY_CONFIG a network, or set SMTP_URL or SMS_URL.',
            );
        }
        nodesUp = await checkNodes(early);
    }
    const ctx = await openContext(settings, { log, beforeData });
    const networks = new Map();
    const loops = [];

    async function stop() {
        const ending = [...networks.values(), ...loops].map((loop) => loop.stop());
        await Promise.all([ctx.interrupt(), server && drain(server), ...ending]);
        await messages?.close();
        await lock?.stop();
        await ctx.close();
    }

    try {
        if (settings.databaseUrl) lock = await beSoleGateway(ctx, onReplaced);
        const highestIndexes = await ctx.addresses.catchUp();
        for (const name of Object.keys(ctx.chains)) networks.set(name, startNetwork(ctx, name));
        loops.push(sendEvents(ctx));
        await briefly(Promise.all(nodesUp.map((name) => networks.get(name).firstTry)));
        const prices = pricesFrom(ctx, networks);
        if (prices) {
            loops.push(repeat('reading prices', 2 * SECOND, log, prices.read));
            await loops.at(-1).firstRun;
        }

        const { mode, host, gatewayPort: port } = settings;
        server = await listen(
            createApp(ctx, { networks, prices, messages }),
            { host, port },
            'GATEWAY_PORT',
        );
        acceptTasks(ctx.database, settings.railsToken, (task) => runTask(ctx, task));
        log.info({ mode, host, port: server.address().port, highestIndexes }, 'started');
    } catch (error) {
        await stop();
        throw error;
    }
    return { ctx, server, stop };
}
