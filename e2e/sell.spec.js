import { expect, newPhoneNumber, test } from './support/fixtures.js';
import { PASSWORD, PIN, phoneOn } from './support/phone.js';

test('checks 1 and 11: a new user follows the sandbox page from sign-up to a paid and a reversed sale', async ({
    page,
    stack,
}) => {
    await page.setViewportSize({ width: 1400, height: 900 });
    await page.goto(stack.controlUrl);
    const phone = phoneOn(page.frameLocator('#app'), stack);
    const contact = newPhoneNumber();
    await phone.tap('Create account');
    await phone.fill('Phone number or e-mail', contact.replace('+234', '0'));
    await phone.fill('Password', PASSWORD);
    await phone.tap('Send code');
    const message = await page.getByRole('listitem').filter({ hasText: contact }).innerText();
    await phone.fill('Code', message.match(/\b\d{6}\b/)[0]);
    await phone.fill('Full name', 'Ọláolúwa Test');
    await phone.tap('Continue');
    await phone.setPin(PIN);
    await phone.sees('No transactions yet');
    await expect(phone.heading('Naira balance ₦0')).toBeVisible();

    await phone.tap('Wallets');
    await phone.choose('USDT');
    await phone.tap('Receive');
    await phone.sees('Send only USDT on the Tron (TRC20) network');
    await expect(phone.field('QR code of the address')).toBeVisible();
    await phone.tap('Copy address');
    const address = await phone.text(/^test_T\w+$/).innerText();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(address);
    await expect(page.getByLabel('To address')).toHaveValue(address);
    await page.getByRole('button', { name: 'Send crypto' }).click();
    await phone.sees('100 USDT is in your wallet');
    await phone.tap('Back');

    await phone.tap('Sell');
    await phone.fill('Your bank receives', '50,000');
    await phone.pick('Bank', 'Access Bank$');
    await phone.fill('Account number', '08030000001');
    await phone.sees('That is 11 digits');
    await phone.fill('Account number', '2233 445 566');
    await phone.tap('Save account');
    await phone.tap('Confirm');
    await phone.enterPin();
    await expect(phone.heading('Paid')).toBeVisible();
    await expect(
        page.getByRole('listitem').filter({ hasText: '₦50,000 to Access Bank 2233445566' }),
    ).toContainText('paid');

    await page.getByLabel('Payouts').selectOption('failed');
    await phone.tap('Sell again');
    await phone.tap('Confirm');
    await phone.enterPin();
    await phone.sees('Your balance is 65.988995 USDT');
});

test('check 4: selling all 0.01 BTC goes from pending to paid, and a notification arrives', async ({
    phone,
    stack,
}) => {
    const user = await stack.newUser({ tier: 2, BTC: '0.01' });
    await stack.setPayouts('silent');
    await phone.signIn(user);
    await phone.tap('Sell');
    await phone.tap('Sell all');
    await expect(phone.field('Your bank receives')).toHaveValue('882,067.50');
    for (const text of ['₦90,000,000', '₦88,650,000', '₦4,432.50', /Rate held for \d+s/])
        await phone.sees(text);
    await phone.tap('Confirm');
    await phone.enterPin();
    await phone.sees('Waiting for the bank');

    const [sale] = await user.sales();
    await stack.control('PUT', `/payouts/${sale.reference}`, { status: 'paid' });
    await phone.sees(/Paid in \d+ seconds?/);
    await phone.tap('Done', /^Notifications/);
    await phone.sees('Paid to your bank');
    expect([await user.balance('BTC'), (await stack.payoutOf(sale)).amountKobo]).toEqual([
        '0',
        88_206_750,
    ]);
});

test('checks 5 and 12: a failed payout is reversed, and Get help opens a ticket with its reference', async ({
    phone,
    stack,
}) => {
    const user = await stack.newUser({ tier: 2, BTC: '0.01' });
    await stack.setPayouts('failed');
    await phone.signIn(user);
    await phone.tap('Sell');
    await phone.tap('Sell all');
    await phone.tap('Confirm');
    await phone.enterPin();
    await phone.sees('The bank declined the transfer.');
    await phone.sees('Your balance is 0.01 BTC');
    expect(await user.balance('BTC')).toBe('0.01');

    const [{ reference }] = await user.sales();
    await phone.tap('Get help');
    await expect(phone.field('Message')).toHaveValue(new RegExp(reference));
    await phone.tap('Send');
    await phone.sees('Waiting for us');
    expect((await user.api('GET', '/tickets')).tickets[0].transactionRef).toBe(reference);
    await phone.tap('Back');
    await phone.tap('Try another account');
    await phone.sees('Add a bank account');
    await expect(phone.field('You sell (BTC)')).toHaveValue('0.01');
});

test('check 7: five wrong PINs lock it, even against the right one', async ({ phone, stack }) => {
    const user = await stack.newUser({ USDT: '100' });
    await phone.signIn(user);
    await phone.startSale('10');
    for (const answer of [
        '4 tries left',
        '3 tries left',
        '2 tries left',
        '1 try left',
        'Too many wrong PINs',
    ]) {
        await phone.enterPin('0000');
        await phone.sees(answer);
    }
    await expect(phone.button('Confirm')).toBeDisabled();
    await expect(user.sell('10', PIN)).rejects.toMatchObject({ code: 'PIN_LOCKED' });
    expect([await user.balance(), await user.sales()]).toEqual(['100', []]);
});

for (const [side, field] of [
    ['Sell', 'You sell (USDT)'],
    ['Buy', 'You get (USDT)'],
]) {
    test(`check 3 on ${side}: confirming after 31 seconds says "Quote expired" and shows a new quote`, async ({
        page,
        phone,
        stack,
    }) => {
        const user = await stack.newUser({ USDT: '100', naira: '50000' });
        await page.clock.install();
        await phone.signIn(user);
        await phone.tap(side);
        await phone.fill(field, '10');
        await phone.sees('Rate held for');
        await page.clock.fastForward(31_000);
        await phone.tap('Confirm');
        await phone.sees('Quote expired');
        await phone.sees(/Rate held for (30|2\d)s/);
        expect([await user.balance(), await user.naira()]).toEqual(['100', 5_000_000]);
    });
}

test('a quote that expires under the PIN sheet needs a new confirmation, on a phone 10 minutes fast', async ({
    page,
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '100' });
    await page.clock.install({ time: Date.now() + 600_000 });
    await phone.signIn(user);
    await phone.startSale('10');
    await phone.sees(/This rate holds for (30|2\d)s/);
    await page.clock.fastForward(31_000);
    await phone.sees('Quote expired');
    await expect(phone.field('PIN')).toHaveCount(0);

    // The server's word counts too, when the phone thinks that there is still time.
    await phone.tap('Confirm');
    stack.clock.aheadMs = 31_000;
    await phone.enterPin();
    await phone.sees('Quote expired');
    expect(await user.balance()).toBe('100');
    await phone.tap('Confirm');
    await phone.enterPin();
    await expect(phone.heading('Paid')).toBeVisible();
    expect(await user.balance()).toBe('90');
});

test('a pending sale is on Home after a reload, says that the money is safe, and ends there', async ({
    page,
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '100' });
    await stack.setPayouts('silent');
    await phone.signIn(user);
    await phone.startSale('10');
    await phone.enterPin();
    await phone.sees('On its way');
    await page.reload();
    await phone.sees('In progress');
    await phone.tap(/USDT sale/);
    await phone.sees('Your money is safe');
    await stack.control('PUT', `/payouts/${(await user.sales())[0].reference}`, { status: 'paid' });
    await expect(phone.heading('Paid')).toBeVisible();
    expect(await user.balance()).toBe('90');
});

test('a payout that the bank returns turns from paid to reversed', async ({ phone, stack }) => {
    const user = await stack.newUser({ USDT: '100' });
    await phone.signIn(user);
    await phone.startSale('10');
    await phone.enterPin();
    await expect(phone.heading('Paid')).toBeVisible();
    await stack.control('PUT', `/payouts/${(await user.sales())[0].reference}`, {
        status: 'returned',
    });
    await phone.sees('The bank returned the money.');
    await phone.sees('Your balance is 100 USDT');
});

test('a repeat sale is three taps and the PIN from Home, and its receipt can be printed', async ({
    page,
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '100' });
    await phone.signIn(user);
    await phone.startSale('10');
    await phone.enterPin();
    await phone.tap('Share receipt');
    const [sale] = await user.sales();
    const receipt = page.frameLocator('iframe').locator('body');
    for (const text of [
        sale.reference,
        sale.sessionId,
        '••••6789',
        '₦1,477.50',
        '₦73.88',
        '₦14,701.12',
        'Lagos time',
        'Sandbox',
    ]) {
        await expect(receipt).toContainText(text);
    }
    await phone.tap('Done');
    await phone.tap(/Sold USDT/, 'Sell again', 'Confirm');
    await phone.enterPin();
    await expect.poll(() => user.balance()).toBe('80');
});
