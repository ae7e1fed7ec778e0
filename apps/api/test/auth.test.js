import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@crypto-naira/service/time';
import { cleanUp } from '../src/jobs/housekeeping.js';
import { assertRefused, ok, useStack } from './support/stack.js';
import { PASSWORD, PIN, actAs, codeFor, newPhone, newUser, register } from './support/users.js';

const stack = useStack({ TRUST_PROXY: '1' });
const post = (path, body, headers) => stack.call('post', `/auth/${path}`, body, headers);
const refresh = ({ refreshToken }) => post('refresh', { refreshToken });
const me = ({ accessToken }) =>
    stack.call('get', '/me', undefined, { authorization: `Bearer ${accessToken}` });
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const details = { password: PASSWORD, fullName: 'Test Trader' };

test('a new user has nothing, and signs in however they type their contact', async () => {
    const user = actAs(
        stack,
        await register(stack, { contact: '0809 111 2222', fullName: ' Sa’adatu  Ɗanjuma ' }),
    );
    assert.deepEqual(
        [user.phone, user.username, user.tier],
        ['+2348091112222', 'saadatu.danjuma', 1],
    );
    assert.deepEqual(await user.get('/home'), {
        nairaKobo: 0,
        cryptoValueKobo: 0,
        transactions: [],
        pending: [],
    });
    assert.equal(
        ok(await post('login', { contact: '+234 (0) 809-111-2222', password: PASSWORD })).user.id,
        user.id,
    );
    assert.equal(
        (await register(stack, { contact: ' Trader@Example.COM ' })).user.email,
        'trader@example.com',
    );
});

test('only the first PIN is set without the old one', async () => {
    const user = actAs(stack, await register(stack));
    assertRefused(await user.send({ username: 'anyone' }, 100), 409, 'PIN_NOT_SET');
    assert.equal(ok(await user.post('/auth/pin', { pin: PIN })).user.hasPin, true);
    assertRefused(await user.post('/auth/pin', { pin: '1111' }), 409, 'PIN_ALREADY_SET');
});

test('a code lasts 10 minutes, allows 5 tries, and serves once and for one purpose', async () => {
    const contact = newPhone();
    const signUp = (code) => post('register', { contact, code, ...details });
    const expired = await codeFor(stack, contact);
    await stack.passTime(10 * MINUTE);
    assertRefused(await signUp(expired), 400, 'WRONG_CODE');

    const guessed = await codeFor(stack, contact);
    await Promise.all(
        Array.from({ length: 5 }, () => post('otp/check', { contact, code: another(guessed) })),
    );
    assertRefused(await signUp(guessed), 400, 'WRONG_CODE');
    assertRefused(await signUp(await codeFor(stack, contact, 'reset_password')), 400, 'WRONG_CODE');

    const code = await codeFor(stack, contact);
    ok(await post('otp/check', { contact, code }));
    ok(await signUp(code));
    assertRefused(await signUp(code), 400, 'WRONG_CODE');
});

test('a contact gets 5 codes an hour', async () => {
    const contact = newPhone();
    const replies = await Promise.all(Array.from({ length: 8 }, () => post('otp', { contact })));
    assert.equal(replies.filter(({ status }) => status === 429).length, 3);
    assert.equal(stack.messagesTo(contact).length, 5);
    await stack.passTime(HOUR);
    ok(await post('otp', { contact }));
});

test('nothing shows that a contact has an account until its code is proved', async () => {
    const { phone: contact } = await newUser(stack);
    const code = await codeFor(stack, contact);
    assertRefused(
        await post('register', { contact, code: another(code), ...details }),
        400,
        'WRONG_CODE',
    );
    assertRefused(await post('register', { contact, code, ...details }), 409, 'CONTACT_TAKEN');
    const [known, unknown] = await Promise.all(
        [contact, newPhone()].map((each) => post('login', { contact: each, password: 'wrong' })),
    );
    assert.deepEqual(known.body, unknown.body);
});

test('strangers can neither keep guessing nor lock the owner out', async () => {
    const { phone: contact, session } = await newUser(stack);
    const logIn = (address, password, more) =>
        post('login', { contact, password, ...more }, { 'x-forwarded-for': address });
    const guess = (address) =>
        Promise.all(Array.from({ length: 12 }, () => logIn(address, 'a guess')));
    assert.equal((await guess('192.0.2.1')).filter(({ status }) => status === 401).length, 10);
    assertRefused(await logIn('192.0.2.1', PASSWORD), 429, 'RATE_LIMITED');
    ok(await logIn('192.0.2.99', PASSWORD));

    for (const last of [2, 3, 4, 5]) await guess(`192.0.2.${last}`);
    assertRefused(
        await logIn('192.0.2.6', PASSWORD, { deviceToken: 'forged.token' }),
        429,
        'RATE_LIMITED',
    );
    ok(await logIn('192.0.2.1', PASSWORD, { deviceToken: session.deviceToken }));
});

test('a refresh token works until its successor is used, and reuse then ends the sign-in', async () => {
    const first = await register(stack);
    await stack.passTime(15 * MINUTE);
    assertRefused(await me(first), 401, 'UNAUTHENTICATED');
    ok(await refresh(first));
    const second = ok(await refresh(first));
    const third = ok(await refresh(second));
    ok(await me(third));
    assertRefused(await refresh(first), 401, 'UNAUTHENTICATED');
    assertRefused(await refresh(third), 401, 'UNAUTHENTICATED');
    assertRefused(await me(third), 401, 'UNAUTHENTICATED');
});

test('signing out stops the access token from moving money', async () => {
    const user = await newUser(stack, { USDT: '100' });
    const quote = await user.quote({ cryptoAmount: '10' });
    ok(await post('logout', { refreshToken: user.session.refreshToken }));
    assertRefused(await user.confirm(quote), 401, 'UNAUTHENTICATED');
    const again = actAs(
        stack,
        ok(await post('login', { contact: user.phone, password: PASSWORD })),
    );
    assert.equal(await again.balance(), '100');
});

test('Change PIN needs the old one, and counts toward the lock', async () => {
    const user = await newUser(stack, { USDT: '100' });
    ok(await user.post('/auth/pin/change', { oldPin: PIN, newPin: '9090' }));
    assertRefused(await user.sell('10'), 403, 'WRONG_PIN');
    for (let guess = 0; guess < 4; guess++)
        await user.post('/auth/pin/change', { oldPin: PIN, newPin: '1111' });
    assertRefused(
        await user.post('/auth/pin/change', { oldPin: '9090', newPin: '1111' }),
        423,
        'PIN_LOCKED',
    );
});

test('a forgotten PIN needs the password and a code, signs out others and lifts no lock', async () => {
    const user = await newUser(stack, { USDT: '100' });
    const otherDevice = ok(await post('login', { contact: user.phone, password: PASSWORD }));
    for (let guess = 0; guess < 5; guess++)
        await user.post('/auth/pin/change', { oldPin: '0000', newPin: '1111' });
    const reset = {
        password: PASSWORD,
        code: await codeFor(stack, user.phone, 'reset_pin'),
        pin: '7777',
    };
    assertRefused(
        await user.post('/auth/pin/reset', { ...reset, password: 'wrong' }),
        401,
        'WRONG_PASSWORD',
    );
    assertRefused(
        await user.post('/auth/pin/reset', { ...reset, code: another(reset.code) }),
        400,
        'WRONG_CODE',
    );
    ok(await user.post('/auth/pin/reset', reset));
    assertRefused(await me(otherDevice), 401, 'UNAUTHENTICATED');
    const sell = async () =>
        user.confirm(await user.quote({ cryptoAmount: '10' }), { pin: '7777' });
    assertRefused(await sell(), 423, 'PIN_LOCKED');
    await stack.passTime(30 * MINUTE);
    ok(await sell());
});

test('a password reset signs out other devices and blocks a PIN reset for 24 hours', async () => {
    const before = await newUser(stack);
    const { phone: contact } = before;
    const password = 'a new password';
    const user = actAs(
        stack,
        ok(
            await post('password/reset', {
                contact,
                password,
                code: await codeFor(stack, contact, 'reset_password'),
            }),
        ),
    );
    assertRefused(await refresh(before.session), 401, 'UNAUTHENTICATED');
    const resetPin = async () =>
        user.post('/auth/pin/reset', {
            password,
            pin: '7777',
            code: await codeFor(stack, contact, 'reset_pin'),
        });
    assertRefused(await resetPin(), 403, 'PIN_RESET_BLOCKED');
    await stack.passTime(DAY);
    ok(await resetPin());
});

test('a username can be changed to a free one, and search matches only a whole one', async () => {
    const [user, other] = [await newUser(stack), await newUser(stack)];
    assertRefused(
        await user.call('patch', '/me', { username: other.username }),
        409,
        'USERNAME_TAKEN',
    );
    ok(await user.call('patch', '/me', { username: '@Rent.Money' }));
    assert.deepEqual(ok(await other.post('/users/lookup', { handle: user.phone })), {
        id: user.id,
        fullName: 'Test Trader',
        username: 'rent.money',
    });
    assertRefused(await other.post('/users/lookup', { handle: 'rent' }), 404, 'NOT_FOUND');
});

test('no secret reaches the log', async () => {
    const user = await newUser(stack);
    await stack.call('post', '/auth/login', `{"password": "${PASSWORD}"`, {
        'content-type': 'application/json',
    });
    const log = stack.logLines.join('');
    assert.match(log, /\/auth\/login/);
    for (const secret of [
        PASSWORD,
        `"${PIN}"`,
        user.phone,
        user.session.accessToken,
        user.session.refreshToken,
    ]) {
        assert.ok(!log.includes(secret));
    }
});

test('old quotes, codes and tokens are cleaned up, and money records are not', async () => {
    const user = await newUser(stack, { USDT: '100' });
    ok(await user.sell('10'));
    await stack.passTime(40 * DAY);
    await cleanUp(stack.ctx);
    for (const table of ['quotes', 'oneTimeCodes', 'sessions', 'refreshTokens', 'throttles']) {
        assert.deepEqual(await stack.ctx.db.selectFrom(table).selectAll().execute(), [], table);
    }
    const again = actAs(
        stack,
        ok(await post('login', { contact: user.phone, password: PASSWORD })),
    );
    assert.equal(await again.balance(), '90');
});
