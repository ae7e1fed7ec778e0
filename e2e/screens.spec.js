// Visits every screen at each size. It must pass axe and must not spill over the edge. Pictures
// are left in test-results/screens to look at.
import AxeBuilder from '@axe-core/playwright';
import { openConsole } from './support/console.js';
import { expect, newPhoneNumber, test } from './support/fixtures.js';
import { PASSWORD, PIN } from './support/phone.js';

const LOOKS = {
    390: { viewport: { width: 390, height: 844 } },
    320: { viewport: { width: 320, height: 568 } },
    '320-large-dark': { viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
};

/** A browser has no font scale, so this enlarges the type as a phone's setting would, but for the tab bar. */
function enlargeText() {
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
        for (const property of ['font-size', 'line-height']) {
            const size = rule.style?.getPropertyValue(property);
            if (size?.endsWith('px'))
                rule.style.setProperty(property, `calc(${size} * var(--scale, 1.4))`);
        }
    }
    document.querySelector('[role=navigation]')?.style.setProperty('--scale', 1);
}

function textOverTheEdge() {
    return [...document.querySelectorAll('[dir=auto], input, button, p, dd')]
        .filter(
            (node) =>
                !node.closest(
                    '[role=radiogroup], [role=toolbar], [aria-hidden=true], .overflow-x-auto',
                ),
        )
        .filter((node) => node.getBoundingClientRect().right > innerWidth + 1)
        .map((node) => node.textContent);
}

function clippedAmounts() {
    return [...document.querySelectorAll('[data-testid=amount], input[inputmode=decimal]')]
        .filter((node) => node.scrollWidth > node.clientWidth + 1)
        .map((node) => node.value ?? node.textContent);
}

for (const [look, options] of Object.entries(LOOKS)) {
    test.describe(look, () => {
        test.use(options);
        test.slow();

        function inspector(page) {
            return async (name) => {
                await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
                if (look.includes('large')) await page.evaluate(enlargeText);
                await page.waitForTimeout(700);
                await page.screenshot({
                    path: `test-results/screens/${look}/${name}.png`,
                    fullPage: name.startsWith('web'),
                });
                const { violations } = await new AxeBuilder({ page })
                    .setLegacyMode()
                    .options({ iframes: false, resultTypes: ['violations'] })
                    .analyze();
                const serious = violations.filter(({ impact }) =>
                    ['serious', 'critical'].includes(impact),
                );
                expect
                    .soft(
                        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
                        name,
                    )
                    .toEqual([]);
                expect.soft(await page.evaluate(textOverTheEdge), name).toEqual([]);
                expect.soft(await page.evaluate(clippedAmounts), name).toEqual([]);
            };
        }

        test('signing up', async ({ page, phone, stack }) => {
            const inspect = inspector(page);
            const contact = newPhoneNumber();
            await page.goto(stack.appUrl);
            await phone.sees('Sandbox');
            await inspect('welcome');
            await phone.tap('Sign in');
            await inspect('sign-in');
            await phone.tap('Forgot password?');
            await inspect('forgot-password');
            await phone.tap('Back', 'Back', 'Create account', 'Send code');
            await inspect('sign-up');
            await phone.fill('Phone number or e-mail', contact);
            await phone.fill('Password', PASSWORD);
            await phone.tap('Send code');
            await inspect('code');
            await phone.enterCode(contact);
            await phone.fill('Full name', 'New User');
            await inspect('name');
            await phone.tap('Continue');
            await phone.sees('Set your PIN');
            await inspect('set-pin');
            await phone.setPin('1212');
            await phone.sees('No transactions yet');
            await inspect('home-empty');
            await phone.tap('Sell');
            await inspect('sell-empty');
        });

        test('selling', async ({ page, phone, stack }) => {
            const inspect = inspector(page);
            const user = await stack.newUser({
                tier: 2,
                USDT: '850',
                ETH: '12.012345678999999999',
                naira: '42500',
            });
            await phone.signIn(user);
            await phone.tap('Sell');
            await phone.choose('USDT');
            await phone.fill('You sell (USDT)', '250');
            await phone.sees('Rate held');
            await inspect('sell');
            await phone.tap(/^Pay to/);
            await inspect('pay-to');
            await phone.tap('Close');
            await phone.tap('Confirm');
            await inspect('pin');
            await phone.enterPin();
            await expect(phone.heading('Paid')).toBeVisible();
            await inspect('result-paid');
            await stack.setPayouts('silent');
            await phone.tap('Sell again', 'Confirm');
            await phone.enterPin();
            await phone.tap('Done');
            await phone.sees('In progress');
            await inspect('home');
            await phone.tap(/USDT sale/);
            await inspect('result-slow');
            await stack.control('PUT', `/payouts/${(await user.sales())[0].reference}`, {
                status: 'failed',
            });
            await phone.sees('Your balance is');
            await inspect('result-reversed');
            await phone.tap('Done', 'Transactions');
            await inspect('transactions');
            await phone.tap(/Sold USDT/);
            await phone.text('Lagos time').scrollIntoViewIfNeeded();
            await inspect('transaction');
            await phone.tap('Get help');
            await phone.tap('Send');
            await inspect('ticket');
            await phone.tap('Back', 'Back', 'Wallets');
            await phone.choose('ETH');
            await inspect('wallets');
            await phone.tap('Receive');
            await inspect('receive-one-network');
            await phone.tap('Back', 'Sell', 'Sell all');
            await inspect('sell-over-limit');
        });

        test('receiving', async ({ page, phone, stack }) => {
            const inspect = inspector(page);
            const user = await stack.newUser();
            const report = (amount, more) =>
                user.receive('USDT', amount, {
                    network: 'ethereum',
                    txid: user.id + amount,
                    ...more,
                });
            await user.receive('TRX', '0.000001');
            await phone.signIn(user);
            await phone.tap('Receive');
            await inspect('receive');
            await phone.choose(/ERC20/);
            await report('120.5', { confirmations: 7 });
            await phone.sees('7 of 12');
            await inspect('receive-confirming');
            await report('120.5');
            await phone.tap('Dismiss');
            await phone.sees('Sell now');
            await inspect('receive-arrived');
            await report('40', { confirmations: 1 });
            await report('40', { confirmations: 0, dropped: true });
            await phone.tap('Dismiss');
            await inspect('receive-dropped');
            await phone.tap('See all 2 deposits');
            await inspect('receive-all');
            await phone.tap('Close', 'Back');
            await inspect('home-landed');
            await phone.tap('Transactions');
            await phone.choose('Deposits');
            await inspect('deposits');
            await phone.tap(/Received USDT/);
            await inspect('deposit');
        });

        test('the rest of the wallet', async ({ page, phone, stack }) => {
            const inspect = inspector(page);
            const user = await stack.newUser({
                naira: '42500',
                USDT: '20',
                fullName: 'Oluwadamilolaoluwa Chukwuemeka-Abdulrahman Test',
            });
            await user.api('POST', '/requests', {
                payerLabel: 'A client',
                nairaKobo: 7_500_000,
                description: 'Logo design and two rounds of changes',
            });
            await user.send(await stack.newUser({ fullName: 'Paid Before' }), 250_000);
            await phone.signIn(user);
            async function visit(tap, name, inside) {
                await phone.tap(tap);
                await inspect(name);
                await inside?.();
                await phone.tap('Back');
            }
            await visit('Add naira', 'fund');
            await visit('Buy', 'buy');
            await visit('Calculator', 'calculator');
            await visit('Send', 'send', async () => {
                await phone.choose('Bank account');
                await phone.tap(/^Bank:/);
                await inspect('bank-picker');
                await phone.tap('Close');
            });
            await visit('Withdraw', 'withdraw');
            await visit('Bills', 'bills', async () => {
                await phone.choose('Airtime');
                await inspect('airtime');
            });
            await visit('Request', 'requests', async () => {
                await visit(/A client/, 'request');
                await visit('New request', 'new-request');
            });
            await visit('Support', 'support');
            await visit(/^Notifications/, 'notifications');
            await phone.tap('More');
            await inspect('more');
            await visit(/^Profile/, 'profile', () => visit('Close account', 'close-account'));
            await visit(/^Statement/, 'statement');
            await visit(/^Bank accounts/, 'bank-accounts');
            await visit(/^Limits/, 'limits', () => visit('Raise my limit', 'raise-limit'));
            await visit(/^Security/, 'security', async () => {
                await visit(/^Change PIN/, 'change-pin');
                await visit(/^Forgot PIN/, 'forgot-pin');
                await visit(/^Change password/, 'change-password');
                await visit(/^Devices/, 'devices');
            });
        });

        if (look.includes('large')) return;
        test('the web pages', async ({ page, stack }) => {
            const inspect = inspector(page);
            const user = await stack.newUser({ USDT: '50' });
            await user.outcomeOf(await user.sell('40', PIN));
            await user.receive('USDT', '77', { assetCode: 'USDC' });
            const { id } = await user.api('POST', '/tickets', { text: 'Where is my money?' });
            const { shareUrl } = await user.api('POST', '/requests', {
                payerLabel: 'A client',
                nairaKobo: 7_500_000,
                description: 'Logo design',
            });
            await page.goto(shareUrl);
            await inspect('web-pay');
            const inDollars = {
                payerLabel: 'A client',
                usdCents: 25_000,
                description: 'Logo design',
            };
            await page.goto((await user.api('POST', '/requests', inDollars)).shareUrl);
            await page.getByRole('button', { name: 'Tron (TRC20)' }).click();
            const address = await page.getByText(/^test_/).innerText();
            await stack.control('POST', '/deposits', { address, assetCode: 'USDT', amount: '100' });
            await expect(page.getByText('part paid')).toBeVisible();
            await inspect('web-pay-dollars');
            await page.goto(stack.controlUrl);
            await inspect('web-control');
            await page.goto(`${stack.appUrl}/console`);
            await inspect('web-sign-in');
            await openConsole(page, stack);
            await expect(page.getByRole('heading', { name: 'Tickets' })).toBeVisible();
            for (const path of [
                'tickets',
                `tickets/${id}`,
                'attention',
                `search?q=${user.username}`,
                `users/${user.id}`,
                'log',
                'status',
                'limits',
                'finance',
                'adjustments?propose=other',
            ]) {
                await page.goto(`${stack.appUrl}/console/${path}`);
                await inspect(`web-${path.replace(/[/?].*/, '-one')}`);
            }
        });
    });
}
