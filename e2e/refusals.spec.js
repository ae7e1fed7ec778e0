// Why a payment cannot go is said before the PIN, and goes when its cause does.
import { expect, test } from './support/fixtures.js';
import { PIN } from './support/phone.js';

const MINUTE = 60_000;

test('before the PIN: a failing bank is pointed out, and a sale over the limit offers the most allowed', async ({
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '500', bankCode: '057' });
    await stack.setPayouts('failed');
    for (let sale = 0; sale < 5; sale++) await user.sell('1', PIN);
    await expect.poll(() => user.balance()).toBe('500');
    await phone.signIn(user);
    await phone.tap('Sell');
    await phone.sees('Recent payouts to Zenith Bank have often failed');
    await phone.tap('Sell all');
    await phone.sees('Your limit is ₦200,000 per transaction');
    await expect(phone.button('Confirm')).toBeDisabled();
    await expect(phone.button('Raise my limit')).toBeVisible();
    await phone.tap('Sell ₦200,000');
    await expect(phone.field('You sell (USDT)')).toHaveValue('135.36379');
    await expect(phone.button('Confirm')).toBeEnabled();
});

test('what stops a sale shows on the open PIN sheet and on the form, and goes with its cause', async ({
    context,
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '100' });
    const causes = [
        ['You are offline, so', (isOn) => context.setOffline(isOn)],
        ['Prices unavailable', (isOn) => (stack.clock.aheadMs = isOn ? 3 * MINUTE : 0)],
        ['are on hold', user.setFrozen],
    ];
    await phone.signIn(user);
    await phone.tap('Sell');
    await phone.fill('You sell (USDT)', '101');
    await phone.sees('more than your balance');
    for (const [place, [words, set]] of causes.entries()) {
        await phone.fill('You sell (USDT)', `1${place}`);
        await phone.seesNo('more than your balance');
        await phone.tap('Confirm');
        await set(true);
        await phone.sees('Nothing was sent');
        await expect(phone.field('PIN')).toHaveCount(0);
        await phone.tap('Close');
        await phone.sees(words);
        await set(false);
        await phone.seesNo(words);
    }
    await phone.tap('Confirm');
    for (let slip = 0; slip < 5; slip++) await expect(user.sell('1', '0000')).rejects.toThrow();
    await phone.sees('Too many wrong PINs');
    await expect(phone.field('PIN')).toHaveCount(0);
    await phone.tap('Close', 'Back');
    await phone.seesNo('Checking…');
    expect(await user.balance()).toBe('100');
});

test('near the daily limit, the fee is said to count, and only an offer that works is made', async ({
    phone,
    stack,
}) => {
    const [user, friend] = [
        await stack.newUser({ USDT: '500', naira: '500000' }),
        await stack.newUser(),
    ];
    await phone.signIn(user);
    await phone.tap('Sell');
    await phone.fill('Your bank receives', '200000');
    await phone.sees('With its fee, this sale counts as ₦201,005.03');
    for (const kobo of [20_000_000, 20_000_000, 9_949_999]) await user.send(friend, kobo);
    await phone.fill('Your bank receives', '5000');
    await phone.sees('You have ₦500.01 left');
    await expect(phone.button(/^Sell ₦/)).toHaveCount(0);
});

test.describe('with the whole service changed', () => {
    test.use({ hasOwnStack: true });

    test('a pause of payouts is said before the PIN, and goes when they resume', async ({
        page,
        phone,
        stack,
    }) => {
        await page.clock.install();
        await stack.admin('pause-payouts');
        await phone.signIn(await stack.newUser({ USDT: '100' }));
        await phone.tap('Sell', 'Sell all');
        await phone.sees('The fault is ours');
        await stack.admin('resume-payouts');
        await page.clock.fastForward(10_000);
        await expect(phone.button('Confirm')).toBeEnabled();
    });

    test("the day's limit lifts at midnight in Lagos, with the form open", async ({
        page,
        phone,
        stack,
    }) => {
        const { resetsAt } = await (await stack.newUser()).api('GET', '/limits');
        stack.clock.aheadMs = Date.parse(resetsAt) - Date.now() - 5 * MINUTE;
        const [user, friend] = [await stack.newUser({ naira: '600000' }), await stack.newUser()];
        for (const kobo of [20_000_000, 20_000_000, 10_000_000]) await user.send(friend, kobo);
        await page.clock.install();
        await phone.signIn(user);
        await phone.tap('Send');
        await phone.fill('Amount', '1000');
        await phone.sees('You have ₦0 left');
        stack.clock.aheadMs += 5 * MINUTE;
        await page.clock.fastForward(5 * MINUTE);
        await phone.seesNo('You have ₦0 left');
    });
});
