import { NodeError } from '../node.js';
import * as replies from './replies.js';

/** The block at `height`, or with none the newest. It has its transactions only with `detail`. */
export async function blockAt(node, height, { detail = false } = {}) {
    const what = height === undefined ? 'its newest block' : `block ${height}`;
    const request = { id_or_num: height?.toString(), detail };
    const reply = await replies.ask(node, 'getblock', request, replies.block, what);
    const block = {
        ...reply.block_header.raw_data,
        hash: reply.blockID,
        transactions: reply.transactions,
    };
    if (block.number !== (height ?? block.number)) {
        throw new NodeError(`The node gave block ${block.number} for ${what}`);
    }
    return block;
}

/** A block whose transactions each have their `info`, which says what they did. */
export async function wholeBlockAt(node, height) {
    const block = await blockAt(node, height, { detail: true });
    if (block.transactions.length === 0) {
        // The root of no transactions is all zeros.
        if (/^0*$/.test(block.txTrieRoot)) return block;
        throw new NodeError(`The node gave block ${height} without its transactions`);
    }
    const what = `the transaction infos of block ${height}`;
    const infos = await replies.ask(
        node,
        'gettransactioninfobyblocknum',
        { num: height },
        replies.infos,
        what,
    );
    // Infos name no block hash. A rival block is made in another time slot.
    const belongs = ({ id, blockNumber, blockTimeStamp }, place) =>
        id === block.transactions[place].txID &&
        blockNumber === height &&
        blockTimeStamp === block.timestamp;
    if (infos.length !== block.transactions.length || !infos.every(belongs)) {
        throw new NodeError(
            `The node's transactions do not match ${what}. If this lasts, check that its storage.transHistory.switch is "on".`,
        );
    }
    const transactions = block.transactions.map((transaction, place) => ({
        ...transaction,
        info: infos[place],
    }));
    return { ...block, transactions };
}
