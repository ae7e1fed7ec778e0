import { SECOND } from '@crypto-naira/service/time';
import * as Hex from 'ox/Hex';
import { createNode } from '../node.js';
import { amountOf, createTokens } from '../transferLogs.js';
import { addressOf, addressOfKey, keyOf } from './addresses.js';
import { headerAt, newestHeader, receiptsOf, wholeBlockAt } from './blocks.js';
import { identifyNode } from './identify.js';
import * as replies from './replies.js';
import { createTracer } from './traces.js';
import { depositsAmong, transfersIn } from './transfers.js';

export { keyOf };

const NETWORKS = {
    ethereum: { coin: 'ETH', pollMs: SECOND },
    bsc: { coin: 'BNB', pollMs: SECOND / 2 },
};
const COIN_DECIMALS = 18;
// The gas is capped, as the contract may be a stranger's.
const DECIMALS_CALL = { data: '0x313ce567', gas: Hex.fromNumber(200_000) };

export function createChain(network, config, { log }) {
    const { coin, pollMs } = NETWORKS[network];
    const node = createNode(config.node);
    const trace = createTracer(node, log);
    const ownSenders = config.ownSenders.map(keyOf);

    async function call(request) {
        const reply = await node.rpc('eth_call', [request, 'latest']);
        return replies.read(replies.returned, reply, `a call to ${request.to}`);
    }

    const tokens = createTokens({
        tokens: config.tokens,
        keyOf,
        addressOf: addressOfKey,
        askDecimals: (key) =>
            call({ to: `0x${key}`, ...DECIMALS_CALL }).catch((error) => {
                if (error.code === undefined) throw error;
                return '';
            }),
    });

    async function identify() {
        const identity = await identifyNode(node, network);
        // No reason to refuse: a node that is still syncing has no contracts yet.
        for (const [assetCode, contract] of Object.entries(config.tokens)) {
            if ((await tokens.decimalsOf(keyOf(contract))) !== undefined) continue;
            log.warn(
                { network },
                `${network}: the node has no token at ${contract}. Check networks.${network}.tokens.${assetCode}.`,
            );
        }
        return identity;
    }

    async function head() {
        const { number, hash, timestamp } = await newestHeader(node);
        return { height: number, hash, time: new Date(timestamp * SECOND) };
    }

    async function paymentOf({ txid, index, to, token, units, traced }) {
        const asset = token
            ? await tokens.describe({ token, units })
            : { assetCode: coin, amount: amountOf(units, COIN_DECIMALS) };
        return { txid, index, key: to, ...asset, ...(traced && { traced }) };
    }

    async function readBlock(height, ours) {
        const block = await wholeBlockAt(node, height);
        const { hash, parentHash } = block;
        const payments = [];
        if (block.transactions.length === 0) return { hash, parentHash, payments };

        const receipts = await receiptsOf(node, block);
        const traces = await trace(block);
        const transfers = transfersIn(block, receipts, traces);
        for (const deposit of await depositsAmong(transfers, ours, ownSenders))
            payments.push(await paymentOf(deposit));
        return { hash, parentHash, payments, ...(!traces && { untraced: true }) };
    }

    return {
        pollMs,
        identify,
        addressOf,
        head,
        hashAt: async (height) => (await headerAt(node, height)).hash,
        readBlock,
        call: (to, data) => call({ to, data }),
        close: node.close,
    };
}
