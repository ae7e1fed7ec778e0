import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { sandboxSecrets } from '@crypto-naira/service/sandboxSecrets';
import { urlAt } from './sandboxEnv.js';

/** Stands in for an operator's connector: it takes live calls and has the sandbox answer them. */
async function startConnector(sandboxPort) {
    const connector = createServer((req, res) => {
        const onward = request(urlAt(sandboxPort) + req.url, {
            method: req.method,
            headers: { ...req.headers, 'rails-mode': 'sandbox' },
        });
        onward
            .on('response', (reply) => reply.pipe(res.writeHead(reply.statusCode, reply.headers)))
            .on('error', () => res.destroy());
        req.pipe(onward);
    });
    await once(connector.listen(0, '127.0.0.1').unref(), 'listening');
    return urlAt(connector.address().port);
}

/** Settings for live mode, on the database and the rails of a sandbox's `env`. */
export async function liveEnv(env) {
    return {
        ...env,
        ...sandboxSecrets(env.DATA_DIR),
        MODE: 'live',
        PUBLIC_URL: 'https://wallet.example.com',
        RAILS_URL: await startConnector(env.SANDBOX_PORT),
    };
}
