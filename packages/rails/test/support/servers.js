import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createLog } from '@crypto-naira/service/log';
import express from 'express';
import { createRails, everyPartAt } from '../../src/client.js';
import { verifyEvent } from '../../src/events.js';
import { railsRouter } from '../../src/serve.js';

export const ACCESS = { token: 'the token', mode: 'sandbox' };
export const SECRET = 'whsec_c2VjcmV0';
export const PAYOUT = {
    bankCode: '058',
    accountNumber: '0123456789',
    accountName: 'A HOLDER',
    amountKobo: 500,
    narration: 'Rent',
};

export function keptLog() {
    const lines = [];
    return { lines, log: createLog('info', { write: (line) => lines.push(line) }) };
}

/** The URL of a server that lasts as long as the test. */
export async function serve(t, listener) {
    const server = createServer(listener).listen(0, '127.0.0.1');
    t.after(() => server.close().closeAllConnections());
    await once(server, 'listening');
    return `http://127.0.0.1:${server.address().port}`;
}

export function serveHandlers(t, handlers, log = keptLog().log) {
    return serve(t, express().use(railsRouter(handlers, { ...ACCESS, log })));
}

/** A client of the connector at `url`, but for the parts in `others`. */
export function clientOf(t, url, others) {
    const rails = createRails({ urls: { ...everyPartAt(url), ...others }, ...ACCESS });
    t.after(rails.close);
    return rails;
}

/** Stands in for the API. `statusFor(event)` gives its answer, or null to drop the connection. */
export async function serveApi(t, statusFor = () => 204) {
    const tries = [];
    const apiUrl = await serve(t, async (req, res) => {
        const event = {
            id: req.headers['webhook-id'],
            ...verifyEvent(SECRET, await text(req), req.headers),
        };
        tries.push(event);
        const status = req.url === '/api/rails/events' ? await statusFor(event) : 404;
        if (status) res.writeHead(status).end();
        else res.destroy();
    });
    return { apiUrl, tries };
}
