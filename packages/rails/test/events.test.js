import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { SECOND } from '@crypto-naira/service/time';
import { createEventSender, verifyEvent } from '../src/events.js';
import { SECRET, keptLog, serveApi } from './support/servers.js';

/** A sender of the events with these ids. An id's letter is its group; a number has none. */
async function startSender(t, ids, statusFor) {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const { apiUrl, tries } = await serveApi(t, statusFor);
    const { log, lines } = keptLog();
    const left = new Set(ids);
    const outbox = {
        waiting: async () =>
            [...left].map((id) => ({
                id,
                type: 'bill.updated',
                data: { reference: `₦${id}` },
                group: id[0] ?? null,
            })),
        remove: async (id) => left.delete(id),
    };
    const sender = createEventSender({ apiUrl, webhookSecret: SECRET, outbox, log });

    /** Lets time pass, delivers, and gives the ids that were tried. */
    async function triedAfter(ms) {
        t.mock.timers.tick(ms);
        await sender.deliver();
        return tries.splice(0).map(({ id }) => id);
    }
    return { triedAfter, left, lines };
}

test('an event is repeated at growing waits until it gets a 2xx', async (t) => {
    const answers = [null, 500, 401, 404, 429, 302, 503, 204];
    const { triedAfter, left } = await startSender(t, [1], () => answers.shift());
    assert.deepEqual(await triedAfter(0), ['1']);
    for (const waitMs of [500, 1000, 2000, 4000, 8000, 10_000, 10_000]) {
        assert.deepEqual(await triedAfter(waitMs - 1), []);
        assert.deepEqual(await triedAfter(1), ['1']);
    }
    assert.equal(left.size, 0);
});

test('an event that must wait holds back its own group, and no other', async (t) => {
    let stuck = ['a1', '1'];
    const { triedAfter, left } = await startSender(
        t,
        ['a1', 1, 'b1', 'a2', 2, 'b2', 'a3'],
        ({ id }) => (stuck.includes(id) ? 500 : 204),
    );
    assert.deepEqual((await triedAfter(0)).sort(), ['1', '2', 'a1', 'b1', 'b2']);
    stuck = [];
    assert.deepEqual(
        (await triedAfter(SECOND)).filter((id) => id !== '1'),
        ['a1', 'a2', 'a3'],
    );
    assert.equal(left.size, 0);
});

test('an event refused as bad data is logged, and its group goes on', async (t) => {
    const { triedAfter, left, lines } = await startSender(t, ['a1', 'a2'], ({ id }) =>
        id === 'a1' ? 400 : 204,
    );
    assert.deepEqual(await triedAfter(0), ['a1', 'a2']);
    assert.equal(left.size, 0);
    assert.match(lines.join(), /₦a1.*refused/);
});

test('a backlog is not thrown at an API that is down, and all goes once it is back', async (t) => {
    let status = null;
    const ids = Array.from({ length: 100 }, (_, id) => id);
    const { triedAfter, left } = await startSender(t, ids, () => status);
    assert.equal((await triedAfter(0)).length, 32);
    status = 204;
    assert.equal((await triedAfter(SECOND)).length, 100);
    assert.equal(left.size, 0);
});

test('only a fresh event with its own signature verifies', () => {
    const body = '{"type":"bill.updated","data":{"reference":"R"}}';
    function signed({ key = 'secret', ageSeconds = 0 } = {}) {
        const timestamp = Math.floor(Date.now() / SECOND) - ageSeconds;
        const signature = createHmac('sha256', key)
            .update(`one.${timestamp}.${body}`)
            .digest('base64');
        return {
            'webhook-id': 'one',
            'webhook-timestamp': `${timestamp}`,
            'webhook-signature': `v1,${signature}`,
        };
    }
    assert.deepEqual(verifyEvent(SECRET, body, signed()), JSON.parse(body));
    for (const [text, headers] of [
        [body.replace('"R"', '"S"'), signed()],
        [body, { ...signed(), 'webhook-id': 'two' }],
        [body, signed({ key: 'another' })],
        [body, signed({ ageSeconds: 600 })],
        [body, {}],
    ]) {
        assert.throws(() => verifyEvent(SECRET, text, headers), { code: 'UNAUTHENTICATED' });
    }
});
