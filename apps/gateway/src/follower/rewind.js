import { keptBlockBelow, moveCursor } from './cursor.js';
import { orphanDepositsAbove } from './deposits.js';
import { commit } from './outbox.js';
import { checkHead, nodeHolds } from './reading.js';

// How far to go under our first block when a re-org replaces that too.
const MARGIN_BLOCKS = 64;

/** The highest block that we know to be on the node's chain. */
async function findFork({ db, chains }, network, cursor) {
    const chain = chains[network];
    let block = cursor;
    while (!(await nodeHolds(chain, block))) {
        const below = await keptBlockBelow(db, network, block.height);
        if (!below) {
            const height = Math.max(0, block.height - MARGIN_BLOCKS);
            return { height, hash: await chain.hashAt(height) };
        }
        block = below;
    }
    return block;
}

/** Takes the cursor back to where the branch of `head` leaves ours. It drops nothing. */
export async function rewind(ctx, network, cursor, head) {
    await checkHead(ctx.chains[network], head);
    const fork = await findFork(ctx, network, cursor);
    if (fork.hash === cursor.hash) {
        throw new Error(`The node's blocks do not link up after ${cursor.height}.`);
    }
    const isDone = await commit(ctx, network, async (trx, { hash, branchHeight }) => {
        if (hash !== cursor.hash) return false;
        const forgetFrom = (table, height) =>
            trx
                .deleteFrom(table)
                .where('network', '=', network)
                .where('height', '>=', height)
                .execute();
        await forgetFrom('blocks', fork.height);
        await forgetFrom('untracedBlocks', fork.height + 1);
        await orphanDepositsAbove(trx, network, fork.height);
        await moveCursor(trx, network, [fork], Math.max(branchHeight, head.height));
        return true;
    });
    if (isDone) {
        ctx.log.info(
            { network },
            `${network}: a re-org took us back from block ${cursor.height} to ${fork.height}`,
        );
    }
}
