import { expect, test } from './support/fixtures.js';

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
    await phone.tap('Back', 'Back', 'More', 'Sign out', 'Yes, sign out');

    await phone.signIn(payer);
    await phone.tap('Notifications, 2 unread');
    await phone.tap(/Asking User .* asks you for ₦5,000/);
    await phone.tap('Pay');
    await phone.enterPin();
    await phone.tap('Done', /^Notifications/);
    await phone.sees('You paid ₦5,000 to Asking User');
    expect([await asker.naira(), await payer.naira()]).toEqual([500_000, 500_000]);
    expect((await asker.api('GET', '/requests')).requests[0].status).toBe('paid');
    expect((await asker.api('GET', '/notifications')).notifications[0].body).toContain(
        'You received ₦5,000',
    );
});

test('an outside payer settles a request on its public page', async ({ browser, phone, stack }) => {
    const user = await stack.newUser({ fullName: 'Asking User' });
    await phone.signIn(user);
    await phone.tap('Request');
    await phone.tap('New request');
    await phone.choose('Someone else');
    await phone.fill('Their name', 'A client');
    await phone.fill('Amount', '75,000');
    await phone.fill('What is it for?', '<b>Logo design</b>');
    await phone.tap('Create request');

    const payer = await browser.newPage();
    await payer.goto(await phone.text(/\/pay\//).innerText());
    await expect(payer.getByRole('heading', { name: 'Asking User asks for' })).toBeVisible();
    await expect(payer.getByText('<b>Logo design</b>')).toBeVisible();
    await stack.control('POST', '/transfers', {
        accountNumber: await payer.getByText(/^\d{10}$/).innerText(),
        amount: '75000',
    });
    await expect(payer.getByText('This request is paid')).toBeVisible();
    await phone.sees(/^Paid$/);
    expect(await user.naira()).toBe(7_500_000);
    await payer.close();
});

test("a stranger's request names their username, offers its link over the limit, and is confirmed again when part paid", async ({
    phone,
    request,
    stack,
}) => {
    const asker = await stack.newUser({ fullName: 'Familiar Name' });
    const payer = await stack.newUser({ naira: '300000' });
    await phone.signIn(payer);
    const { shareUrl } = await asker.api('POST', '/requests', {
        payer: payer.username,
        nairaKobo: 25_000_000,
        description: 'Rent',
    });
    const { account } = await (await request.get(shareUrl.replace('/pay/', '/pay/api/'))).json();
    const transfer = (amount) => stack.control('POST', '/transfers', { ...account, amount });
    await phone.tap('Dismiss', '1 request to pay', /^Familiar Name \(@/);
    await phone.sees(`You have never paid @${asker.username}`);
    await expect(phone.button('Pay by bank transfer')).toBeVisible();

    await transfer('100000');
    await phone.sees('Part paid');
    await phone.tap('Pay');
    await transfer('50000');
    await phone.sees('The amount is now ₦100,000');
    await phone.tap('Close', 'Pay');
    await phone.enterPin();
    await expect(phone.heading('Request paid')).toBeVisible();
    expect([await asker.naira(), await payer.naira()]).toEqual([25_000_000, 20_000_000]);
    expect(
        (await asker.api('GET', '/transactions')).transactions.map(({ title }) => title),
    ).toEqual(['Request paid to you', 'Part payment of a request', 'Part payment of a request']);
});

test('a pay page says plainly that it has lost its connection, or that its link is wrong', async ({
    context,
    page,
    stack,
}) => {
    const user = await stack.newUser();
    const { shareUrl } = await user.api('POST', '/requests', {
        payerLabel: 'A client',
        nairaKobo: 500_000,
        description: 'Logo',
    });
    await page.goto(shareUrl);
    await expect(page.getByText('This page updates')).toBeVisible();
    await context.setOffline(true);
    await expect(page.getByRole('alert')).toContainText('The connection is lost');
    await expect(page.getByText('This page updates')).toHaveCount(0);
    await context.setOffline(false);
    await expect(page.getByText('This page updates')).toBeVisible();
    for (const url of [shareUrl.slice(0, -2), `${stack.appUrl}/pay/`]) {
        await page.goto(url);
        await expect(page.getByRole('alert')).toContainText('We know no request at this link');
    }
});
