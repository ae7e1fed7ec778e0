import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { serve } from '../../packages/rails/test/support/servers.js';
import { CLI, runCli, startProcess } from '../../scripts/processes.js';
import { clientFor, sandboxEnv, urlAt } from '../../scripts/sandboxEnv.js';

const TOKEN = 'a token';
const SIGNING_KEY = 'a signing key';
const PIN = '4821';

function post(url, body, headers) {
    return fetch(url, {
        method: 'POST',
        body: JSON.stringify(body),
        headers: { 'content-type': 'application/json', ...headers },
    });
}

/**
 * A connector as an operator wrote it from the manual of 0.1.0: its 14 routes on node:http, with
 * none of our code. It stands for theirs, so it must never be changed to make this test pass.
 */
function plainConnector(apiUrl) {
    const messages = [];
    const entries = new Map();
    const pay = (kind) => (body, reference) => {
        if (!entries.has(reference))
            entries.set(reference, { kind, reference, status: 'paid', ...body });
        return { status: 'paid' };
    };
    const find = (_, reference) => entries.has(reference) && { status: 'paid' };
    const pricesUsd = { BTC: '60000', ETH: '3000', USDT: '1', BUSD: '1', BNB: '600', TRX: '0.12' };
    const routes = {
        'GET /prices': () => ({ asOf: new Date(), usdNgn: '1600', pricesUsd }),
        'GET /price-history/.+': () => ({ points: [] }),
        'POST /messages': (message) => ({ queued: messages.push(message) }),
        'GET /banks': () => ({ banks: [{ code: '058', name: 'GTBank' }] }),
        'GET /banks/058/accounts/.+': () => ({ accountName: 'PLAIN USER' }),
        'PUT /addresses/(.+)/(.+)': (_, network, owner) => ({
            address: `${network}-${owner}`,
            memo: null,
        }),
        'PUT /virtual-accounts/.+': () => ({ accountNumber: '9900000001', bankName: 'A Bank' }),
        'PUT /payouts/(.+)': pay('payout'),
        'GET /payouts/(.+)': find,
        'GET /billers': () => ({ billers: [] }),
        'GET /billers/.+/customers/.+': () => null,
        'PUT /bills/(.+)': pay('bill'),
        'GET /bills/(.+)': find,
        'GET /statement\\?since=.+': () => ({ entries: [...entries.values()], nextCursor: null }),
    };

    async function listener(req, res) {
        if (
            req.headers.authorization !== `Bearer ${TOKEN}` ||
            req.headers['rails-mode'] !== 'sandbox'
        )
            return res.writeHead(401).end();
        const body = JSON.parse((await text(req)) || '{}');
        for (const [route, answer] of Object.entries(routes)) {
            const match = `${req.method} ${req.url}`.match(`^${route}$`);
            const reply = match && answer(body, ...match.slice(1));
            if (reply) return res.end(JSON.stringify(reply));
        }
        res.writeHead(404).end();
    }

    function reportDeposit(data) {
        entries.set(data.txid, { kind: 'deposit', ...data });
        const event = { type: 'deposit.seen', data };
        const [id, timestamp] = [randomUUID(), Math.floor(Date.now() / 1000)];
        const signed = createHmac('sha256', SIGNING_KEY).update(
            `${id}.${timestamp}.${JSON.stringify(event)}`,
        );
        return post(`${apiUrl}/api/rails/events`, event, {
            'webhook-id': id,
            'webhook-timestamp': timestamp,
            'webhook-signature': `v1,${signed.digest('base64')}`,
        });
    }

    return { listener, reportDeposit, messages, entries };
}

test('a connector written for 0.1.0 takes a user from sign-up to a paid sale', async (t) => {
    const env = await sandboxEnv(process.env.TEST_DATABASE_URL);
    const apiUrl = urlAt(env.PORT);
    const connector = plainConnector(apiUrl);
    Object.assign(env, {
        RAILS_URL: await serve(t, connector.listener),
        RAILS_TOKEN: TOKEN,
        RAILS_WEBHOOK_SECRET: `whsec_${btoa(SIGNING_KEY)}`,
    });
    const api = await startProcess(CLI, ['api'], env);
    t.after(() => api.stop());

    const details = {
        contact: '+2348030000001',
        password: 'a long password',
        fullName: 'Plain User',
    };
    await post(`${apiUrl}/api/auth/otp`, details);
    const [code] = connector.messages[0].text.match(/\d{6}/);
    await post(`${apiUrl}/api/auth/register`, { ...details, code });
    const user = await clientFor(env).signIn(details);
    await user.api('POST', '/auth/pin', { pin: PIN });
    await user.api('POST', '/bank-accounts', { bankCode: '058', accountNumber: '0123456789' });

    const { address, network } = await user.api('GET', '/wallets/USDT/address');
    assert.equal(address, `tron-${user.id}`);
    const deposit = { network, address, assetCode: 'USDT', txid: 'Tx-1', index: 0, amount: '100' };
    for (const [confirmations, balance] of [
        [1, '0'],
        [20, '100'],
        [21, '100'],
    ]) {
        assert.ok((await connector.reportDeposit({ ...deposit, confirmations })).ok);
        assert.equal(await user.balance(), balance);
    }

    const { status, reference } = await user.outcomeOf(await user.sell('40', PIN));
    assert.equal(status, 'completed');
    assert.equal(await user.balance(), '60');
    // 40 × ₦1,600 × 0.985, less the fee of 0.5%.
    assert.equal(connector.entries.get(reference).amountKobo, 6_272_480);
    assert.match((await runCli(['admin', 'reconcile'], env)).output, /agrees with the rails/);
});
