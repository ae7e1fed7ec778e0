import { expect, newPhoneNumber, test } from './support/fixtures.js';
import { PIN } from './support/phone.js';

test('a lost reply shows "Checking…", and a restart finds the one sale', async ({
    page,
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '100' });
    await phone.signIn(user);
    await page.route('**/api/sell?*', (route) => route.fetch().then(() => route.abort()));
    await page.route('**/*idempotencyKey*', (route) => route.abort());
    await phone.startSale('10');
    await phone.enterPin();
    await phone.sees('Checking…');
    // The app is closed first, or it could find the sale before the restart.
    await page.goto('about:blank');
    await page.unrouteAll();
    await page.goto(stack.appUrl);
    await expect(phone.heading('Paid')).toBeVisible();
    expect([await user.balance(), (await user.sales()).length]).toEqual(['90', 1]);
});

test('a sale that never arrives is never sent by itself, and its retry uses the same key', async ({
    page,
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '100' });
    const keys = [];
    page.on(
        'request',
        (request) =>
            request.url().includes('/sell?') && keys.push(request.headers()['idempotency-key']),
    );
    await phone.signIn(user);
    await phone.startSale('10');
    await page.route('**/api/sell?*', (route) => route.abort(), { times: 1 });
    await phone.enterPin();
    await phone.sees('Checking…');
    await phone.sees('has not reached us so far');
    expect([keys.length, await user.balance()]).toEqual([1, '100']);

    await phone.tap('Confirm again');
    await phone.enterPin();
    await expect(phone.heading('Paid')).toBeVisible();
    expect([keys[1], await user.balance()]).toEqual([keys[0], '90']);
});

test('one attempt never arrives and the next is paid with its reply lost: "We did not hear back"', async ({
    page,
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '100' });
    await phone.signIn(user);
    await page.route('**/api/sell?*', (route) => route.abort(), { times: 1 });
    await phone.startSale('10');
    await phone.enterPin();
    await phone.sees('has not reached us so far');
    await phone.tap('Confirm again');
    await phone.loseReply('/sell?*');
    const release = await phone.hold('/transactions?idempotencyKey*');
    await phone.enterPin();
    await phone.sees('We did not hear back');
    await phone.seesNo('has not reached us');
    release();
    await expect(phone.heading('Paid')).toBeVisible();
    expect(await user.balance()).toBe('90');
});

test('sign-up and Set PIN finish after a lost reply, and the user knows which PIN stands', async ({
    page,
    phone,
}) => {
    await phone.startSignUp(newPhoneNumber());
    await phone.loseReply('/auth/register');
    await phone.tap('Continue');
    await phone.sees('We could not reach');
    await phone.tap('Continue');
    await phone.loseReply('/auth/pin');
    await phone.setPin(PIN);
    await phone.sees('may already be set');
    await page.reload();
    await phone.setPin('9090');
    await phone.sees('Your first PIN stands');
    await phone.tap('Continue');
    await phone.sees('No transactions yet');
});

test('Change PIN and a password reset finish after a lost reply', async ({ phone, stack }) => {
    const user = await stack.newUser();
    await phone.signIn(user);
    await phone.tap('More', /^Security/, /^Change PIN/);
    await phone.fill('Current PIN', PIN);
    await phone.loseReply('/auth/pin/change');
    await phone.setPin('9090');
    await phone.tap('Try again');
    await phone.sees('Your new PIN is set');
    expect(await user.api('POST', '/auth/pin/check', { pin: '9090' })).toBeNull();

    await phone.tap('Back', 'Sign out', 'Yes, sign out', 'Sign in', 'Forgot password?');
    await phone.fill('Phone number or e-mail', user.phone);
    await phone.fill('New password', 'another password');
    await phone.tap('Send code');
    await phone.loseReply('/auth/password/reset');
    await expect(phone.field('Code')).toBeAttached();
    const code = await stack.codeFor(user.phone);
    await phone.fill('Code', code);
    await phone.sees('We could not reach');
    await phone.fill('Code', code);
    await phone.sees('Naira balance');
});

test('a request and a ticket are made once, though their replies are lost', async ({
    phone,
    stack,
}) => {
    const user = await stack.newUser();
    async function sendTwice(path, button) {
        await phone.loseReply(path);
        await phone.tap(button);
        await phone.sees('We could not reach');
        await phone.tap(button);
    }
    await phone.signIn(user);
    await phone.tap('Request', 'New request');
    await phone.choose('Someone else');
    await phone.fill('Their name', 'A client');
    await phone.fill('Amount', '5000');
    await phone.fill('What is it for?', 'Logo');
    await sendTwice('/requests', 'Create request');
    await phone.sees('Anyone with this link');
    await phone.tap('Back', 'Back', 'Support', 'New ticket');
    await phone.fill('Message', 'Hello');
    await phone.sees('Tell us what happened');
    await sendTwice('/tickets', 'Send');
    await phone.sees('Waiting for us');
    expect((await user.api('GET', '/requests')).requests).toHaveLength(1);
    expect((await user.api('GET', '/tickets')).tickets).toHaveLength(1);
});
