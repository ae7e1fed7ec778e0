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
    await phone.attach('Attach a photo', { width: 4000, height: 3000, background: 'teal' });
    await expect(phone.button('Remove photo')).toBeVisible();
    await phone.tap('Send');
    await phone.sees('Waiting for us');

    const desk = await openConsole(await context.newPage(), stack);
    await desk.page.getByRole('link', { name: text }).click();
    await expect(desk.page.getByAltText('Attached by the user')).toHaveJSProperty(
        'naturalWidth',
        2000,
    );
    await desk.click('Set to tier 2');
    await desk.fill('Reply', 'Your limit is raised.');
    await desk.click('Send reply');
    await phone.sees(/^Support · /);
    await expect(page.getByRole('img', { name: 'Attached photo' }).first()).toBeAttached();
    await desk.click('Close ticket');
    await phone.sees('Closed');
    expect((await user.api('GET', '/me')).tier).toBe(2);
});

test('a long, transparent screenshot sent alone stays readable', async ({
    phone,
    request,
    stack,
}) => {
    const user = await stack.newUser();
    await phone.signIn(user);
    await phone.tap('Support', 'New ticket');
    await phone.attach('Attach a photo', { width: 1080, height: 9000, background: 'transparent' });
    await phone.tap('Send');
    await phone.sees('Waiting for us');
    const [{ id }] = (await user.api('GET', '/tickets')).tickets;
    const [{ imageUrl }] = (await user.api('GET', `/tickets/${id}`)).messages;
    const reply = await request.get(stack.appUrl + imageUrl, {
        headers: { authorization: `Bearer ${user.accessToken}` },
    });
    const { data, info } = await sharp(await reply.body())
        .raw()
        .toBuffer({ resolveWithObject: true });
    expect([info.width, info.height, data[0]]).toEqual([1080, 9000, 255]);
});

test('drafts stay put: under a banner for another ticket, and while a message is sending', async ({
    context,
    phone,
    stack,
}) => {
    const user = await stack.newUser();
    const { id } = await user.api('POST', '/tickets', { text: 'My first question' });
    const desk = await openConsole(await context.newPage(), stack, `/tickets/${id}`);
    await phone.signIn(user);
    await phone.tap('Support', 'New ticket');
    await phone.fill('Message', 'My second question.');
    await desk.fill('Reply', 'Our answer');
    await desk.click('Send reply');
    await phone.tap(/^Support replied/);
    await phone.sees('My first question');
    await expect(phone.field('Message')).toHaveValue('');
    await phone.tap('Back');

    const release = await phone.hold('/tickets');
    await phone.tap('Send');
    await phone.fill('Message', 'My second question. And more');
    release();
    await phone.sees(/^You · /);
    await expect(phone.field('Message')).toHaveValue('And more');
});

test('"Get help" on a sale with an open ticket opens that ticket', async ({ phone, stack }) => {
    const user = await stack.newUser({ USDT: '10' });
    const { reference } = await user.outcomeOf(await user.sell('10', PIN));
    await user.api('POST', '/tickets', { text: 'Asked before', transactionRef: reference });
    await phone.signIn(user);
    await phone.tap(/Sold USDT/, 'Get help');
    await phone.sees('Asked before');
    await phone.tap('Send');
    await expect(phone.field('Message')).toHaveValue('');
    expect((await user.api('GET', '/tickets')).tickets).toHaveLength(1);
});
