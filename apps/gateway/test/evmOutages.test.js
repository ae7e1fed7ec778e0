import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { createLog } from '@crypto-naira/service/log';
import { eventually } from '../../../scripts/eventually.js';
import { openWalletDatabase } from '../../api/src/db/open.js';
import { readSettings } from '../../api/src/settings.js';
import { startEvmWallet } from './support/evmWallet.js';
import { alter, hang, hangUp, refuse } from './support/nodeProxy.js';

const { ethereum, bsc, gateway, api, env, newUser, stop } = await startEvmWallet();
const { proxy } = ethereum;
after(stop);
afterEach(() => (proxy.faults = {}));

const BLOCK = 'eth_getBlockByNumber';
const RECEIPTS = 'eth_getBlockReceipts';
const TRACE = 'debug_traceBlockByHash';

const PAID = { ETH: '1.5', USDT: '10' };

/** Pays PAID, in each of the three ways, and returns the block of the first. */
async function payEveryWay({ address }) {
    const txid = await ethereum.payer.send('forward', [address], { amount: '0.5' });
    await ethereum.usdt.transfer(address, '10');
    await ethereum.send({ to: address, amount: '1' });
    return Number((await ethereum.receiptOf(txid)).blockNumber);
}

async function assertBscGoesOn(user) {
    await bsc.send({ to: user.address, amount: '2' });
    await bsc.confirm();
    await user.holds({ BNB: '2' });
}

const FAULTS = {
    'is down': ['all', hangUp],
    'denies the blocks under its head': [
        BLOCK,
        (reply, [height]) => (height === 'latest' ? reply : { result: null }),
    ],
    'gives no receipts': [RECEIPTS, alter(() => [])],
    'runs out of time to trace': [TRACE, refuse('execution timeout')],
};
for (const [trouble, [method, fault]] of Object.entries(FAULTS)) {
    test(`a node that ${trouble} loses no deposit, and stops no other chain`, async (t) => {
        const user = await newUser();
        const { mock } = (proxy.faults[method] = t.mock.fn(fault));
        await payEveryWay(user);
        await ethereum.confirm();
        mock.resetCalls();
        await eventually(() => mock.callCount() >= 2);
        await assertBscGoesOn(user);

        proxy.faults = {};
        await user.holds({ ...PAID, BNB: '2' });
    });
}

test('a slow node loses no deposit, and stops no other chain', async () => {
    let hurry;
    const delay = new Promise((resolve) => (hurry = resolve));
    proxy.faults.all = (reply) => delay.then(() => reply);
    proxy.calls = [];
    await eventually(() => proxy.calls.length > 0);
    const user = await newUser();
    await payEveryWay(user);
    await ethereum.confirm();
    await assertBscGoesOn(user).finally(hurry);
    await user.holds({ ...PAID, BNB: '2' });
});

test('past a node’s tracing, plain transfers and logs are credited, and a rescan adds the rest', async () => {
    const user = await newUser();
    await gateway.stop();
    const height = await payEveryWay(user);
    await ethereum.payer.send('share', [[user.address], ethereum.usdt.address, 1_000_000n], {
        amount: '2',
    });
    await ethereum.mine(130);
    proxy.faults[TRACE] = refuse('required historical state unavailable (reexec=128)');
    await gateway.start();
    await user.holds({ ETH: '1', USDT: '11' });

    const onFullNode = await gateway.run('rescan', 'ethereum', height);
    assert.match(onFullNode.output, new RegExp(`untraced.*rescan ethereum ${height}`));

    proxy.faults = {};
    const onArchiveNode = await gateway.run('rescan', 'ethereum', height);
    assert.equal(onArchiveNode.code, 0, onArchiveNode.output);
    assert.doesNotMatch(onArchiveNode.output, /untraced/);
    await user.sees(Array(5).fill('completed'));
    await user.holds({ ETH: '3.5', USDT: '11' });
    assert.equal((await user.reported()).length, 5);
});

test('a kill in the middle of a scan misses nothing and doubles nothing', async () => {
    const user = await newUser();
    proxy.faults.all = hangUp;
    const heights = [];
    for (let round = 0; round < 6; round++) heights.push(await payEveryWay(user));
    await ethereum.confirm();

    // The scan cannot end before the kill, as one of its last blocks never comes.
    proxy.faults = {
        [BLOCK]: (reply, [height]) => (Number(height) === heights.at(-1) ? hang() : reply),
    };
    await eventually(() => proxy.calls.some(({ params }) => Number(params[0]) === heights.at(-1)));
    await gateway.stop('SIGKILL');
    proxy.faults = {};
    await gateway.start();

    await user.sees(Array(18).fill('completed'));
    await user.holds({ ETH: '9', USDT: '60' });
});

test('a raised confirmation count strands no deposit', async () => {
    const user = await newUser();
    await bsc.usdt.transfer(user.address, '25');
    await user.sees(['1 of 15']);

    await api.stop();
    const database = await openWalletDatabase(readSettings(env), createLog('silent'));
    await database.db
        .updateTable('networks')
        .set({ confirmations: 40 })
        .where('code', '=', 'bsc')
        .execute();
    await database.close();
    await api.start();

    await bsc.mine(19);
    await user.sees(['20 of 40']);
    await user.holds({});
    await bsc.mine(30);
    await user.holds({ USDT: '25' });
});

test('a block costs the same calls to the node with many addresses as with few', async () => {
    const user = await newUser();
    async function callsForBlockPaying(addresses) {
        const before = (await user.reported()).length;
        const txid = await ethereum.payer.send('share', [addresses, ethereum.usdt.address, 1n], {
            amount: String(addresses.length),
        });
        await eventually(async () => (await user.reported()).length > before);
        const { blockNumber } = await ethereum.receiptOf(txid);
        return proxy.calls
            .slice(proxy.calls.findIndex(({ params }) => params[0] === blockNumber))
            .filter(({ params }) => params[0] !== 'latest')
            .map(({ method }) => method);
    }
    const withFew = await callsForBlockPaying([user.address]);

    const addresses = [user.address];
    while (addresses.length < 200)
        addresses.push(
            (await gateway.call('PUT', `/addresses/ethereum/${randomUUID()}`, {})).body.address,
        );
    const withMany = await callsForBlockPaying(addresses.slice(0, 10));

    assert.deepEqual(withFew, [BLOCK, RECEIPTS, TRACE]);
    assert.deepEqual(withMany, withFew);
});
