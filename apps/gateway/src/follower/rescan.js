import { Refusal } from '@crypto-naira/shared/refusal';
import { findCursor, keptBlockAt } from './cursor.js';
import { recordPayments } from './deposits.js';
import { commit } from './outbox.js';
import { readBlocks } from './reading.js';
import { forgetUntraced, untracedAdvice, untracedBlocks } from './untraced.js';

/** Stores blocks that link up to `last`. False if that is not a block of the follower's chain. */
function storeStretch(ctx, network, paying, traced, last) {
    return commit(ctx, network, async (trx) => {
        if ((await keptBlockAt(trx, network, last.height))?.hash !== last.hash) return false;
        for (const block of paying) await recordPayments(trx, network, block);
        await forgetUntraced(trx, network, traced);
        return true;
    });
}

/** What a block pays is held until the blocks after it lead to a hash that the follower kept. */
async function readAgain(ctx, network, from, to, onStored) {
    const paying = [];
    const traced = [];
    let previous;
    const changed = (height) =>
        new Error(`The node's block ${height} is not on the chain that we follow.`);

    for await (const block of readBlocks(ctx, network, from, to, paying)) {
        if (previous && block.parentHash !== previous.hash) throw changed(block.height);
        previous = block;
        if (block.payments.length > 0) paying.push(block);
        if (!block.untraced) traced.push(block.height);
        if (!(await keptBlockAt(ctx.db, network, block.height))) continue;
        if (!(await storeStretch(ctx, network, paying, traced.splice(0), block)))
            throw changed(block.height);
        onStored(block.height, paying.splice(0).flatMap(({ payments }) => payments).length);
    }
}

/**
 * Reads the chain again from `height` to the cursor, and adds what was missed. It moves no cursor and
 * drops nothing, so it is safe beside a running follower. Returns `{lines, failed}` for the operator.
 */
export async function rescan(ctx, network, height) {
    const cursor = await findCursor(ctx.db, network);
    if (!cursor)
        throw new Refusal(
            'INVALID_INPUT',
            `The gateway has not followed ${network} yet. Start it first.`,
        );
    if (!Number.isInteger(height) || height < 0 || height > cursor.height) {
        throw new Refusal(
            'INVALID_INPUT',
            `Give a height from 0 to ${cursor.height}, the last ${network} block read.`,
        );
    }

    // A genesis block pays nobody, and nodes cannot trace it.
    let next = Math.max(height, 1);
    let deposits = 0;
    try {
        // The follower thins its hashes meanwhile, so the last stretch may need a newer one to meet.
        while (next <= cursor.height) {
            if (ctx.stopping.aborted) throw new Error('The gateway is stopping.');
            const { height: to } = await findCursor(ctx.db, network);
            if (to < next) break;
            await readAgain(ctx, network, next, to, (stored, count) => {
                next = stored + 1;
                deposits += count;
            });
        }
    } catch (error) {
        const resume = `To go on, run: crypto-naira gateway rescan ${network} ${next}`;
        return { lines: [`The rescan stopped. ${error.message}`, resume], failed: true };
    }
    const gap = await untracedBlocks(ctx.db, network);
    const summary = `Read ${network} again from block ${height} to ${next - 1}. Deposits in those blocks: ${deposits}.`;
    return {
        lines: gap.count > 0 ? [summary, untracedAdvice(network, gap)] : [summary],
        failed: false,
    };
}
