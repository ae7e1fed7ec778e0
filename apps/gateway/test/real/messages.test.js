import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../../../scripts/eventually.js';
import { urlAt } from '../../../../scripts/sandboxEnv.js';
import { startKannel } from '../support/kannel.js';
import { MAIL_FROM, startMailServer } from '../support/mailServer.js';
import { PASSWORD, startWallet } from '../support/wallet.js';

test('codes and news of money reach a mailbox over SMTP, and a phone through Kannel', async (t) => {
    const [mail, kannel] = await Promise.all([startMailServer(), startKannel(t)]);
    t.after(mail.stop);
    const wallet = await startWallet({
        env: { SMTP_URL: mail.url, MAIL_FROM, SMS_URL: kannel.url },
    });
    t.after(wallet.stop);

    const post = (path, body) =>
        fetch(`${urlAt(wallet.env.PORT)}/api${path}`, {
            method: 'POST',
            headers: { 'content-type': 'application/json' },
            body: JSON.stringify(body),
        });

    /** Signs up with the code that arrives, is paid with the app closed, and gives what comes next. */
    async function newsFor(contact, inbox) {
        const details = { contact, password: PASSWORD, fullName: 'Ada Obi' };
        await post('/auth/otp', details);
        const [code] = await eventually(() => inbox()[0].match(/\d{6}/));
        await post('/auth/register', { ...details, code });
        const user = await wallet.sandbox.signIn(details);
        await user.fund('25,000.50');
        await eventually(() => inbox().length > 1);
        assert.equal((await user.api('GET', '/home')).nairaKobo, 2_500_050);
        return inbox().slice(1).join('|');
    }

    const [email, sms] = await Promise.all([
        newsFor('ada@example.com', () => mail.mailTo('ada@example.com').map(({ text }) => text)),
        newsFor('+2348030000001', () => kannel.textsTo('+2348030000001')),
    ]);
    assert.match(email, /^You received ₦25,000.50 from SANDBOX SENDER/);
    assert.match(
        sms,
        /^Crypto Naira: You received NGN 25,000.50 from SANDBOX SENDER. Ref CN\w+\.$/,
    );

    await kannel.dropCarrier();
    const refused = await post('/auth/otp', { contact: '+2348030000002' });
    assert.equal(refused.status, 503);
    assert.match((await refused.json()).message, /SMS/);
});
