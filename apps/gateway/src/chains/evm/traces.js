import { MINUTE } from '@crypto-naira/service/time';
import { LRUCache } from 'lru-cache';
import { NodeError } from '../node.js';
import { newestHeader } from './blocks.js';
import * as replies from './replies.js';

// geth's own limit, 5 seconds a transaction, is too short for a heavy one on a busy node.
export const TRACER = { tracer: 'callTracer', timeout: '50s' };

// CALLCODE and DELEGATECALL carry a value too, but it never moves.
const PAYING_CALLS = ['CALL', 'SELFDESTRUCT'];

// How nodes say that they no longer hold the state which a trace needs. They share no error code.
const STATE_GONE = [
    /historical state.* (not |un)available|missing trie node/i, // geth and BSC
    /pruned|pruning/i, // erigon and reth
    /trace 0x\w+: Resource not found/, // anvil
];

const RECENT_BLOCKS = 128;
const PATIENCE = { tries: 5, ms: 5 * MINUTE };

export function isStateGone(error) {
    return STATE_GONE.some((words) => words.test(error.message));
}

/** The tracer marks only the call that failed, but all that happened under it is undone too. */
function addTransfersUnder(parent, transfers, what) {
    for (const frame of parent.calls ?? []) {
        if (frame?.error) continue;
        // A busy block has thousands of calls, and checking each would take most of its time.
        if (frame?.value !== '0x0' && frame?.type !== 'STATICCALL') {
            const { type, from, to, value } = replies.read(replies.call, frame, what);
            if (PAYING_CALLS.includes(type) && value > 0n)
                transfers.push({ from, to, units: value });
        }
        addTransfersUnder(frame, transfers, what);
    }
    return transfers;
}

async function readTrace(node, block) {
    const what = `the trace of block ${block.number}`;
    const reply = await node.rpc('debug_traceBlockByHash', [block.hash, TRACER]);
    const traces = replies.read(replies.traces, reply, what);
    const belongs = ({ txHash }, place) => txHash === block.transactions[place].hash;
    if (traces.length !== block.transactions.length || !traces.every(belongs))
        throw new NodeError(`The node's transactions do not match ${what}`);
    return traces.map(({ txHash, result, error }) => {
        if (error)
            throw new NodeError(`The node could not trace ${txHash}: ${error.message ?? error}`);
        const top = replies.read(replies.call, result, what);
        return { failed: Boolean(result.error), transfers: addTransfersUnder(top, [], what) };
    });
}

/**
 * Gives a function that traces a block. For each transaction it returns `{failed, transfers}`, the
 * transfers being those of its inner calls that moved the coin. It returns null if the node can no
 * longer trace the block, and throws while another try may do better.
 */
export function createTracer(node, log) {
    const failures = new LRUCache({ max: 1000 });

    // Anyone can send a transaction whose trace is too large to fetch, and a node may have other
    // words for a state that is gone. Neither may hold up every later deposit for ever.
    async function isHopeless({ hash, number }) {
        const { since = Date.now(), tries = 1 } = failures.get(hash) ?? {};
        failures.set(hash, { since, tries: tries + 1 });
        if (tries < PATIENCE.tries || Date.now() - since < PATIENCE.ms) return false;
        return (await newestHeader(node)).number - number > RECENT_BLOCKS;
    }

    return (block) =>
        readTrace(node, block).catch(async (error) => {
            if (isStateGone(error)) return null;
            if (!(await isHopeless(block))) throw error;
            log.warn({ err: error }, `gave up tracing block ${block.number}`);
            return null;
        });
}
