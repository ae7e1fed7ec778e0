import { expect, test } from './support/fixtures.js';
import { PASSWORD, PIN } from './support/phone.js';

test('the username, PIN and password can be changed or recovered', async ({ phone, stack }) => {
    const user = await stack.newUser();
    await phone.signIn(user);
    await phone.tap('More');
    await phone.tap(/^Profile/);
    await phone.fill('Username', 'demo.trader');
    await phone.tap('Save');
    await phone.sees('Someone already has that username');
    await phone.fill('Username', `me${user.phone.slice(-7)}`);
    await phone.tap('Save');
    await phone.sees(`@me${user.phone.slice(-7)}`);

    await phone.tap(/^Security/);
    await phone.tap(/^Change PIN/);
    await phone.fill('Current PIN', PIN);
    await phone.setPin('9090');
    await phone.sees('Your new PIN is set');
    await phone.tap(/^Forgot PIN/);
    await phone.fill('Password', PASSWORD);
    await phone.tap('Continue');
    await phone.enterCode(user.phone);
    await phone.setPin('7373');
    await expect(phone.heading('Security')).toBeVisible();

    await phone.tap('Back', 'Sign out', 'Yes, sign out', 'Sign in', 'Forgot password?');
    await phone.fill('Phone number or e-mail', user.phone);
    await phone.fill('New password', 'another password');
    await phone.tap('Send code');
    await phone.enterCode(user.phone);
    await phone.sees('Naira balance');
    const again = await stack.signIn({ contact: user.phone, password: 'another password' });
    expect(await again.api('POST', '/auth/pin/change', { oldPin: '7373', newPin: PIN })).toBeNull();
});

test('a PIN reset clears wrong tries, and a wrong password or old PIN is told at its own step', async ({
    phone,
    stack,
}) => {
    const user = await stack.newUser();
    await phone.signIn(user);
    await phone.tap('More', /^Security/, /^Change PIN/);
    async function slip(...answers) {
        for (const answer of answers) {
            await phone.fill('Current PIN', '0000');
            await phone.sees(answer);
        }
    }
    await slip('4 tries left', '3 tries left', '2 tries left', '1 try left');
    await phone.tap('Back', /^Forgot PIN/);
    await phone.fill('Password', 'not my password');
    await phone.tap('Continue');
    await phone.sees('That password is wrong');
    await phone.fill('Password', PASSWORD);
    await phone.tap('Continue');
    await phone.enterCode(user.phone);
    await phone.setPin('7373');
    await phone.tap(/^Change PIN/);
    await slip('4 tries left', '3 tries left', '2 tries left', '1 try left', 'Too many wrong PINs');
    await phone.tap('Dismiss', 'Back', /^Forgot PIN/);
    await phone.sees(/Your PIN is locked until \d\d:\d\d/);
});

test('a password reset elsewhere signs this phone out with a reason, and bars a PIN reset at its first step', async ({
    phone,
    request,
    stack,
}) => {
    const user = await stack.newUser();
    const [contact, password] = [user.phone, 'another password'];
    const post = (path, data) => request.post(`${stack.appUrl}/api/auth${path}`, { data });
    await phone.signIn(user);
    await post('/otp', { contact, purpose: 'reset_password' });
    await post('/password/reset', { contact, password, code: await stack.codeFor(contact) });
    await phone.sees(/password was reset/);
    await phone.signIn(user, password);
    await phone.tap('More', /^Security/, /^Forgot PIN/);
    await phone.fill('Password', password);
    await phone.tap('Continue');
    await phone.sees('Your password was just reset');
});

test('the password is changed, another device is signed out, and an empty account is closed', async ({
    phone,
    stack,
}) => {
    const user = await stack.newUser({ naira: '120' });
    const password = 'another password';
    await phone.signIn(user);
    await phone.tap('More', /^Security/, /^Change password/);
    await phone.fill('Current password', PASSWORD);
    await phone.fill('New password', password);
    await phone.tap('Change password');
    await phone.sees('Your new password is set');
    const other = await stack.signIn({ contact: user.phone, password });
    await phone.tap(/^Devices/, /^Sign out /, 'Yes, sign it out');
    await expect(phone.button(/^Sign out /)).toHaveCount(0);
    await expect(other.api('GET', '/me')).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });

    await phone.tap('Back', 'Back', /^Profile/, 'Close account');
    await phone.sees('₦120');
    await expect(phone.button('Close my account')).toHaveCount(0);
    await phone.tap('Back', 'Back', 'Home', 'Withdraw', 'All', 'Withdraw');
    await phone.enterPin();
    await expect(phone.heading('Paid')).toBeVisible();
    await phone.tap('Done', 'More', /^Profile/, 'Close account');
    await phone.fill('Password', password);
    await phone.tap('Close my account');
    await phone.enterPin();
    await phone.sees(/account (is|was) closed/);
    await expect(stack.signIn({ contact: user.phone, password })).rejects.toThrow();
});

test('someone with a foreign number is told where payouts go', async ({ page, phone, stack }) => {
    await page.goto(stack.appUrl);
    await phone.tap('Create account');
    await phone.fill('Phone number or e-mail', '+44 7400 123456');
    await phone.sees('payouts go only to Nigerian banks');
});
