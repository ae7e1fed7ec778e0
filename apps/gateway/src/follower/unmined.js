import { paceOf } from './confirmations.js';
import { markUnmined, outputOf, recordPayments, unminedDeposits } from './deposits.js';
import { commit } from './outbox.js';
import { readMempool } from './reading.js';
import { untracedBlocks } from './untraced.js';

const NO_MEMPOOL = { payments: [], txids: new Set() };

/** Those of the deposits that we cannot find which could not be anywhere that we have not seen. */
async function certainlyGone({ db, now }, network, head, missing) {
    if (missing.length === 0 || now() - head.time > paceOf(network).staleAfterMs) return [];
    const { count, last } = await untracedBlocks(db, network);
    return missing.filter(({ traced, height }) => !(traced && count > 0 && last >= height));
}

/**
 * With the cursor at `head`, takes in the mempool and decides on each deposit that is in no block.
 * This is the only place that drops one. The API freezes a user whose credited deposit is dropped,
 * so any doubt waits.
 */
export async function settleUnmined(ctx, network, head) {
    const chain = ctx.chains[network];
    const unmined = await unminedDeposits(ctx.db, network);
    const mempool = chain.readMempool ? await readMempool(ctx, network) : NO_MEMPOOL;

    const known = new Set(unmined.map(outputOf));
    const payments = mempool.payments.filter((payment) => !known.has(outputOf(payment)));
    const returned = unmined.filter(
        ({ txid, state }) => state === 'orphaned' && mempool.txids.has(txid),
    );
    const missing = unmined.filter(({ txid }) => !mempool.txids.has(txid));
    const gone = await certainlyGone(ctx, network, head, missing);
    if (payments.length + returned.length + gone.length === 0) return;
    // A transaction also leaves the mempool by being mined.
    if (gone.length > 0 && (await chain.head()).hash !== head.hash) return;

    await commit(ctx, network, async (trx, cursor) => {
        if (cursor.hash !== head.hash) return false;
        await recordPayments(trx, network, { payments });
        await markUnmined(trx, returned, 'mempool');
        if (cursor.height >= cursor.branchHeight) await markUnmined(trx, gone, 'dropped');
        return true;
    });
}
