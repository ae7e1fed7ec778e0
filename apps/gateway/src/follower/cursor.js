import { findRow } from '@crypto-naira/service/db/findRow';
import { sql } from 'kysely';

const RECENT_BLOCKS = 200;
const CHECKPOINT_EVERY = 1000;

export function findCursor(db, network) {
    return findRow(db, 'cursors', { network });
}

export function lockCursor(trx, network) {
    return trx
        .selectFrom('cursors')
        .selectAll()
        .where('network', '=', network)
        .forUpdate()
        .executeTakeFirstOrThrow();
}

function keepHashes(trx, network, blocks) {
    return trx
        .insertInto('blocks')
        .values(blocks.map(({ height, hash }) => ({ network, height, hash })))
        .execute();
}

/** The first hash and one in every thousand stay, for a deep re-org or a rescan to meet. */
function thinHashes(trx, network, height) {
    return sql`
        delete from blocks
        where network = ${network}
            and height between ${height - 2 * RECENT_BLOCKS} and ${height - RECENT_BLOCKS}
            and height % ${CHECKPOINT_EVERY} <> 0
            and height > (select min(height) from blocks where network = ${network})
    `.execute(trx);
}

/** Does nothing if the network has a cursor. */
export function startCursor(db, network, { height, hash }) {
    return db.transaction().execute(async (trx) => {
        const isNew = await trx
            .insertInto('cursors')
            .values({ network, height, hash })
            .onConflict((conflict) => conflict.doNothing())
            .returning('network')
            .executeTakeFirst();
        if (isNew) await keepHashes(trx, network, [{ height, hash }]);
    });
}

/** Moves the cursor over `blocks`, to the last of them. */
export async function moveCursor(trx, network, blocks, branchHeight) {
    const { height, hash } = blocks.at(-1);
    await trx
        .updateTable('cursors')
        .set({ height, hash, branchHeight })
        .where('network', '=', network)
        .execute();
    await keepHashes(trx, network, blocks);
    for (const block of blocks) {
        if (block.height % RECENT_BLOCKS === 0) await thinHashes(trx, network, block.height);
    }
}

function keptBlocks(db, network) {
    return db
        .selectFrom('blocks')
        .select(['height', 'hash'])
        .where('network', '=', network)
        .limit(1);
}

export function keptBlockBelow(db, network, height) {
    return keptBlocks(db, network)
        .where('height', '<', height)
        .orderBy('height', 'desc')
        .executeTakeFirst();
}

export function keptBlockAt(db, network, height) {
    return keptBlocks(db, network).where('height', '=', height).executeTakeFirst();
}
