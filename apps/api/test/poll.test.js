import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@crypto-naira/service/time';
import { depositTo } from './support/deposits.js';
import { ok, useStack } from './support/stack.js';
import { newUser } from './support/users.js';

const stack = useStack();

test('a held poll ends with a notification, or with a deposit that makes none', async () => {
    const [user, payer] = [await newUser(stack), await newUser(stack, { kobo: 5000 })];
    const { cursor } = await user.get('/overview');
    const polls = [`after=${cursor}`, `since=${stack.now().toISOString()}`].map((from) =>
        user.get(`/notifications?${from}&wait=10`),
    );
    await sleep(200);
    await stack.passTime(SECOND);
    ok(await payer.send(user, 5000));
    const [heard, byTime] = await Promise.all(polls);
    assert.deepEqual(
        [heard.notifications[0].title, heard.unreadCount, byTime],
        ['Money received', 1, heard],
    );

    const next = user.get(`/notifications?after=${heard.cursor}&wait=10`);
    await (await depositTo(stack, user)).happens(1);
    assert.deepEqual((await next).notifications, []);
    const overview = await user.get('/overview');
    assert.deepEqual(
        [overview.cursor, overview.pending.length, overview.nairaKobo],
        [(await next).cursor, 1, 5000],
    );
});

test('idle polls share their queries and leave no log line', async (t) => {
    const user = await newUser(stack);
    const { cursor } = await user.get('/overview');
    const [queries, lines] = [
        t.mock.method(stack.ctx.database.pool, 'query').mock,
        stack.logLines.length,
    ];
    await Promise.all(
        Array.from({ length: 100 }, () => user.get(`/notifications?after=${cursor}&wait=0.5`)),
    );
    assert.ok(queries.callCount() < 25, `${queries.callCount()} queries`);
    assert.equal(stack.logLines.length, lines);
});

test('a poll that has hung up does not stop the SMS', async () => {
    const [user, payer] = [await newUser(stack), await newUser(stack, { kobo: 50_000 })];
    const url = `${stack.url}/api/notifications?after=0.0&wait=10`;
    await assert.rejects(
        fetch(url, { headers: await user.bearer(), signal: AbortSignal.timeout(300) }),
    );
    await sleep(100);
    ok(await payer.send(user, 50_000));
    await sleep(300);
    await stack.workAfter(MINUTE);
    assert.match(stack.messagesTo(user.phone).at(-1), /You received NGN 500/);
});
