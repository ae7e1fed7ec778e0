import { expect, test } from './support/fixtures.js';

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
    await phone.sees('Your limit is ₦200,000 per transaction');
    await expect(phone.button('Send')).toBeDisabled();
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
        await phone.choose(category);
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

test('a withdrawal to a saved account is three taps and the PIN from Home', async ({
    phone,
    stack,
}) => {
    const user = await stack.newUser({ naira: '7500.50' });
    await phone.signIn(user);
    await phone.tap('Withdraw', 'All', 'Withdraw');
    await phone.enterPin();
    await expect(phone.heading('Paid')).toBeVisible();
    const [withdrawal] = (await user.api('GET', '/transactions')).transactions;
    expect(await stack.payoutOf(withdrawal)).toMatchObject({
        amountKobo: 750_050,
        accountNumber: '0123456789',
    });
    expect(await user.naira()).toBe(0);
});

test('people and numbers that were paid are offered again, and airtime knows my own number', async ({
    phone,
    stack,
}) => {
    const user = await stack.newUser({ naira: '5000' });
    const friend = await stack.newUser({ fullName: 'Paid Before' });
    await user.send(friend, 10_000);
    async function pay(button) {
        await phone.tap(button);
        await phone.enterPin();
        await phone.tap('Done');
    }
    await phone.signIn(user);
    await phone.tap('Send', `Paid Before, @${friend.username}`);
    await phone.fill('Amount', '200');
    await pay('Send');

    await phone.tap('Bills');
    await phone.choose('Airtime');
    await phone.tap(/^My number/);
    await phone.pick('Provider', 'MTN');
    await phone.choose('₦500');
    await pay('Continue');
    await phone.tap('Bills');
    await phone.choose('Airtime');
    await phone.tap(/^MTN, /);
    await phone.choose('₦1,000');
    await pay('Continue');
    expect([await user.naira(), await friend.naira()]).toEqual([320_000, 30_000]);
});
