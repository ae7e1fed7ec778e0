import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually } from '../../../scripts/eventually.js';
import {
    STRANGER,
    USDT,
    callContract,
    internal,
    sendTrc10,
    sendTrx,
    startTronNode,
    transferLog,
    tronAddress,
} from './support/tronNode.js';
import { TEST_KEYS, startWallet } from './support/wallet.js';

const TRX = 1_000_000;
const GAS_WALLET = tronAddress('the operator');

const node = await startTronNode({ after });
let wallet;

before(async () => {
    const tron = {
        node: node.url,
        xpub: TEST_KEYS.tron.xpub,
        tokens: { USDT },
        ownSenders: [GAS_WALLET],
    };
    wallet = await startWallet({ config: { networks: { tron } } });
});
after(() => wallet.stop());

const newUser = () => wallet.newReceiver('TRX');
const sendUsdt = (to, units, more) =>
    callContract({ log: [transferLog(USDT, to, units)], ...more });

test('TRX and USDT are credited at the twentieth confirmation', async () => {
    const user = await newUser();
    assert.equal(user.address, TEST_KEYS.tron.addresses[0]);
    node.mine(sendTrx(user.address, 250.5 * TRX), sendUsdt(user.address, 100_000_001n));
    node.mineEmpty(18);
    await user.sees(['19 of 20', '19 of 20']);
    await user.holds({});
    node.mine();
    await user.holds({ TRX: '250.5', USDT: '100.000001' });
});

test('only what really paid is credited', async () => {
    const { address, holds, reported } = await newUser();
    const paying = (callValue) => ({ callValue: callValue * TRX });
    node.mine(
        sendUsdt(address, 5_000_000n, { verdict: 'OUT_OF_ENERGY' }),
        sendUsdt(address, 0n),
        callContract({ log: [transferLog(tronAddress('a fake USDT'), address, 7_000_000n)] }),
        sendTrc10(address, 900, '1002000'),
        sendTrx(address, 30 * TRX, GAS_WALLET),
        sendTrx(STRANGER, 40 * TRX),
        callContract({
            internals: [
                internal('call', address, {}),
                internal('call', address, paying(1000), { rejected: true }),
                internal('delegateResourceOfEnergy', address, paying(2000)),
                internal('call', address, { ...paying(4000), tokenId: '1002000' }),
                internal('call', address, paying(100)),
                internal('suicide', address, paying(20)),
            ],
        }),
    );
    node.mineEmpty(19);
    await holds({ TRX: '120' });
    const unknown = (await reported()).filter(({ assetCode }) => assetCode === 'UNKNOWN');
    assert.deepEqual(
        unknown.map(({ contract }) => contract).sort(),
        ['1002000', '1002000', tronAddress('a fake USDT')].sort(),
    );
});

test('a re-org drops one deposit, and one that is mined again is credited once', async () => {
    const user = await newUser();
    const kept = sendUsdt(user.address, 50_000_000n);
    node.mine(sendTrx(user.address, 500 * TRX), kept);
    node.mine();
    await user.sees(['2 of 20', '2 of 20']);
    node.rewind(2);
    node.mineEmpty(2);
    node.mine(sendTrx(STRANGER, TRX), kept);
    node.mineEmpty(19);
    await user.holds({ USDT: '50' });
    assert.equal(
        (await user.reported()).find(({ assetCode }) => assetCode === 'TRX').dropped,
        true,
    );
});

const INFOS = 'gettransactioninfobyblocknum';
const withoutTransactions = ({ transactions, ...header }) => header;

for (const [fault, method, reply] of [
    ['an error with HTTP 200', INFOS, () => ({ Error: 'class java.lang.NullPointerException' })],
    ['no infos', INFOS, () => []],
    ['{} for the infos', INFOS, () => ({})],
    ['only some infos', INFOS, (infos) => infos.slice(0, 1)],
    ['{} for a block', 'getblock', (block) => (block.transactions ? {} : block)],
    ['a block without its transactions', 'getblock', withoutTransactions],
]) {
    test(`a node that sends ${fault} loses no deposit`, async () => {
        const user = await newUser();
        let spoiled = 0;
        node.faults[method] = (whole) => {
            if (whole.length > 0 || whole.transactions) spoiled++;
            return reply(whole);
        };
        node.mine(sendTrx(STRANGER, TRX), sendUsdt(user.address, 9_000_000n));
        node.mineEmpty(19);
        await eventually(() => spoiled >= 2);
        await user.holds({});
        node.faults = {};
        await user.holds({ USDT: '9' });
    });
}
