import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { CompactSize, RawTx } from '@scure/btc-signer';

/** A node whose results come from `answer(method, params)`, and its errors from what that throws. */
export async function serveRpc(answer) {
    const calls = [];
    const server = createServer(async (req, res) => {
        try {
            const { method, params } = await json(req);
            calls.push({ method, params });
            res.end(JSON.stringify({ result: await answer(method, params), error: null }));
        } catch ({ code, message }) {
            if (typeof code !== 'number') return res.destroy();
            res.writeHead(500).end(JSON.stringify({ result: null, error: { code, message } }));
        }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        url: `http://127.0.0.1:${server.address().port}`,
        /** The first parameter of each call of `method` so far. */
        asked: (method) =>
            calls.filter((call) => call.method === method).map(({ params }) => params[0]),
        stop: () => server.close().closeAllConnections(),
    };
}

const hashTwice = (bytes) => hash('sha256', hash('sha256', bytes, 'buffer'), 'buffer');
const idOf = (bytes) => hashTwice(bytes).reverse().toString('hex');
let coins = 0;

/** An unsigned transaction, as `{txid, raw}`. An input may have `spends`, `script` and `witness`. */
export function makeTransaction({ version = 2, inputs = [{}], outputs }) {
    const body = {
        version,
        inputs: inputs.map(({ spends = `${idOf(`${++coins}`)}:0`, script = new Uint8Array() }) => ({
            txid: Buffer.from(spends.slice(0, 64), 'hex'),
            index: Number(spends.slice(65)),
            finalScriptSig: script,
            sequence: 0,
        })),
        outputs,
        lockTime: 0,
    };
    const witnessed = inputs.some(({ witness }) => witness) && {
        segwitFlag: true,
        witnesses: inputs.map(({ witness = [] }) => witness),
    };
    return {
        txid: idOf(RawTx.encode(body)),
        raw: Buffer.from(RawTx.encode({ ...body, ...witnessed })).toString('hex'),
    };
}

/** A block without proof of work, as `{hash, raw}`. */
export function makeBlock(transactions, parentHash = '0'.repeat(64)) {
    let level = transactions.map(({ txid }) => Buffer.from(txid, 'hex').reverse());
    while (level.length > 1) {
        level = level.flatMap((left, place, all) =>
            place % 2 ? [] : hashTwice(Buffer.concat([left, all[place + 1] ?? left])),
        );
    }
    const header = Buffer.concat([
        Buffer.alloc(4),
        Buffer.from(parentHash, 'hex').reverse(),
        level[0],
        Buffer.alloc(12),
    ]);
    const start = Buffer.concat([header, CompactSize.encode(BigInt(transactions.length))]);
    return {
        hash: idOf(header),
        raw: start.toString('hex') + transactions.map(({ raw }) => raw).join(''),
    };
}
