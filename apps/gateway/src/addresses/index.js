import { findRow } from '@crypto-naira/service/db/findRow';
import { SetupError } from '@crypto-naira/service/setupError';
import { openAccount } from './account.js';
import { findAddresses } from './find.js';

async function findOrAdd(trx, table, where, more) {
    await trx
        .insertInto(table)
        .values({ ...where, ...more })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return findRow(trx, table, where);
}

/** Users keep their addresses for good, so a network stays with the key that it began with. */
async function bindNetworks(trx, { config, now }) {
    const bound = {};
    for (const [name, { key, givenPath, usualPath }] of Object.entries(config.networks)) {
        const { id } = await findOrAdd(
            trx,
            'accounts',
            { fingerprint: key.fingerprint },
            { path: usualPath },
        );
        if (givenPath)
            await trx
                .updateTable('accounts')
                .set({ path: givenPath })
                .where('id', '=', id)
                .execute();
        bound[name] = await findOrAdd(trx, 'networks', { name }, { accountId: id, addedAt: now() });
        if (bound[name].accountId !== id) {
            throw new SetupError(
                `GATEWAY_CONFIG: networks.${name}.xpub is not the key that this database was made with. Put that key back.`,
            );
        }
    }
    return bound;
}

/** The addresses of every configured network. */
export async function openAddresses(ctx) {
    const bound = await ctx.db.transaction().execute((trx) => bindNetworks(trx, ctx));
    const accounts = new Map(
        Object.values(bound).map(({ name, accountId }) => [
            accountId,
            openAccount(ctx, accountId, ctx.config.networks[name].key),
        ]),
    );
    const accountOf = (network) => accounts.get(bound[network].accountId);

    /** Gives each network's highest used index. */
    async function catchUp() {
        const highest = {};
        for (const network of Object.keys(bound))
            highest[network] = await accountOf(network).catchUp();
        return highest;
    }

    return {
        catchUp,
        addressOf: async (network, ownerId) =>
            ctx.chains[network].addressOf(await accountOf(network).publicKeyOf(ownerId)),
        /** Those of `keys` that are ours, skipped ones included, each with its address. */
        async watched(network, keys) {
            const rows = await findAddresses(ctx.db, network, keys);
            return new Map(
                rows.map((row) => [row.key, ctx.chains[network].addressOf(row.publicKey)]),
            );
        },
        /** From when coins may have come on this network, or null if its key has no address yet. */
        payableSince: async (network) =>
            (await accountOf(network).isInUse()) ? bound[network].addedAt : null,
        async skip(count) {
            for (const account of accounts.values()) await account.skip(count);
            return catchUp();
        },
    };
}
