import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@crypto-naira/service/time';
import fc from 'fast-check';
import { createFollower, rescan } from '../src/follower/index.js';
import { paying, startFollowing } from './support/following.js';

const NETWORK = 'bitcoin';
const PLANTED = new Error('planted');

const action = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const fates = fc.array(fc.constantFrom('first', 'last', 'changed', 'mempool', 'gone'), {
    minLength: 1,
});
const change = fc.oneof(
    action('send'),
    action('pay', { blocks: fc.nat(3) }),
    action('evict'),
    action('reorg', { depth: fc.integer({ min: 1, max: 8 }), extra: fc.nat(2), fates }),
);
const reading = fc.oneof(
    action('follow'),
    action('skip'),
    action('followTwice'),
    action('followAndRescan'),
    action('lag', { blocks: fc.integer({ min: 1, max: 6 }) }),
    action('failCall', { after: fc.nat(12) }),
    action('mineDuringCall', { after: fc.nat(4) }),
    action('crash', { after: fc.nat(40) }),
);

/** A hook that runs `task` on its call number `after`, from 0. */
const once = (after, task) => () => after-- === 0 && task();

function fail() {
    throw PLANTED;
}

function actionsOn({ ctx, chain }) {
    let sent = 0;
    const send = () => (chain.mempool = [...chain.mempool, paying(`t${sent++}`)]);
    const mineMempool = () => chain.mine(...chain.mempool);
    // Each is a new follower, as after a restart.
    const follow = (db = ctx.db) =>
        createFollower({ ...ctx, db }, NETWORK)
            .step()
            .catch((error) => assert.equal(error, PLANTED));

    async function followWith(faults) {
        const usual = { ...chain };
        Object.assign(chain, faults);
        await follow();
        for (const name of Object.keys(faults)) chain[name] = usual[name];
    }

    return {
        send,
        pay({ blocks }) {
            send();
            mineMempool();
            chain.mineEmpty(blocks);
        },
        evict: () => (chain.mempool = chain.mempool.slice(1)),
        reorg({ depth, extra, fates }) {
            const undone = chain.undo(depth);
            const loose = undone.flatMap(({ transactions }) => transactions);
            const fated = (fate) =>
                loose.filter((_, place) => fates[place % fates.length] === fate);
            const changed = fated('changed').map(({ txid }) =>
                paying(txid, { key: 'obi', amount: `${++sent}` }),
            );
            chain.mine(...fated('first'), ...changed);
            chain.mineEmpty(undone.length - 2 + extra);
            chain.mine(...fated('last'));
            chain.mempool = [...chain.mempool, ...fated('mempool')];
        },
        skip() {},
        follow: () => follow(),
        followTwice: () => Promise.all([follow(), follow()]),
        followAndRescan: () => Promise.all([follow(), rescan(ctx, NETWORK, 0)]),
        lag: ({ blocks }) =>
            followWith({
                syncedTo: chain.height() - blocks,
                headTime: new Date(Date.now() - DAY),
                mempool: [],
            }),
        failCall: ({ after }) => followWith({ beforeCall: once(after, fail) }),
        mineDuringCall: ({ after }) => followWith({ beforeCall: once(after, mineMempool) }),
        crash: ({ after }) =>
            follow(
                ctx.db.withPlugin({
                    transformQuery: ({ node }) => (after-- > 0 ? node : fail()),
                    transformResult: async ({ result }) => result,
                }),
            ),
    };
}

/** What the chain and its mempool truly pay, by transaction id. */
function truthOf(chain) {
    const places = [
        { transactions: chain.mempool, confirmations: 0 },
        ...chain.blocks.map(({ transactions }, height) => ({
            transactions,
            confirmations: chain.height() - height + 1,
        })),
    ];
    return new Map(
        places.flatMap(({ transactions, confirmations }) =>
            transactions.map(({ txid, payments: [{ key, amount }] }) => [
                txid,
                { address: `${key}'s`, amount, confirmations },
            ]),
        ),
    );
}

function assertTrue({ txid, dropped, confirmations, address, amount }, truth) {
    const real = truth.get(txid);
    if (dropped) return assert.equal(real, undefined, `${txid} was wrongly dropped`);
    assert.deepEqual([address, amount], [real.address, real.amount]);
    assert.ok(confirmations <= real.confirmations, `${txid} has too many confirmations`);
}

async function simulate(turns) {
    const following = await startFollowing(NETWORK);
    const { chain, events, statement } = following;
    const actions = actionsOn(following);
    const lastTold = new Map();
    const ending = [{ kind: 'pay', blocks: 2 }, { kind: 'follow' }];
    for (const turn of [...turns, ending]) {
        for (const step of turn) await actions[step.kind](step);
        for (const event of await events()) {
            assertTrue(event, truthOf(chain));
            lastTold.set(event.txid, event);
        }
    }

    const truth = truthOf(chain);
    const standing = (await statement())
        .filter(({ dropped }) => !dropped)
        .map(({ txid, address, amount, confirmations }) => [
            txid,
            { address, amount, confirmations },
        ]);
    assert.deepEqual(new Map(standing), truth);
    for (const txid of truth.keys())
        assert.ok(lastTold.get(txid).confirmations >= 3, `${txid} is stranded`);
    for (const event of lastTold.values()) assertTrue(event, truth);
}

test('through re-orgs, node faults and crashes, every report is true and none is missed', () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(fc.tuple(change, reading), { maxLength: 25, size: 'max' }),
            simulate,
        ),
        { seed: Number(process.env.SEED ?? 9), numRuns: Number(process.env.RUNS ?? 12) },
    ));
