import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import sharp from 'sharp';

export const PIN = '4821';
export const PASSWORD = 'correct horse';

/** The app takes two taps in one place, closer than this, as one. */
const DOUBLE_TAP = { ms: 480, pixels: 30 };

/** What a user can do with the app in `root`, a page or a frame. Screens behind the front one are hidden. */
export function phoneOn(root, stack) {
    const front = (locator) => locator.filter({ visible: true }).last();
    const byRole = (role) => (name) => front(root.getByRole(role, { name, exact: true }));
    let last = {};
    async function press(target) {
        await target.click({ trial: true });
        const { x, y, width, height } = await target.boundingBox();
        const place = { x: x + width / 2, y: y + height / 2 };
        if (Math.hypot(place.x - last.x, place.y - last.y) < DOUBLE_TAP.pixels)
            await sleep(Math.max(last.at + DOUBLE_TAP.ms - Date.now(), 0));
        await target.click();
        last = { ...place, at: Date.now() };
    }
    const phone = {
        button: byRole('button'),
        heading: byRole('heading'),
        field: (label) => front(root.getByLabel(label, { exact: true })),
        text: (text) => front(root.getByText(text)),
        async tap(...names) {
            for (const name of names) await press(phone.button(name));
        },
        choose: (name) => press(byRole('radio')(name)),
        fill: (label, text) => phone.field(label).fill(text),
        sees: (text) => expect(phone.text(text)).toBeVisible(),
        seesNo: (text) => expect(phone.text(text)).toHaveCount(0),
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
        /** Gets as far as the last step of signing up. */
        async startSignUp(contact) {
            await root.goto(stack.appUrl);
            await phone.tap('Create account');
            await phone.fill('Phone number or e-mail', contact);
            await phone.fill('Password', PASSWORD);
            await phone.tap('Send code');
            await phone.enterCode(contact);
            await phone.fill('Full name', 'New User');
        },
        async attach(button, image) {
            const choosing = root.waitForEvent('filechooser');
            await phone.tap(button);
            const buffer = await sharp({ create: { channels: 4, ...image } })
                .png()
                .toBuffer();
            await (await choosing).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
        },
        /** The API gets the next call to `path`, and its reply is lost. */
        loseReply: (path) =>
            root.route(`**/api${path}`, (route) => route.fetch().then(() => route.abort()), {
                times: 1,
            }),
        /** Holds every call to `path`, until the function that it gives is called. */
        async hold(path) {
            let release;
            const released = new Promise((resolve) => (release = resolve));
            await root.route(`**/api${path}`, (route) => released.then(() => route.continue()));
            return release;
        },
        hasSaved: (text) =>
            expect.poll(() => root.evaluate(() => JSON.stringify(localStorage))).toContain(text),
        /** Opens Sell and gets as far as the PIN sheet. */
        async startSale(amount) {
            await phone.tap('Sell');
            await phone.fill('You sell (USDT)', amount);
            await phone.tap('Confirm');
        },
    };
    return phone;
}
