import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openDatabase } from '@crypto-naira/service/db/open';
import { createLog } from '@crypto-naira/service/log';
import { DAY, HOUR, MINUTE, SECOND, plus } from '@crypto-naira/service/time';
import { startAnvil } from '../../../scripts/devnet/anvil.js';
import { deployFeed, deployToken } from '../../../scripts/devnet/contracts.js';
import { eventually } from '../../../scripts/eventually.js';
import { sandboxEnv } from '../../../scripts/sandboxEnv.js';
import { createChain } from '../src/chains/evm/index.js';
import { createPrices } from '../src/prices/index.js';
import { hang, hangUp, startNodeProxy } from './support/nodeProxy.js';

const env = await sandboxEnv(process.env.TEST_DATABASE_URL);
const { db, close } = await openDatabase(
    { dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL },
    { migrations: new URL('../src/migrations/', import.meta.url), schema: 'gateway', check() {} },
    createLog('silent'),
);
const anvils = { bsc: await startAnvil(), ethereum: await startAnvil() };
after(() => Promise.all([close(), anvils.bsc.stop(), anvils.ethereum.stop()]));

// The gateway and both chains keep this time, which moves only when a test says so.
let time = new Date(Math.ceil(Date.now() / DAY + 1) * DAY);

async function mineAt(network, at) {
    await anvils[network].rpc('evm_mine', [at / SECOND]);
}

async function pass(ms, networks = Object.keys(anvils)) {
    time = plus(time, ms);
    for (const network of networks) await mineAt(network, time);
}

for (const anvil of Object.values(anvils)) await anvil.rpc('anvil_setBlockTimestampInterval', [0]);

const BTC = { price: '60000' };
const NGN = { price: '0.000625', network: 'ethereum' };

/** Prices from new feeds, on `bsc` unless they say otherwise, with nothing stored. */
async function start(t, wanted = { BTC, NGN }) {
    await pass(DAY - (time % DAY));
    await db.deleteFrom('pricePoints').execute();
    await db
        .updateTable('dollarRate')
        .set({ lastFromFeed: null, override: null, lapsesAt: null })
        .execute();
    const logged = [];
    const log = createLog('info', { write: (line) => logged.push(JSON.parse(line)) });

    const [proxies, chains, feeds] = [{}, {}, {}];
    for (const [network, anvil] of Object.entries(anvils)) {
        const proxy = (proxies[network] = await startNodeProxy(anvil.url));
        chains[network] = createChain(
            network,
            { node: proxy.url, tokens: {}, ownSenders: [] },
            { log },
        );
        t.after(() => Promise.all([chains[network].close(), proxy.stop()]));
    }
    for (const [name, { network = 'bsc', ...feed }] of Object.entries(wanted)) {
        const contract = feed.address ? feed : await deployFeed(anvils[network], feed);
        feeds[name] = { ...contract, network, maxAgeSeconds: 120 };
    }

    /** The same data as another process, or a later start, has it. */
    const reopen = (options = { patienceMs: MINUTE }) =>
        createPrices({ db, log, chains, config: { feeds }, now: () => time }, options);
    const prices = reopen();
    return {
        ...prices,
        feeds,
        proxies,
        logged,
        reopen,
        reply: () => prices.read().then(prices.handlers.prices),
    };
}

const stopped = (message) => ({ status: 503, message });
const refused = (message) => ({ code: 'INVALID_INPUT', message });

test("prices are exact at each feed's own decimals, and the NGN feed is turned over", async (t) => {
    const { reply } = await start(t, {
        BTC: { price: '67123.45678901' },
        ETH: { price: '3000.000000000000000001', decimals: 18 },
        TRX: { price: '0.00000001' },
        BNB: { price: '600', decimals: 0 },
        NGN,
    });
    assert.deepEqual(await reply(), {
        asOf: time,
        usdNgn: '1600',
        pricesUsd: {
            BTC: '67123.45678901',
            ETH: '3000.000000000000000001',
            TRX: '0.00000001',
            BNB: '600',
        },
    });
});

test('a zero, negative, future or old answer is left out until a good one comes', async (t) => {
    const { reply, feeds } = await start(t, { BTC, ETH: { price: '3000' }, NGN });
    const answers = [
        ['0'],
        ['-3000'],
        [`1${'0'.repeat(18)}`],
        ['3000', { updatedAt: plus(time, MINUTE) }],
        ['3000', { updatedAt: plus(time, -121 * SECOND) }],
    ];
    for (const answer of answers) {
        await feeds.ETH.set(...answer);
        assert.deepEqual((await reply()).pricesUsd, { BTC: '60000' });
        await feeds.ETH.set('3100', { updatedAt: plus(time, -120 * SECOND) });
        assert.deepEqual((await reply()).pricesUsd, { BTC: '60000', ETH: '3100' });
    }
});

test('an address that is no feed costs the others nothing, and is logged once', async (t) => {
    const { reply, logged } = await start(t, {
        BTC,
        BUSD: { address: anvils.bsc.accounts[1] },
        USDT: await deployToken(anvils.bsc),
        NGN,
    });
    await reply();
    assert.deepEqual((await reply()).pricesUsd, { BTC: '60000' });
    assert.deepEqual(
        logged.map(({ msg }) => msg),
        ['the BUSD feed stopped', 'the USDT feed stopped'],
    );
    assert.match(logged[0].reason, /no feed at 0x/);
});

test('asOf is the oldest head behind the reply, and a head over 90 seconds old counts for nothing', async (t) => {
    const { reply, setDollarRate } = await start(t, {
        BTC,
        ETH: { price: '3000', network: 'ethereum' },
        NGN,
    });
    const stuckAt = time;
    await pass(90 * SECOND, ['bsc']);
    assert.deepEqual(await reply(), {
        asOf: stuckAt,
        usdNgn: '1600',
        pricesUsd: { BTC: '60000', ETH: '3000' },
    });

    await pass(SECOND, ['bsc']);
    await assert.rejects(reply(), stopped(/NGN feed.*over 90 seconds/));
    await setDollarRate({ usdNgn: '1610' });
    assert.deepEqual(await reply(), { asOf: time, usdNgn: '1610', pricesUsd: { BTC: '60000' } });
});

test("the NGN feed's node dates the reply only while its rate is used", async (t) => {
    const { reply, setDollarRate } = await start(t);
    await pass(MINUTE, ['bsc']);
    assert.deepEqual((await reply()).asOf, plus(time, -MINUTE));
    await setDollarRate({ usdNgn: '1600' });
    assert.deepEqual((await reply()).asOf, time);
});

test('with a chain ahead of our clock, asOf is now and ages go by the chain', async (t) => {
    const { reply, feeds } = await start(t, { BTC, ETH: { price: '3000' }, NGN });
    await feeds.ETH.set('3000', { updatedAt: time });
    for (const network of Object.keys(anvils)) await mineAt(network, plus(time, HOUR));
    assert.deepEqual(await reply(), { asOf: time, usdNgn: '1600', pricesUsd: { BTC: '60000' } });
});

test('a node that is down or hangs holds up no other, and its prices run out', async (t) => {
    const { reopen, reply, feeds, proxies, setDollarRate } = await start(t, {
        BTC,
        ETH: { price: '3000', network: 'ethereum' },
    });
    await setDollarRate({ usdNgn: '1600' });
    proxies.ethereum.faults.all = hangUp;
    assert.deepEqual((await reply()).pricesUsd, { BTC: '60000' });
    delete proxies.ethereum.faults.all;

    const { read, handlers } = reopen({ patienceMs: 10 });
    const becomes = (pricesUsd) =>
        eventually(async () =>
            assert.deepEqual((await read().then(handlers.prices)).pricesUsd, pricesUsd),
        );
    await becomes({ BTC: '60000', ETH: '3000' });

    const hanging = (proxies.ethereum.faults.eth_getBlockByNumber = t.mock.fn(hang));
    await feeds.BTC.set('61000');
    await becomes({ BTC: '61000', ETH: '3000' });
    await pass(91 * SECOND);
    await becomes({ BTC: '61000' });
    assert.ok(hanging.mock.callCount() <= 1, 'calls do not pile up');
});

test('the chart keeps a day in about a hundred points, and ends at the newest price', async (t) => {
    const { read, handlers, feeds, reopen } = await start(t, { BTC });
    for (let minutes = 0; minutes < 25 * 60; minutes += 10) {
        await pass(10 * MINUTE, ['bsc']);
        await read();
    }
    await pass(MINUTE);
    await feeds.BTC.set('60000.5');
    await read();

    const { points } = await handlers.priceHistory({ assetCode: 'BTC' });
    assert.equal(points.length, 97);
    assert.deepEqual(points[0], { at: plus(time, 19 * MINUTE - DAY), priceUsd: '60000' });
    assert.deepEqual(points.at(-1), { at: time, priceUsd: '60000.5' });
    assert.deepEqual(await reopen().handlers.priceHistory({ assetCode: 'BTC' }), {
        points: points.slice(0, -1),
    });
    assert.equal((await db.selectFrom('pricePoints').select('at').execute()).length, 96);
});

test('only a coin with a feed has a chart, and a bad answer is never on it', async (t) => {
    const { read, handlers } = await start(t, { BTC: { price: '-1' }, NGN });
    await read();
    assert.deepEqual(await handlers.priceHistory({ assetCode: 'BTC' }), { points: [] });
    for (const assetCode of ['NGN', 'ETH', 'constructor'])
        assert.equal(await handlers.priceHistory({ assetCode }), null);
});

test('an override holds for 24 hours, and then stops prices until it is renewed or cleared', async (t) => {
    const { reply, reopen } = await start(t);
    const command = reopen();
    assert.deepEqual(await command.setDollarRate({ usdNgn: '1650' }), {
        usdNgn: '1650',
        lapsesAt: plus(time, DAY),
    });
    await pass(DAY - SECOND);
    assert.equal((await reply()).usdNgn, '1650');
    await pass(SECOND);
    await assert.rejects(reply(), stopped(/lapsed/));
    await assert.rejects(reopen().handlers.prices(), stopped(/lapsed/));

    await command.setDollarRate({ usdNgn: '1660' });
    assert.equal((await reply()).usdNgn, '1660');
    await pass(DAY);
    await command.clearDollarRate();
    assert.equal((await reply()).usdNgn, '1600');
});

test('with neither an NGN feed nor an override there are no prices', async (t) => {
    const { reply, setDollarRate, clearDollarRate } = await start(t, { BTC });
    await assert.rejects(reply(), stopped(/set-dollar-rate/));
    await setDollarRate({ usdNgn: '1500' });
    assert.equal((await reply()).usdNgn, '1500');
    await clearDollarRate();
    await assert.rejects(reply(), stopped(/set-dollar-rate/));
});

test('a move of over 5% needs force, from the feed or from an override, however old', async (t) => {
    const { reply, reopen, feeds } = await start(t);
    const { setDollarRate } = reopen();
    await reply();
    await feeds.NGN.set('0');
    await assert.rejects(reply(), stopped(/NGN feed.*zero/));
    for (const usdNgn of ['1680.01', '1519.99', '16000'])
        await assert.rejects(setDollarRate({ usdNgn }), refused(/over 5%.*₦1,600/));
    await assert.rejects(setDollarRate({ usdNgn: '160', force: 'false' }), refused(/over 5%/));

    await setDollarRate({ usdNgn: '1680' });
    await pass(2 * DAY);
    await assert.rejects(setDollarRate({ usdNgn: '1590' }), refused(/over 5%.*₦1,680/));
    await setDollarRate({ usdNgn: '2000', force: true });
    assert.equal((await reply()).usdNgn, '2000');
});

test('a rate is taken as people type it, and a bad one changes nothing', async (t) => {
    const { reply, setDollarRate } = await start(t);
    for (const usdNgn of ['1,550', ' ₦1550.00 ', 'N1,550', '1550 naira', 1550])
        assert.equal((await setDollarRate({ usdNgn })).usdNgn, '1550');
    await setDollarRate({ usdNgn: '1,535.8234' });

    const bad = [
        undefined,
        '',
        '0',
        '-1550',
        '1.550',
        '1e3',
        'abc',
        '9'.repeat(20),
        '1.000000001',
        [1550],
        { toString: 1 },
    ];
    for (const usdNgn of bad)
        await assert.rejects(setDollarRate({ usdNgn, force: true }), refused(/./));
    assert.equal((await reply()).usdNgn, '1535.8234');
});
