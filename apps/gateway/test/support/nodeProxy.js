import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A fault: the node sends a JSON-RPC error. */
export const refuse =
    (message, code = -32000) =>
    () => ({ error: { code, message } });

/** A fault: the node's result is changed on its way. */
export const alter = (change) => (reply) => ({ result: change(reply.result) });

export const hang = () => new Promise(() => {});
export const hangUp = () => Promise.reject(new Error('down'));

/**
 * Stands before a JSON-RPC node and lists its `calls`. `faults` maps a method, or `all`, to a
 * function of the node's true reply and the call's params, which gives the reply to send.
 */
export async function startNodeProxy(nodeUrl) {
    const proxy = { calls: [], faults: {} };

    async function answer(call) {
        const fault = proxy.faults[call.method] ?? proxy.faults.all ?? ((reply) => reply);
        proxy.calls.push(call);
        const reply = await fetch(nodeUrl, {
            method: 'POST',
            headers: { 'content-type': 'application/json' },
            body: JSON.stringify(call),
        });
        return { jsonrpc: '2.0', id: call.id, ...(await fault(await reply.json(), call.params)) };
    }

    const server = createServer((req, res) =>
        json(req)
            .then(answer)
            .then((reply) => res.end(JSON.stringify(reply)))
            .catch(() => res.destroy()),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return Object.assign(proxy, {
        url: `http://127.0.0.1:${server.address().port}`,
        stop: () => server.close().closeAllConnections(),
    });
}
