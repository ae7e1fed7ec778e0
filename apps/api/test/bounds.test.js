import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR } from '@crypto-naira/service/time';
import sharp from 'sharp';
import supertest from 'supertest';
import { checkNewPin } from '../src/features/auth/guessable.js';
import { assertRefused, ok, useStack } from './support/stack.js';
import { PASSWORD, PIN, actAs, codeFor, newPhone, newUser } from './support/users.js';

const stack = useStack({ TRUST_PROXY: '1', RATE_LIMIT_PER_MINUTE: '250', CODES_PER_HOUR: '120' });

const from = (address) => (path, body) =>
    stack.call('post', path, body, { 'x-forwarded-for': address });
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, place) => act(place)));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

describe('codes', () => {
    test('a send that fails names SMS, uses nothing up, and leaves the earlier code good', async () => {
        const contact = newPhone();
        const code = await codeFor(stack, contact);
        stack.world.conditions.set({ smsDown: true });
        for (let ask = 0; ask < 6; ask++) {
            const reply = await stack.call('post', '/auth/otp', { contact });
            assertRefused(reply, 503, 'SERVICE_UNAVAILABLE');
            assert.match(reply.body.message, /SMS/);
        }
        ok(await stack.call('post', '/auth/otp/check', { contact, code }));
        stack.world.conditions.reset();
        await codeFor(stack, contact);
    });

    test('go to no satellite phone or landline', async () => {
        for (const contact of ['+881 6 1234 5678', '+44 20 7946 0958', '+44 909 879 0000'])
            assertRefused(await stack.call('post', '/auth/otp', { contact }), 400, 'INVALID_INPUT');
        for (const contact of ['+44 7400 123456', '+1 202 555 0123'])
            ok(await stack.call('post', '/auth/otp', { contact }));
    });

    test('a flood stops only its own address, and blocks no refresh or known device there', async () => {
        const { phone: contact, session } = await newUser(stack);
        const carrier = from('2001:db8:0:1::1');
        const asked = await times(260, (place) =>
            from(`2001:db8:0:2::${place}`)('/auth/otp', { contact: newPhone() }),
        );
        assert.equal(countOf(asked, 200), 100);
        ok(await from('192.0.2.1')('/auth/otp', { contact: newPhone() }));
        assertRefused(
            await carrier('/auth/login', { contact, password: PASSWORD }),
            429,
            'RATE_LIMITED',
        );
        ok(
            await carrier('/auth/login', {
                contact,
                password: PASSWORD,
                deviceToken: session.deviceToken,
            }),
        );
        ok(await carrier('/auth/refresh', session));

        await times(30, () => from('192.0.2.2')('/auth/otp', { contact: newPhone() }));
        assertRefused(
            await from('192.0.2.3')('/auth/otp', { contact: newPhone() }),
            429,
            'RATE_LIMITED',
        );
        ok(await from('192.0.2.3')('/auth/otp', { contact: '+44 7400 123457' }));
        await times(9, () =>
            from('192.0.2.2')('/auth/otp', { contact, purpose: 'reset_password' }),
        );
        ok(await from('192.0.2.3')('/auth/otp', { contact, purpose: 'reset_password' }));
        await stack.passTime(HOUR);
    });
});

test('many pay pages behind one address all work', async () => {
    const user = await newUser(stack);
    const { shareCode } = ok(
        await user.post('/requests', {
            payerLabel: 'A client',
            nairaKobo: 5000,
            description: 'Work',
        }),
    );
    for (let poll = 0; poll < 10; poll++)
        assert.equal(
            countOf(await times(31, () => fetch(`${stack.url}/pay/api/${shareCode}`)), 200),
            31,
        );
    ok(await stack.call('post', '/auth/refresh', user.session));
});

test('a user can look up 100 different people or accounts a day, and those again', async () => {
    const [user, friend] = [await newUser(stack), await newUser(stack)];
    const lookUp = (handle) => user.post('/users/lookup', { handle });
    ok(await lookUp(friend.username));
    // Their own bank account was the first.
    assert.equal(countOf(await times(105, (place) => lookUp(`nobody${place}`)), 404), 98);
    assertRefused(
        await user.post('/banks/resolve', { bankCode: '044', accountNumber: '2233445566' }),
        429,
        'RATE_LIMITED',
    );
    ok(await lookUp(friend.phone));
});

test('a common password is refused before its code is used, and a common PIN only in live mode', async () => {
    const contact = newPhone();
    const details = { contact, code: await codeFor(stack, contact), fullName: 'Ada Obi' };
    for (const password of ['Password1', '12345678', 'aaaaaaaaa'])
        assertRefused(
            await stack.call('post', '/auth/register', { ...details, password }),
            400,
            'INVALID_INPUT',
        );
    const user = actAs(
        stack,
        ok(await stack.call('post', '/auth/register', { ...details, password: PASSWORD })),
    );
    ok(await user.post('/auth/pin', { pin: '1234' }));
    for (const pin of ['0000', '1234', '4321', '1212'])
        assert.throws(() => checkNewPin({ mode: 'live' }, pin), /guess/);
    checkNewPin({ mode: 'live' }, PIN);
});

test('a PIN reset clears the count of wrong tries', async () => {
    const user = await newUser(stack);
    const slip = () => user.post('/auth/pin/change', { oldPin: '0007', newPin: '5190' });
    for (let wrong = 0; wrong < 4; wrong++) await slip();
    const code = await codeFor(stack, user.phone, 'reset_pin');
    ok(await user.post('/auth/pin/reset', { password: PASSWORD, code, pin: '5190' }));
    assert.equal((await slip()).body.triesLeft, 4);
});

describe('uploads', () => {
    const post = (headers) =>
        supertest(stack.url).post('/api/tickets').set(headers).field('text', 'Help');
    const blank = (width, height) =>
        sharp({ create: { width, height, channels: 3, background: 'white' } });

    test('a field that names a huge array is refused', async () => {
        const headers = await (await newUser(stack)).bearer();
        assertRefused(
            await post(headers).field('a[4294967294]', '1').field('a[b]', '1'),
            400,
            'INVALID_INPUT',
        );
    });

    test('a picture that is too large to open is refused by its header, and so are too many at once', async () => {
        const user = await newUser(stack);
        const headers = await user.bearer();
        const huge = await blank(8000, 6000)
            .toColourspace('rgb16')
            .png({ compressionLevel: 1 })
            .toBuffer();
        const replies = await times(8, () => post(headers).attach('image', huge, 'a.png'));
        assert.equal(countOf(replies, 400) + countOf(replies, 429), 8);
        assert.match(replies.find(({ status }) => status === 400).body.message, /over 256 MB/);
        assert.deepEqual((await user.get('/tickets')).tickets, []);
        ok(await post(headers).attach('image', await blank(20, 20).png().toBuffer(), 'a.png'));
    });
});
