import { setTimeout as sleep } from 'node:timers/promises';

const ENOUGH_CONFIRMATIONS = 30;

async function call(url, method, body, headers) {
    const reply = await fetch(url, {
        method,
        body: JSON.stringify(body),
        headers: { 'content-type': 'application/json', ...headers },
    });
    const result = reply.status === 204 ? null : await reply.json();
    if (!reply.ok) throw Object.assign(new Error(`${method} ${url}: ${result.message}`), result);
    return result;
}

/** Drives a running sandbox over HTTP, as its users and its control page do. */
export function sandboxClient(apiUrl, railsUrl) {
    const control = (method, path, body) => call(`${railsUrl}/control${path}`, method, body);
    const post = (path, body) => call(`${apiUrl}/api${path}`, 'POST', body);

    function signedIn({ accessToken, user }) {
        const api = (method, path, body, headers) =>
            call(`${apiUrl}/api${path}`, method, body, {
                authorization: `Bearer ${accessToken}`,
                ...headers,
            });
        return {
            ...user,
            accessToken,
            api,
            async receive(assetCode, amount, more) {
                const query = more?.network ? `?network=${more.network}` : '';
                const { address, network } = await api(
                    'GET',
                    `/wallets/${assetCode}/address${query}`,
                );
                return control('POST', '/deposits', {
                    address,
                    network,
                    assetCode,
                    amount,
                    confirmations: ENOUGH_CONFIRMATIONS,
                    ...more,
                });
            },
            async sell(cryptoAmount, pin) {
                const [{ id: bankAccountId }] = (await api('GET', '/bank-accounts')).bankAccounts;
                const { id: quoteId } = await api('POST', '/quotes', {
                    assetCode: 'USDT',
                    side: 'sell',
                    cryptoAmount,
                });
                return api(
                    'POST',
                    '/sell',
                    { quoteId, bankAccountId, pin },
                    { 'idempotency-key': quoteId },
                );
            },
            /** The transaction once it has ended, or after 10 seconds. */
            outcomeOf: ({ id }) => api('GET', `/transactions/${id}?wait=10`),
            balance: async (code = 'USDT') =>
                (await api('GET', '/wallets')).wallets.find(({ assetCode }) => assetCode === code)
                    .balance,
            async fund(amount, more) {
                const { virtualAccountNumber } = await api('GET', '/naira-account');
                return control('POST', '/transfers', {
                    accountNumber: virtualAccountNumber,
                    amount,
                    ...more,
                });
            },
        };
    }

    async function codeFor(contact) {
        const { messages } = await control('GET', '/state');
        return messages
            .map(({ to, text }) => to === contact && text.match(/^\d{6}(?= is your)/)?.[0])
            .find(Boolean);
    }

    return {
        control,
        codeFor,
        signIn: async (credentials) => signedIn(await post('/auth/login', credentials)),
        async signUp(details) {
            const { contact } = await post('/auth/otp', details);
            return signedIn(
                await post('/auth/register', { ...details, code: await codeFor(contact) }),
            );
        },
        /** Waits up to 10 seconds for the API to take every event. */
        async eventsDelivered() {
            for (
                let tries = 0;
                tries < 400 && (await control('GET', '/state')).waitingEvents > 0;
                tries++
            )
                await sleep(25);
        },
    };
}
