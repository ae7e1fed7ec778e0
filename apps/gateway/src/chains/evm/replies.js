import { z } from 'zod';
import { NodeError } from '../node.js';

// What an EVM node may say, as far as we read it. Addresses come out as keys.

const hex = (pattern) => z.string().toLowerCase().regex(pattern);
const bytes = hex(/^0x[0-9a-f]*$/);
const hash = hex(/^0x[0-9a-f]{64}$/);
const key = hex(/^0x[0-9a-f]{40}$/).transform((address) => address.slice(2));
const quantity = hex(/^0x[0-9a-f]+$/).transform(BigInt);

export const number = quantity.transform(Number);
export const returned = bytes;
export const header = z.object({ number, hash, parentHash: hash, timestamp: number });

export const block = header.extend({
    gasUsed: quantity,
    logsBloom: quantity,
    transactions: z.array(z.object({ hash, from: key, to: key.nullish(), value: quantity })),
});

export const receipts = z.array(
    z.object({
        transactionHash: hash,
        blockHash: hash,
        status: number,
        logsBloom: quantity,
        logs: z.array(z.object({ address: bytes, topics: z.array(hash), data: z.string() })),
    }),
);

export const traces = z.array(z.object({ txHash: hash, result: z.unknown(), error: z.unknown() }));

// Calls nest 1,024 deep, which is too deep for one schema, so each is read as it is reached.
export const call = z.object({
    type: z.string().toUpperCase(),
    from: key,
    to: key.nullish(),
    value: quantity.nullish(),
    calls: z.array(z.unknown()).nullish(),
});

/** A reply that does not fit, null included, counts as no answer. */
export function read(schema, reply, what) {
    const { success, data } = schema.safeParse(reply);
    if (!success) throw new NodeError(`The node gave nothing readable for ${what}`);
    return data;
}
