import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import supertest from 'supertest';
import { startConnector } from '../src/index.js';
import { railsOpenApiDocument } from '../src/openapi.js';
import {
    ACCESS,
    PAYOUT,
    SECRET,
    clientOf,
    keptLog,
    serveApi,
    serveHandlers,
} from './support/servers.js';

const agentAt = (url) =>
    supertest
        .agent(url)
        .set({ authorization: `Bearer ${ACCESS.token}`, 'rails-mode': ACCESS.mode });

test('a wrong token, a wrong mode or bad input never reaches a handler', async (t) => {
    const sendPayout = t.mock.fn();
    const agent = agentAt(await serveHandlers(t, { sendPayout }));
    const put = (reference = 'R') => agent.put(`/payouts/${reference}`).type('json');

    await put().set('authorization', 'Bearer other').send(PAYOUT).expect(401);
    await put().unset('authorization').send(PAYOUT).expect(401);
    await put().set('rails-mode', 'live').send(PAYOUT).expect(403);
    for (const amountKobo of [0, -5, 1.5, '500', 2 ** 53])
        await put()
            .send({ ...PAYOUT, amountKobo })
            .expect(400, /amountKobo/);
    await put().expect(400);
    await put().send('{"bankCode').expect(400);
    await put('%00').send(PAYOUT).expect(400);
    await put('%ff').send(PAYOUT).expect(400);
    await put()
        .send({ ...PAYOUT, narration: 'a'.repeat(70_000) })
        .expect(413);
    assert.equal(sendPayout.mock.callCount(), 0);
});

test("a handler gets one object, in which the body cannot replace the path's reference", async (t) => {
    const sendPayout = t.mock.fn(() => ({ status: 'pending' }));
    await agentAt(await serveHandlers(t, { sendPayout }))
        .put('/payouts/R?amountKobo=9')
        .send({ ...PAYOUT, reference: 'other' })
        .expect(200, { status: 'pending' });
    assert.deepEqual(sendPayout.mock.calls[0].arguments[0], { ...PAYOUT, reference: 'R' });
});

test(`a provider's own 404 is not "never arrived", and its words stay in the log`, async (t) => {
    const { log, lines } = keptLog();
    const findPayout = () =>
        Promise.reject(Object.assign(new Error('no such merchant'), { status: 404 }));
    const reply = await agentAt(await serveHandlers(t, { findPayout }, log)).get('/payouts/R');
    assert.equal(reply.status, 500);
    assert.doesNotMatch(reply.text, /merchant/);
    assert.match(lines.join(), /no such merchant/);
});

test('one call runs a connector from its handlers, and repeats its events', async (t) => {
    let onTaken;
    const taken = new Promise((resolve) => (onTaken = resolve));
    const { apiUrl, tries } = await serveApi(t, () => {
        if (tries.length === 1) return 503;
        onTaken();
        return 204;
    });
    const sendMessage = t.mock.fn();
    const connector = await startConnector(
        { sendMessage },
        {
            ...ACCESS,
            host: '127.0.0.1',
            port: 0,
            webhookSecret: SECRET,
            apiUrl,
            logLevel: 'silent',
        },
    );
    t.after(connector.stop);

    const message = { to: 'a@example.com', text: 'Paid', subject: 'Your sale', id: '7' };
    await clientOf(t, connector.url).sendMessage(message);
    assert.deepEqual(sendMessage.mock.calls[0].arguments[0], message);

    assert.throws(() => connector.sendEvent('payout.paid', { reference: 'R' }), /payout\.updated/);
    assert.throws(() => connector.sendEvent('payout.updated', {}), /reference/);
    connector.sendEvent('payout.updated', { reference: 'R' });
    await taken;
    const event = { id: tries[0].id, type: 'payout.updated', data: { reference: 'R' } };
    assert.deepEqual(tries, [event, event]);
});

test('a connector does not start with half a part, or live without its secrets', async () => {
    await assert.rejects(
        startConnector({ sendPayout() {} }),
        /bank part also needs.*findPayout.*statement/,
    );
    await assert.rejects(startConnector({ payout() {} }), /serve no part/);
    await assert.rejects(
        startConnector({ sendMessage() {} }, { mode: 'live', token: '' }),
        /RAILS_TOKEN is required/,
    );
});

test('docs/rails-openapi.json is current: run npm run openapi', () => {
    const published = readFileSync(new URL('../../../docs/rails-openapi.json', import.meta.url));
    assert.deepEqual(JSON.parse(published), JSON.parse(JSON.stringify(railsOpenApiDocument())));
});
