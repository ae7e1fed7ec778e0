import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND, plus } from '@crypto-naira/service/time';
import { flagged } from './support/deposits.js';
import { assertRefused, ok, useStack } from './support/stack.js';
import { newUser } from './support/users.js';

const stack = useStack();
const quoteBtc = (user) =>
    user.post('/quotes', { assetCode: 'BTC', side: 'sell', cryptoAmount: '0.001' });

function distortFeed(t, { btc = '60000', usdt = '1', shiftMs = 0 }) {
    const { feed } = stack.world.prices;
    return t.mock.method(stack.world.prices, 'feed', () => {
        const reading = feed();
        return {
            ...reading,
            asOf: plus(reading.asOf, shiftMs),
            pricesUsd: { ...reading.pricesUsd, BTC: btc, USDT: usdt },
        };
    }).mock;
}

const BAD_READINGS = {
    zero: { btc: '0' },
    negative: { btc: '-60000' },
    old: { btc: '61000', shiftMs: -10 * MINUTE },
    'from the future': { btc: '61000', shiftMs: MINUTE },
};

for (const [name, distortion] of Object.entries(BAD_READINGS)) {
    test(`a price that is ${name} reaches no quote, and trading stops after 2 minutes`, async (t) => {
        const user = await newUser(stack, { BTC: '1' });
        await stack.passTime(SECOND);
        distortFeed(t, distortion);
        await stack.passTime(110 * SECOND);
        const quote = ok(await quoteBtc(user));
        assert.equal(quote.rateNgn, '88650000');
        await stack.passTime(11 * SECOND);
        assertRefused(await quoteBtc(user), 503, 'PRICES_UNAVAILABLE');
        assertRefused(await user.confirm(quote), 503, 'PRICES_UNAVAILABLE');
        assert.equal(await user.balance('BTC'), '1');
        const prices = await user.call('get', '/prices');
        if (distortion.shiftMs) assertRefused(prices, 503, 'PRICES_UNAVAILABLE');
        else
            assert.deepEqual(
                ok(prices).prices.map(({ assetCode }) => assetCode),
                ['ETH', 'USDT', 'BUSD', 'BNB', 'TRX', 'USDC'],
            );
    });
}

test('an operator can pause trading, even under a live quote', async () => {
    const user = await newUser(stack, { USDT: '100' });
    await stack.passTime(SECOND);
    const quote = await user.quote({ cryptoAmount: '10' });
    await stack.admin('pause-trading');
    assertRefused(await user.confirm(quote), 503, 'PRICES_UNAVAILABLE');
    assertRefused(await quoteBtc(user), 503, 'PRICES_UNAVAILABLE');
    await stack.admin('resume-trading');
    ok(await user.confirm(quote));
    assert.equal(await user.balance(), '90');
});

test('a disabled asset cannot be traded and still shows', async () => {
    const user = await newUser(stack, { BUSD: '5' });
    await stack.ctx.db
        .updateTable('assets')
        .set({ enabled: false })
        .where('code', '=', 'BUSD')
        .execute();
    assertRefused(
        await user.post('/quotes', { assetCode: 'BUSD', side: 'sell', cryptoAmount: '5' }),
        503,
        'PRICES_UNAVAILABLE',
    );
    assert.equal((await user.get('/home')).cryptoValueKobo, 750_000);
    assert.equal((await user.get('/prices/BUSD/history')).points.length, 49);
});

test('a zero or future reading is logged', () => {
    assert.match(stack.logLines.join(), /ignored a price that is zero.*dated in the future/s);
});

test('a fall stops quotes and confirms at once, in that asset alone, until the price is back', async () => {
    const user = await newUser(stack, { BTC: '1', USDT: '100' });
    const quote = ok(await quoteBtc(user));
    const paid = stack.world.payouts.all().length;
    stack.world.conditions.set({ priceMovePercent: -25 });
    await stack.passTime(5 * SECOND);
    assertRefused(await quoteBtc(user), 503, 'PRICES_UNAVAILABLE');
    assertRefused(await user.confirm(quote), 503, 'PRICES_UNAVAILABLE');
    const { prices } = await user.get('/prices');
    assert.deepEqual(
        prices.map(({ assetCode }) => assetCode),
        ['USDT', 'BUSD', 'USDC'],
    );
    await stack.passTime(5 * SECOND);
    assert.deepEqual([await user.balance('BTC'), stack.world.payouts.all().length], ['1', paid]);
    assert.equal((await flagged(stack, /^BTC moved from ₦90,000,000 to ₦67,500,000/)).length, 1);

    stack.world.conditions.reset();
    await stack.passTime(5 * SECOND);
    ok(await user.confirm(quote));
});

test('small steps that add up to a jump stop trading at the second', async () => {
    const user = await newUser(stack, { USDT: '1000', tier: 2 });
    const codes = [];
    for (let step = 1; step <= 6; step++) {
        stack.world.conditions.set({ usdNgn: (1500 * 1.14 ** step).toFixed(2) });
        await stack.passTime(5 * SECOND);
        codes.push(
            (await user.post('/quotes', { assetCode: 'USDT', side: 'sell', cryptoAmount: '1000' }))
                .status,
        );
    }
    assert.deepEqual([codes, await user.balance()], [[200, 503, 503, 503, 503, 503], '1000']);
    stack.world.conditions.reset();
    await stack.passTime(10 * MINUTE);
});

test('a dollar coin is never accepted above $1.03, however long that holds', async (t) => {
    const user = await newUser(stack);
    for (const usdt of ['1.04', '1.5']) {
        const feed = distortFeed(t, { usdt });
        for (let minute = 0; minute < 8; minute++) await stack.passTime(MINUTE);
        const quote = await user.post('/quotes', {
            assetCode: 'USDT',
            side: 'sell',
            cryptoAmount: '10',
        });
        assertRefused(quote, 503, 'PRICES_UNAVAILABLE');
        feed.restore();
    }
});

test('a jump is believed once it has held for 5 minutes', async (t) => {
    const user = await newUser(stack);
    distortFeed(t, { btc: '40000' });
    for (let minute = 0; minute < 5; minute++) await stack.passTime(MINUTE);
    assertRefused(await quoteBtc(user), 503, 'PRICES_UNAVAILABLE');
    await stack.passTime(MINUTE);
    assert.equal(ok(await quoteBtc(user)).rateNgn, '59100000');
});
