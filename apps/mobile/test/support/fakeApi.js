import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { priceTrade } from '@crypto-naira/shared/pricing';
import { http } from '../../src/api/http';

// A stand-in for the API, for what a browser test cannot stage: the order of replies, the phone's
// clock and its native modules. The browser tests run the same screens against the real API.

const ASSET = {
    code: 'ETH',
    name: 'Ethereum',
    decimals: 18,
    enabled: true,
    priced: true,
    minTrade: '0.0002',
};
const PRICE = { assetCode: 'ETH', priceUsd: '3000', usdNgn: '1500' };
const ACCOUNT = {
    id: 'account',
    bankCode: '058',
    bankName: 'Test Bank',
    accountNumber: '0123456789',
    accountName: 'TEST HOLDER',
};
const LIMITS = {
    tier: 2,
    perTxKobo: 1e11,
    dailyKobo: 1e11,
    usedTodayKobo: 0,
    billsTodayKobo: 0,
    leftTodayKobo: 1e11,
    mostPayableKobo: null,
};
export const SERVER_TIME = '2027-03-01T09:00:00.000Z';

export const NETWORKS = {
    tron: { network: 'tron', name: 'Tron (TRC20)', confirmations: 20, waitSeconds: 60 },
    bsc: { network: 'bsc', name: 'BNB Smart Chain (BEP20)', confirmations: 15, waitSeconds: 12 },
    ethereum: {
        network: 'ethereum',
        name: 'Ethereum (ERC20)',
        confirmations: 12,
        waitSeconds: 144,
    },
};

export function wallet(code, { asset, ...more } = {}) {
    return {
        assetCode: code,
        balance: '0',
        valueKobo: 0,
        networks: [NETWORKS.ethereum],
        asset: { ...ASSET, code, ...asset },
        ...more,
    };
}

export const NO_SIGNAL = Symbol('no reply');

export function refusal(status, code, more) {
    return { status, data: { code, message: code, ...more } };
}

export function sessionFor(id, lifeSeconds = 900) {
    const iat = Math.floor(Date.now() / 1000);
    const claims = Buffer.from(
        JSON.stringify({ iat, exp: iat + lifeSeconds, sub: id, nonce: randomUUID() }),
    ).toString('base64url');
    return {
        accessToken: `header.${claims}.signature`,
        refreshToken: randomUUID(),
        deviceToken: 'device',
        user: { id, hasPin: true },
    };
}

export function quoteFor(input) {
    const id = `quote for ${input.cryptoAmount}`;
    return {
        id,
        ...input,
        ...priceTrade(input, ASSET, PRICE),
        createdAt: SERVER_TIME,
        expiresAt: '2027-03-01T09:00:30.000Z',
    };
}

export function sale(more) {
    const { id: _quoteId, ...amounts } = quoteFor({
        assetCode: 'ETH',
        side: 'sell',
        cryptoAmount: '0.01',
    });
    const timeline = ['pending', 'completed'].map((status) => ({ status, at: SERVER_TIME }));
    return {
        ...amounts,
        id: 'sale',
        type: 'sell',
        title: 'Sold ETH',
        direction: 'out',
        status: 'completed',
        reference: 'CNTEST',
        bank: ACCOUNT,
        timeline,
        ...more,
    };
}

/**
 * Returns `{routes, callsTo, change}`. A route gives a body, a `refusal` or NO_SIGNAL, now or later.
 * `change(parts, notification?)` changes the overview, and ends the held poll as the API does.
 */
export function fakeApi({ balance = '20', ...parts } = {}) {
    const calls = [];
    const overview = {
        user: { id: 'A', fullName: 'Test Trader', username: 'test', tier: 2 },
        nairaKobo: 123_400,
        cryptoValueKobo: 0,
        wallets: [wallet('ETH', { balance })],
        transactions: [],
        pending: [],
        nextPage: null,
        limits: LIMITS,
        bankAccounts: [ACCOUNT],
        waitingRequests: 0,
        unreadCount: 0,
        serverTime: SERVER_TIME,
        ...parts,
    };
    const news = [];
    let nextNews = later();
    function change(changed, notification) {
        Object.assign(overview, changed);
        news.push(notification);
        nextNews.resolve();
        nextNews = later();
    }
    async function poll({ params: { after = 0, wait } }) {
        if (wait && Number(after) === news.length)
            await Promise.race([
                nextNews.promise,
                new Promise((end) => setTimeout(end, wait * 1000)),
            ]);
        return {
            notifications: news.slice(after).filter(Boolean).reverse(),
            cursor: String(news.length),
        };
    }
    const routes = {
        'get /health': () => ({ mode: 'sandbox' }),
        'get /me': () => overview.user,
        'get /overview': () => ({ ...overview, cursor: String(news.length) }),
        'get /prices': () => ({
            prices: [{ ...PRICE, fetchedAt: SERVER_TIME }],
            serverTime: SERVER_TIME,
        }),
        'get /notifications': poll,
        'get /transactions': () => ({ transactions: [] }),
        'post /quotes': ({ body }) => quoteFor(body),
        'post /sell': () => sale(),
        'post /auth/refresh': () => sessionFor('A'),
    };
    http.defaults.adapter = async ({ method, url, data, headers, params }) => {
        const call = {
            route: `${method} ${url}`,
            body: typeof data === 'string' ? JSON.parse(data) : data,
            headers,
            params,
        };
        calls.push(call);
        const answer = (await routes[call.route]?.(call)) ?? refusal(404, 'NOT_FOUND');
        if (answer === NO_SIGNAL) throw new Error('Network Error');
        if (answer.data?.code) throw Object.assign(new Error('Refused'), { response: answer });
        return { status: 200, data: answer, headers: {} };
    };
    return { routes, change, callsTo: (route) => calls.filter((call) => call.route === route) };
}

export function later() {
    let resolve;
    const promise = new Promise((done) => (resolve = done));
    return { promise, resolve };
}
