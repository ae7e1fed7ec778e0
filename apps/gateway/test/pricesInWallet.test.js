import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startAnvil } from '../../../scripts/devnet/anvil.js';
import { deployFeed } from '../../../scripts/devnet/contracts.js';
import { eventually } from '../../../scripts/eventually.js';
import { TEST_KEYS, startWallet } from './support/wallet.js';

const anvil = await startAnvil();
const btc = await deployFeed(anvil, { price: '64000.5' });
const ngn = await deployFeed(anvil, { price: '0.000625' });
await anvil.rpc('evm_setIntervalMining', [1]);

const { gateway, newUser, stop } = await startWallet({
    config: {
        networks: { bsc: { node: anvil.url, xpub: TEST_KEYS.evm.xpub } },
        feeds: {
            BTC: { network: 'bsc', address: btc.address },
            NGN: { network: 'bsc', address: ngn.address },
        },
    },
});
after(() => stop().finally(anvil.stop));
const ada = await newUser();

/** The quote for selling 0.001 BTC, once it is at this rate. */
function quoteAt(rateNgn) {
    return eventually(async () => {
        const quote = await ada.api('POST', '/quotes', {
            assetCode: 'BTC',
            side: 'sell',
            cryptoAmount: '0.001',
        });
        assert.equal(quote.rateNgn, rateNgn);
        return quote;
    });
}

test("a user's quote and chart follow the feeds", async () => {
    // $64,000.50 × ₦1,600 × 0.985
    const { nairaKobo, payoutKobo } = await quoteAt('100864788');
    assert.deepEqual([nairaKobo, payoutKobo], [10_086_478, 10_036_046]);
    const { points } = await ada.api('GET', '/prices/BTC/history');
    assert.equal(points[0].priceUsd, '64000.5');

    await btc.set('65000');
    await quoteAt('102440000');
});

test("the operator's dollar rate reaches quotes, and outlasts a kill", async () => {
    const usdNgn = async () => (await gateway.call('GET', '/prices')).body.usdNgn;
    await btc.set('65000');
    const slip = await gateway.run('set-dollar-rate', '16,500');
    assert.equal(slip.code, 1);
    assert.match(slip.output, /₦16,500 is over 5% from the last rate, ₦1,600/);
    assert.equal((await gateway.call('PUT', '/dollar-rate', { usdNgn: '1700' })).status, 400);
    assert.equal(await usdNgn(), '1600');

    await gateway.call('PUT', '/dollar-rate', { usdNgn: '1700', force: true });
    await quoteAt('108842500');
    await gateway.stop('SIGKILL');
    await gateway.start();
    assert.equal(await usdNgn(), '1700');

    assert.equal((await gateway.run('clear-dollar-rate')).code, 0);
    await quoteAt('102440000');
});
