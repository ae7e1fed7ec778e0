import { hash } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { serve } from '../../../../packages/rails/test/support/servers.js';
import { TRANSFER_TOPIC } from '../../src/chains/transferLogs.js';
import { addressOfKey, keyOf } from '../../src/chains/tron/addresses.js';

// A stand-in for java-tron's HTTP API, with the replies of its documentation. As java-tron does, it
// leaves out what is zero or empty, and sends errors with HTTP 200.

const sha = (text) => hash('sha256', text);
const inHex = (text) => Buffer.from(text).toString('hex');
const word = (hex) => hex.padStart(64, '0');
const onNode = (address) => `41${keyOf(address)}`;

export const tronAddress = (name) => addressOfKey(sha(name).slice(0, 40));
export const STRANGER = tronAddress('a stranger');
export const USDT = tronAddress('USDT');

function transaction(type, value, { info, verdict = 'SUCCESS' } = {}) {
    const parameter = { value, type_url: `type.googleapis.com/protocol.${type}` };
    return {
        ret: [{ contractRet: verdict }],
        raw_data: { contract: [{ parameter, type }] },
        info: { contractResult: [''], receipt: { net_usage: 268 }, ...info },
    };
}

const between = (from, to) => ({ owner_address: onNode(from), to_address: onNode(to) });

export const sendTrx = (to, sun, from = STRANGER) =>
    transaction('TransferContract', { amount: sun, ...between(from, to) });

export const sendTrc10 = (to, amount, tokenId) =>
    transaction('TransferAssetContract', {
        amount,
        asset_name: inHex(tokenId),
        ...between(STRANGER, to),
    });

export const transferLog = (token, to, units) => ({
    address: keyOf(token),
    topics: [TRANSFER_TOPIC, word(keyOf(STRANGER)), word(keyOf(to))],
    data: word(units.toString(16)),
});

export const internal = (note, to, value, more) => ({
    caller_address: onNode(tronAddress('a contract')),
    transferTo_address: onNode(to),
    callValueInfo: [value],
    note: inHex(note),
    ...more,
});

export function callContract({ log, internals, verdict = 'SUCCESS' }) {
    const value = { owner_address: onNode(STRANGER), contract_address: onNode(USDT) };
    const info = {
        receipt: { energy_usage_total: 64_285, result: verdict },
        log,
        internal_transactions: internals,
        ...(verdict !== 'SUCCESS' && { result: 'FAILED' }),
    };
    return transaction('TriggerSmartContract', value, { info, verdict });
}

/** `faults` maps a method to a function of its true reply, which gives the reply to send. */
export async function startTronNode(t) {
    const blocks = [];
    const node = { faults: {}, calls: [] };
    let slot = 0;

    /** Adds a block of these transactions. One that is mined again keeps its id. */
    function mine(...transactions) {
        const number = blocks.length;
        const timestamp = Date.now() + ++slot;
        for (const [place, each] of transactions.entries()) each.txID ??= sha(`${slot} ${place}`);
        const txTrieRoot = transactions.length > 0 ? sha(`root ${slot}`) : word('');
        const parentHash = blocks.at(-1)?.blockID;
        blocks.push({
            blockID: number.toString(16).padStart(16, '0') + sha(`block ${slot}`).slice(16),
            block_header: {
                raw_data: { ...(number && { number }), txTrieRoot, parentHash, timestamp },
            },
            transactions,
        });
    }

    const methods = {
        getblock({ id_or_num: number = blocks.length - 1, detail }) {
            if (!blocks[number]) return {};
            const { transactions, ...header } = blocks[number];
            return detail && transactions.length > 0
                ? { ...header, transactions: transactions.map(({ info, ...rest }) => rest) }
                : header;
        },
        gettransactioninfobyblocknum: ({ num }) =>
            (blocks[num]?.transactions ?? []).map(({ txID, info }) => ({
                id: txID,
                blockNumber: num,
                blockTimeStamp: blocks[num].block_header.raw_data.timestamp,
                ...info,
            })),
        triggerconstantcontract: ({ contract_address }) =>
            contract_address === onNode(USDT)
                ? { result: { result: true }, constant_result: [word('6')] }
                : { result: { result: true, message: inHex('REVERT opcode executed') } },
    };

    mine();
    const url = await serve(t, async (req, res) => {
        const method = req.url.replace('/wallet/', '');
        const reply = methods[method](await json(req));
        node.calls.push(method);
        res.end(JSON.stringify(node.faults[method]?.(reply) ?? reply));
    });
    return Object.assign(node, {
        url,
        mine,
        mineEmpty: (count) => Array.from({ length: count }, () => mine()),
        /** Takes away the newest blocks, as a re-org does. */
        rewind: (count) => blocks.splice(-count),
    });
}
