import { SECOND } from '@crypto-naira/service/time';
import { NodeError } from '../node.js';
import { paymentsIn } from './payments.js';
import { parseTransaction } from './raw.js';

// Blocks wait while a batch is fetched, so a full mempool is taken in over many reads.
const BATCH_SIZE = 2000;
const BATCH_MS = SECOND;
// As many as an older node has threads for its RPC.
const CALLS_AT_ONCE = 4;
const NO_SUCH_TRANSACTION = -5;

function* batchFrom(unread) {
    const deadline = performance.now() + BATCH_MS;
    // Newest first, so that a payment made just now does not wait for the backlog.
    for (const txid of [...unread].slice(-BATCH_SIZE).reverse()) {
        yield txid;
        if (performance.now() > deadline) return;
    }
}

/** Follows the node's mempool, fetching each transaction once. */
export function createMempool(rpc, ownSenders) {
    const listed = new Set();
    const unread = new Set();
    let payments = [];

    /** What is missing from this list gets dropped, so a list that may be short is refused. */
    async function list() {
        const { initialblockdownload, headers, blocks } = await rpc('getblockchaininfo');
        if (initialblockdownload || headers > blocks) {
            throw new NodeError('The node is still downloading blocks');
        }
        const { loaded } = await rpc('getmempoolinfo');
        if (!loaded) throw new NodeError('The node is still loading its mempool');
        const txids = await rpc('getrawmempool');
        if (!Array.isArray(txids)) throw new NodeError('The node did not list its mempool');
        return new Set(txids);
    }

    function noteChanges(txids) {
        for (const txid of listed) {
            if (txids.has(txid)) continue;
            listed.delete(txid);
            unread.delete(txid);
        }
        for (const txid of txids) {
            if (listed.has(txid)) continue;
            listed.add(txid);
            unread.add(txid);
        }
    }

    async function fetchBatch() {
        const batch = batchFrom(unread);
        const fetched = [];
        const gone = [];
        async function work() {
            for (const txid of batch) {
                try {
                    fetched.push(parseTransaction(await rpc('getrawtransaction', [txid]), txid));
                } catch (error) {
                    // It was mined, replaced or evicted since the list was made.
                    if (error.code !== NO_SUCH_TRANSACTION) throw error;
                    gone.push(txid);
                }
            }
        }
        await Promise.all(Array.from({ length: CALLS_AT_ONCE }, work));
        return { fetched, gone };
    }

    return async function readMempool(ours) {
        const txids = await list();
        noteChanges(txids);
        payments = payments.filter(({ txid }) => txids.has(txid));

        const { fetched, gone } = await fetchBatch();
        if (fetched.length > 0) {
            payments = payments.concat(await paymentsIn(fetched, ours, ownSenders));
        }
        for (const { txid } of fetched) unread.delete(txid);
        for (const txid of gone) {
            for (const set of [txids, listed, unread]) set.delete(txid);
        }
        return { payments, txids };
    };
}
