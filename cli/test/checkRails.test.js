import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { checkRails } from '@crypto-naira/rails/check/index';
import { railsRouter } from '@crypto-naira/rails/serve';
import express from 'express';
import { railsHandlers } from '../../apps/sandbox/src/handlers.js';
import { openWorld } from '../../apps/sandbox/src/world.js';
import { serve } from '../../packages/rails/test/support/servers.js';
import { CLI, freePort, runCli, startProcess } from '../../scripts/processes.js';
import { clientFor, sandboxEnv, scratchFolder, urlAt } from '../../scripts/sandboxEnv.js';

const TOKEN = 'a token';
const EXAMPLE = fileURLToPath(new URL('../../examples/bankConnector.js', import.meta.url));

/** The sandbox's handlers, with those that `plant(sound)` gives in their place. */
async function serveConnector(t, { plant, before = [], mode = 'sandbox' }) {
    const world = openWorld({ dataDir: scratchFolder() });
    const sound = railsHandlers(world);
    const router = railsRouter({ ...sound, ...plant?.(sound) }, { token: TOKEN, mode });
    return { world, url: await serve(t, express().use([before, router].flat())) };
}

async function failuresOf(url, options) {
    const failures = [];
    const run = { url, token: TOKEN, mode: 'sandbox', patienceMs: 200, ...options };
    for await (const { result, name, detail } of checkRails(run))
        if (result === 'failed') failures.push(`${name}: ${detail}`);
    return failures.join('\n');
}

const overwrite = (header, value) => (req, _res, next) => {
    req.headers[header] = value;
    next();
};

const payAgain = (send, payment) => send({ ...payment, reference: randomUUID() });

const FAULTS = {
    'pays again for a repeated PUT': {
        part: 'bank',
        plant: ({ findPayout, sendPayout }) => ({
            sendPayout: (payout) =>
                findPayout(payout) ? payAgain(sendPayout, payout) : sendPayout(payout),
        }),
        named: /repeated PUT: it paid more than once/,
    },
    'pays twice only when two PUTs race': {
        part: 'bills',
        plant: ({ findBill, sendBill }) => ({
            async sendBill(bill) {
                const wasKnown = findBill(bill);
                await sleep(10);
                if (!wasKnown && findBill(bill)) payAgain(sendBill, bill);
                return sendBill(bill);
            },
        }),
        named: /^pays once for simultaneous PUTs: it paid more than once/,
    },
    'forgets a payout that it took': {
        part: 'bank',
        plant: () => ({ findPayout: () => null }),
        named: /then answered 404 for it/,
    },
    'calls a payout that never arrived failed': {
        part: 'bank',
        plant: ({ findPayout }) => ({
            findPayout: (payout) => findPayout(payout) ?? { status: 'failed' },
        }),
        named: /answers 404 for a payout that never arrived/,
    },
    'leaves payouts off its statement': {
        part: 'bank',
        plant: () => ({ statement: () => ({ entries: [] }) }),
        named: /has no readable entry/,
    },
    'gives all owners one address': {
        part: 'chains',
        plant: ({ address }) => ({
            address: ({ network }) => address({ network, ownerId: 'all' }),
        }),
        named: /two owners were given/,
    },
    'gives an owner a new address each time': {
        part: 'chains',
        plant: () => ({ address: () => ({ address: randomUUID() }) }),
        named: /one owner was given both/,
    },
    'writes its prices as floats': {
        part: 'prices',
        plant: ({ prices }) => ({ prices: () => ({ ...prices(), usdNgn: 1500 }) }),
        named: /usdNgn/,
    },
    'takes any token': {
        before: overwrite('authorization', `Bearer ${TOKEN}`),
        named: /refuses a wrong token/,
    },
    'takes any mode': { before: overwrite('rails-mode', 'sandbox'), named: /refuses live mode/ },
};

for (const [fault, { part = 'bank', named, ...planted }] of Object.entries(FAULTS)) {
    test(`it fails a connector that ${fault}`, async (t) => {
        const { url, world } = await serveConnector(t, planted);
        assert.match(await failuresOf(url, { parts: [part] }), named);
        // One that lets anyone in may be a live connector, so it is never paid through.
        if (planted.before) assert.deepEqual(world.payouts.all(), []);
    });
}

test('in live mode it passes a sound connector, and pays, makes and sends nothing', async (t) => {
    const { url, world } = await serveConnector(t, { mode: 'live' });
    assert.equal(await failuresOf(url, { mode: 'live' }), '');
    assert.deepEqual(
        [world.statement().entries, world.chain.addresses(), world.messages.all()],
        [[], [], []],
    );
});

test('the command exits 1 on a fault, and names it', async (t) => {
    const { url } = await serveConnector(t, FAULTS['forgets a payout that it took']);
    const env = { MODE: 'sandbox', RAILS_TOKEN: TOKEN, DATA_DIR: scratchFolder() };
    const { code, output } = await runCli(['check-rails', url, '--part', 'bank'], env);
    assert.equal(code, 1);
    assert.match(output, /FAIL {2}bank .*answered 404/);
});

test('it passes the sandbox and the example bank connector, which then pays a sale', async (t) => {
    const port = await freePort();
    const env = {
        ...(await sandboxEnv(process.env.TEST_DATABASE_URL)),
        RAILS_BANK_URL: urlAt(port),
    };
    const rails = await startProcess(CLI, ['rails'], env);
    const example = spawn(process.execPath, [EXAMPLE], {
        env: { ...process.env, ...env, CONNECTOR_PORT: port, API_URL: urlAt(env.PORT) },
    });
    await once(example.stdout, 'data');
    const api = await startProcess(CLI, ['api'], env);
    t.after(() => Promise.all([api.stop(), rails.stop(), example.kill()]));

    for (const [url, parts] of [
        [urlAt(env.SANDBOX_PORT), 'chains, prices, messages, bank, bills'],
        [env.RAILS_BANK_URL, 'bank'],
    ]) {
        const { code, output } = await runCli(['check-rails', url], env);
        assert.equal(code, 0, output);
        assert.match(output, new RegExp(`has parts to check: ${parts}\n`));
    }

    const sandbox = clientFor(env);
    const details = {
        contact: 'ada@example.com',
        password: 'a long password',
        fullName: 'Ada Obi',
    };
    const user = await sandbox.signUp(details);
    await user.api('POST', '/auth/pin', { pin: '4821' });
    await user.api('POST', '/bank-accounts', { bankCode: '058', accountNumber: '0123456789' });
    await user.receive('USDT', '100');
    await sandbox.eventsDelivered();
    const { status, bank } = await user.outcomeOf(await user.sell('40', '4821'));
    assert.deepEqual(
        [status, bank.accountName, await user.balance()],
        ['completed', 'EXAMPLE HOLDER 6789', '60'],
    );
});
