import { sql } from 'kysely';
import { NETWORKS } from '../mainNetworks.js';

/**
 * Those of `keys`, which are addresses' hashes in hex, that are ours on `network`, in the order of
 * their indexes: `[{key, publicKey, path}]`. It also knows a network that has left the config.
 */
export async function findAddresses(db, network, keys) {
    const hashes = [...new Set(keys)];
    if (hashes.length === 0) return [];
    const column = sql.ref(NETWORKS[network].family === 'bitcoin' ? 'hash160' : 'keccak');
    // The limit makes it one look in the index for each key, whatever the planner thinks of the table.
    const { rows } = await sql`
        select key, public_key, path || '/0/' || index as path
        from unnest(${hashes}::text[]) as key
        cross join lateral (
            select * from addresses where ${column} = decode(key, 'hex') limit 1
        ) as found
        join networks on networks.account_id = found.account_id and name = ${network}
        join accounts on accounts.id = found.account_id
        order by index
    `.execute(db);
    return rows;
}
