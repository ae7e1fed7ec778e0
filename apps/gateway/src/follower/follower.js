import { MINUTE } from '@crypto-naira/service/time';
import { paceOf } from './confirmations.js';
import { findCursor, moveCursor, startCursor } from './cursor.js';
import { recordPayments, restoreDeposits } from './deposits.js';
import { createLagWatch } from './lag.js';
import { commit } from './outbox.js';
import { checkHead, readBlocks } from './reading.js';
import { rewind } from './rewind.js';
import { settleUnmined } from './unmined.js';
import { createUntracedReminder, recordUntraced } from './untraced.js';

// Far behind the head, a commit for each block and an event for each count would only slow us.
const BLOCKS_PER_COMMIT = 50;

/** False if another follower has moved the cursor. */
function storeBlocks(ctx, network, blocks) {
    return commit(ctx, network, async (trx, cursor) => {
        if (cursor.hash !== blocks[0].parentHash) return false;
        await moveCursor(trx, network, blocks);
        await restoreDeposits(trx, network, blocks[0].height);
        for (const block of blocks) await recordPayments(trx, network, block);
        await recordUntraced(trx, network, blocks);
        return true;
    });
}

export function createFollower(ctx, network) {
    const chain = ctx.chains[network];
    const untraced = createUntracedReminder(ctx, network);
    const lag = createLagWatch(ctx, network);
    let warnedAt = 0;

    /** Puts the cursor at the head, or `back` blocks under it, unless there is one. */
    async function begin(back = 0) {
        if (await findCursor(ctx.db, network)) return;
        const head = await chain.head();
        await checkHead(chain, head);
        const height = Math.max(0, head.height - back);
        await startCursor(ctx.db, network, { height, hash: await chain.hashAt(height) });
    }

    /** Returns our last block if the node's chain does not pass through it. */
    async function advance(cursor, head) {
        if (head.height === cursor.height) return cursor;
        const held = [];
        const store = () => storeBlocks(ctx, network, held.splice(0));
        let last = cursor;
        try {
            for await (const block of readBlocks(
                ctx,
                network,
                last.height + 1,
                head.height,
                held,
            )) {
                if (block.parentHash !== last.hash) return last;
                if (block.untraced) untraced.hasten();
                held.push(block);
                last = block;
                const isNearHead = head.height - block.height <= paceOf(network).eager;
                if ((isNearHead || held.length === BLOCKS_PER_COMMIT) && !(await store())) return;
            }
        } finally {
            if (held.length > 0) await store();
        }
    }

    function warnOfLag(cursor, head) {
        if (ctx.now() - warnedAt < MINUTE) return;
        warnedAt = ctx.now();
        ctx.log.warn(
            { network },
            `${network}: waiting for the node, which is at block ${head.height}, to reach ${cursor.height}`,
        );
    }

    /** Reads up to the node's head. */
    async function step() {
        let hasRewound = false;
        while (!ctx.stopping.aborted) {
            await untraced.remind();
            const cursor = await findCursor(ctx.db, network);
            if (!cursor) return begin();
            const head = await chain.head();
            // A shorter chain is a node that is behind, whatever branch it is on.
            if (head.height < cursor.height) return warnOfLag(cursor, head);
            if (head.height - cursor.height <= paceOf(network).eager) lag.level(head);
            if (head.hash === cursor.hash) return settleUnmined(ctx, network, head);
            const stale = await advance(cursor, head);
            if (!stale) continue;
            await rewind(ctx, network, stale, head);
            // A node that keeps changing its story must not keep us spinning.
            if (hasRewound) return;
            hasRewound = true;
        }
    }

    return { begin, step, whyBehind: lag.reason };
}
