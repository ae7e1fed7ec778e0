import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import supertest from 'supertest';
import { assertRefused, ok, useStack } from './support/stack.js';
import { newAgent } from './support/staff.js';
import { newUser } from './support/users.js';

const stack = useStack();
async function attach(user, bytes) {
    return supertest(stack.url)
        .post('/api/tickets')
        .set(await user.bearer())
        .field('text', 'Ọ̀rọ̀: see this')
        .attach('image', bytes, 'photo.jpg');
}

test('a ticket is answered, notifies its user, closes and opens again', async () => {
    const [user, other, agent] = [
        await newUser(stack, { USDT: '10' }),
        await newUser(stack),
        await newAgent(stack),
    ];
    const { reference: transactionRef } = ok(await user.sell('5'));
    assertRefused(await other.post('/tickets', { text: 'Help', transactionRef }), 404, 'NOT_FOUND');
    const { id } = ok(await user.post('/tickets', { text: '<b>Help</b>', transactionRef }));
    assertRefused(await other.call('get', `/tickets/${id}`), 404, 'NOT_FOUND');
    assert.equal((await agent.get('/tickets')).tickets[0].transactionRef, transactionRef);

    ok(await agent.post(`/tickets/${id}/reply`, { text: 'It is on its way.' }));
    const { status, messages } = await user.get(`/tickets/${id}`);
    assert.deepEqual([status, ...messages.map(({ from }) => from)], ['answered', 'user', 'agent']);
    assert.equal((await user.titles())[0], 'Support replied');
    ok(await agent.post(`/tickets/${id}/close`));
    assert.equal((await user.get('/tickets')).tickets[0].status, 'closed');
    assert.equal(
        ok(await user.post(`/tickets/${id}/messages`, { text: 'Still no.' })).status,
        'open',
    );
});

test('a photo is turned upright, loses its location, and opens only for its owner and agents', async () => {
    const [user, other, agent] = [
        await newUser(stack),
        await newUser(stack),
        await newAgent(stack),
    ];
    const photo = await sharp({ create: { width: 40, height: 20, channels: 3, background: 'red' } })
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 27/1 0/1' } })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();
    const [{ imageUrl, text }] = ok(await attach(user, photo)).messages;
    const path = imageUrl.replace('/api', '');
    const { width, height, exif } = await sharp(await user.get(path)).metadata();
    assert.deepEqual([width, height, exif, text], [20, 40, undefined, 'Ọ̀rọ̀: see this']);
    assertRefused(await other.call('get', path), 404, 'NOT_FOUND');
    assertRefused(await stack.call('get', path), 401, 'UNAUTHENTICATED');
    assert.ok((await agent.get(path)).length > 0);
});

test('what is not a photo, or is over 10 MB, is refused and opens no ticket', async () => {
    const user = await newUser(stack);
    assertRefused(
        await attach(
            user,
            Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
        ),
        400,
        'INVALID_INPUT',
    );
    assertRefused(await attach(user, Buffer.alloc(10 * 1024 * 1024 + 1)), 413, 'TOO_LARGE');
    assert.deepEqual((await user.get('/tickets')).tickets, []);
});
