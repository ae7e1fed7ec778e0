import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, test } from 'node:test';
import { inspect } from 'node:util';
import { ConnectorError } from '@crypto-naira/rails/serve';
import { createLog } from '@crypto-naira/service/log';
import { z } from 'zod';
import { createMessages, messageSettings } from '../src/messages/index.js';
import { MAIL_FROM, startMailServer } from './support/mailServer.js';

const ADA = 'ada@example.com';
const PHONE = '+2348030000001';

function open(t, settings, options) {
    const logLines = [];
    const log = createLog('info', { write: (line) => logLines.push(line) });
    const messages = createMessages({ mailFrom: MAIL_FROM, ...settings }, { log, ...options });
    t.after(messages.close);
    return { send: messages.sendMessage, logLines };
}

async function openMail(t) {
    const server = await startMailServer();
    t.after(server.stop);
    return { server, ...open(t, { smtpUrl: server.url }) };
}

/** Gives the answers that a real Kannel cannot be made to. Without one it says nothing. */
async function startStandIn(t, answers) {
    const queries = [];
    const server = createServer((req, res) => {
        queries.push(Object.fromEntries(new URL(req.url, 'http://kannel').searchParams));
        const [status, body = req.url] = answers.shift() ?? [];
        if (status) res.writeHead(status).end(body);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    t.after(() => server.close().closeAllConnections());
    const host = `127.0.0.1:${server.address().port}`;
    return { host, queries, smsUrl: `http://${host}/cgi-bin/sendsms?username=u&password=hunter2` };
}

async function refusalOf(sending) {
    const error = await sending.then(
        () => assert.fail('it was sent'),
        (thrown) => thrown,
    );
    assert.ok(error instanceof ConnectorError, inspect(error));
    return error;
}

describe('e-mail', () => {
    test('arrives with its sender, subject and whole text', async (t) => {
        const { server, send } = await openMail(t);
        const text = `You received ₦5,000 from Ọlá Ɗanjuma.\n.\n${'long '.repeat(300)}<b>end</b>`;
        await send({ to: ADA, subject: '₦5,000 received', text });
        await send({ to: ADA, text: 'No subject was given.' });
        const [mail, plain] = server.mailTo(ADA);
        assert.deepEqual(mail.from, { name: 'Crypto Naira', address: 'no-reply@wallet.example' });
        assert.deepEqual(
            [mail.subject, mail.text.trimEnd(), mail.html],
            ['₦5,000 received', text, undefined],
        );
        assert.equal(plain.subject, 'Crypto Naira');
    });

    test('a subject or an id cannot add a header or a recipient', async (t) => {
        const { server, send } = await openMail(t);
        const extra = '\r\nBcc: eve@example.com';
        await send({ to: ADA, subject: `Hello${extra}`, id: `1${extra}`, text: 'Hello' });
        const [{ recipients, bcc, subject }] = server.inbox;
        assert.deepEqual(
            [recipients, bcc, subject],
            [[ADA], undefined, 'Hello Bcc: eve@example.com'],
        );
    });

    test('an id is sent once, whether repeated at once or later', async (t) => {
        const { server, send } = await openMail(t);
        const message = { to: ADA, text: 'Paid', id: 'one' };
        await Promise.all([send(message), send(message)]);
        await send(message);
        assert.equal(server.inbox.length, 1);
        await send({ ...message, id: 'two' });
        await open(t, { smtpUrl: server.url }).send(message);
        const [first, other, afterRestart] = server.inbox.map(({ messageId }) => messageId);
        assert.notEqual(other, first);
        assert.equal(afterRestart, first);
    });

    test('a refusal is an error, and its id can be tried again', async (t) => {
        const { server, send } = await openMail(t);
        const message = { to: ADA, text: 'Paid', id: 'one' };
        server.refused.add(ADA);
        assert.match((await refusalOf(send(message))).message, /mail server.*550/);
        server.refused.clear();
        await send(message);
        assert.equal(server.inbox.length, 1);
    });

    test('a wrong password is named by its code, and never repeated', async (t) => {
        const { server } = await openMail(t);
        const { send, logLines } = open(t, { smtpUrl: server.urlWith('hunter2') });
        const error = await refusalOf(send({ to: ADA, text: 'Paid' }));
        assert.match(logLines.join(), /EAUTH 535/);
        assert.doesNotMatch(inspect(error) + logLines, /hunter2|ada@/);
    });
});

describe('SMS', () => {
    test('a code may wait 5 minutes, and a message with an id a day', async (t) => {
        const kannel = await startStandIn(t, [
            [202, '0: Accepted for delivery'],
            [202, 'Sent.'],
        ]);
        const { send } = open(t, kannel);
        await send({ to: PHONE, text: '123456 is your code' });
        await send({ to: PHONE, text: 'Paid', id: 'one' });
        assert.deepEqual(
            kannel.queries.map(({ validity }) => validity),
            ['5', '1440'],
        );
    });

    test('anything but acceptance is an error, which repeats no password or text', async (t) => {
        const answers = [[503, 'Temporal failure, try again later.'], [404], [200, 'It works!']];
        const kannel = await startStandIn(t, [...answers, [202, '0: Accepted for delivery']]);
        const { send, logLines } = open(t, kannel);
        const message = { to: PHONE, text: 'private', id: 'one' };
        for (const [status] of answers) {
            const error = await refusalOf(send(message));
            assert.equal(error.message, `Kannel did not take the SMS (HTTP ${status}).`);
            assert.doesNotMatch(inspect(error) + logLines, /hunter2|=private/);
        }
        await send(message);
        assert.equal(kannel.queries.length, 4);
    });
});

test('a server that says nothing is given up on, also by messages that wait their turn', async (t) => {
    const { host, smsUrl } = await startStandIn(t, []);
    const { send } = open(t, { smsUrl, smtpUrl: `smtp://${host}` }, { deadlineMs: 50 });
    for (const [to, words] of [
        [PHONE, /Kannel did not answer \(timed out\)/],
        [ADA, /mail server.*EABORT/],
    ]) {
        const sends = Array.from({ length: 30 }, () => refusalOf(send({ to, text: 'Paid' })));
        for (const error of await Promise.all(sends)) assert.match(error.message, words);
    }
});

test('a channel that is not set up, or a list of recipients, is refused', async (t) => {
    const { send } = open(t, {});
    const refusalFor = (to) => refusalOf(send({ to, text: 'Paid', id: 'one' }));
    assert.equal((await refusalFor(PHONE)).message, 'SMS_URL is not set.');
    assert.equal((await refusalFor(ADA)).message, 'SMTP_URL is not set.');
    for (const to of [`${PHONE} +2348030000002`, `${ADA}, eve@example.com`, '08030000001'])
        assert.equal((await refusalFor(to)).status, 400);
});

test('settings are optional, checked, and kept as given', () => {
    const schema = z.object(messageSettings);
    const given = {
        SMTP_URL: 'smtps://user:password@mail.example.com',
        MAIL_FROM,
        SMS_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms?username=u&password=ends/',
    };
    assert.deepEqual([schema.parse({}), schema.parse(given)], [{}, given]);
    for (const wrong of [
        { SMTP_URL: 'mail.example.com:25' },
        { SMTP_URL: 'smtp://' },
        { MAIL_FROM: 'Crypto Naira' },
        { MAIL_FROM: 'a@example.com, b@example.com' },
        { SMS_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms?password=cut#short' },
    ]) {
        assert.equal(schema.safeParse(wrong).success, false, inspect(wrong));
    }
    assert.throws(() => createMessages({ smtpUrl: given.SMTP_URL }), /MAIL_FROM is required/);
});
