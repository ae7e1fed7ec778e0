import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../time.js';

// A signal tells whoever waits on a topic to look at the database now. It is only a short cut:
// every waiter also looks by itself in time, so a lost signal costs a delay and nothing else.

const CHANNEL = 'signals';
const TOPICS_PER_NOTIFY = 150; // A payload holds 8,000 bytes.
const BATCH_MS = 10;
const PING_MS = 5 * SECOND;

export function createLocalSignals() {
    const emitter = new EventEmitter().setMaxListeners(0);
    return {
        send: (topic) => emitter.emit(topic),
        /** Returns a function that stops listening. */
        on(topic, listener) {
            emitter.on(topic, listener);
            return () => emitter.off(topic, listener);
        },
    };
}

/**
 * Signals that also reach other processes. They are batched and sent after the commit, since a
 * NOTIFY inside a transaction holds one database-wide lock until its commit is on disk.
 */
export async function createSharedSignals(createClient, log) {
    const local = createLocalSignals();
    const self = randomUUID();
    const unsent = new Set();
    let client;
    let retry;
    let flushing = false;
    let closed = false;

    async function listen() {
        client = createClient();
        client.on('error', (err) => log.warn({ err }, 'the signal connection was lost'));
        client.once('end', () => {
            if (!closed) retry = setTimeout(listen, SECOND);
        });
        client.on('notification', ({ payload }) => {
            const [sender, ...topics] = payload.split(' ');
            if (sender !== self) topics.forEach((topic) => local.send(topic));
        });
        // A connection that fails also ends, which tries again.
        await client
            .connect()
            .then(() => client.query(`listen ${CHANNEL}`))
            .catch(() => client.end());
    }

    async function flush() {
        flushing = true;
        while (unsent.size > 0) {
            const topics = [...unsent].slice(0, TOPICS_PER_NOTIFY);
            topics.forEach((topic) => unsent.delete(topic));
            await client
                .query('select pg_notify($1, $2)', [CHANNEL, [self, ...topics].join(' ')])
                .catch(() => unsent.clear());
            if (unsent.size < TOPICS_PER_NOTIFY) await sleep(BATCH_MS);
        }
        flushing = false;
    }

    await listen();
    // A connection that has gone silent times out on this, which ends it.
    const ping = setInterval(() => client.query('select').catch(() => {}), PING_MS).unref();
    return {
        on: local.on,
        send(topic) {
            local.send(topic);
            unsent.add(topic);
            if (!flushing) flush();
        },
        async close() {
            closed = true;
            clearTimeout(retry);
            clearInterval(ping);
            await client.end();
        },
    };
}
