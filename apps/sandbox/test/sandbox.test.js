import assert from 'node:assert/strict';
import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import supertest from 'supertest';
import { scratchFolder } from '../../../scripts/sandboxEnv.js';
import { createSandboxApp } from '../src/app.js';
import { openWorld } from '../src/world.js';

const PAYOUT = {
    bankCode: '058',
    accountNumber: '0123456789',
    accountName: 'A',
    amountKobo: 500,
    narration: '',
};

function open(dataDir = scratchFolder()) {
    const world = openWorld({ dataDir, webhookSecret: 'whsec_c2VjcmV0' });
    const rails = supertest
        .agent(createSandboxApp(world, { token: 'token' }))
        .set({ authorization: 'Bearer token', 'rails-mode': 'sandbox' });
    return { dataDir, world, rails };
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
    const again = open(dataDir);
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
