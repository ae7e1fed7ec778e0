import assert from 'node:assert/strict';
import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import supertest from 'supertest';
import { PAYOUT, SECRET, serveApi } from '../../../packages/rails/test/support/servers.js';
import { scratchFolder } from '../../../scripts/sandboxEnv.js';
import { createSandboxApp } from '../src/app.js';
import { createStatement } from '../src/statement.js';
import { openWorld } from '../src/world.js';

function open({ dataDir = scratchFolder(), elsewhere, ...more } = {}) {
    const world = openWorld({ dataDir, webhookSecret: SECRET, ...more });
    const rails = supertest
        .agent(createSandboxApp(world, { token: 'token', elsewhere }))
        .set({ authorization: 'Bearer token', 'rails-mode': 'sandbox' });
    const addressOf = async (network, owner) =>
        (await rails.put(`/addresses/${network}/${owner}`)).body.address;
    return { dataDir, world, rails, addressOf };
}

test('refuses a wrong token, and an API in live mode', async () => {
    const { rails, world } = open();
    assert.equal(
        (await rails.put('/payouts/A').set('authorization', 'Bearer other').send(PAYOUT)).status,
        401,
    );
    assert.equal(
        (await rails.put('/payouts/A').set('rails-mode', 'live').send(PAYOUT)).status,
        403,
    );
    assert.deepEqual(world.payouts.all(), []);
});

test('pays a reference once, and remembers it after a kill in the middle of a write', async () => {
    const { rails, dataDir } = open();
    const { body: first } = await rails.put('/payouts/A').send(PAYOUT);
    appendFileSync(join(dataDir, 'sandbox.jsonl'), '["payouts","B",{"amou');
    const again = open({ dataDir });
    assert.deepEqual(
        (await again.rails.put('/payouts/A').send({ ...PAYOUT, amountKobo: 9 })).body,
        first,
    );
    assert.deepEqual(
        again.world.payouts.all().map(({ amountKobo }) => amountKobo),
        [500],
    );
});

test('a switch for one bank leaves the others alone', async () => {
    const { rails } = open();
    await rails.put('/control/payouts').send({ mode: 'failed', bankCode: '058' });
    assert.equal((await rails.put('/payouts/A').send(PAYOUT)).body.status, 'failed');
    assert.equal(
        (await rails.put('/payouts/B').send({ ...PAYOUT, bankCode: '044' })).body.status,
        'paid',
    );
});

test('prices can move or go stale', async () => {
    const { rails } = open();
    const pricesWhen = async (mode) =>
        (await rails.put('/control/prices').send({ mode })) && (await rails.get('/prices')).body;
    assert.equal((await pricesWhen('fixed')).pricesUsd.BTC, '60000');
    assert.notEqual((await pricesWhen('moving')).pricesUsd.BTC, '60000');
    assert.ok(Date.now() - Date.parse((await pricesWhen('stale')).asOf) > 120_000);
});

test('the statement gives every entry once across its pages', async () => {
    const { rails, world } = open();
    for (let payout = 0; payout < 1500; payout++) world.payouts.receive(`R${payout}`, PAYOUT);
    const { body: first } = await rails.get('/statement');
    const { body: second } = await rails.get('/statement').query({ cursor: first.nextCursor });
    const references = [...first.entries, ...second.entries].map(({ reference }) => reference);
    assert.deepEqual(
        [references.length, new Set(references).size, second.nextCursor],
        [1500, 1500, null],
    );
});

test('the statement lists what changed since a time, and a change during a read hides nothing', () => {
    let time = 1000;
    const { world } = open({ now: () => new Date(time) });
    for (let payout = 0; payout < 1500; payout++) world.payouts.receive(`R${payout}`, PAYOUT);
    const first = world.statement();
    const [next] = world.statement({ cursor: first.nextCursor }).entries;

    time = 2000;
    const changed = [first.entries[0], next].map(({ reference }) =>
        world.payouts.change(reference, 'returned'),
    );
    const read = [...first.entries, ...world.statement({ cursor: first.nextCursor }).entries];
    assert.equal(new Set(read.map(({ reference }) => reference)).size, 1500);
    assert.deepEqual(world.statement({ since: new Date(2000) }).entries, changed);
    assert.deepEqual(world.statement({ since: new Date(2001) }).entries, []);
});

test('reading what is new touches none of 100,000 older entries', (t) => {
    const touched = t.mock.fn(Reflect.get);
    const watcher = {};
    const rows = new Map(
        Array.from({ length: 100_000 }, (_, at) => [`R${at}`, new Proxy({ at }, watcher)]),
    );
    const statement = createStatement({ table: () => rows });
    const payouts = statement.table('payouts');
    watcher.get = touched;
    payouts.set('new', { at: 200_000 });
    assert.deepEqual(statement.page({ since: new Date(100_000) }).entries, [{ at: 200_000 }]);
    assert.equal(touched.mock.callCount(), 0);
});

test('an owner has one address on Ethereum and BSC, where each coin finds its network', async () => {
    const { rails, addressOf } = open();
    const address = await addressOf('ethereum', 'A');
    assert.deepEqual(
        [
            await addressOf('bsc', 'A'),
            await addressOf('bsc', 'A'),
            await addressOf('ethereum', 'A'),
        ],
        [address, address, address],
    );
    assert.notEqual(await addressOf('bsc', 'B'), address);

    const send = async (more) =>
        (await rails.post('/control/deposits').send({ address, amount: '1', ...more })).body;
    const bnb = await send({ assetCode: 'BNB' });
    assert.deepEqual([bnb.network, bnb.contract], ['bsc', undefined]);
    assert.equal((await send({ assetCode: 'ETH' })).network, 'ethereum');
    const usdc = await send({ assetCode: 'USDC', network: 'bsc' });
    assert.equal(usdc.network, 'bsc');
    assert.match(usdc.contract, /^test_0x/);
});

test('makes up no deposit while another connector serves the chains', async () => {
    const { rails, world } = open({ elsewhere: ['chains'] });
    await rails
        .post('/control/deposits')
        .send({ address: '0x1', assetCode: 'ETH', amount: '1' })
        .expect(409);
    assert.equal(world.outbox.waiting(), 0);
});

test('a message repeated under its id is kept once', async () => {
    const { rails, world } = open();
    for (const id of ['one', 'one', undefined, undefined])
        await rails
            .post('/messages')
            .send({ to: 'a@example.com', text: 'Hi', subject: id, id })
            .expect(200);
    assert.deepEqual(
        world.messages.all().map(({ subject }) => subject),
        ['one', undefined, undefined],
    );
});

test('a journal written by 0.1.0 opens whole, and its unfinished work ends', async (t) => {
    const dataDir = scratchFolder();
    cpSync(new URL('data/format-1', import.meta.url), dataDir, { recursive: true });
    const { apiUrl, tries } = await serveApi(t);
    const { rails, world, addressOf } = open({ dataDir, apiUrl: () => apiUrl });

    const given = world.chain.addresses();
    assert.equal(new Set(given.map(({ address }) => address)).size, 3);
    for (const { network, ownerId, address } of given)
        assert.equal(await addressOf(network, ownerId), address);
    assert.equal(await addressOf('ethereum', 'one'), await addressOf('bsc', 'one'));

    await world.tick();
    assert.deepEqual(tries.map(({ type }) => type).sort(), [
        'deposit.seen',
        'deposit.seen',
        'payout.updated',
        'transfer.received',
    ]);
    const { entries } = (await rails.get('/statement')).body;
    assert.deepEqual(
        entries
            .map((entry) => [entry.kind, entry.status ?? entry.confirmations ?? entry.amountKobo])
            .sort(),
        [
            ['bill', 'paid'],
            ['credit', 700],
            ['deposit', 12],
            ['payout', 'paid'],
        ],
    );
});
