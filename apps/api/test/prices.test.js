import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND, plus } from '@crypto-naira/service/time';
import { assertRefused, ok, useStack } from './support/stack.js';
import { newUser } from './support/users.js';

const stack = useStack();
const quoteBtc = (user) =>
    user.post('/quotes', { assetCode: 'BTC', side: 'sell', cryptoAmount: '0.001' });

function distortFeed(t, { btc = '60000', shiftMs = 0 }) {
    const { feed } = stack.world.prices;
    return t.mock.method(stack.world.prices, 'feed', () => {
        const reading = feed();
        return {
            ...reading,
            asOf: plus(reading.asOf, shiftMs),
            pricesUsd: { ...reading.pricesUsd, BTC: btc },
        };
    }).mock;
}

const BAD_READINGS = {
    zero: { btc: '0' },
    negative: { btc: '-60000' },
    'ten times the last': { btc: '600000' },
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

test('a jump is believed once it has held for 5 minutes', async (t) => {
    const user = await newUser(stack);
    distortFeed(t, { btc: '40000' });
    for (let minute = 0; minute < 5; minute++) await stack.passTime(MINUTE);
    assertRefused(await quoteBtc(user), 503, 'PRICES_UNAVAILABLE');
    await stack.passTime(MINUTE);
    assert.equal(ok(await quoteBtc(user)).rateNgn, '59100000');
});
