import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { ok } from './stack.js';

export const PIN = '4821';
export const PASSWORD = 'correct horse';

let phones = 0;
export const newPhone = () => `+234803${String(++phones).padStart(7, '0')}`;

export async function codeFor(stack, contact, purpose) {
    const sent = ok(await stack.call('post', '/auth/otp', { contact, purpose }));
    return stack.messagesTo(sent.contact).at(-1).match(/\d{6}/)[0];
}

export async function register(stack, details = {}) {
    const { contact = newPhone(), fullName = 'Test Trader' } = details;
    const code = await codeFor(stack, contact);
    return ok(
        await stack.call('post', '/auth/register', { contact, code, password: PASSWORD, fullName }),
    );
}

/** Acts as a signed-in user, whose access token stays fresh however far the clock moves. */
export function actAs(stack, session) {
    const { sub, sid } = decodeJwt(session.accessToken);
    const bearer = async () => ({
        authorization: `Bearer ${await stack.ctx.accessTokens.sign(sub, sid)}`,
    });
    const call = async (method, path, body, headers) =>
        stack.call(method, path, body, { ...(await bearer()), ...headers });
    const submit = (path, body, key = randomUUID()) =>
        call('post', path, { pin: PIN, ...body }, { 'idempotency-key': key });

    const user = {
        ...session.user,
        session,
        bearer,
        call,
        get: async (path) => ok(await call('get', path)),
        post: (path, body) => call('post', path, body),
        quote: async (input) =>
            ok(await user.post('/quotes', { assetCode: 'USDT', side: 'sell', ...input })),
        confirm: (quote, more, key) =>
            submit(
                '/sell',
                { quoteId: quote.id, bankAccountId: user.bankAccount.id, ...more },
                key,
            ),
        sell: async (cryptoAmount, assetCode = 'USDT') =>
            user.confirm(await user.quote({ assetCode, cryptoAmount })),
        pay: (body, key) => submit('/transactions', body, key),
        send: (to, nairaKobo, key) =>
            user.pay({ type: 'transfer_user', recipient: to.username, nairaKobo }, key),
        balance: async (code = 'USDT') =>
            (await user.get('/wallets')).wallets.find(({ assetCode }) => assetCode === code)
                .balance,
        naira: async () => (await user.get('/home')).nairaKobo,
        reload: (transaction) => user.get(`/transactions/${transaction.id}`),
        titles: async () =>
            (await user.get('/notifications')).notifications.map(({ title }) => title),
        address: async (assetCode) => {
            const { address, network } = await user.get(`/wallets/${assetCode}/address`);
            return { address, network, assetCode };
        },
    };
    return user;
}

/** A user with a PIN, a saved bank account, and the given `kobo` and crypto, such as `{USDT: '100'}`. */
export async function newUser(
    stack,
    { tier, kobo, bankCode = '058', contact, fullName, ...crypto } = {},
) {
    const user = actAs(stack, await register(stack, { contact, fullName }));
    ok(await user.post('/auth/pin', { pin: PIN }));
    user.bankAccount = ok(
        await user.post('/bank-accounts', { bankCode, accountNumber: '0123456789' }),
    );
    if (tier) await stack.admin('set-tier', { user: user.username, tier });
    for (const [assetCode, amount] of Object.entries(crypto)) {
        stack.world.chain.send({ ...(await user.address(assetCode)), amount, confirmations: 30 });
    }
    if (kobo) {
        const { virtualAccountNumber: accountNumber } = await user.get('/naira-account');
        stack.world.virtualBank.transfer({
            accountNumber,
            amountKobo: kobo,
            senderName: 'A SENDER',
        });
    }
    await stack.world.tick();
    return user;
}
