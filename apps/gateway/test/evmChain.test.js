import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import { SetupError } from '@crypto-naira/service/setupError';
import { HOUR } from '@crypto-naira/service/time';
import { HDKey } from '@scure/bip32';
import { startAnvil } from '../../../scripts/devnet/anvil.js';
import { deploy, deployToken } from '../../../scripts/devnet/contracts.js';
import { createChain, keyOf } from '../src/chains/evm/index.js';
import { NodeError } from '../src/chains/node.js';
import { alter, hangUp, refuse, startNodeProxy } from './support/nodeProxy.js';

const XPUB =
    'xpub6DCoCpSuQZB2jawqnGMEPS63ePKWkwWPH4TU45Q7LPXWuNd8TMtVxRrgjtEshuqpK3mdhaWHPFsBngh5GFZaM6si3yZdUsT8ddYM3PwnATt';
const ADDRESS = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
const KEY = '9858effd232b4033e47d90003d41ec34ecaeda94';
const ours = { keys: async (keys) => new Set(keys.filter((key) => key === KEY)) };

const BLOCK = 'eth_getBlockByNumber';
const RECEIPTS = 'eth_getBlockReceipts';
const TRACE = 'debug_traceBlockByHash';

const brief = ({ payments }) =>
    payments.map(({ index, amount, assetCode }) => `${index}: ${amount} ${assetCode}`);

describe('an EVM chain', () => {
    let anvil, proxy, usdt, payer, busyHeight;
    let chains = [];
    let warnings = [];

    function connect({ network = 'ethereum', ...config } = {}) {
        const log = { warn: (_fields, line) => warnings.push(line) };
        const defaults = { node: proxy.url, tokens: { USDT: usdt.address }, ownSenders: [] };
        chains.push(createChain(network, { ...defaults, ...config }, { log }));
        return chains.at(-1);
    }

    const heightOf = async (txid) => Number((await anvil.receiptOf(txid)).blockNumber);

    before(async () => {
        anvil = await startAnvil();
        proxy = await startNodeProxy(anvil.url);
        usdt = await deployToken(anvil);
        payer = await deploy(anvil, 'Payer');

        await anvil.rpc('evm_setAutomine', [false]);
        await usdt.transfer(anvil.accounts[1], '9');
        await anvil.send({ to: ADDRESS, amount: '0.5' });
        const receivers = [anvil.accounts[1], ADDRESS];
        const txid = await payer.send('share', [receivers, usdt.address, 7n], { amount: '4' });
        await anvil.mine();
        await anvil.rpc('evm_setAutomine', [true]);
        busyHeight = await heightOf(txid);
    });

    afterEach(async () => {
        await Promise.all(chains.map((chain) => chain.close()));
        [chains, warnings, proxy.faults] = [[], [], {}];
    });

    after(async () => {
        proxy.stop();
        await anvil.stop();
    });

    it('makes checksummed addresses, and reads them in either case', () => {
        const { publicKey } = HDKey.fromExtendedKey(XPUB).derive('m/0/0');
        assert.equal(connect().addressOf(publicKey), ADDRESS);
        for (const address of [ADDRESS, `0x${KEY}`, `0x${KEY.toUpperCase()}`])
            assert.equal(keyOf(address), KEY);
        for (const address of [ADDRESS.replace('Ef', 'ef'), `0x${KEY}0`, KEY, ''])
            assert.equal(keyOf(address), null);
    });

    it('numbers payments within their transaction, with or without a trace', async () => {
        const traced = await connect().readBlock(busyHeight, ours);
        assert.deepEqual(brief(traced), ['0: 0.5 ETH', '5: 0.000007 USDT', '4: 2 ETH']);
        assert.equal(traced.untraced, undefined);
        assert.equal(traced.parentHash, await connect().hashAt(busyHeight - 1));

        proxy.faults[TRACE] = refuse('historical state is not available');
        assert.deepEqual(await connect().readBlock(busyHeight, ours), {
            ...traced,
            payments: traced.payments.filter((payment) => !payment.traced),
            untraced: true,
        });
    });

    it('does not take the chain’s own log of a coin transfer for a token', async () => {
        const system = '0xfffffffffffffffffffffffffffffffffffffffe';
        const code = await anvil.rpc('eth_getCode', [usdt.address, 'latest']);
        await anvil.rpc('anvil_setCode', [system, code]);
        const txid = await usdt.mint(ADDRESS, '1', { to: system });
        assert.equal((await anvil.receiptOf(txid)).logs[0].address, system);
        assert.deepEqual(brief(await connect().readBlock(await heightOf(txid), ours)), []);
    });

    const each = (change) => alter((list) => list.map((item) => ({ ...item, ...change(item) })));
    const LIES = {
        'no block': [BLOCK, alter(() => null)],
        'another block': [BLOCK, alter((block) => ({ ...block, number: '0x1' }))],
        'a block with no transactions': [BLOCK, alter((block) => ({ ...block, transactions: [] }))],
        'null for receipts': [RECEIPTS, alter(() => null)],
        'no receipts': [RECEIPTS, alter(() => [])],
        'too few receipts': [RECEIPTS, alter((list) => list.slice(0, -1))],
        'receipts out of order': [RECEIPTS, alter((list) => list.toReversed())],
        'the receipts of a rival block': [
            RECEIPTS,
            each(() => ({ blockHash: `0x${'1'.repeat(64)}` })),
        ],
        'receipts with no status': [RECEIPTS, each(() => ({ status: undefined }))],
        'receipts that lack a log': [RECEIPTS, each(({ logs }) => ({ logs: logs.slice(0, 2) }))],
        'receipts that deny having logs': [RECEIPTS, each(() => ({ logs: [], logsBloom: '0x0' }))],
        'null for traces': [TRACE, alter(() => null)],
        'no traces': [TRACE, alter(() => [])],
        'traces out of order': [TRACE, alter((list) => list.toReversed())],
        'empty traces': [TRACE, each(() => ({ result: {} }))],
        'traces that timed out': [TRACE, each(() => ({ error: 'execution timeout' }))],
        'traces that fail where the receipt did not': [
            TRACE,
            each(({ result }) => ({ result: { ...result, error: 'out of gas' } })),
        ],
        'an unreadable inner call': [
            TRACE,
            each(({ result }) => ({ result: { ...result, calls: [null] } })),
        ],
        'a time-out for the trace': [TRACE, refuse('request timed out', -32002)],
        '"not found" for the block to trace': [TRACE, refuse('Resource not found', -32001)],
        'no answer for the trace': [TRACE, hangUp],
    };
    for (const [lie, [method, fault]] of Object.entries(LIES)) {
        it(`reads nothing from a node that gives ${lie}`, async () => {
            const chain = connect();
            proxy.faults[method] = fault;
            await assert.rejects(chain.readBlock(busyHeight, ours), NodeError);
            proxy.faults = {};
            assert.equal((await chain.readBlock(busyHeight, ours)).payments.length, 3);
        });
    }

    it('knows how each client says that it can no longer trace a block', async () => {
        for (const words of [
            'required historical state unavailable (reexec=128)',
            'historical state not available in path scheme yet',
            `missing trie node ${'b0'.repeat(32)} (path )`,
            'history has been pruned for this block',
            'old data not available due to pruning',
            'state at block #4 is pruned',
        ]) {
            proxy.faults[TRACE] = refuse(words);
            assert.equal((await connect().readBlock(busyHeight, ours)).untraced, true, words);
        }
    });

    it('goes on past a block whose state a real node has pruned', async (t) => {
        const pruning = await startAnvil({ words: ['--prune-history', 3] });
        t.after(pruning.stop);
        await pruning.send({ to: ADDRESS, amount: '1' });
        await pruning.mine(20);
        const block = await connect({ node: pruning.url }).readBlock(1, ours);
        assert.deepEqual([block.untraced, brief(block)], [true, ['0: 1 ETH']]);
    });

    it('gives up on a failing trace only when the block is old and has long failed', async (t) => {
        t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
        const height = await heightOf(await anvil.send({ to: ADDRESS, amount: '1' }));
        proxy.faults[TRACE] = refuse('execution timeout');
        async function keepsFailing(chain) {
            for (let tries = 0; tries < 6; tries++)
                await assert.rejects(chain.readBlock(height, ours), /execution timeout/);
        }

        const following = connect();
        await keepsFailing(following);
        t.mock.timers.tick(HOUR);
        await keepsFailing(following);

        await anvil.mine(129);
        const catchingUp = connect();
        await keepsFailing(catchingUp);

        const block = await following.readBlock(height, ours);
        assert.deepEqual([block.untraced, brief(block)], [true, ['0: 1 ETH']]);
        assert.deepEqual(warnings, [`gave up tracing block ${height}`]);
    });

    it('waits for the decimals of a configured token, and never guesses them', async () => {
        const chain = connect();
        const height = await heightOf(await usdt.transfer(ADDRESS, '12.5'));
        const absurd = `0x${'f'.repeat(64)}`;
        for (const fault of [refuse('busy'), hangUp, alter(() => '0x'), alter(() => absurd)]) {
            proxy.faults.eth_call = fault;
            await assert.rejects(chain.readBlock(height, ours), NodeError);
        }
        proxy.faults = {};
        assert.deepEqual(brief(await chain.readBlock(height, ours)), ['1: 12.5 USDT']);
    });

    it('is not held up by a stranger’s token that gives no decimals', async () => {
        const height = await heightOf(await usdt.transfer(ADDRESS, '12.5'));
        proxy.faults.eth_call = refuse('execution reverted', 3);
        const block = await connect({ tokens: {} }).readBlock(height, ours);
        assert.deepEqual(brief(block), ['1: 12500000 UNKNOWN']);
        assert.equal(block.payments[0].contract, usdt.address);
    });

    it('does not report as an asset an amount that is too large to carry', async () => {
        const height = await heightOf(await usdt.send('mint', [ADDRESS, 2n ** 255n]));
        const block = await connect().readBlock(height, ours);
        assert.deepEqual(brief(block), ['1: 999999999999999999 UNKNOWN']);
    });

    it('warns of a configured token that has no contract', async () => {
        await connect({ tokens: { USDT: usdt.address, USDC: ADDRESS } }).identify();
        assert.equal(warnings.length, 1);
        assert.match(warnings[0], /no token at 0x9858.*networks\.ethereum\.tokens\.USDC/);
    });

    it('tells a main network from a test one, and refuses the other main network', async () => {
        assert.deepEqual(await connect().identify(), { isMain: false });
        proxy.faults.eth_chainId = alter(() => '0x38');
        assert.deepEqual(await connect({ network: 'bsc' }).identify(), { isMain: true });
        await assert.rejects(connect().identify(), SetupError);
    });

    it('refuses a node that lacks a method', async () => {
        for (const faults of [
            { [TRACE]: refuse(`the method ${TRACE} does not exist/is not available`, -32601) },
            { [TRACE]: refuse('Method not allowed') },
            { [TRACE]: refuse('tracer not found') },
            { [RECEIPTS]: refuse('Method not found', -32601) },
        ]) {
            proxy.faults = faults;
            await assert.rejects(connect().identify(), SetupError);
        }
    });

    it('does not refuse a node for a passing failure, or for being new', async () => {
        for (const fault of [hangUp, refuse('execution timeout'), refuse('block 0x1 not found')]) {
            proxy.faults[TRACE] = fault;
            await assert.rejects(connect().identify(), NodeError);
        }
        proxy.faults[TRACE] = refuse('genesis is not traceable');
        assert.deepEqual(await connect().identify(), { isMain: false });
    });
});
