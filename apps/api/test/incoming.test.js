import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { needsAttention } from '../src/features/console/queries.js';
import { assertRefused, ok, useStack } from './support/stack.js';
import { newUser } from './support/users.js';

const stack = useStack();

async function depositTo(user, more) {
    const seen = {
        ...(await user.address('BTC')),
        txid: randomUUID(),
        index: 0,
        amount: '0.5',
        ...more,
    };
    return async (confirmations, change, options) =>
        ok(await stack.sendEvent('deposit.seen', { ...seen, confirmations, ...change }, options));
}

const latest = async (user) => (await user.get('/transactions')).transactions[0];
const flaggedFor = async (user) =>
    (await needsAttention(stack.ctx)).items.filter(({ userId }) => userId === user.id);

test('one chain transaction pays two users, and repeated events credit each once', async () => {
    const users = [await newUser(stack), await newUser(stack)];
    const reports = await Promise.all(
        users.map((user, index) => depositTo(user, { txid: 'shared', index })),
    );
    await Promise.all([...reports, ...reports, ...reports].map((report) => report(3)));
    for (const user of users) assert.equal(await user.balance('BTC'), '0.5');
});

test('a deposit that is orphaned and mined again is credited once, at 3', async () => {
    const user = await newUser(stack);
    const report = await depositTo(user);
    await report(2);
    await report(1);
    assert.deepEqual(
        [(await latest(user)).deposit.confirmations, await user.balance('BTC')],
        [1, '0'],
    );
    await report(0, { dropped: true }, { id: 'the drop' });
    assert.equal((await latest(user)).status, 'failed');
    await report(3);
    await report(2);
    await report(0, { dropped: true }, { id: 'the drop' });
    assert.deepEqual(
        [(await latest(user)).status, await user.balance('BTC')],
        ['completed', '0.5'],
    );
    assert.equal((await user.get('/me')).frozen, false);
});

test('a drop after the credit keeps the balance, freezes the user and goes to support', async () => {
    const user = await newUser(stack);
    const report = await depositTo(user);
    await report(3);
    await report(0, { dropped: true });
    assertRefused(await user.sell('0.001', 'BTC'), 403, 'ACCOUNT_FROZEN');
    assert.equal(await user.balance('BTC'), '0.5');
    assert.equal((await flaggedFor(user)).length, 1);
});

test('a deposit whose amount changes is not credited', async () => {
    const user = await newUser(stack);
    const report = await depositTo(user);
    await report(1);
    await report(3, { amount: '5' });
    assert.equal(await user.balance('BTC'), '0');
    assert.equal((await flaggedFor(user)).length, 1);
});

test('an unsupported asset or network is not credited, and support and the owner are told once', async () => {
    const user = await newUser(stack);
    const ethereum = await user.address('ETH');
    for (const wrong of [
        { assetCode: 'USDC' },
        { assetCode: 'USDT' },
        { assetCode: 'BNB', network: 'bsc' },
    ]) {
        const report = await depositTo(user, { ...ethereum, ...wrong });
        await report(30);
        await report(31);
    }
    assert.equal((await user.get('/home')).cryptoValueKobo, 0);
    assert.equal((await flaggedFor(user)).length, 3);
    assert.deepEqual(await user.titles(), Array(3).fill('Deposit not credited'));
});

test('a bank credit is counted once by its session id, whatever the limits', async () => {
    const user = await newUser(stack);
    const { virtualAccountNumber: accountNumber } = await user.get('/naira-account');
    const credit = {
        accountNumber,
        amountKobo: 900_000_000,
        sessionId: '1'.repeat(30),
        senderName: 'A\u0000B',
    };
    (await Promise.all([1, 2, 3].map(() => stack.sendEvent('transfer.received', credit)))).forEach(
        ok,
    );
    assert.equal(await user.naira(), 900_000_000);
});

test('money for an unknown address or account is recorded for support', async () => {
    await (
        await depositTo(await newUser(stack), { address: 'bcrt1unknown' })
    )(3);
    ok(
        await stack.sendEvent('transfer.received', {
            accountNumber: '5550001111',
            amountKobo: 100,
            sessionId: 'x',
        }),
    );
    const summaries = (await needsAttention(stack.ctx)).items
        .map(({ summary }) => summary)
        .join('\n');
    assert.match(summaries, /bcrt1unknown/);
    assert.match(summaries, /5550001111/);
});

test('an event with a bad signature or a bad amount credits nothing', async () => {
    const user = await newUser(stack);
    const seen = {
        ...(await user.address('BTC')),
        txid: 't',
        index: 0,
        amount: '1',
        confirmations: 3,
    };
    assertRefused(
        await stack.sendEvent('deposit.seen', seen, { secret: 'whsec_Zm9yZ2Vk' }),
        401,
        'UNAUTHENTICATED',
    );
    assertRefused(
        await stack.call('post', '/rails/events', { type: 'deposit.seen', data: seen }),
        401,
        'UNAUTHENTICATED',
    );
    assertRefused(
        await stack.sendEvent('deposit.seen', { ...seen, amount: '-1' }),
        400,
        'INVALID_INPUT',
    );
    ok(await stack.sendEvent('something.new', {}));
    assert.equal(await user.balance('BTC'), '0');
});
