import assert from 'node:assert/strict';
import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { startAnvil } from '../../../scripts/devnet/anvil.js';
import { deployFeed } from '../../../scripts/devnet/contracts.js';
import { eventually } from '../../../scripts/eventually.js';
import { freePort, runCli } from '../../../scripts/processes.js';
import { urlAt } from '../../../scripts/sandboxEnv.js';
import { TEST_KEYS, prepareGateway } from './support/gateway.js';
import { MAIL_FROM, startMailServer } from './support/mailServer.js';
import { alter, refuse, startNodeProxy } from './support/nodeProxy.js';

const [FIRST, SECOND] = TEST_KEYS.evm.addresses;

let anvil;
before(async () => (anvil = await startAnvil()));
after(() => anvil.stop());

const on = (node, xpub = TEST_KEYS.evm.xpub) => ({ node, xpub });

async function start(t, config = { networks: { ethereum: on(anvil.url) } }, env) {
    const gateway = await prepareGateway({ config, env });
    t.after(() => gateway.stop());
    await gateway.start();
    return gateway;
}

const addressOf = async (gateway, owner, network = 'ethereum') =>
    (await gateway.call('PUT', `/addresses/${network}/${owner}`)).body.address;

async function assertRefused(gateway, reason, ...words) {
    const { code, output } = await gateway.run(...words);
    assert.equal(code, 1);
    assert.match(output, reason);
    assert.equal(output.trim().split('\n').length, 1, output);
}

test('a node that must not be followed stops the start, in one line', async (t) => {
    const proxy = await startNodeProxy(anvil.url);
    t.after(proxy.stop);
    const gateway = await prepareGateway({ config: { networks: { ethereum: on(proxy.url) } } });
    proxy.faults = { eth_chainId: alter(() => '0x1') };
    await assertRefused(gateway, /on the main network, and MODE is sandbox/);
    proxy.faults = { debug_traceBlockByHash: refuse('the method does not exist', -32601) };
    await assertRefused(gateway, /cannot trace calls/);
});

test('owners keep their addresses, a node that is down stops only its own network, and the key cannot change', async (t) => {
    const tron = on(urlAt(await freePort()), TEST_KEYS.tron.xpub);
    const networks = { ethereum: on(anvil.url), bsc: on(anvil.url), tron };
    const gateway = await start(t, { networks });
    assert.deepEqual(
        [await addressOf(gateway, 'a'), await addressOf(gateway, 'b', 'bsc')],
        [FIRST, SECOND],
    );
    assert.equal((await gateway.call('PUT', '/addresses/tron/a')).status, 503);
    assert.equal((await gateway.call('PUT', '/addresses/bitcoin/a')).status, 404);
    await assertRefused(gateway, /in use by another|Another gateway/);

    await gateway.stop('SIGKILL');
    gateway.configure({ networks: { bsc: on(anvil.url, TEST_KEYS.tron.xpub) } });
    await assertRefused(gateway, /not the key that this database was made with/);
    gateway.configure({ networks });
    await gateway.start();
    assert.equal(await addressOf(gateway, 'a', 'bsc'), FIRST);
});

test('no address goes to a second owner after a restore, and the skipped ones are still watched', async (t) => {
    const lost = await start(t);
    await addressOf(lost, 'a');
    await lost.stop();

    // A new database stands for a backup from before the first address.
    const config = { networks: { ethereum: on(anvil.url) } };
    const restored = await prepareGateway({ config });
    t.after(() => restored.stop());
    const [from, to] = [lost, restored].map(({ env }) => join(env.DATA_DIR, 'gateway'));
    const mark = readdirSync(from).find((name) => name.startsWith('highest-index'));
    cpSync(join(from, mark), join(to, mark));
    await restored.start();
    assert.equal(await addressOf(restored, 'b'), SECOND);

    const bare = await start(t);
    assert.match((await bare.run('skip-addresses', 2)).output, /next address has index 2/);
    assert.ok(![FIRST, SECOND].includes(await addressOf(bare, 'c')));
    await anvil.send({ to: SECOND, amount: '1' });
    await eventually(async () => (await bare.call('GET', '/statement')).body.entries.length === 1);
    assert.equal(
        (await bare.run('addresses')).output,
        `network,address,path\nethereum,${SECOND},m/44'/60'/0'/0/1\n`,
    );
    await assertRefused(bare, /Give a height from 0 to/, 'rescan', 'ethereum', 999_999);
});

test('check-rails passes the gateway', async (t) => {
    const mail = await startMailServer();
    t.after(mail.stop);
    const feedOf = async (price) => ({
        network: 'ethereum',
        address: (await deployFeed(anvil, { price })).address,
    });
    const feeds = { ETH: await feedOf('2500'), NGN: await feedOf('0.000625') };
    const gateway = await start(
        t,
        { networks: { ethereum: on(anvil.url) }, feeds },
        { SMTP_URL: mail.url, MAIL_FROM },
    );
    const { code, output } = await runCli(['check-rails', gateway.url], gateway.env);
    assert.equal(code, 0, output);
    assert.match(output, /has parts to check: chains, prices, messages/);
    assert.equal(mail.inbox.length, 1);

    await assertRefused(gateway, /over 5% from the last rate/, 'set-dollar-rate', '2,000');
    assert.equal((await gateway.run('set-dollar-rate', '₦1,650')).code, 0);
    await eventually(async () => (await gateway.call('GET', '/prices')).body.usdNgn === '1650');
});
