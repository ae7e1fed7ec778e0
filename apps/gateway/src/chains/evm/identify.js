import { SetupError } from '@crypto-naira/service/setupError';
import { newestHeader } from './blocks.js';
import * as replies from './replies.js';
import { TRACER, isStateGone } from './traces.js';

const MAIN_NETWORKS = { 1: 'ethereum', 56: 'bsc' };

// "Method not found" and "method not supported". Proxies, and geth of a tracer, use only words.
const NO_SUCH_METHOD = [-32601, -32004];
const NO_SUCH_WORDS = /\b(method|tracer)\b.*\b(not|disabled)\b|unsupported (method|tracer)/i;

async function checkMethod(node, method, params, advice) {
    await node.rpc(method, params).catch((error) => {
        if (NO_SUCH_METHOD.includes(error.code) || NO_SUCH_WORDS.test(error.message))
            throw new SetupError(advice);
        // These refuse the block, and so show that the method is there.
        if (!isStateGone(error) && !/genesis/i.test(error.message)) throw error;
    });
}

/** Throws a SetupError for a node that can never serve `network`. */
export async function identifyNode(node, network) {
    const chainId = replies.read(replies.number, await node.rpc('eth_chainId'), 'its chain id');
    const main = MAIN_NETWORKS[chainId];
    if (main && main !== network)
        throw new SetupError(
            `The ${network} node is on ${main}'s main network (chain id ${chainId}). Check networks.${network}.node.`,
        );
    const { hash } = await newestHeader(node);
    await checkMethod(
        node,
        'debug_traceBlockByHash',
        [hash, TRACER],
        `The ${network} node cannot trace calls, so coins that a contract forwards would be missed. Turn on its debug API, as with --http.api eth,debug.`,
    );
    await checkMethod(
        node,
        'eth_getBlockReceipts',
        [hash],
        `The ${network} node has no eth_getBlockReceipts. Upgrade it.`,
    );
    return { isMain: Boolean(main) };
}
