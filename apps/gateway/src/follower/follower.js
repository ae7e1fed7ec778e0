import { MINUTE } from '@crypto-naira/service/time';
import { paceOf } from './confirmations.js';
import { findCursor, moveCursor, startCursor } from './cursor.js';
import { recordPayments, restoreDeposits } from './deposits.js';
import { commit } from './outbox.js';
import { checkHead, readBlocks } from './reading.js';
import { rewind } from './rewind.js';
import { settleUnmined } from './unmined.js';
import { createUntracedReminder, recordUntraced } from './untraced.js';

/** False if another follower has moved the cursor. */
function storeBlock(ctx, network, block, head) {
    async function store(trx, cursor) {
        if (cursor.hash !== block.parentHash) return false;
        await moveCursor(trx, network, block);
        await restoreDeposits(trx, network, block);
        await recordPayments(trx, network, block);
        if (block.untraced) await recordUntraced(trx, network, block.height);
        return true;
    }
    // Far behind the head, an event for every count would only hold up those that matter.
    const { eager } = paceOf(network);
    const changesOnly = head.height - block.height > eager && block.height % eager !== 0;
    return commit(ctx, network, store, { changesOnly });
}

export function createFollower(ctx, network) {
    const chain = ctx.chains[network];
    const untraced = createUntracedReminder(ctx, network);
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
        let last = cursor;
        for await (const block of readBlocks(ctx, network, cursor.height + 1, head.height)) {
            if (block.parentHash !== last.hash) return last;
            if (!(await storeBlock(ctx, network, block, head))) return;
            if (block.untraced) untraced.hasten();
            last = block;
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
            if (head.hash === cursor.hash) return settleUnmined(ctx, network, head);
            const stale = await advance(cursor, head);
            if (!stale) continue;
            await rewind(ctx, network, stale, head);
            // A node that keeps changing its story must not keep us spinning.
            if (hasRewound) return;
            hasRewound = true;
        }
    }

    return { begin, step };
}
