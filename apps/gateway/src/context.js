import { openAddresses } from './addresses/index.js';
import { readConfig } from './config/index.js';
import { openGatewayDatabase } from './database.js';
import { loadFamily } from './families.js';

async function createChains({ networks }, log) {
    const chains = {};
    for (const [network, config] of Object.entries(networks)) {
        chains[network] = (await loadFamily(network)).createChain(network, config, { log });
    }
    return chains;
}

/**
 * Everything that the gateway's parts need from outside themselves. `beforeData(ctx)` may refuse
 * the start while the database is not yet tied to this mode and these keys.
 */
export async function openContext(settings, { log, now = () => new Date(), beforeData }) {
    const config = await readConfig(settings);
    const chains = await createChains(config, log);
    const stopper = new AbortController();
    let interrupted;
    const ctx = {
        settings,
        config,
        log,
        now,
        chains,
        stopping: stopper.signal,
        /** Cuts short the work in hand, calls to nodes included. The database stays open. */
        interrupt() {
            stopper.abort();
            return (interrupted ??= Promise.all(
                Object.values(chains).map((chain) => chain.close()),
            ));
        },
        async close() {
            await ctx.interrupt();
            await ctx.database?.close();
        },
    };

    try {
        await beforeData?.(ctx);
        const database = await openGatewayDatabase(settings, log);
        Object.assign(ctx, { database, db: database.db, signals: database.signals });
        return Object.assign(ctx, { addresses: await openAddresses(ctx) });
    } catch (error) {
        await ctx.close();
        throw error;
    }
}
