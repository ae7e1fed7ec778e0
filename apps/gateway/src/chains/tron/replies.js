import { z } from 'zod';
import { read } from '../evm/replies.js';
import { NodeError } from '../node.js';
import { keyOfHex } from './addresses.js';

// What java-tron may say, as far as we read it. It leaves out every field that is zero, false or
// empty, and writes text in hex. Addresses come out as keys.

const bytes = z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]*$/);
const hash = bytes.length(64);
const text = bytes.transform((hex) => Buffer.from(hex, 'hex').toString());
const key = bytes.transform(keyOfHex).pipe(z.string());
const number = z.number().int().default(0);
// Exact up to 9 billion TRX, far above what the API credits without a person's check.
const units = number.transform(BigInt);

const blockHeader = z.object({
    raw_data: z.object({
        number,
        timestamp: number,
        parentHash: bytes.default(''),
        txTrieRoot: bytes.default(''),
    }),
});

const action = z.object({
    type: z.string(),
    parameter: z.object({
        value: z.object({ owner_address: z.string().optional() }).passthrough().nullish(),
    }),
});

export const block = z.object({
    blockID: hash,
    block_header: blockHeader,
    transactions: z
        .array(
            z.object({
                txID: hash,
                ret: z.array(z.object({ contractRet: z.string().optional() })).default([]),
                raw_data: z.object({ contract: z.tuple([action]) }),
            }),
        )
        .default([]),
});

export const coinTransfer = z.object({
    owner_address: key,
    to_address: key,
    amount: z.number().pipe(units),
});
export const trc10Transfer = coinTransfer.extend({ asset_name: text });

const log = z.object({
    // The one address that has no 0x41, and it may lack its leading zeros.
    address: bytes.default('').transform((address) => address.padStart(40, '0')),
    topics: z.array(bytes).optional(),
    data: z.string().optional(),
});

const internalTransaction = z.object({
    caller_address: bytes.default('').transform(keyOfHex),
    transferTo_address: bytes.default('').transform(keyOfHex),
    callValueInfo: z
        .array(z.object({ callValue: units, tokenId: z.string().optional() }))
        .default([]),
    note: text,
    rejected: z.boolean().optional(),
});

export const infos = z.array(
    z.object({
        id: hash,
        blockNumber: number,
        blockTimeStamp: number,
        result: z.string().optional(),
        receipt: z.object({ result: z.string().optional() }),
        log: z.array(log).default([]),
        internal_transactions: z.array(internalTransaction).default([]),
    }),
);

export const constantCall = z.object({
    // A call that reverts has `result: true` too. Only its message tells.
    result: z.object({ message: text.optional() }),
    constant_result: z.array(bytes).default([]),
});

/** The node's reply at `/wallet/<method>`. Its errors come as HTTP 200, and missing data as `{}`. */
export async function ask(node, method, body, schema, what) {
    const reply = await node.post(`/wallet/${method}`, body);
    if (reply?.Error)
        throw new NodeError(`The node refused ${what}: ${String(reply.Error).slice(0, 300)}`);
    return read(schema, reply, what);
}
