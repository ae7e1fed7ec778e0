import { SetupError } from '@crypto-naira/service/setupError';
import { SECOND } from '@crypto-naira/service/time';
import { depositsAmong } from '../evm/transfers.js';
import { createNode } from '../node.js';
import { UNKNOWN, amountOf, createTokens } from '../transferLogs.js';
import { PREFIX, addressOf, addressOfKey, keyOf } from './addresses.js';
import { blockAt, wholeBlockAt } from './blocks.js';
import * as replies from './replies.js';
import { transfersIn } from './transfers.js';

export { keyOf };

const MAIN_GENESIS = '00000000000000001ebf88508a03865c71d452e25f4d51194196a1d22b6653dc';
const TRX_DECIMALS = 6;
const NOBODY = PREFIX + '0'.repeat(40);
const CALLS_BEFORE_DOUBT = 10_000;

/** A node does not say whether it saves internal transactions, so only their long absence shows it. */
function watchForInternals(network, log) {
    let calls = 0;
    return ({ number, transactions }) => {
        const infos = transactions.map(({ info }) => info);
        calls += infos.filter(({ receipt }) => receipt.result).length;
        if (infos.some((info) => info.internal_transactions.length > 0)) calls = 0;
        if (calls < CALLS_BEFORE_DOUBT) return;
        calls = 0;
        log.warn(
            { network },
            `${network}: the node lists no internal transactions up to block ${number}, so TRX that a contract forwards is not credited. Set vm.saveInternalTx = true.`,
        );
    };
}

export function createChain(network, config, { log }) {
    const node = createNode(config.node);
    const ownSenders = config.ownSenders.map(keyOf);
    const checkForInternals = watchForInternals(network, log);

    async function askDecimals(key) {
        const call = {
            owner_address: NOBODY,
            contract_address: PREFIX + key,
            function_selector: 'decimals()',
        };
        const what = `a call to ${addressOfKey(key)}`;
        const reply = await replies.ask(
            node,
            'triggerconstantcontract',
            call,
            replies.constantCall,
            what,
        );
        const { message } = reply.result;
        if (message?.includes('does not support constant')) {
            throw new SetupError(
                `The ${network} node cannot read a token's decimals. Set vm.supportConstant = true.`,
            );
        }
        return message ? '' : (reply.constant_result[0] ?? '');
    }

    const tokens = createTokens({
        tokens: config.tokens,
        keyOf,
        addressOf: addressOfKey,
        askDecimals,
    });

    async function identify() {
        const genesis = await blockAt(node, 0);
        for (const contract of Object.values(config.tokens))
            await tokens.decimalsOf(keyOf(contract));
        return { isMain: genesis.hash === MAIN_GENESIS };
    }

    async function head() {
        const { number, hash, timestamp } = await blockAt(node);
        return { height: number, hash, time: new Date(timestamp) };
    }

    function assetOf({ token, trc10, units }) {
        if (token) return tokens.describe({ token, units });
        if (trc10) return { assetCode: UNKNOWN, amount: amountOf(units, 0), contract: trc10 };
        return { assetCode: 'TRX', amount: amountOf(units, TRX_DECIMALS) };
    }

    async function readBlock(height, ours) {
        const block = await wholeBlockAt(node, height);
        checkForInternals(block);
        const payments = [];
        for (const deposit of await depositsAmong(transfersIn(block), ours, ownSenders)) {
            const { txid, index, to: key } = deposit;
            payments.push({ txid, index, key, ...(await assetOf(deposit)) });
        }
        return { hash: block.hash, parentHash: block.parentHash, payments };
    }

    return {
        pollMs: SECOND / 2,
        identify,
        addressOf,
        head,
        hashAt: async (height) => (await blockAt(node, height)).hash,
        readBlock,
        close: node.close,
    };
}
