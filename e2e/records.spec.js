import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures.js';
import { PIN } from './support/phone.js';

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

test('Failed lists a reversed sale, a search finds a name, and a failed "Show more" says so', async ({
    page,
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '10', naira: '5000' });
    const friend = await stack.newUser({ fullName: 'Ọláolúwa Test' });
    await stack.setPayouts('failed');
    await user.outcomeOf(await user.sell('10', PIN));
    for (let naira = 1; naira <= 25; naira++) await user.send(friend, naira * 100);
    await phone.signIn(user);
    await phone.tap('Transactions');
    await phone.choose('Failed');
    await expect(phone.button(/USDT sale.*Reversed/)).toBeVisible();
    await phone.choose('Any status');

    await page.route('**/api/transactions?page=*', (route) => route.abort());
    await phone.button('Show more').scrollIntoViewIfNeeded();
    await phone.sees('We could not load more');
    await page.unrouteAll();
    await phone.fill('Search', 'olaoluwa');
    await expect(phone.button(/Ọláolúwa Test.*−₦25/)).toBeVisible();
    await phone.fill('Search', '₦5,000');
    await expect(phone.button(/\+₦5,000/)).toBeVisible();
    await phone.tap('Dates');
    await phone.fill('To', '2020-01-01');
    await phone.sees('Nothing matches');
});

test('a statement prints with its balances, and downloads as a CSV', async ({
    page,
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '100', naira: '5000' });
    const { reference } = await user.outcomeOf(await user.sell('10', PIN));
    await phone.signIn(user);
    await phone.tap('Transactions', 'Statement', 'Share as PDF');
    const printed = page.frameLocator('iframe').locator('body');
    for (const text of ['NGN₦0₦5,000', 'USDT0 USDT90 USDT', reference])
        await expect(printed).toContainText(text);
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        phone.tap('Share as CSV'),
    ]);
    const rows = (await readFile(await download.path(), 'utf8')).trim().split('\n');
    expect(rows).toHaveLength(4);
    expect(rows[3]).toContain(reference);
    await phone.fill('First day', '2020-01-01');
    await phone.sees(/at most \d+ days/);
    await expect(phone.button('Share as CSV')).toBeDisabled();
});

test('balances can be hidden, and stay so after a restart', async ({ page, phone, stack }) => {
    await phone.signIn(await stack.newUser({ USDT: '100', naira: '5000' }));
    await expect(phone.heading('Total balance ₦155,000')).toBeVisible();
    await phone.tap('Hide balances');
    await page.reload();
    await expect(phone.heading('Total balance hidden')).toBeVisible();
    await phone.seesNo(/5,000|150,000|100 USDT/);
});
