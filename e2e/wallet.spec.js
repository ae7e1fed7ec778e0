import { expect, test } from './support/fixtures.js';
import { PASSWORD, PIN } from './support/phone.js';

test('check 2: the calculator prices ₦1,000,000 of BTC', async ({ phone, stack }) => {
    await phone.signIn(await stack.newUser());
    await phone.tap('Calculator');
    await phone.fill('You pay', '₦1,000,000');
    for (const text of ['₦91,350,000', '₦5,000', '0.01089217 BTC']) await phone.sees(text);
    await expect(phone.button('Confirm')).toHaveCount(0);
});

test('naira is added by transfer and buys crypto', async ({ phone, stack }) => {
    const user = await stack.newUser();
    await phone.signIn(user);
    await phone.tap('Add naira');
    await stack.control('POST', '/transfers', {
        accountNumber: await phone.text(/^\d{10}$/).innerText(),
        amount: '20000',
    });
    await phone.sees('You received ₦20,000');
    await phone.tap('Back');
    await phone.tap('Buy');
    await phone.choose('TRX');
    await phone.fill('You pay', '2000');
    await phone.tap('Confirm');
    await phone.enterPin();
    await expect(phone.heading('Bought TRX')).toBeVisible();
    expect([await user.naira(), await user.balance('TRX')]).toEqual([1_800_000, '10.673234']);
});

test('check 6: ₦250,000 is over tier 1 and debits nothing; a smaller transfer arrives', async ({
    phone,
    stack,
}) => {
    const [user, friend] = [await stack.newUser({ naira: '600000' }), await stack.newUser()];
    await phone.signIn(user);
    await phone.tap('Send');
    await phone.fill('Username or phone number', friend.phone.replace('+234', '0'));
    await phone.fill('Amount', '250,000');
    await phone.tap('Send');
    await phone.sees('Your limit is ₦200,000 per transaction');
    expect(await user.naira()).toBe(60_000_000);
    await phone.fill('Amount', '1.000,50');
    await phone.tap('Send');
    await phone.enterPin();
    await expect(phone.heading('Money sent')).toBeVisible();
    expect([await user.naira(), await friend.naira()]).toEqual([59_899_950, 100_050]);
});

test('a bank transfer waits for the name, and is paid', async ({ phone, stack }) => {
    const user = await stack.newUser({ naira: '10000' });
    await phone.signIn(user);
    await phone.tap('Send');
    await phone.choose('Bank account');
    await phone.pick('Bank', 'OPay');
    await phone.fill('Amount', '4000');
    await phone.fill('Account number', '8031110000');
    await phone.sees('OPay has no account with that number');
    await expect(phone.button('Send')).toBeDisabled();
    await phone.fill('Account number', '8031112222');
    await phone.tap('Send');
    await phone.enterPin();
    await expect(phone.heading('Paid')).toBeVisible();
    expect(await user.naira()).toBe(600_000);
});

test('check 8: a request is made, paid, and both people are notified', async ({ phone, stack }) => {
    const [asker, payer] = [
        await stack.newUser({ fullName: 'Asking User' }),
        await stack.newUser({ naira: '10000' }),
    ];
    await phone.signIn(asker);
    await phone.tap('Request');
    await phone.tap('New request');
    await phone.fill('Username or phone number', `@${payer.username}`);
    await phone.fill('Amount', '5000');
    await phone.fill('What is it for?', 'January rent');
    await phone.fill('Due date (optional)', '2099-01-31');
    await phone.tap('Create request');
    await phone.sees('31 Jan 2099');
    for (const tap of ['Back', 'Back', 'More', 'Sign out', 'Yes, sign out']) await phone.tap(tap);

    await phone.signIn(payer);
    await phone.tap('Notifications, 2 unread');
    await phone.tap(/Asking User asks you for ₦5,000/);
    await phone.tap('Pay');
    await phone.enterPin();
    await phone.sees('You paid ₦5,000 to Asking User');
    expect([await asker.naira(), await payer.naira()]).toEqual([500_000, 500_000]);
    expect((await asker.api('GET', '/requests')).requests[0].status).toBe('paid');
    expect((await asker.api('GET', '/notifications')).notifications[0].body).toContain(
        'You received ₦5,000',
    );
});

const BILLS = [
    [
        'Airtime',
        'MTN',
        'Phone number',
        '0803 000 0001',
        { amount: '500', from: '1000', left: 50_000 },
    ],
    [
        'Power',
        'Ikeja Electric',
        'Meter number',
        '4501 2345 678',
        { amount: '3000', from: '5000', left: 200_000 },
    ],
    [
        'Data',
        'Glo',
        'Phone number',
        '+2348050000001',
        { plan: '5 GB', from: '5000', left: 250_000 },
    ],
    [
        'TV',
        'GOtv',
        'Smartcard number',
        '7012345678',
        { plan: 'Jinja', from: '5000', left: 110_000 },
    ],
];

for (const [category, provider, field, number, { amount, plan, from, left }] of BILLS) {
    test(`${category === 'Airtime' ? 'check 9: ' : ''}a bill for ${category} is paid`, async ({
        page,
        phone,
        stack,
    }) => {
        const user = await stack.newUser({ naira: from });
        await phone.signIn(user);
        await phone.tap('Bills');
        await phone.choose(category);
        await phone.pick('Provider', provider);
        await phone.fill(field, number);
        await (plan ? phone.pick('Plan', plan) : phone.fill('Amount', amount));
        await phone.tap('Continue');
        await phone.enterPin();
        await expect(phone.heading('Paid')).toBeVisible();
        expect(await user.naira()).toBe(left);
        if (category !== 'Power') return;
        await phone.tap('Copy token');
        const shown = await phone.text(/^(\d{4} ){4}\d{4}$/).innerText();
        await expect
            .poll(() => page.evaluate(() => navigator.clipboard.readText()))
            .toBe(shown.replaceAll(' ', ''));
    });
}

test('check 10: offline, and after a cold start, cached balances show their time and Buy is off', async ({
    context,
    page,
    phone,
    stack,
}) => {
    await phone.signIn(await stack.newUser({ USDT: '123' }));
    await phone.tap('Wallets');
    await expect(phone.button('Buy')).toBeEnabled();
    await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .toContain('minTrade');
    await context.setOffline(true);
    await phone.sees('You are offline');
    await expect(phone.button('Buy')).toBeDisabled();

    // A phone holds the app's own files, so only the API is cut off here.
    await page.route('**/api/**', (route) => route.abort());
    await context.setOffline(false);
    await page.reload();
    await phone.sees('Received USDT');
    await phone.tap('Wallets');
    for (const text of ['123 USDT', /Last updated \d+ \w+ \d{4}, \d\d:\d\d/, 'Prices unavailable'])
        await phone.sees(text);
    await expect(phone.button('Buy')).toBeDisabled();
    await page.unrouteAll();
    await expect(phone.button('Buy')).toBeEnabled();
});

test('history filters by type and status', async ({ phone, stack }) => {
    await phone.signIn(await stack.newUser({ USDT: '5', naira: '100' }));
    await phone.tap('Transactions');
    await phone.choose('Deposits');
    await expect(phone.button(/Received USDT/)).toBeVisible();
    await expect(phone.button(/Naira added/)).toHaveCount(0);
    await phone.choose('Reversed');
    await phone.tap('Clear filters');
    await expect(phone.button(/Naira added/)).toBeVisible();
});

test('the username, PIN and password can be changed or recovered', async ({ phone, stack }) => {
    const user = await stack.newUser();
    await phone.signIn(user);
    await phone.tap('More');
    await phone.tap(/^Profile/);
    await phone.fill('Username', 'demo.trader');
    await phone.tap('Save');
    await phone.sees('Someone already has that username');
    await phone.fill('Username', `me${user.phone.slice(-7)}`);
    await phone.tap('Save');
    await phone.sees(`@me${user.phone.slice(-7)}`);

    await phone.tap(/^Security/);
    await phone.tap(/^Change PIN/);
    await phone.fill('Current PIN', PIN);
    await phone.setPin('9090');
    await phone.sees('Your new PIN is set');
    await phone.tap(/^Forgot PIN/);
    await phone.fill('Password', PASSWORD);
    await phone.tap('Continue');
    await phone.enterCode(user.phone);
    await phone.setPin('7373');
    await expect(phone.heading('Security')).toBeVisible();

    for (const tap of ['Back', 'Sign out', 'Yes, sign out', 'Sign in', 'Forgot password?'])
        await phone.tap(tap);
    await phone.fill('Phone number or e-mail', user.phone);
    await phone.fill('New password', 'another password');
    await phone.tap('Send code');
    await phone.enterCode(user.phone);
    await phone.sees('Naira balance');
    const again = await stack.signIn({ contact: user.phone, password: 'another password' });
    expect(await again.api('POST', '/auth/pin/change', { oldPin: '7373', newPin: PIN })).toBeNull();
});
