import { mkdir } from 'node:fs/promises';
import { claimInstallation } from '@crypto-naira/service/db/installation';
import { openDatabase } from '@crypto-naira/service/db/open';
import { openAddresses } from './addresses/index.js';
import { readConfig } from './config/index.js';
import { loadFamily } from './families.js';

const MIGRATIONS = new URL('migrations/', import.meta.url);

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
        await mkdir(settings.dataDir, { recursive: true });
        const check = (db) => claimInstallation(db, { mode: settings.mode });
        const database = await openDatabase(
            settings,
            { migrations: MIGRATIONS, schema: 'gateway', check },
            log,
        );
        Object.assign(ctx, { database, db: database.db, signals: database.signals });
        return Object.assign(ctx, { addresses: await openAddresses(ctx) });
    } catch (error) {
        await ctx.close();
        throw error;
    }
}
