import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openApiDocument } from '../src/http/openapi.js';
import { appRoutes } from '../src/http/routeTable.js';
import { assertRefused, ok, useStack } from './support/stack.js';
import { newPhone, newUser } from './support/users.js';

const stack = useStack({ RATE_LIMIT_PER_MINUTE: '100', CODES_PER_HOUR: '4' });
const JSON_TYPE = { 'content-type': 'application/json' };

test('only the ways of signing in work without a token', async () => {
    for (const { method, path } of appRoutes.filter(({ access }) => access !== 'public')) {
        assertRefused(
            await stack.call(method, path, undefined, { authorization: 'Bearer forged' }),
            401,
            'UNAUTHENTICATED',
        );
    }
});

test('what cannot be read gets a clear refusal', async () => {
    const user = await newUser(stack);
    for (const body of [
        '{',
        '[]',
        `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
        '{"text": "a\\u0000"}',
    ]) {
        assertRefused(await user.call('post', '/tickets', body, JSON_TYPE), 400, 'INVALID_INPUT');
    }
    for (const since of ['0000-01-01T00:00:00Z', '2027-01-01T00:00:00%2B99:99']) {
        assertRefused(
            await user.call('get', `/notifications?since=${since}`),
            400,
            'INVALID_INPUT',
        );
    }
    assertRefused(await user.post('/tickets', { text: 'x'.repeat(70_000) }), 413, 'TOO_LARGE');
    for (const path of [
        '/transactions/1',
        '/wallets/%00/address',
        '/wallets/DOGE/address',
        '/nowhere',
    ]) {
        assertRefused(await user.call('get', path), 404, 'NOT_FOUND');
    }
});

test('a failure on our side says that the outcome is unknown', async (t) => {
    const user = await newUser(stack, { USDT: '10' });
    const quote = await user.quote({ cryptoAmount: '5' });
    t.mock.method(stack.ctx.signals, 'send', () => assert.fail('after the commit'), { times: 1 });
    const reply = await user.confirm(quote, {}, 'key');
    assertRefused(reply, 503, 'SERVICE_UNAVAILABLE');
    assert.equal(reply.body.outcomeUnknown, true);
    ok(await user.confirm(quote, {}, 'key'));
    assert.equal(await user.balance(), '5');
});

test("one user's flood is refused and touches no one else", async () => {
    const [flooder, other] = [await newUser(stack), await newUser(stack)];
    for (let request = 0; request < 100; request++) await flooder.call('get', '/me');
    assertRefused(await flooder.call('get', '/me'), 429, 'RATE_LIMITED');
    ok(await other.call('get', '/me'));
});

test('a setting caps all codes sent in an hour', async () => {
    const statuses = [];
    for (let code = 0; code < 5; code++)
        statuses.push((await stack.call('post', '/auth/otp', { contact: newPhone() })).status);
    assert.equal(statuses.at(-1), 429);
    assert.equal(stack.world.messages.all().length, 4);
});

test('docs/openapi.json is current: run npm run openapi', () => {
    const published = JSON.parse(
        readFileSync(new URL('../../../docs/openapi.json', import.meta.url)),
    );
    assert.deepEqual(published, JSON.parse(JSON.stringify(openApiDocument())));
});
