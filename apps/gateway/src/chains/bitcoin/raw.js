import { hash } from 'node:crypto';
import { hex } from '@scure/base';
import {
    BTCArray,
    CompactSizeLen,
    RawInput,
    RawOldTx,
    RawOutput,
    VarBytes,
} from '@scure/btc-signer/script.js';
import * as P from 'micro-packed';
import { NodeError } from '../node.js';
import { keyPaidBy, keySpentBy } from './addresses.js';

// A transaction is read as `{txid, outputs: [{index, key, satoshis}], inputs: [{spends, key}]}`.
// It lists only the outputs that could be ours, and `spends` is 'txid:index'.

// A valid witness can have four million items. The library's RawTx keeps them all, in 400 MB.
const LastWitnessItem = P.wrap({
    encodeStream() {
        throw new TypeError('A witness cannot be written from its last item.');
    },
    decodeStream(reader) {
        let item;
        for (let left = CompactSizeLen.decodeStream(reader); left > 0; left--) {
            item = VarBytes.decodeStream(reader);
        }
        return item;
    },
});

const Transaction = P.struct({
    version: P.I32LE,
    hasWitnesses: P.flag(Uint8Array.of(0, 1)),
    inputs: BTCArray(RawInput),
    outputs: BTCArray(RawOutput),
    witnesses: P.flagged('hasWitnesses', P.array('inputs/length', LastWitnessItem)),
    lockTime: P.U32LE,
});

const Block = P.struct({ header: P.bytes(80), transactions: BTCArray(Transaction) });

const hashTwice = (bytes) => hash('sha256', hash('sha256', bytes, 'buffer'), 'buffer');

/** Bitcoin shows its hashes backwards. */
const idOf = (digest) => Buffer.from(digest).reverse().toString('hex');

function digestOf({ version, inputs, outputs, lockTime }) {
    return hashTwice(RawOldTx.encode({ version, inputs, outputs, lockTime }));
}

function merkleRoot(digests) {
    if (digests.length <= 1) return digests[0];
    const parents = [];
    for (let place = 0; place < digests.length; place += 2) {
        const [left, right = left] = digests.slice(place, place + 2);
        parents.push(hashTwice(Buffer.concat([left, right])));
    }
    return merkleRoot(parents);
}

function summarise({ inputs, outputs, witnesses }, txid) {
    return {
        txid,
        outputs: outputs
            .map((output, index) => ({ index, key: keyPaidBy(output), satoshis: output.amount }))
            .filter(({ key, satoshis }) => key && satoshis > 0n),
        inputs: inputs.map((input, place) => ({
            spends: `${hex.encode(input.txid)}:${input.index}`,
            key: keySpentBy(input, witnesses?.[place]),
        })),
    };
}

function notWhole(what) {
    return new NodeError(`The node's reply is not the whole of ${what}`);
}

function decode(coder, text, what) {
    try {
        return coder.decode(Buffer.from(text, 'hex'));
    } catch {
        throw notWhole(what);
    }
}

/** Reads a raw transaction, and throws unless it is the one named `txid`. */
export function parseTransaction(text, txid) {
    const what = `transaction ${txid}`;
    const transaction = decode(Transaction, text, what);
    if (idOf(digestOf(transaction)) !== txid) throw notWhole(what);
    return summarise(transaction, txid);
}

/** Reads a raw block, and throws unless it is the one named `blockHash`, with nothing missing. */
export function parseBlock(text, blockHash) {
    const what = `block ${blockHash}`;
    const { header, transactions } = decode(Block, text, what);
    const digests = transactions.map(digestOf);
    const txids = digests.map(idOf);
    const isWhole =
        idOf(hashTwice(header)) === blockHash &&
        merkleRoot(digests)?.equals(header.subarray(36, 68)) &&
        // Repeating the last transactions leaves the root as it was.
        new Set(txids).size === txids.length;
    if (!isWhole) throw notWhole(what);
    return {
        parentHash: idOf(header.subarray(4, 36)),
        transactions: transactions.map((transaction, place) =>
            summarise(transaction, txids[place]),
        ),
    };
}
