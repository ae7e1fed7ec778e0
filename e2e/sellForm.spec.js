import { expect, test } from './support/fixtures.js';
import { PIN } from './support/phone.js';

test('Sell opens on the coin that is held, with all that matters in view and marks in its amounts', async ({
    phone,
    stack,
}) => {
    await phone.signIn(await stack.newUser({ tier: 2, TRX: '90000' }));
    await phone.tap('Sell');
    await phone.field('Your bank receives').pressSequentially('1250000.5');
    await expect(phone.field('Your bank receives')).toHaveValue('1,250,000.5');
    await expect(phone.field('You sell (TRX)')).toHaveValue(/^7,\d{3}\.\d+$/);
    await phone.sees('Rate held');
    for (const part of [
        phone.button(/^Pay to: GTBank/),
        phone.text(/^Our rate/),
        phone.text(/^Fee$/),
        phone.button('Confirm'),
    ])
        await expect(part).toBeInViewport({ ratio: 1 });
});

test('a sale can go to the naira balance', async ({ phone, stack }) => {
    const user = await stack.newUser({ USDT: '100' });
    await phone.signIn(user);
    await phone.tap('Sell');
    await phone.fill('You sell (USDT)', '10');
    await phone.pick('Pay to', 'My naira balance');
    await phone.tap('Confirm');
    await phone.enterPin();
    await phone.sees('To your naira balance');
    expect([await user.balance(), await user.naira()]).toEqual(['90', 1_470_112]);
});

test("from a deposit's notice to the PIN is two taps", async ({ page, phone, stack }) => {
    const user = await stack.newUser();
    await phone.signIn(user);
    await phone.tap('More');
    await user.receive('USDT', '25');
    await page.getByRole('status').getByRole('button', { name: 'Sell now' }).click();
    await phone.tap('Confirm');
    await phone.enterPin();
    await expect(phone.heading('Paid')).toBeVisible();
    expect(await user.balance()).toBe('0');
});

test('"Pay to" stays as shown while a slow reply arrives, and that account is paid', async ({
    page,
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '100' });
    await user.sell('10', PIN);
    await phone.signIn(user);
    await phone.tap('More', /^Bank accounts/, 'Add an account');
    await phone.pick('Bank', 'OPay');
    await phone.fill('Account number', '80311122');
    await phone.sees('That is 8 digits');
    await phone.fill('Account number', '8031112222');
    const release = await phone.hold('/overview');
    await phone.tap('Save account');
    await phone.sees('OPay · 8031112222');
    await phone.tap('Back', 'Sell');
    await expect(phone.button('Pay to: OPay ••••2222')).toBeVisible();
    await Promise.all([page.waitForResponse('**/api/overview'), release()]);
    await phone.fill('You sell (USDT)', '10');
    await phone.tap('Confirm');
    await phone.enterPin();
    await expect(phone.heading('Paid')).toBeVisible();
    expect((await stack.payoutOf((await user.sales())[0])).accountNumber).toBe('8031112222');
});

test('another try keeps the typed amount and takes an untried account; a deleted one is asked about', async ({
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '100' });
    await user.api('POST', '/bank-accounts', { bankCode: '044', accountNumber: '2233445566' });
    await stack.setPayouts('failed');
    await phone.signIn(user);
    await phone.tap('Sell');
    await phone.fill('Your bank receives', '50000');
    for (const account of [/5566$/, /6789$/]) {
        await expect(phone.button(account)).toBeVisible();
        await phone.tap('Confirm');
        await phone.enterPin();
        await phone.sees('Your balance is 100 USDT');
        await phone.tap('Try another account');
        await expect(phone.field('Your bank receives')).toHaveValue('50,000');
    }
    await phone.sees('Add a bank account');

    await stack.setPayouts('completed');
    const { bank } = await user.outcomeOf(await user.sell('10', PIN));
    await user.api('DELETE', `/bank-accounts/${bank.bankAccountId}`);
    await phone.tap('Back', 'Done', 'Transactions', /Sold USDT/, 'Sell again');
    await phone.sees('The one that you used has been deleted');
    await expect(phone.button('Confirm')).toBeDisabled();
});

test("a double tap has one tap's effect, and our own payment makes no banner and nothing unread", async ({
    page,
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '100' });
    await user.api('POST', '/notifications/read', {});
    const browser = await page.context().newCDPSession(page);
    /** The touches are 250 ms apart, and the app hears of the second late, as on a busy phone. */
    async function tapTwice(name) {
        await phone.button(name).click({ trial: true });
        const { x, y, width, height } = await phone.button(name).boundingBox();
        const touch = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
        const first = Date.now() / 1000;
        for (const timestamp of [first, first + 0.25]) {
            for (const type of ['mousePressed', 'mouseReleased'])
                await browser.send('Input.dispatchMouseEvent', { ...touch, type, timestamp });
            await page.waitForTimeout(500);
        }
    }
    await phone.signIn(user);
    await phone.tap('Sell');
    await phone.fill('You sell (USDT)', '10');
    await phone.sees('Rate held');
    await page.waitForTimeout(500);
    await tapTwice('Confirm');
    await phone.enterPin();
    await expect(phone.heading('Paid')).toBeVisible();
    await expect.poll(async () => (await user.api('GET', '/notifications')).unreadCount).toBe(0);
    await expect(page.getByRole('status')).toHaveCount(0);
    await tapTwice('Done');
    await expect(phone.button('Notifications')).toBeVisible();
    expect(await user.balance()).toBe('90');
});
