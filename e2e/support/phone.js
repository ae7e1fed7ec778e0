import { expect } from '@playwright/test';

export const PIN = '4821';
export const PASSWORD = 'correct horse';

/** What a user can do with the app in `root`, a page or a frame. Screens behind the front one are hidden. */
export function phoneOn(root, stack) {
    const front = (locator) => locator.filter({ visible: true }).last();
    const byRole = (role) => (name) => front(root.getByRole(role, { name, exact: true }));
    const phone = {
        button: byRole('button'),
        heading: byRole('heading'),
        field: (label) => front(root.getByLabel(label, { exact: true })),
        text: (text) => front(root.getByText(text)),
        tap: (name) => phone.button(name).click(),
        choose: (name) => byRole('radio')(name).click(),
        fill: (label, text) => phone.field(label).fill(text),
        sees: (text) => expect(phone.text(text)).toBeVisible(),
        enterPin: (pin = PIN) => phone.fill('PIN', pin),
        async pick(label, option) {
            await phone.tap(new RegExp(`^${label}:`));
            await phone.tap(new RegExp(`^${option}`));
        },
        /** Taps a Copy button, and gives what is then on the clipboard. */
        async copy(name) {
            await phone.tap(name);
            return phone.button('Copied').evaluate(() => navigator.clipboard.readText());
        },
        async signIn({ phone: contact }, password = PASSWORD) {
            if (root.url?.() === 'about:blank') await root.goto(stack.appUrl);
            await phone.tap('Sign in');
            await phone.fill('Phone number or e-mail', contact);
            await phone.fill('Password', password);
            await phone.tap('Sign in');
            await phone.sees('Naira balance');
        },
        async enterCode(contact) {
            await expect(phone.field('Code')).toBeAttached();
            await phone.fill('Code', await stack.codeFor(contact));
        },
        async setPin(pin) {
            await phone.fill('New PIN', pin);
            await phone.fill('New PIN again', pin);
        },
        /** Opens Sell and gets as far as the PIN sheet. */
        async startSale(amount) {
            await phone.tap('Sell');
            await phone.fill('You sell (USDT)', amount);
            await phone.tap('Confirm');
        },
    };
    return phone;
}
