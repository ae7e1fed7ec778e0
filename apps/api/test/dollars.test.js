import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@crypto-naira/service/time';
import { lagosDate } from '@crypto-naira/shared/lagosTime';
import supertest from 'supertest';
import { balancesOf } from '../src/ledger/queries.js';
import { assertRefused, ok, useStack } from './support/stack.js';
import { newUser } from './support/users.js';

const stack = useStack();
const TERMS = { payerLabel: 'A client', usdCents: 25_000, description: 'Logo design' };

async function invoice(more) {
    const user = await newUser(stack);
    const request = ok(await user.post('/requests', { ...TERMS, ...more }));
    const path = `/pay/api/${request.shareCode}`;
    const askAddress = (network) => supertest(stack.url).post(`${path}/address`).send({ network });
    const { address } = ok(await askAddress('ethereum'));
    return {
        user,
        request,
        address,
        askAddress,
        page: async () => ok(await supertest(stack.url).get(path)),
        async pay(assetCode, amount, change) {
            stack.world.chain.send({
                network: 'ethereum',
                address,
                assetCode,
                amount,
                confirmations: 30,
                ...change,
            });
            await stack.world.tick();
        },
        async expect(status, receivedUsdCents, balances) {
            const now = await user.get(`/requests/${request.id}`);
            assert.deepEqual(
                [now.status, now.receivedUsdCents, await balancesOf(stack.ctx.db, user.id)],
                [status, receivedUsdCents, balances],
            );
        },
    };
}

test('a short payment and then an over one, in both dollar coins, pay a request', async () => {
    const { user, request, address, page, pay, expect } = await invoice();
    assert.equal(request.nairaKobo, 37_500_000);
    assert.notEqual(address, (await user.address('ETH')).address);
    await pay('USDT', '99.999', { txid: 'first', confirmations: 3 });
    const { deposits, account, pairs } = await page();
    assert.deepEqual(
        [deposits[0].status, deposits[0].confirmations, account, pairs.length],
        ['pending', 3, null, 5],
    );
    await expect('open', 0, {});
    for (let report = 0; report < 2; report++) await pay('USDT', '99.999', { txid: 'first' });
    await expect('open', 9999, { USDT: '99.999' });
    await pay('USDC', '160', { network: 'bsc' });
    await expect('paid', 25_999, { USDT: '99.999', USDC: '160' });
    assert.equal(
        (await user.get('/notifications')).notifications[0].body,
        '160 USDC from A client is in your wallet.',
    );
    assert.deepEqual(await stack.differences(), []);
});

test('another coin is credited as itself, and counts as no dollars', async () => {
    const { pay, expect } = await invoice();
    await pay('ETH', '1');
    await expect('open', 0, { ETH: '1' });
});

test('a late payment is credited, also after a cancellation, and no new address is given', async () => {
    const [late, cancelled] = [await invoice({ dueDate: lagosDate(stack.now()) }), await invoice()];
    ok(await cancelled.user.post(`/requests/${cancelled.request.id}/cancel`));
    await stack.passTime(2 * DAY);
    for (const { askAddress, pay } of [late, cancelled]) {
        assertRefused(await askAddress('tron'), 409, 'REQUEST_CLOSED');
        await pay('USDT', '250');
    }
    await late.expect('paid', 25_000, { USDT: '250' });
    await cancelled.expect('cancelled', 25_000, { USDT: '250' });
});

test('bad amounts, networks and links get a plain message', async () => {
    const { user, askAddress } = await invoice();
    for (const bad of [
        { usdCents: 0 },
        { usdCents: 10.5 },
        { usdCents: 1e12 },
        { nairaKobo: 100 },
        { usdCents: undefined },
        { payer: 'someone' },
        { dueDate: '2027-02-30' },
    ])
        assertRefused(await user.post('/requests', { ...TERMS, ...bad }), 400, 'INVALID_INPUT');
    assertRefused(await askAddress('bitcoin'), 400, 'INVALID_INPUT');
    assertRefused(await supertest(stack.url).get('/pay/api/mistyped'), 404, 'NOT_FOUND');
    assert.equal((await user.get('/requests')).requests.length, 1);
});

test('a repeated request, ticket or message is made once', async () => {
    const user = await newUser(stack, { USDT: '5' });
    const twice = async (path, body) =>
        (
            await Promise.all(
                [1, 2].map(() => user.call('post', path, body, { 'idempotency-key': path })),
            )
        ).map(ok);
    await twice('/requests', TERMS);
    assertRefused(
        await user.call(
            'post',
            '/requests',
            { ...TERMS, usdCents: 500 },
            { 'idempotency-key': '/requests' },
        ),
        409,
        'KEY_REUSED',
    );
    const { reference: transactionRef } = (await user.get('/transactions')).transactions[0];
    const [{ id }] = await twice('/tickets', { text: 'Help', transactionRef });
    await twice(`/tickets/${id}/messages`, { text: 'Please' });
    const joined = ok(await user.post('/tickets', { text: 'Again', transactionRef }));
    assert.deepEqual(
        [joined.id, joined.messages.length, (await user.get('/requests')).requests.length],
        [id, 3, 1],
    );
});
