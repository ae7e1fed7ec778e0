import { EventEmitter } from 'node:events';
import { MINUTE, SECOND } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { Agent, request } from 'undici';
import { keepCopies } from './copies.js';
import { DEFAULT_PAIRS, PARTS, ROUTES, pathOf } from './protocol.js';
import { loosePage, readStatement } from './statement.js';

export const RAILS_TIMEOUT_MS = 10 * SECOND;

const IN_USERS_WORDS = {
    chains: 'Our link to the crypto networks',
    prices: 'Our price feed',
    messages: 'Our SMS and e-mail service',
    bank: 'Our banking partner',
    bills: 'Our bill payment partner',
};

/** A part of the rails gave no clear answer. That says nothing about whether it acted. */
export class RailsError extends Refusal {
    constructor(part, cause) {
        super(
            'SERVICE_UNAVAILABLE',
            `${IN_USERS_WORDS[part]} is not answering. Try again shortly.`,
        );
        this.part = part;
        this.cause = cause;
        this.retryAfterMs = cause?.retryAfterMs;
    }
}

/** Retry-After is seconds or a date. A wait of hours is more likely a mistake, so it is cut. */
function waitAskedBy({ 'retry-after': asked }) {
    const ms = /^\d+$/.test(asked) ? asked * SECOND : Date.parse(asked) - Date.now();
    return ms > 0 ? Math.min(ms, 10 * MINUTE) : undefined;
}

/** The `urls` of a connector that serves everything. */
export function everyPartAt(url) {
    return Object.fromEntries(PARTS.map((part) => [part, url]));
}

/** The one client of the rails. A look-up gives null for a 404; all else throws RailsError. */
export function createRails({ urls, token, mode }) {
    const dispatcher = new Agent({ maxResponseSize: 16 * 1024 * 1024 });
    const headers = {
        authorization: `Bearer ${token}`,
        'rails-mode': mode,
        'content-type': 'application/json',
    };

    async function send(url, route, { params, query, body = {} } = {}) {
        const path = pathOf(route, (name) => encodeURIComponent(params[name]));
        // undici takes an emitter as its signal, which costs far less than an AbortSignal.
        const giveUp = new EventEmitter();
        const timer = setTimeout(() => giveUp.emit('abort'), RAILS_TIMEOUT_MS);
        try {
            const reply = await request(url + path, {
                method: route.method,
                headers,
                query,
                dispatcher,
                body: route.method === 'GET' ? undefined : JSON.stringify(body),
                signal: giveUp,
            });
            const succeeded = reply.statusCode >= 200 && reply.statusCode < 300;
            if (succeeded && route.reply) return route.reply.parse(await reply.body.json());
            await reply.body.dump();
            if (succeeded || (route.missing && reply.statusCode === 404)) return null;
            const error = new Error(`${route.method} ${route.path} answered ${reply.statusCode}`);
            throw Object.assign(error, { retryAfterMs: waitAskedBy(reply.headers) });
        } finally {
            clearTimeout(timer);
        }
    }

    function call(route, input) {
        const [part] = route.parts;
        return send(urls[part], route, input).catch((cause) => {
            throw new RailsError(part, cause);
        });
    }

    function statementAt(url) {
        const parts = ROUTES.statement.parts.filter((part) => urls[part] === url);
        const readPage = (query) => send(url, { ...ROUTES.statement, reply: loosePage }, { query });
        async function* read(since) {
            try {
                yield* readStatement(readPage, parts, since);
            } catch (cause) {
                throw new RailsError(parts.includes('bank') ? 'bank' : parts[0], cause);
            }
        }
        return { parts, read };
    }

    /** Any connector answers this route, if only with a 404. One miss is forgiven. */
    async function probeAt(url) {
        const ask = () => send(url, ROUTES.networks).then((reply) => reply ?? {});
        const reply = await ask()
            .catch(ask)
            .catch(() => null);
        const parts = PARTS.filter((part) => urls[part] === url);
        return {
            parts,
            isUp: Boolean(reply),
            behind: (parts.includes('chains') && reply?.behind) || [],
        };
    }

    const payments = (sending, finding) => ({
        send: (reference, body) => call(sending, { params: { reference }, body }),
        find: (reference) => call(finding, { params: { reference } }),
    });
    const kept = keepCopies();

    return {
        networks: () =>
            kept('networks', async () => (await call(ROUTES.networks)) ?? { pairs: DEFAULT_PAIRS }),
        address: (network, ownerId) => call(ROUTES.address, { params: { network, ownerId } }),
        prices: () => call(ROUTES.prices),
        priceHistory: (assetCode) =>
            kept(`${assetCode} prices`, () => call(ROUTES.priceHistory, { params: { assetCode } })),
        sendMessage: (body) => call(ROUTES.sendMessage, { body }),
        banks: () => kept('banks', () => call(ROUTES.banks)),
        findAccount: (bankCode, accountNumber) =>
            call(ROUTES.findAccount, { params: { bankCode, accountNumber } }),
        virtualAccount: (ownerId, name) =>
            call(ROUTES.virtualAccount, { params: { ownerId }, body: { name } }),
        payouts: payments(ROUTES.sendPayout, ROUTES.findPayout),
        float: () => call(ROUTES.float),
        billers: () => kept('billers', () => call(ROUTES.billers)),
        findCustomer: (code, customerNumber) =>
            call(ROUTES.findCustomer, { params: { code, customerNumber } }),
        bills: payments(ROUTES.sendBill, ROUTES.findBill),
        statements: [...new Set(ROUTES.statement.parts.map((part) => urls[part]))].map(statementAt),
        probe: () => Promise.all([...new Set(Object.values(urls))].map(probeAt)),
        close: () => dispatcher.destroy(),
    };
}
