import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY } from '@crypto-naira/service/time';
import { rescan } from '../src/follower/index.js';
import { paying, startFollowing } from './support/following.js';

/** Deposit "a" is in block 11, and has been reported with `confirmations`. */
async function withDeposit({ network, confirmations = 3, payment } = {}) {
    const following = await startFollowing(network);
    following.chain.mine(paying('a', payment));
    following.chain.mineEmpty(confirmations - 1);
    await following.told();
    return following;
}

describe('a re-org', () => {
    for (const [kind, length] of [
        ['as long', 3],
        ['longer', 5],
    ]) {
        test(`drops a deposit that a branch ${kind} lacks, and a later block revives it`, async () => {
            const { chain, told, listed } = await withDeposit();
            chain.undo(3);
            chain.mineEmpty(length);
            assert.deepEqual(await told(), ['a dropped']);
            assert.deepEqual(await listed(), ['a dropped']);
            chain.mine(paying('a'));
            assert.deepEqual(await told(), ['a 1']);
        });
    }

    test('never drops one that is mined again, even if reading the branch fails on the way', async () => {
        const { chain, step, told, listed } = await withDeposit();
        chain.undo(3);
        chain.mineEmpty(9);
        chain.mine(paying('a'));
        chain.beforeCall = (method, height) => assert.ok(method !== 'readBlock' || height < 17);
        await assert.rejects(step());
        assert.deepEqual(await listed(), ['a 0']);

        chain.beforeCall = () => {};
        chain.syncedTo = 17;
        assert.deepEqual(await told(), []);
        chain.syncedTo = Infinity;
        assert.deepEqual(await told(), ['a 1']);
    });

    test('reports the new details of a call that now pays differently', async () => {
        const { chain, step, events } = await withDeposit({ confirmations: 1 });
        chain.undo(1);
        chain.mine(paying('a', { key: 'obi', amount: '7' }));
        await step();
        const told = (await events()).map(({ address, amount, dropped }) => [
            address,
            amount,
            dropped,
        ]);
        assert.deepEqual(told, [["obi's", '7', undefined]]);
    });

    test('drops a call that now pays a stranger', async () => {
        const { chain, told } = await withDeposit({ confirmations: 1 });
        chain.undo(1);
        chain.mine(paying('a', { key: 'stranger' }));
        assert.deepEqual(await told(), ['a dropped']);
    });

    test('withdraws the counts that the API has not yet taken', async () => {
        const { chain, step, told } = await withDeposit();
        chain.mineEmpty(20);
        await step();
        chain.undo(23);
        chain.mineEmpty(24);
        assert.deepEqual(await told(), ['a dropped']);
    });

    test('deeper than the recent hashes keeps what is under the fork, even untraced', async () => {
        const { chain, step, listed } = await withDeposit({ payment: { traced: true } });
        chain.mine(paying('b'));
        chain.mineEmpty(399);
        await step();
        chain.undo(400);
        chain.mine(paying('c'));
        chain.mineEmpty(400);
        chain.tracesFrom = chain.height() - 128;
        await step();
        assert.deepEqual(await listed(), ['a 404', 'b dropped', 'c 401']);
    });

    test('of the very first block finds a deposit under it', async () => {
        const { chain, step, listed } = await startFollowing('tron', { height: 100 });
        chain.undo(2);
        chain.mine(paying('a'));
        chain.mineEmpty(2);
        await step();
        assert.deepEqual(await listed(), ['a 3']);
    });

    test('onto untraced blocks leaves a forwarded deposit undecided until a rescan', async () => {
        const { ctx, chain, told, listed } = await withDeposit({
            network: 'bsc',
            payment: { traced: true },
        });
        chain.undo(3);
        chain.mineEmpty(5);
        chain.tracesFrom = 13;
        assert.deepEqual(await told(), []);
        assert.deepEqual(await listed(), ['a 0']);
        chain.tracesFrom = 0;
        await rescan(ctx, 'bsc', 11);
        assert.deepEqual(await told(), ['a dropped']);
    });
});

describe('nothing is dropped by a node that', () => {
    test('syncs again from the start', async () => {
        const { chain, told, listed, logged } = await withDeposit({ network: 'bitcoin' });
        for (chain.syncedTo = 0; chain.syncedTo <= chain.height(); chain.syncedTo++) {
            assert.deepEqual(await told(), []);
            assert.deepEqual(await listed(), ['a 3']);
        }
        assert.equal(logged[0], 'bitcoin: waiting for the node, which is at block 0, to reach 13');
    });

    test('is stuck on a shorter branch', async () => {
        const { chain, told, listed } = await withDeposit();
        chain.undo(3);
        chain.mineEmpty(2);
        assert.deepEqual(await told(), []);
        assert.deepEqual(await listed(), ['a 3']);
    });

    test('is still syncing a new branch', async () => {
        const { chain, told } = await withDeposit();
        chain.undo(3);
        chain.mineEmpty(5);
        chain.headTime = new Date(Date.now() - DAY);
        assert.deepEqual(await told(), []);
        chain.mine(paying('a'));
        assert.deepEqual(await told(), ['a 1']);
    });

    for (const [lie, height] of [
        ['above its last block', 20],
        ['in place of its last block', 13],
    ]) {
        test(`names a head ${lie}`, async () => {
            const { chain, step, events, listed } = await withDeposit();
            chain.node.head = async () => ({ height, hash: 'made-up', time: new Date() });
            await assert.rejects(step());
            assert.deepEqual(await events(), []);
            assert.deepEqual(await listed(), ['a 3']);
        });
    }

    test('gives a block that does not link up, which is no confirmation either', async () => {
        const { chain, step, listed } = await withDeposit();
        chain.mine();
        chain.node.readBlock = async () => ({ hash: 'stray', parentHash: 'unknown', payments: [] });
        await assert.rejects(step(), /do not link up/);
        assert.deepEqual(await listed(), ['a 3']);
    });
});

describe('the mempool', () => {
    async function withWaiting() {
        const following = await startFollowing('bitcoin');
        following.chain.mempool = [paying('a')];
        assert.deepEqual(await following.told(), ['a 0']);
        assert.deepEqual(await following.told(), []);
        return following;
    }

    test('a raised fee drops one deposit as it shows the other, and the first may come back', async () => {
        const { chain, told } = await withWaiting();
        chain.mempool = [paying('b')];
        assert.deepEqual(await told(), ['a dropped', 'b 0']);
        chain.mempool = [paying('a')];
        assert.deepEqual(await told(), ['a 0', 'b dropped']);
    });

    test('a transaction that is mined as the mempool is read is not dropped', async () => {
        const { chain, told } = await withWaiting();
        chain.beforeCall = (method) => method === 'readMempool' && chain.mine(...chain.mempool);
        assert.deepEqual(await told(), []);
        assert.deepEqual(await told(), ['a 1']);
    });

    test('the empty mempool of a node that is behind drops nothing', async () => {
        const { chain, told } = await withWaiting();
        chain.mempool = [];
        chain.syncedTo = 9;
        assert.deepEqual(await told(), []);
        chain.syncedTo = 10;
        chain.headTime = new Date(Date.now() - DAY);
        assert.deepEqual(await told(), []);
    });

    test('a re-org that returns a deposit to it is no drop', async () => {
        const { chain, told } = await withDeposit({ network: 'bitcoin' });
        chain.undo(3);
        chain.mineEmpty(4);
        chain.mempool = [paying('a')];
        assert.deepEqual(await told(), ['a 0']);
    });

    test('a late sight of a mined deposit takes none of its confirmations', async () => {
        const { chain, told, listed } = await withDeposit({ network: 'bitcoin' });
        chain.mempool = [paying('a')];
        assert.deepEqual(await told(), []);
        assert.deepEqual(await listed(), ['a 3']);
    });
});
