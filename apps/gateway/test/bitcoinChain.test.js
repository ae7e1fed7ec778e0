import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { SetupError } from '@crypto-naira/service/setupError';
import { HDKey } from '@scure/bip32';
import { Script, p2ms, p2pkh, p2sh, p2tr, p2wpkh, p2wsh } from '@scure/btc-signer';
import { createChain, keyOf } from '../src/chains/bitcoin/index.js';
import { parseBlock, parseTransaction } from '../src/chains/bitcoin/raw.js';
import { NodeError } from '../src/chains/node.js';
import { makeBlock, makeTransaction, serveRpc } from './support/bitcoinNode.js';
import { TEST_KEYS } from './support/gateway.js';

const MAIN = JSON.parse(readFileSync(new URL('data/bitcoinMain.json', import.meta.url)));
const GENESIS = '000000000019d6689c085ae165831e934ff763ae46a2a6c172b3f1b60a8ce26f';
const SIGNATURE = new Uint8Array(71);

const account = HDKey.fromExtendedKey(TEST_KEYS.bitcoin.xpub);
const [ada, obi, stranger] = [0, 1, 2].map((index) => account.derive(`m/0/${index}`).publicKey);
const [adaKey, obiKey] = TEST_KEYS.bitcoin.addresses.map(keyOf);

const to = (publicKey, amount = 1000n) => ({ script: p2wpkh(publicKey).script, amount });
const paying = (...outputs) => makeTransaction({ outputs });
const many = (length, ...outputs) => Array.from({ length }, () => paying(...outputs));
const txidsOf = (list) => list.map(({ txid }) => txid);

/** A chain on a scripted node. `results` holds a result, or a function for one, by method. */
async function start(t, { ownSenders = [], ourOutputs = [] } = {}) {
    const mempool = new Map();
    const results = {
        getblockchaininfo: { chain: 'main', blocks: 5, headers: 5, bestblockhash: 'ab' },
        getblockheader: { height: 5, time: 1_700_000_000 },
        getblockhash: GENESIS,
        getmempoolinfo: { loaded: true },
        getrawmempool: () => [...mempool.keys()],
        getrawtransaction: (txid) => mempool.get(txid) ?? Promise.reject({ code: -5 }),
    };
    const node = await serveRpc((method, params) =>
        typeof results[method] === 'function' ? results[method](...params) : results[method],
    );
    const chain = createChain('bitcoin', { node: node.url, ownSenders });
    t.after(() => Promise.all([chain.close(), node.stop()]));
    const among = (known) =>
        t.mock.fn(async (list) => new Set(list.filter((each) => known.includes(each))));
    const ours = { keys: among([adaKey, obiKey]), outputs: among(ourOutputs) };

    function readRaw({ hash, raw }) {
        Object.assign(results, { getblockhash: hash, getblock: raw });
        return chain.readBlock(5, ours);
    }
    return {
        chain,
        node,
        results,
        ours,
        mempool,
        readRaw,
        mined: async (transactions) =>
            (await readRaw(makeBlock([paying(to(stranger)), ...transactions]))).payments,
        broadcast: (transactions) =>
            transactions.forEach(({ txid, raw }) => mempool.set(txid, raw)),
        readMempool: () => chain.readMempool(ours),
    };
}

test("an address is written for the node's chain", async (t) => {
    const { chain, results } = await start(t);
    assert.throws(() => chain.addressOf(ada), NodeError);
    assert.deepEqual(await chain.identify(), { isMain: true });
    assert.deepEqual([ada, obi].map(chain.addressOf), TEST_KEYS.bitcoin.addresses);

    const prefixes = { test: 'tb', testnet4: 'tb', signet: 'tb', regtest: 'bcrt' };
    for (const [name, prefix] of Object.entries(prefixes)) {
        results.getblockchaininfo.chain = name;
        assert.deepEqual(await chain.identify(), { isMain: false });
        assert.ok(chain.addressOf(ada).startsWith(`${prefix}1q`));
        assert.equal(keyOf(chain.addressOf(ada)), adaKey);
    }
});

test('an address has one key in either case, and a mistyped one has none', () => {
    const [address] = TEST_KEYS.bitcoin.addresses;
    assert.equal(adaKey, 'c0cebcd6c3d3ca8c75dc5ec62ebe55330ef910e2');
    assert.equal(keyOf(address.toUpperCase()), adaKey);
    const taproot = p2tr(ada.slice(1)).address;
    for (const wrong of ['', `${address.slice(0, -1)}q`, TEST_KEYS.tron.addresses[0], taproot])
        assert.equal(keyOf(wrong), null);
});

test("another coin's main network is refused, also one that began as Bitcoin", async (t) => {
    const { chain, results } = await start(t);
    results.getblockhash = '12'.repeat(32);
    await assert.rejects(chain.identify(), SetupError);

    results.getblockchaininfo.blocks = 900_000;
    results.getblockhash = (height) => (height === 0 ? GENESIS : '12'.repeat(32));
    await assert.rejects(chain.identify(), SetupError);
});

test('a node in its initial download has no head to start from', async (t) => {
    const { chain, results } = await start(t);
    const head = { height: 5, hash: 'ab', time: new Date('2023-11-14T22:13:20Z') };
    assert.deepEqual(await chain.head(), head);
    results.getblockchaininfo.initialblockdownload = true;
    await assert.rejects(chain.head(), /still downloading/);
    results.getblockchaininfo.chain = 'regtest';
    assert.deepEqual(await chain.head(), head);
});

test('a block and odd transactions of the main network are read', () => {
    const { parentHash, transactions } = parseBlock(MAIN.block.raw, MAIN.block.hash);
    assert.equal(parentHash, '00000000000080b66c911bd5ba14a74260057311eaeb1982802f7010f1a9f090');
    assert.equal(transactions.length, MAIN.block.transactions);
    for (const { raw, txid, about } of MAIN.transactions) {
        const { inputs, outputs } = parseTransaction(raw, txid);
        assert.deepEqual([inputs.length, outputs], [1, []], about);
    }
});

test('each output is a payment, exact to the satoshi, at its place in its transaction', async (t) => {
    const { mined } = await start(t);
    const payment = paying(
        to(stranger),
        to(ada, 1n),
        to(obi, 2_099_999_999_999_999n),
        to(ada, 0n),
        to(ada, 10n ** 8n),
    );
    const common = { txid: payment.txid, assetCode: 'BTC' };
    assert.deepEqual(await mined([payment]), [
        { ...common, index: 1, key: adaKey, amount: '0.00000001' },
        { ...common, index: 2, key: obiKey, amount: '20999999.99999999' },
        { ...common, index: 4, key: adaKey, amount: '1' },
    ]);
});

test('a script that only holds our key pays nothing', async (t) => {
    const { mined } = await start(t);
    const scripts = [
        `76a914${adaKey}88ac`,
        `a914${adaKey}87`,
        `6a14${adaKey}`,
        `5114${adaKey}`,
        `0014${adaKey}51`,
        '',
    ];
    const outputs = scripts.map((script) => ({ script: Buffer.from(script, 'hex'), amount: 9n }));
    assert.deepEqual(await mined([paying(...outputs)]), []);
});

test('only a coinbase output must mature', async (t) => {
    const { readRaw } = await start(t);
    const { payments } = await readRaw(makeBlock([paying(to(ada)), paying(to(ada))]));
    assert.deepEqual(
        payments.map(({ maturity }) => maturity),
        [100, undefined],
    );
});

test('odd versions, broken scripts and huge witnesses hide no payment', async (t) => {
    const { mined } = await start(t);
    const odd = [
        { version: -2130706433 },
        { version: 0, inputs: [{ script: Uint8Array.of(0x4e, 0xff) }] },
        { version: 3, inputs: [{ witness: [SIGNATURE, new Uint8Array(3_000_000), stranger] }, {}] },
        { inputs: [{ witness: Array(500_003).fill(new Uint8Array()) }] },
    ].map((fields) => makeTransaction({ ...fields, outputs: [to(ada)] }));
    assert.deepEqual(txidsOf(await mined(odd)), txidsOf(odd));
});

test('a full block costs as many calls and look-ups as a small one', async (t) => {
    const { mined, node, ours } = await start(t);
    const payments = await mined(many(3000, to(ada), to(stranger)));
    assert.equal(payments.length, 3000);
    assert.deepEqual([ours.keys.mock.callCount(), ours.outputs.mock.callCount()], [2, 1]);
    assert.deepEqual([node.asked('getblock').length, node.asked('getrawtransaction')], [1, []]);
});

test('a reply that is not the whole block asked for is an error', async (t) => {
    const { readRaw } = await start(t);
    const [first, second, third] = [stranger, obi, ada].map((owner) => paying(to(owner)));
    const { hash, raw } = makeBlock([first, second, third]);
    const underItsHeader = (...transactions) =>
        raw.slice(0, 160) + makeBlock(transactions).raw.slice(160);
    const replies = {
        nothing: null,
        'an empty text': '',
        JSON: { hash, tx: [] },
        'only its header': raw.slice(0, 160),
        'no transactions': `${raw.slice(0, 160)}00`,
        'cut short': raw.slice(0, -2),
        'with more after it': `${raw}00`,
        'a transaction missing': underItsHeader(first, second),
        'a transaction swapped': underItsHeader(first, second, paying(to(ada, 9999n))),
        'a transaction twice, which keeps the root': underItsHeader(first, second, third, third),
        'another block': makeBlock([first]).raw,
    };
    for (const [what, reply] of Object.entries(replies))
        await assert.rejects(readRaw({ hash, raw: reply }), NodeError, what);
    assert.equal((await readRaw({ hash, raw })).payments.length, 2);
});

test('a spend of our own coins is no deposit, even beside coins of others', async (t) => {
    const spends = `${'ab'.repeat(31)}cd:3`;
    const { mined } = await start(t, { ourOutputs: [spends] });
    const spending = (input) => makeTransaction({ inputs: [{}, input], outputs: [to(ada)] });
    const sendersChange = spending({ spends: spends.replace(':3', ':4') });
    const payments = await mined([
        spending({ spends }),
        spending({ witness: [SIGNATURE, obi] }),
        sendersChange,
    ]);
    assert.deepEqual(txidsOf(payments), [sendersChange.txid]);
});

const multisig = p2ms(1, [stranger, obi]);
const SENDERS = {
    P2WPKH: [p2wpkh(stranger), { witness: [SIGNATURE, stranger] }],
    P2PKH: [p2pkh(stranger), { script: Script.encode([SIGNATURE, stranger]) }],
    P2WSH: [p2wsh(multisig), { witness: [new Uint8Array(), SIGNATURE, multisig.script] }],
    P2SH: [p2sh(multisig), { script: Script.encode([0, SIGNATURE, multisig.script]) }],
    'wrapped P2WPKH': [
        p2sh(p2wpkh(stranger)),
        { script: Script.encode([p2wpkh(stranger).script]), witness: [SIGNATURE, stranger] },
    ],
};

for (const [kind, [{ address }, input]] of Object.entries(SENDERS)) {
    test(`a payment from a ${kind} address is a deposit unless it is in ownSenders`, async (t) => {
        const payment = makeTransaction({ inputs: [input], outputs: [to(ada)] });
        assert.equal((await (await start(t)).mined([payment])).length, 1);
        const { mined, broadcast, readMempool } = await start(t, { ownSenders: [address] });
        broadcast([payment]);
        assert.deepEqual((await readMempool()).payments, []);
        assert.deepEqual(await mined([payment]), []);
    });
}

test('a mempool payment is fetched once, and listed for as long as it waits', async (t) => {
    const { broadcast, readMempool, mempool, node } = await start(t);
    const [payment, other] = [paying(to(ada)), paying(to(stranger))];
    broadcast([payment, other]);
    const expected = {
        payments: [
            { txid: payment.txid, index: 0, key: adaKey, assetCode: 'BTC', amount: '0.00001' },
        ],
        txids: new Set([payment.txid, other.txid]),
    };
    assert.deepEqual(await readMempool(), expected);
    assert.deepEqual(await readMempool(), expected);
    assert.equal(node.asked('getrawtransaction').length, 2);

    mempool.delete(payment.txid);
    assert.deepEqual(await readMempool(), { payments: [], txids: new Set([other.txid]) });
    broadcast([payment]);
    assert.deepEqual(await readMempool(), expected);
});

test('a large mempool is taken in batches, with new arrivals first', async (t) => {
    const { broadcast, readMempool, node } = await start(t);
    const [oldest, newest] = [paying(to(ada)), paying(to(obi))];
    broadcast([oldest, ...many(4100, to(stranger))]);
    const first = await readMempool();
    assert.deepEqual(first.payments, []);
    assert.ok(first.txids.has(oldest.txid), 'what is not yet fetched is not gone');

    broadcast([newest]);
    assert.deepEqual(txidsOf((await readMempool()).payments), [newest.txid]);
    while (!node.asked('getrawtransaction').includes(oldest.txid)) await readMempool();
    assert.deepEqual(txidsOf((await readMempool()).payments), txidsOf([newest, oldest]));
    assert.equal(node.asked('getrawtransaction').length, 4102);
});

test('a transaction that vanishes between the list and its fetch is gone', async (t) => {
    const { broadcast, readMempool, results } = await start(t);
    const both = [paying(to(ada)), paying(to(obi))];
    results.getrawmempool = txidsOf(both);
    broadcast([both[0]]);
    const { payments, txids } = await readMempool();
    assert.deepEqual([txidsOf(payments), [...txids]], [[both[0].txid], [both[0].txid]]);

    broadcast(both);
    assert.deepEqual(txidsOf((await readMempool()).payments), txidsOf(both));
});

const DOUBTS = {
    'is still loading its mempool': { getmempoolinfo: { loaded: false }, getrawmempool: [] },
    'is in its initial download': { getblockchaininfo: { initialblockdownload: true } },
    'knows of blocks that it lacks': { getblockchaininfo: { blocks: 5, headers: 9 } },
    'lists nothing': { getrawmempool: null },
    'lists something else': { getrawmempool: {} },
    'refuses a fetch': { getrawtransaction: () => Promise.reject({ code: -28 }) },
    'hangs up on a fetch': { getrawtransaction: () => Promise.reject({}) },
    'sends another transaction': { getrawtransaction: paying(to(stranger)).raw },
};

for (const [doubt, faults] of Object.entries(DOUBTS)) {
    test(`a node that ${doubt} gives an error, and the payment is found afterwards`, async (t) => {
        const { broadcast, readMempool, results } = await start(t);
        const healthy = { ...results };
        broadcast([paying(to(ada))]);
        Object.assign(results, faults);
        await assert.rejects(readMempool(), NodeError);
        Object.assign(results, healthy);
        assert.equal((await readMempool()).payments.length, 1);
    });
}

test('a failed look-up of our addresses loses no mempool payment', async (t) => {
    const { broadcast, readMempool, ours } = await start(t);
    broadcast([paying(to(ada))]);
    ours.keys.mock.mockImplementationOnce(() => Promise.reject(new Error('no database')));
    await assert.rejects(readMempool(), /no database/);
    assert.equal((await readMempool()).payments.length, 1);
});
