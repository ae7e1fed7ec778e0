import { relayTask } from '@crypto-naira/service/db/relay';
import { createLog } from '@crypto-naira/service/log';
import { SetupError } from '@crypto-naira/service/setupError';
import { formatRate } from '@crypto-naira/shared/format';
import { stringify } from 'csv-stringify/sync';
import { findAddresses } from './addresses/find.js';
import { openContext } from './context.js';
import { loadFamily } from './families.js';
import { paidAddresses, rescan } from './follower/index.js';
import { NETWORKS } from './mainNetworks.js';
import { checkNode } from './nodes.js';
import { createPrices } from './prices/index.js';

async function withPaths(ctx, network, addresses) {
    const { keyOf } = await loadFamily(network);
    const byKey = new Map(addresses.map((address) => [keyOf(address), address]));
    const rows = await findAddresses(ctx.db, network, byKey.keys());
    return rows.map(({ key, path }) => [network, byKey.get(key), path]);
}

const say = (line) => ({ lines: [line] });

const TASKS = {
    async 'set-dollar-rate'(ctx, input) {
        const { usdNgn } = await createPrices(ctx).setDollarRate(input);
        return say(
            `A dollar is ${formatRate(usdNgn)} for 24 hours. Then prices stop, unless you set the rate again or clear it.`,
        );
    },

    async 'clear-dollar-rate'(ctx) {
        await createPrices(ctx).clearDollarRate();
        return say(
            ctx.config.feeds.NGN
                ? 'The dollar rate now comes from the NGN feed.'
                : 'The dollar rate is cleared. There is no NGN feed, so prices stop until you set one.',
        );
    },

    async 'skip-addresses'(ctx, { count }) {
        const lines = Object.entries(await ctx.addresses.skip(count)).map(
            ([network, highest]) =>
                `${network}: skipped ${count}; the next address has index ${highest + 1}.`,
        );
        if (lines.length === 0) throw new SetupError('GATEWAY_CONFIG has no networks.');
        return { lines };
    },

    async addresses(ctx) {
        const paid = await paidAddresses(ctx.db);
        const on = (network) =>
            paid.filter((row) => row.network === network).map((row) => row.address);
        const rows = await Promise.all(
            Object.keys(NETWORKS).map((network) => withPaths(ctx, network, on(network))),
        );
        return say(stringify([['network', 'address', 'path'], ...rows.flat()], { eof: false }));
    },

    async rescan(ctx, { network, height }) {
        if (!ctx.chains[network]) throw new SetupError(`${network} is not in GATEWAY_CONFIG.`);
        await checkNode(ctx, network);
        return rescan(ctx, network, height);
    },
};

export const runTask = (ctx, { name, input }) => TASKS[name](ctx, input);

/** Runs an operator's task, whether or not the gateway is running. Returns `{lines, failed?}`. */
export async function runGatewayTask(settings, task) {
    const relayed = await relayTask(settings, settings.railsToken, task);
    if (relayed) return relayed;
    // Standard output is kept for the task's own lines, which may be a CSV file.
    const ctx = await openContext(settings, { log: createLog(settings.logLevel, process.stderr) });
    try {
        return await runTask(ctx, task);
    } finally {
        await ctx.close();
    }
}
