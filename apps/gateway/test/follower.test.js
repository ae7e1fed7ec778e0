import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR, MINUTE } from '@crypto-naira/service/time';
import {
    EVENTS_DUE,
    createFollower,
    eventOutbox,
    paidAddresses,
    rescan,
    statementPage,
} from '../src/follower/index.js';
import { paying, startFollowing } from './support/following.js';

const counts = (txid, from, to) =>
    Array.from({ length: to - from + 1 }, (_, place) => `${txid} ${from + place}`);

function failAt(failing) {
    return (method, height) => {
        if (method === 'readBlock' && height === failing) throw new Error('The node is down.');
    };
}

describe('following', () => {
    test('starts at the head, and reports what pays us from then on', async () => {
        const { ctx, chain, step, events } = await startFollowing();
        chain.blocks.at(-1).transactions.push(paying('before'));
        chain.mine(paying('a'), paying('b', { key: 'stranger' }));
        await createFollower(ctx, 'tron').begin();
        await step();
        assert.deepEqual(await events(), [
            {
                network: 'tron',
                address: "ada's",
                assetCode: 'USDT',
                txid: 'a',
                index: 0,
                amount: '5',
                confirmations: 1,
            },
        ]);
    });

    test('can start some blocks back', async () => {
        const { ctx, chain, listed } = await startFollowing();
        chain.mine(paying('a'));
        chain.mineEmpty(2);
        const late = createFollower({ ...ctx, chains: { bsc: chain.node } }, 'bsc');
        await late.begin(1000);
        await late.step();
        assert.deepEqual(await listed(), ['a 3']);
    });

    test("signals new events, and groups each deposit's", async (t) => {
        const { ctx, chain, step } = await startFollowing();
        const wake = t.mock.fn();
        t.after(ctx.signals.on(EVENTS_DUE, wake));
        chain.mine();
        chain.mine(paying('a'), paying('b'));
        chain.mine();
        await step();
        const [a1, b1, a2] = await eventOutbox(ctx.db).waiting();
        assert.equal(wake.mock.callCount(), 2);
        assert.equal(a1.group, a2.group);
        assert.notEqual(a1.group, b1.group);
    });

    test('a block that cannot be read is not passed, and those before it are kept', async () => {
        const { chain, step, listed } = await startFollowing();
        for (const txid of 'abc') chain.mine(paying(txid));
        chain.beforeCall = failAt(12);
        await assert.rejects(step(), /down/);
        assert.deepEqual(await listed(), ['a 1']);
        chain.beforeCall = () => {};
        await step();
        assert.deepEqual(await listed(), ['a 3', 'b 2', 'c 1']);
    });

    test('catches up with one read a block, and logs its progress', async () => {
        const { chain, told, logged } = await startFollowing();
        chain.mine(paying('a'));
        chain.mineEmpty(99);
        const calls = [];
        chain.beforeCall = (method) => calls.push(method);
        assert.ok((await told()).length < 10);
        assert.deepEqual(calls, ['head', ...Array(100).fill('readBlock'), 'head']);
        assert.equal(logged.at(0), 'tron: catching up from block 11 to 110');
        assert.equal(logged.at(-1), 'tron: read block 110, with 0 to go');
    });

    test('stops in the middle of catching up, and goes on from there', async () => {
        const { ctx, chain, step, stop, listed } = await startFollowing();
        chain.mineEmpty(50);
        chain.mine(paying('a'));
        chain.beforeCall = (_method, height) => height === 30 && stop();
        await step();
        assert.deepEqual(await listed(), []);
        await createFollower({ ...ctx, stopping: new AbortController().signal }, 'tron').step();
        assert.deepEqual(await listed(), ['a 1']);
    });

    test('two followers at once report each count once', async () => {
        const { ctx, chain, step, told } = await startFollowing();
        chain.mine(paying('a'));
        chain.mineEmpty(14);
        await Promise.all([step(), createFollower(ctx, 'tron').step()]);
        assert.deepEqual(await told(), counts('a', 1, 15));
    });

    test('a spend of what the block before paid us is no deposit, though both are read at once', async () => {
        const { chain, step, listed } = await startFollowing('bitcoin');
        chain.mine(paying('a'));
        chain.mine({ ...paying('gathered', { key: 'obi' }), spends: 'a:0' });
        await step();
        assert.deepEqual(await listed(), ['a 2']);
    });
});

describe('confirmations', () => {
    async function toldBlockByBlock({ chain, told }, transaction, blocks) {
        const all = [];
        chain.mine(transaction);
        for (let count = 0; count < blocks; count++, chain.mine()) all.push(...(await told()));
        return all;
    }

    test('each is reported up to past the usual counts, and then ever more rarely', async () => {
        const told = await toldBlockByBlock(await startFollowing(), paying('a'), 100);
        assert.deepEqual(told, [...counts('a', 1, 24), 'a 48', 'a 96']);
    });

    test('an unknown token costs two events, and no place on later statements', async () => {
        const following = await startFollowing();
        const spam = paying('a', { assetCode: 'UNKNOWN', contract: 'Tspam' });
        assert.deepEqual(await toldBlockByBlock(following, spam, 60), ['a 1', 'a 24']);
        assert.equal((await following.statement())[0].contract, 'Tspam');
        following.pass(MINUTE);
        assert.deepEqual(await following.listed(following.ctx.now()), []);
    });

    test('a coinbase output has none until it matures', async () => {
        const { chain, told, listed } = await startFollowing('bitcoin');
        chain.mine(paying('a', { maturity: 100 }));
        chain.mineEmpty(98);
        assert.deepEqual(await told(), ['a 0']);
        assert.deepEqual(await listed(), ['a 0']);
        chain.mine();
        assert.deepEqual(await told(), ['a 100']);
    });

    test('a young deposit is on every statement, and an old one when it is next reported', async () => {
        const { ctx, chain, step, listed, pass } = await startFollowing('bitcoin');
        async function listedAfter(blocks) {
            pass(MINUTE);
            const since = ctx.now();
            chain.mineEmpty(blocks);
            await step();
            return listed(since);
        }
        chain.mine(paying('a'));
        await listedAfter(148);
        assert.deepEqual(await listedAfter(0), ['a 149']);
        assert.deepEqual(await listedAfter(1), []);
        assert.deepEqual(await listedAfter(150), ['a 300']);
    });
});

describe('the statement', () => {
    test('comes in pages that miss and repeat nothing', async () => {
        const { ctx, chain, step, listed } = await startFollowing();
        const txids = Array.from({ length: 1100 }, (_, place) => `t${place}`);
        chain.mine(...txids.map((txid) => paying(txid)));
        await step();
        assert.ok((await statementPage(ctx, {})).nextCursor);
        assert.deepEqual(
            await listed(),
            txids.map((txid) => `${txid} 1`),
        );
    });

    test("refuses another's cursor", async () => {
        const { ctx } = await startFollowing();
        await assert.rejects(statementPage(ctx, { cursor: 'next' }), { status: 400 });
    });

    test('an address whose only deposit was dropped has not been paid', async () => {
        const { ctx, chain, step } = await startFollowing();
        chain.mine(paying('a'), paying('b'));
        chain.mine(paying('c', { key: 'obi' }));
        await step();
        chain.undo(1);
        chain.mine();
        await step();
        assert.deepEqual(await paidAddresses(ctx.db), [{ network: 'tron', address: "ada's" }]);
    });
});

describe('untraced blocks and rescan', () => {
    async function withGap() {
        const following = await startFollowing('bsc');
        following.chain.mine(paying('plain'), paying('forwarded', { traced: true }));
        following.chain.mineEmpty(4);
        following.chain.tracesFrom = 14;
        await following.told();
        return following;
    }

    test('the operator is told of a gap until a rescan fills it', async () => {
        const { ctx, chain, told, listed, logged, pass } = await withGap();
        assert.deepEqual(await listed(), ['plain 5']);
        assert.match(
            logged[0],
            /3 of the blocks from 11 to 13 are untraced.* gateway rescan bsc 11$/,
        );
        await told();
        pass(HOUR);
        await told();
        assert.equal(logged.length, 2);
        assert.equal((await rescan(ctx, 'bsc', 11)).lines[1], logged[0]);

        chain.tracesFrom = 0;
        assert.deepEqual(await rescan(ctx, 'bsc', 11), {
            lines: ['Read bsc again from block 11 to 15. Deposits in those blocks: 2.'],
            failed: false,
        });
        pass(HOUR);
        assert.deepEqual(await told(), ['forwarded 5']);
        assert.equal(logged.length, 2);
    });

    test('a rescan that cannot trace keeps what a trace once found', async () => {
        const { ctx, chain, told, listed } = await startFollowing('bsc');
        chain.mine(paying('a', { traced: true }));
        await told();
        chain.tracesFrom = Infinity;
        assert.equal((await rescan(ctx, 'bsc', 0)).lines.length, 1);
        assert.deepEqual(await told(), []);
        assert.deepEqual(await listed(), ['a 1']);
    });

    test('a rescan from before the first block finds deposits, and not their gathering', async () => {
        const { ctx, chain, told } = await startFollowing('bitcoin');
        chain.blocks[3].transactions.push(paying('a'));
        chain.blocks[4].transactions.push({ ...paying('gathered'), spends: 'a:0' });
        await rescan(ctx, 'bitcoin', 0);
        assert.deepEqual(await told(), ['a 8']);
    });

    test('a rescan finishes though the follower runs far ahead of it', async () => {
        const { ctx, chain, step, listed } = await withGap();
        chain.tracesFrom = 0;
        chain.beforeCall = async () => {
            chain.beforeCall = () => {};
            chain.mineEmpty(400);
            await step();
        };
        assert.equal((await rescan(ctx, 'bsc', 11)).failed, false);
        assert.deepEqual(await listed(), ['plain 405', 'forwarded 405']);
    });

    test('a rescan takes nothing from a branch that the follower is not on', async () => {
        const { ctx, chain, step, listed } = await startFollowing();
        chain.mineEmpty(30);
        await step();
        chain.undo(30);
        chain.mine(paying('a'));
        const { lines, failed } = await rescan(ctx, 'tron', 5);
        assert.ok(failed);
        assert.match(lines[0], /block 11 is not on the chain that we follow/);
        assert.deepEqual(await listed(), []);
    });

    test('a rescan that fails says where to go on from', async () => {
        const { ctx, chain } = await withGap();
        chain.beforeCall = failAt(13);
        assert.deepEqual(await rescan(ctx, 'bsc', 11), {
            lines: [
                'The rescan stopped. The node is down.',
                'To go on, run: crypto-naira gateway rescan bsc 13',
            ],
            failed: true,
        });
    });

    test('a rescan of blocks that were never read is refused', async () => {
        const { ctx } = await startFollowing();
        await assert.rejects(rescan(ctx, 'tron', 11), /from 0 to 10/);
        await assert.rejects(rescan(ctx, 'bsc', 1), /has not followed bsc/);
    });
});

test('a network is behind while its node is not read, or has no new block', async () => {
    const { chain, step, pass, whyBehind } = await startFollowing();
    await step();
    assert.equal(whyBehind(), undefined);
    pass(MINUTE);
    assert.match(whyBehind(), /its node is down/);
    await step();
    assert.match(whyBehind(), /no block after 10/);
    chain.mineEmpty(1);
    await step();
    assert.equal(whyBehind(), undefined);
});
