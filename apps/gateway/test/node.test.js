import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, it } from 'node:test';
import { inspect } from 'node:util';
import { NodeError, createNode } from '../src/chains/node.js';

async function nodeThat(t, answer, options) {
    const server = createServer(answer).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const url = `http://user:secret%40word@127.0.0.1:${server.address().port}/secret-path/`;
    const node = createNode(url, options);
    t.after(() => server.close().closeAllConnections());
    t.after(node.close);
    return node;
}

describe('the client of a node', () => {
    it('signs in with the URL’s user and password, and keeps its path', async (t) => {
        const node = await nodeThat(t, ({ url, headers }, res) =>
            res.end(JSON.stringify({ result: [url, headers.authorization] })),
        );
        const login = `Basic ${btoa('user:secret@word')}`;
        assert.deepEqual(await node.rpc('ping'), ['/secret-path/', login]);
        assert.deepEqual((await node.post('/wallet/x')).result, ['/secret-path/wallet/x', login]);
    });

    it('gives the code of the node’s own error, whatever the status', async (t) => {
        const error = { code: -8, message: 'Block height out of range' };
        const node = await nodeThat(t, (_req, res) =>
            res.writeHead(500).end(JSON.stringify({ error })),
        );
        await assert.rejects(node.rpc('getblockhash'), { code: -8, message: /out of range/ });
    });

    const FAULTS = {
        'refuses the password': [(_req, res) => res.writeHead(401).end(), /HTTP 401/],
        'sends a web page': [(_req, res) => res.end('<html>'), /unreadable/],
        'sends no result': [(_req, res) => res.end('{}'), /unreadable/],
        'hangs up': [(_req, res) => res.destroy(), /did not answer/],
        'stops half-way': [(_req, res) => res.write('{"result":'), /timed out/, { timeoutMs: 50 }],
    };
    for (const [fault, [answer, message, options]] of Object.entries(FAULTS)) {
        it(`fails with no code and no secret when the node ${fault}`, async (t) => {
            const node = await nodeThat(t, answer, options);
            const error = await node.rpc('ping').catch((thrown) => thrown);
            assert.ok(error instanceof NodeError);
            assert.match(error.message, message);
            assert.equal(error.code, undefined);
            assert.doesNotMatch(inspect(error), /secret/);
        });
    }

    it('ends a call in progress when it is closed', async (t) => {
        const node = await nodeThat(t, () => node.close());
        await assert.rejects(node.rpc('ping'), NodeError);
    });
});
