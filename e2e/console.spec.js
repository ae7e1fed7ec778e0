import { DEMO } from '../cli/demo.js';
import { openConsole } from './support/console.js';
import { expect, test } from './support/fixtures.js';
import { PIN, phoneOn } from './support/phone.js';

test('an unsupported deposit and a stuck payout need attention, and a re-query says what the rails said', async ({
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

    const desk = await openConsole(page, stack, '/attention');
    await desk.sees(new RegExp(`77 USDC .* on tron to ${address}`));
    const stuck = page.getByRole('listitem').filter({ hasText: reference });
    const requery = stuck.getByRole('button', { name: 'Re-query now' });
    await stack.setPayouts('outage');
    await requery.click();
    await expect(stuck).toContainText(/At \d\d:\d\d:\d\d the rails did not answer/);
    await stack.setPayouts('completed');
    await requery.click();
    await expect(stuck).toContainText('the rails said pending');
    await stuck.getByRole('link', { name: 'Test Trader' }).click();
    await expect(page.getByRole('heading', { name: 'Not credited' })).toBeVisible();
    expect(await user.balance()).toBe('90');
});

test('a reason typed to freeze never unfreezes a user whom a colleague froze meanwhile', async ({
    page,
    stack,
}) => {
    const user = await stack.newUser();
    const desk = await openConsole(page, stack, `/users/${user.id}`);
    await desk.fill('Reason', 'Looks stolen');
    await user.setFrozen(true);
    await desk.sees('Frozen: Reported stolen');
    await desk.field('Reason').press('Enter');
    await desk.sees('This account is already frozen');
    expect((await user.api('GET', '/me')).frozen).toBe(true);
});

test('a typed reply outlasts leaving its ticket, and a double click has one effect', async ({
    page,
    stack,
}) => {
    const user = await stack.newUser();
    const { id } = await user.api('POST', '/tickets', { text: 'Raise my limit' });
    const desk = await openConsole(page, stack, `/tickets/${id}`);
    await desk.fill('Reply', 'It is raised.');
    await desk.open('Log');
    await page.goBack();
    await expect(desk.field('Reply')).toHaveValue('It is raised.');
    for (const name of ['Set to tier 2', 'Send reply'])
        await desk.button(name).dblclick({ delay: 150 });
    await desk.sees(/^Support · /);
    expect((await user.api('GET', '/me')).tier).toBe(2);
    expect((await user.api('GET', `/tickets/${id}`)).messages).toHaveLength(2);
});

test('a power bill shows its token, and a page that the API no longer feeds says so', async ({
    page,
    stack,
}) => {
    const user = await stack.newUser({ naira: '5000' });
    const { billers } = await user.api('GET', '/billers');
    const { code: providerCode } = billers.find(({ category }) => category === 'power');
    const bill = {
        type: 'bill',
        category: 'power',
        providerCode,
        customerNumber: '45012345678',
        nairaKobo: 300_000,
        pin: PIN,
    };
    const { reference } = await user.outcomeOf(
        await user.api('POST', '/transactions', bill, { 'idempotency-key': 'bill' }),
    );
    const desk = await openConsole(page, stack, `/search?q=${reference}`);
    await desk.sees(/^(\d{4} ){4}\d{4}$/);
    await page.route('**/console/api/**', (route) => route.abort());
    await desk.sees('The server is not answering');
});

test('a user asks for a higher limit with an ID, and a manager sees a mismatch, declines and then approves', async ({
    context,
    phone,
    stack,
}) => {
    await phone.signIn(await stack.newUser());
    await phone.tap('More', /^Limits/, 'Raise my limit');
    const desk = await openConsole(await context.newPage(), stack, '/limits');
    for (const [legalName, mark, decision] of [
        ['Someone Else', 'mismatch', 'Decline'],
        ['Holder Sandbox', 'matches', 'Approve'],
    ]) {
        await phone.fill('Full name, as on your ID', legalName);
        await phone.attach('Add a photo of your ID', {
            width: 600,
            height: 400,
            background: 'teal',
        });
        await phone.sees('Choose another photo');
        await phone.tap('Send for review');
        await desk.sees(mark);
        await desk.fill(/^Reason/, 'The name must be your bank’s');
        await desk.click(decision);
        await phone.tap('Dismiss');
        await phone.sees(
            decision === 'Decline' ? 'The name must be your bank’s' : 'You have our highest limits',
        );
    }
    await phone.tap('Back');
    await expect(phone.button('Raise my limit')).toHaveCount(0);
});

test("the sandbox's page sends crypto to whoever is signed in on its phone", async ({
    page,
    stack,
}) => {
    const [other, demo] = [await stack.newUser({ USDT: '1' }), await stack.signIn(DEMO)];
    const addressOf = async (user) => (await user.api('GET', '/wallets/USDT/address')).address;
    await page.setViewportSize({ width: 1400, height: 900 });
    await page.goto(stack.controlUrl);
    const phone = phoneOn(page.frameLocator('#app'), stack);
    await phone.signIn(other);
    await expect(page.getByLabel('To address')).toHaveValue(await addressOf(other));
    await phone.tap('More', 'Sign out', 'Yes, sign out');
    await phone.signIn({ phone: DEMO.contact }, DEMO.password);
    await expect(page.getByLabel('To address')).toHaveValue(await addressOf(demo));
    await page.getByRole('button', { name: 'Send crypto' }).click();
    await phone.sees('100 USDT is in your wallet');
    expect([await demo.balance(), await other.balance()]).toEqual(['1100', '1']);
});
