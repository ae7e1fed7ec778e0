import sharp from 'sharp';
import { openConsole } from './support/console.js';
import { expect, test } from './support/fixtures.js';
import { PIN } from './support/phone.js';

test('a message with a photo is answered in the console and seen in the app', async ({
    context,
    page,
    phone,
    stack,
}) => {
    const user = await stack.newUser();
    const text = `<img src=x onerror=alert(1)> from ${user.username}`;
    await phone.signIn(user);
    await phone.tap('Support');
    await phone.tap('New ticket');
    await phone.fill('Message', text);
    const choosing = page.waitForEvent('filechooser');
    await phone.tap('Attach a photo');
    const buffer = await sharp({
        create: { width: 4000, height: 3000, channels: 3, background: 'teal' },
    })
        .png()
        .toBuffer();
    await (await choosing).setFiles({ name: 'alert.png', mimeType: 'image/png', buffer });
    await expect(phone.button('Remove photo')).toBeVisible();
    await phone.tap('Send');
    await phone.sees('Waiting for us');

    const desk = await openConsole(await context.newPage(), stack);
    await desk.getByRole('link', { name: text }).click();
    await expect(desk.getByAltText('Attached by the user')).toHaveJSProperty('naturalWidth', 1600);
    await desk.getByRole('button', { name: 'Set to tier 2' }).click();
    await desk.getByLabel('Reply').fill('Your limit is raised.');
    await desk.getByRole('button', { name: 'Send reply' }).click();
    await phone.sees('Support replied');
    await phone.sees(/^Support · /);
    await expect(page.getByRole('img', { name: 'Attached photo' }).first()).toBeAttached();
    await desk.getByRole('button', { name: 'Close ticket' }).click();
    await phone.sees('Closed');
    expect((await user.api('GET', '/me')).tier).toBe(2);
});

test('an unsupported deposit and a stuck payout show under "Needs attention"', async ({
    page,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '100' });
    const { address } = await user.api('GET', '/wallets/USDT/address');
    await stack.control('POST', '/deposits', { address, assetCode: 'USDC', amount: '77' });
    await stack.eventsDelivered();
    await stack.setPayouts('silent');
    const { reference } = await user.sell('10', PIN);
    stack.clock.aheadMs = 11 * 60_000;

    await openConsole(page, stack);
    await page.getByRole('link', { name: 'Needs attention' }).click();
    await expect(page.getByText(new RegExp(`77 USDC .* on tron to ${address}`))).toBeVisible();
    const stuck = page.getByRole('listitem').filter({ hasText: reference });
    await stack.control('PUT', `/payouts/${reference}`, { status: 'failed', notify: false });
    await stuck.getByRole('button', { name: 'Re-query now' }).click();
    await expect(stuck).toHaveCount(0);
    expect(await user.balance()).toBe('100');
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
