import * as Hash from 'ox/Hash';
import * as Hex from 'ox/Hex';
import { NodeError } from '../node.js';
import * as replies from './replies.js';

async function blockAt(node, height, schema, withTransactions) {
    const reply = await node.rpc('eth_getBlockByNumber', [
        Hex.fromNumber(height),
        withTransactions,
    ]);
    const block = replies.read(schema, reply, `block ${height}`);
    if (block.number !== height)
        throw new NodeError(`The node gave block ${block.number} for block ${height}`);
    return block;
}

export async function newestHeader(node) {
    const reply = await node.rpc('eth_getBlockByNumber', ['latest', false]);
    return replies.read(replies.header, reply, 'its newest block');
}

export function headerAt(node, height) {
    return blockAt(node, height, replies.header, false);
}

export async function wholeBlockAt(node, height) {
    const block = await blockAt(node, height, replies.block, true);
    if (block.gasUsed > 0n && block.transactions.length === 0)
        throw new NodeError(`The node gave block ${height} without its transactions`);
    return block;
}

/** The 2,048-bit filter of a set of logs. Each address and each topic sets three bits. */
function bloomOf(logs, bitsByEntry) {
    let bloom = 0n;
    for (const entry of logs.flatMap(({ address, topics }) => [address, ...topics])) {
        if (!bitsByEntry.has(entry)) {
            const digest = Buffer.from(Hash.keccak256(entry, { as: 'Bytes' }));
            const bit = (offset) => 1n << BigInt(digest.readUInt16BE(offset) % 2048);
            bitsByEntry.set(entry, bit(0) | bit(2) | bit(4));
        }
        bloom |= bitsByEntry.get(entry);
    }
    return bloom;
}

/** A bit of a filter that no log accounts for is that of a log which was left out. */
function lacksLogs(block, receipts) {
    const bitsByEntry = new Map();
    const whole = { logsBloom: block.logsBloom, logs: receipts.flatMap(({ logs }) => logs) };
    return [whole, ...receipts].some(
        ({ logsBloom, logs }) => (logsBloom & ~bloomOf(logs, bitsByEntry)) !== 0n,
    );
}

/** One receipt for each of the block's transactions, with all its logs. */
export async function receiptsOf(node, block) {
    const what = `the receipts of block ${block.number}`;
    const reply = await node.rpc('eth_getBlockReceipts', [block.hash]);
    const receipts = replies.read(replies.receipts, reply, what);
    const belongs = ({ transactionHash, blockHash }, place) =>
        blockHash === block.hash && transactionHash === block.transactions[place].hash;
    if (receipts.length !== block.transactions.length || !receipts.every(belongs))
        throw new NodeError(`The node's transactions do not match ${what}`);
    if (lacksLogs(block, receipts)) throw new NodeError(`The node left logs out of ${what}`);
    return receipts;
}
