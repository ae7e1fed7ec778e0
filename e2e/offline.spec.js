import { expect, test } from './support/fixtures.js';

const AGE = /Last updated \d+ \w+ \d{4}, \d\d:\d\d/;

test('check 10: a user who has seen only Home has every tab offline, in agreement, and Buy is off', async ({
    context,
    phone,
    stack,
}) => {
    const user = await stack.newUser();
    await phone.signIn(user);
    await user.receive('USDT', '100');
    await expect(phone.heading('Crypto value ₦150,000')).toBeVisible();
    await phone.tap('Dismiss');
    await context.setOffline(true);
    await phone.sees('You are offline');

    await phone.tap('Wallets');
    for (const text of [/^100 USDT$/, 'Worth ₦150,000', AGE]) await phone.sees(text);
    await expect(phone.button('Buy')).toBeDisabled();
    for (const [taps, text] of [
        [['Transactions'], '+100 USDT'],
        [['More', /^Limits/], '₦200,000'],
        [['Back', /^Bank accounts/], '0123456789'],
    ]) {
        await phone.tap(...taps);
        await phone.sees(text);
        await phone.sees(AGE);
    }
});

test('after a cold start with no API, saved balances and seen addresses show, and Buy returns with it', async ({
    page,
    phone,
    stack,
}) => {
    await phone.signIn(await stack.newUser({ USDT: '123' }));
    await phone.tap('Receive');
    const address = await phone.copy('Copy address');
    await phone.hasSaved(address);
    // A phone holds the app's own files, so only the API is cut off here.
    await page.route('**/api/**', (route) => route.abort());
    await page.reload();
    await phone.tap('Receive');
    await phone.sees(address);
    await phone.tap('Back', 'Wallets');
    for (const text of [/^123 USDT$/, AGE, 'Prices unavailable']) await phone.sees(text);
    await expect(phone.button('Buy')).toBeDisabled();
    await page.unrouteAll();
    await expect(phone.button('Buy')).toBeEnabled();
});

test('while calls hang at the start, saved balances show their time from the first', async ({
    page,
    phone,
    stack,
}) => {
    await phone.signIn(await stack.newUser({ naira: '700' }));
    await phone.hasSaved('minTrade');
    const release = await phone.hold('/**');
    await page.reload();
    await expect(phone.heading('Naira balance ₦700')).toBeVisible();
    expect(await phone.text(AGE).count()).toBe(1);
    release();
    await phone.seesNo(AGE);
});

test('a sign-out made offline ends the sign-in when the network returns', async ({
    context,
    phone,
    stack,
}) => {
    const user = await stack.newUser();
    const countDevices = async () => (await user.api('GET', '/devices')).devices.length;
    await phone.signIn(user);
    await context.setOffline(true);
    await phone.tap('More', 'Sign out', 'Yes, sign out');
    await expect(phone.button('Create account')).toBeVisible();
    expect(await countDevices()).toBe(2);
    await context.setOffline(false);
    await expect.poll(countDevices).toBe(1);
});
