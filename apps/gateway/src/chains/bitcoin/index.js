import { SetupError } from '@crypto-naira/service/setupError';
import { SECOND } from '@crypto-naira/service/time';
import { NodeError, createNode } from '../node.js';
import { addressOf, keyOf } from './addresses.js';
import { createMempool } from './mempool.js';
import { paymentsIn } from './payments.js';
import { parseBlock } from './raw.js';

export { keyOf };

const COINBASE_MATURITY = 100;

// Other coins' nodes also call their chain "main". These are Bitcoin's first block, and its first
// that Bitcoin Cash does not share.
const MAIN_BLOCKS = [
    [0, '000000000019d6689c085ae165831e934ff763ae46a2a6c172b3f1b60a8ce26f'],
    [478_559, '00000000000000000019f112ec0a9982926f1258cdcc558dd7c3b7e5dc7fa148'],
];

export function createChain(network, config) {
    const node = createNode(config.node);
    const ownSenders = new Set(config.ownSenders.flatMap((address) => keyOf(address) ?? []));
    let chainName;

    /** None of the calls made here is ever rightly answered with nothing. */
    async function rpc(method, params) {
        const result = await node.rpc(method, params);
        if (!result) throw new NodeError(`The node's reply to ${method} is empty`);
        return result;
    }

    const hashAt = (height) => rpc('getblockhash', [height]);

    async function identify() {
        const { chain, blocks } = await rpc('getblockchaininfo');
        if (!chain) throw new NodeError('The node did not name its chain');
        const isMain = chain === 'main';
        for (const [height, hash] of isMain ? MAIN_BLOCKS : []) {
            if (height > blocks || (await hashAt(height)) === hash) continue;
            throw new SetupError(`The ${network} node is on the main network of another coin.`);
        }
        chainName = chain;
        return { isMain };
    }

    async function head() {
        const { chain, initialblockdownload, bestblockhash } = await rpc('getblockchaininfo');
        // Starting from such a head would mean reading years of blocks. A regtest node says the
        // same of itself whenever nobody has mined lately.
        if (initialblockdownload && chain !== 'regtest') {
            throw new NodeError('The node is still downloading blocks');
        }
        const { height, time } = await rpc('getblockheader', [bestblockhash]);
        if (![height, time].every(Number.isInteger)) {
            throw new NodeError('The node did not describe its newest block');
        }
        return { height, hash: bestblockhash, time: new Date(time * SECOND) };
    }

    async function readBlock(height, ours) {
        const hash = await hashAt(height);
        const { parentHash, transactions } = parseBlock(await rpc('getblock', [hash, 0]), hash);
        const [coinbase] = transactions;
        const payments = (await paymentsIn(transactions, ours, ownSenders)).map((payment) =>
            payment.txid === coinbase.txid ? { ...payment, maturity: COINBASE_MATURITY } : payment,
        );
        return { hash, parentHash, payments };
    }

    return {
        identify,
        addressOf(publicKey) {
            if (!chainName) throw new NodeError('The node has not yet named its chain');
            return addressOf(publicKey, chainName);
        },
        head,
        hashAt,
        readBlock,
        readMempool: createMempool(rpc, ownSenders),
        pollMs: 2 * SECOND,
        close: node.close,
    };
}
