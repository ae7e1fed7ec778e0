import { findRow } from '@crypto-naira/service/db/findRow';
import { found, invalidField } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';

/** Every asset and network on which we credit it. An asset's default network comes first. */
export function listPairs(db) {
    return db
        .selectFrom('assetNetworks')
        .innerJoin('networks', 'code', 'network')
        .select(['assetCode', 'network', 'name', 'confirmations', 'watched'])
        .select(sql`ceil(confirmations * block_seconds)::integer`.as('waitSeconds'))
        .orderBy('position')
        .execute();
}

/** The `wanted` network if we take the asset there, or with none wanted, its default. */
export async function chooseNetwork(db, assetCode, wanted) {
    const pairs = (await listPairs(db)).filter((pair) => pair.assetCode === assetCode);
    const networks = pairs.map(({ network }) => network);
    const usual = found(networks[0], 'asset');
    if (!wanted || networks.includes(wanted)) return wanted ?? usual;
    throw invalidField('network', `We take ${assetCode} only on ${networks.join(', ')}.`);
}

export async function isTaken(db, { assetCode, network }) {
    return Boolean(await findRow(db, 'assetNetworks', { assetCode, network }));
}

/** Stores which pairs the connector watches, so that no screen waits on it to know. */
export async function readWatchedPairs({ db, rails }) {
    const { pairs } = await rails.networks();
    const listed = pairs.map(({ assetCode, network }) => `${assetCode} ${network}`);
    const isListed = sql`(asset_code || ' ' || network = any (${listed}))`;
    await db
        .updateTable('assetNetworks')
        .set({ watched: isListed })
        .where('watched', '<>', isListed)
        .execute();
}
