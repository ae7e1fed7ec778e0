import { after } from 'node:test';
import { deposit } from '@crypto-naira/rails/schemas';
import { openDatabase } from '@crypto-naira/service/db/open';
import { createLog } from '@crypto-naira/service/log';
import { sandboxEnv } from '../../../../scripts/sandboxEnv.js';
import { createFollower, eventOutbox, statementPage } from '../../src/follower/index.js';
import { createScriptedChain } from './scriptedChain.js';

const TABLES = ['outbox', 'deposits', 'untracedBlocks', 'blocks', 'cursors'];
const OUR_KEYS = ['ada', 'obi'];

const env = await sandboxEnv(process.env.TEST_DATABASE_URL);
const { db, signals, close } = await openDatabase(
    { dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL },
    {
        migrations: new URL('../../src/migrations/', import.meta.url),
        schema: 'gateway',
        check() {},
    },
    createLog('silent'),
);
after(close);

/** A transaction of one payment: 5 USDT to Ada, unless `payment` says otherwise. */
export function paying(txid, payment) {
    return { txid, payments: [{ key: 'ada', assetCode: 'USDT', amount: '5', ...payment }] };
}

/** A follower that has begun on a scripted chain of `height` blocks, with empty tables. */
export async function startFollowing(network = 'tron', { height = 10 } = {}) {
    for (const table of TABLES) await db.deleteFrom(table).execute();
    const chain = createScriptedChain({ hasMempool: network === 'bitcoin' });
    chain.mineEmpty(height);
    const logged = [];
    const stop = new AbortController();
    let aheadMs = 0;
    const ctx = {
        db,
        signals,
        now: () => new Date(Date.now() + aheadMs),
        log: createLog('info', { write: (line) => logged.push(JSON.parse(line).msg) }),
        stopping: stop.signal,
        chains: { [network]: chain.node },
        addresses: {
            watched: async (_network, keys) =>
                new Map(
                    keys.filter((key) => OUR_KEYS.includes(key)).map((key) => [key, `${key}'s`]),
                ),
        },
    };
    const follower = createFollower(ctx, network);
    await follower.begin();

    /** Takes the waiting events out of the outbox. */
    async function events() {
        const outbox = eventOutbox(db);
        const waiting = await outbox.waiting();
        for (const { id, data } of waiting) {
            deposit.parse(data);
            await outbox.remove(id);
        }
        return waiting.map(({ data }) => data);
    }

    async function statement(since = new Date(0), cursor) {
        const { entries, nextCursor } = await statementPage(ctx, { since, cursor });
        return nextCursor ? [...entries, ...(await statement(since, nextCursor))] : entries;
    }

    const brief = ({ txid, dropped, confirmations }) =>
        `${txid} ${dropped ? 'dropped' : confirmations}`;

    return {
        ctx,
        chain,
        logged,
        events,
        statement,
        step: follower.step,
        whyBehind: follower.whyBehind,
        stop: () => stop.abort(),
        pass: (ms) => (aheadMs += ms),
        listed: async (since) => (await statement(since)).map(brief),
        /** Steps, and gives the events in short: "a 3", "a dropped". */
        async told() {
            await follower.step();
            return (await events()).map(brief);
        },
    };
}
