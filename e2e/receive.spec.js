import { expect, test } from './support/fixtures.js';

const WHOLLY = { ratio: 1 };

test("the address and the warning are always the chosen network's, on a slow network too", async ({
    page,
    phone,
    stack,
}) => {
    const user = await stack.newUser();
    const addressOn = async (network) =>
        (await user.api('GET', `/wallets/USDT/address?network=${network}`)).address;
    await phone.signIn(user);
    await phone.tap('Receive');
    const networks = page.getByRole('radiogroup', { name: 'Network' }).getByRole('radio');
    await expect(networks).toHaveText([/^TRC20.*1 min/, /^BEP20.*1 min/, /^ERC20.*3 min/]);
    expect(await phone.copy('Copy address')).toBe(await addressOn('tron'));

    const held = new Promise((resolve) =>
        page.route(/address\?network=bsc/, resolve, { times: 1 }),
    );
    await phone.choose(/BEP20/);
    await phone.sees('Send only USDT on the BNB Smart Chain (BEP20) network');
    await expect(phone.field('QR code of the address')).toHaveCount(0);
    await expect(phone.button(/^Cop/)).toHaveCount(0);
    await (await held).continue();
    expect(await phone.copy('Copy address')).toBe(await addressOn('bsc'));

    await phone.choose(/TRC20/);
    await phone.choose('USDC');
    await expect(networks).toHaveText([/^BEP20/, /^ERC20/]);
    await phone.sees('Send only USDC on the BNB Smart Chain (BEP20) network');
    expect(await phone.copy('Copy address')).toBe(await addressOn('bsc'));
});

test('a deposit on BSC confirms in view, and "Sell now" sells just that amount', async ({
    phone,
    stack,
}) => {
    const user = await stack.newUser({ USDT: '5', BTC: '0.01' });
    const report = (confirmations) =>
        user.receive('USDT', '80.1234567', { network: 'bsc', txid: user.id, confirmations });
    await phone.signIn(user);
    await phone.tap('Receive');
    await phone.choose('USDT');
    for (const confirmations of [2, 11]) {
        await report(confirmations);
        await expect(phone.text(`${confirmations} of 15 confirmations`)).toBeInViewport(WHOLLY);
    }
    await expect(phone.button('Copy address')).toBeInViewport(WHOLLY);
    await expect(phone.button('Sell now')).toHaveCount(0);

    await report(15);
    await phone.sees('80.123456 USDT has arrived');
    await expect(phone.button('Sell now')).toBeInViewport(WHOLLY);
    await phone.tap('Sell now');
    await expect(phone.field('You sell (USDT)')).toHaveValue('80.123456');
    await phone.tap('Confirm');
    await phone.enterPin();
    await expect(phone.heading('Paid')).toBeVisible();
    expect(await user.balance()).toBe('5');

    await phone.tap('Done');
    await phone.tap(/Received USDT.*80/);
    await phone.sees('BNB Smart Chain (BEP20)');
    await expect(phone.button('Sell now')).toHaveCount(0);
});

test('a dropped deposit says so, and dust shows only under Deposits', async ({ phone, stack }) => {
    const user = await stack.newUser();
    await phone.signIn(user);
    await phone.tap('Receive');
    await user.receive('TRX', '0.000001');
    await user.receive('USDT', '40', { txid: user.id, confirmations: 1 });
    await phone.sees('40 USDT is confirming');
    await user.receive('USDT', '40', { txid: user.id, confirmations: 0, dropped: true });
    await phone.sees('40 USDT did not arrive');
    await expect(phone.button(/^Sell now|deposits$/)).toHaveCount(0);
    expect(await user.balance()).toBe('0');

    await phone.tap('Back', 'Transactions');
    await expect(phone.button(/USDT deposit/)).toBeVisible();
    await expect(phone.button(/Received TRX/)).toHaveCount(0);
    await phone.choose('Deposits');
    await expect(phone.button(/Received TRX/)).toBeVisible();
});
