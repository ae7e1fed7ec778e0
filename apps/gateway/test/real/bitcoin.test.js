import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HDKey } from '@scure/bip32';
import { mnemonicToSeedSync } from '@scure/bip39';
import { Decimal, TEST_NETWORK, Transaction, p2wpkh } from '@scure/btc-signer';
import { eventually } from '../../../../scripts/eventually.js';
import { serveRpc } from '../support/bitcoinNode.js';
import { startRegtest } from '../support/regtest.js';
import { TEST_KEYS, startWallet } from '../support/wallet.js';

const REGTEST = { ...TEST_NETWORK, bech32: 'bcrt' };
const { xpub, path } = TEST_KEYS.bitcoinRegtest;

const node = await startRegtest();
/** By method, what answers the gateway in the node's place, unless it gives undefined. */
const faults = {};
const relay = await serveRpc(
    (method, params) => faults[method]?.(...params) ?? node.rpc(method, params),
);

// The operator's own wallet, which holds the private keys.
const operator = HDKey.fromMasterSeed(mnemonicToSeedSync(`${'abandon '.repeat(11)}about`));
function signerAt(keyPath) {
    const { privateKey, publicKey } = operator.derive(keyPath);
    return { ...p2wpkh(publicKey, REGTEST), privateKey };
}
const treasury = signerAt("m/84'/1'/1'/0/0");

const wallet = await startWallet({
    config: { networks: { bitcoin: { node: relay.url, xpub, ownSenders: [treasury.address] } } },
    env: { LOG_LEVEL: 'error' },
});
after(async () => {
    await wallet.stop();
    relay.stop();
    await node.stop();
});

/** Sends the first output of `txid`, which `signer` holds, to `{address: amount}`. */
function spend(signer, { txid, amount }, amounts) {
    const transaction = new Transaction();
    const witnessUtxo = { script: signer.script, amount: Decimal.decode(amount) };
    transaction.addInput({ txid, index: 0, witnessUtxo });
    for (const [address, share] of Object.entries(amounts))
        transaction.addOutputAddress(address, Decimal.decode(share), REGTEST);
    transaction.sign(signer.privateKey);
    transaction.finalize();
    return node.rpc('sendrawtransaction', [transaction.hex]);
}

let owners = 0;

async function newUser() {
    const user = await wallet.newUser();
    const { address } = await user.api('GET', '/wallets/BTC/address');
    const signer = signerAt(`${path}/0/${owners++}`);
    assert.equal(address, signer.address);
    const deposits = async () => (await user.api('GET', '/transactions')).transactions;
    const brief = ({ cryptoAmount, status, deposit }) =>
        `${cryptoAmount} ${status === 'pending' ? `at ${deposit.confirmations}` : status}`;
    return {
        ...user,
        address,
        signer,
        deposits,
        notices: async () => (await user.api('GET', '/notifications')).notifications,
        isFrozen: async () => (await user.api('GET', '/me')).frozen,
        /** Waits for this balance and these deposits, such as '0.5 at 2' or '0.5 completed'. */
        has: (balance, expected) =>
            eventually(async () => {
                assert.deepEqual((await deposits()).map(brief).sort(), expected.toSorted());
                assert.equal(await user.balance('BTC'), balance);
            }),
    };
}

/** Waits until the gateway has made a whole step on the node as it is now. */
async function stepped() {
    const steps = () => relay.asked('getmempoolinfo').length;
    const before = steps();
    await eventually(() => steps() >= before + 3);
}

async function reported({ address }) {
    const { body } = await wallet.gateway.call('GET', '/statement?since=2020-01-01T00:00:00Z');
    return body.entries.filter((entry) => entry.address === address);
}

test('a deposit shows from the mempool, and is credited at three confirmations', async () => {
    const ada = await newUser();
    assert.equal(ada.address, TEST_KEYS.bitcoinRegtest.addresses[0]);
    const txid = await node.pay({ [ada.address]: '0.29000001' });
    await ada.has('0', ['0.29000001 at 0']);
    await node.mine(2);
    await ada.has('0', ['0.29000001 at 2']);
    await node.mine();
    await ada.has('0.29000001', ['0.29000001 completed']);
    const [{ deposit }] = await ada.deposits();
    assert.deepEqual([deposit.network, deposit.txid, deposit.index], ['bitcoin', txid, 0]);
});

test('one transaction pays two users', async () => {
    const [ada, obi] = [await newUser(), await newUser()];
    await node.pay({ [await node.newAddress()]: '1', [ada.address]: '0.1', [obi.address]: '0.2' });
    await node.mine(3);
    await ada.has('0.1', ['0.1 completed']);
    await obi.has('0.2', ['0.2 completed']);
    assert.equal((await obi.deposits())[0].deposit.index, 2);
});

test('a raised fee makes one credit, and no notice of the drop', async () => {
    const ada = await newUser();
    const slow = await node.pay({ [ada.address]: '0.5' });
    await ada.has('0', ['0.5 at 0']);
    const { txid } = await node.rpc('bumpfee', [slow]);
    await eventually(async () =>
        assert.deepEqual(
            (await ada.deposits()).map(({ deposit }) => deposit.txid),
            [txid],
        ),
    );
    await node.mine(3);
    await ada.has('0.5', ['0.5 completed']);
    const [{ id }] = await ada.deposits();
    assert.deepEqual(
        (await ada.notices()).map(({ transactionId }) => transactionId),
        [id],
    );
});

test('a deposit that a re-org puts back in the mempool counts again from nothing', async () => {
    const ada = await newUser();
    await node.pay({ [ada.address]: '0.5' });
    const [block] = await node.mine(2);
    await ada.has('0', ['0.5 at 2']);

    await node.rpc('invalidateblock', [block]);
    for (let count = 0; count < 3; count++) await node.mineOnly([]);
    await ada.has('0', ['0.5 at 0']);
    await node.mine(2);
    await ada.has('0', ['0.5 at 2']);
    await node.mine();
    await ada.has('0.5', ['0.5 completed']);
    assert.equal((await ada.notices()).length, 1);
});

async function doubleSpend(txid, block) {
    await node.rpc('invalidateblock', [block]);
    await node.mineOnly([await node.doubleSpend(txid)]);
    await node.mine(4);
}

test('a deposit that is double-spent in a re-org is never credited', async () => {
    const ada = await newUser();
    const txid = await node.pay({ [ada.address]: '0.5' });
    const [block] = await node.mine(2);
    await ada.has('0', ['0.5 at 2']);
    await doubleSpend(txid, block);
    await ada.has('0', ['0.5 failed']);
    assert.equal(await ada.isFrozen(), false);
});

test('a credited deposit that is double-spent freezes its owner, and one mined again does not', async () => {
    const [cheat, ada] = [await newUser(), await newUser()];
    await node.pay({ [ada.address]: '0.2' });
    const txid = await node.pay({ [cheat.address]: '0.5' });
    const [block] = await node.mine(3);
    await cheat.has('0.5', ['0.5 completed']);
    await doubleSpend(txid, block);
    await eventually(cheat.isFrozen);
    await ada.has('0.2', ['0.2 completed']);
    assert.equal(await ada.isFrozen(), false);
});

test('mined coins are credited only once they mature, and never if their block is replaced', async () => {
    const [ada, obi] = [await newUser(), await newUser()];
    // After three halvings a reward is worth less than the API sets aside as a likely mistake.
    await node.mine(450 - (await node.rpc('getblockcount')));
    await node.mine(1, ada.address);
    const [block] = await node.mine(1, obi.address);
    const rewardOf = (user) => eventually(async () => (await user.deposits())[0].cryptoAmount);
    const [kept, lost] = [await rewardOf(ada), await rewardOf(obi)];
    await node.rpc('invalidateblock', [block]);

    await node.mine(98);
    await stepped();
    await ada.has('0', [`${kept} at 0`]);
    await node.mine();
    await ada.has(kept, [`${kept} completed`]);
    await obi.has('0', [`${lost} failed`]);
});

test("change from gathering, a spend of that change, and the operator's coins are no deposits", async () => {
    const [ada, obi] = [await newUser(), await newUser()];
    const deposit = await node.pay({ [ada.address]: '1' });
    await node.mine(3);
    await ada.has('1', ['1 completed']);

    const gathering = await spend(
        ada.signer,
        { txid: deposit, amount: '1' },
        { [ada.address]: '0.4', [treasury.address]: '0.5999' },
    );
    await node.mine();
    const ofChange = await spend(
        ada.signer,
        { txid: gathering, amount: '0.4' },
        { [treasury.address]: '0.3', [obi.address]: '0.0999' },
    );
    await spend(treasury, { txid: ofChange, amount: '0.3' }, { [obi.address]: '0.2999' });
    await node.pay({ [obi.address]: '0.01' });
    await obi.has('0', ['0.01 at 0']);
    await node.mine(3);

    await obi.has('0.01', ['0.01 completed']);
    await ada.has('1', ['1 completed']);
    assert.deepEqual([(await reported(ada)).length, (await reported(obi)).length], [1, 1]);
});

test('a node that goes down and comes back costs no deposit, and drops none', async () => {
    const ada = await newUser();
    await node.pay({ [ada.address]: '0.5' });
    await ada.has('0', ['0.5 at 0']);

    await node.stop();
    const tries = relay.asked('getblockchaininfo').length;
    await eventually(() => relay.asked('getblockchaininfo').length > tries + 1);
    const obi = await newUser();

    // A real mempool takes minutes to load, and this one an instant, so that state is held here.
    Object.assign(faults, { getmempoolinfo: () => ({ loaded: false }), getrawmempool: () => [] });
    await node.start();
    await stepped();
    assert.deepEqual(
        (await reported(ada)).map(({ dropped }) => dropped),
        [undefined],
    );
    delete faults.getrawmempool;
    delete faults.getmempoolinfo;

    await node.pay({ [obi.address]: '0.2' });
    await node.mine(3);
    await ada.has('0.5', ['0.5 completed']);
    await obi.has('0.2', ['0.2 completed']);
    assert.equal((await ada.notices()).length, 1);
});

test('a gateway killed while it catches up credits each deposit once', async () => {
    const ada = await newUser();
    await wallet.gateway.stop();
    const blocks = [];
    for (let count = 0; count < 12; count++) {
        await node.pay({ [ada.address]: '0.01' });
        blocks.push((await node.mine(10))[0]);
    }

    faults.getblock = (hash) => (hash === blocks[7] ? new Promise(() => {}) : undefined);
    await wallet.gateway.start();
    await eventually(async () => (await reported(ada)).length > 0);
    await wallet.gateway.stop('SIGKILL');
    assert.ok((await ada.deposits()).length <= 7);

    delete faults.getblock;
    await wallet.gateway.start();
    await ada.has('0.12', Array(12).fill('0.01 completed'));
});
