import { MINUTE, SECOND } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { LRUCache } from 'lru-cache';
import { Agent, request } from 'undici';
import * as replies from './replies.js';

export const RAILS_TIMEOUT_MS = 10 * SECOND;

/** The rails gave no clear answer. That says nothing about whether they acted. */
export class RailsError extends Refusal {
    constructor(cause) {
        super('SERVICE_UNAVAILABLE', 'Our banking partner is not answering. Try again shortly.');
        this.cause = cause;
    }
}

function path(literals, ...parts) {
    return String.raw(literals, ...parts.map(encodeURIComponent));
}

/** The one client of the rails. A look-up gives null for a 404; all else throws RailsError. */
export function createRails({ railsUrl, railsToken, mode }) {
    const dispatcher = new Agent({ maxResponseSize: 16 * 1024 * 1024 });
    const headers = {
        authorization: `Bearer ${railsToken}`,
        'rails-mode': mode,
        'content-type': 'application/json',
    };

    async function call(method, route, schema, { body, query, orNull = false } = {}) {
        // AbortSignal.timeout would keep each finished call in memory for its whole 10 seconds.
        const giveUp = new AbortController();
        const timer = setTimeout(() => giveUp.abort(new Error('timed out')), RAILS_TIMEOUT_MS);
        try {
            const reply = await request(railsUrl + route, {
                method,
                headers,
                query,
                dispatcher,
                body: body && JSON.stringify(body),
                signal: giveUp.signal,
            });
            const succeeded = reply.statusCode >= 200 && reply.statusCode < 300;
            if (succeeded && schema) return schema.parse(await reply.body.json());
            await reply.body.dump();
            if (succeeded || (orNull && reply.statusCode === 404)) return null;
            throw new Error(`${method} /${route.split('/')[1]} answered ${reply.statusCode}`);
        } catch (cause) {
            throw new RailsError(cause);
        } finally {
            clearTimeout(timer);
        }
    }

    const find = (route, schema) => call('GET', route, schema, { orNull: true });
    const put = (route, schema, body = {}) => call('PUT', route, schema, { body });

    // Lists change rarely, and the last good copy serves while the rails are down.
    const lists = new LRUCache({
        max: 100,
        ttl: MINUTE,
        allowStaleOnFetchRejection: true,
        fetchMethod: (route, _stale, { context }) => call('GET', route, context.schema),
    });
    const cached = (route, schema) => lists.fetch(route, { context: { schema } });

    const payments = (kind) => ({
        send: (reference, body) => put(path`/${kind}/${reference}`, replies.outcome, body),
        find: (reference) => find(path`/${kind}/${reference}`, replies.outcome),
    });

    return {
        payouts: payments('payouts'),
        bills: payments('bills'),
        prices: () => call('GET', '/prices', replies.prices),
        priceHistory: (assetCode) =>
            cached(path`/price-history/${assetCode}`, replies.priceHistory),
        banks: () => cached('/banks', replies.banks),
        billers: () => cached('/billers', replies.billers),
        sendMessage: (to, text) => call('POST', '/messages', null, { body: { to, text } }),
        findAccount: (bankCode, accountNumber) =>
            find(path`/banks/${bankCode}/accounts/${accountNumber}`, replies.accountName),
        findCustomer: (code, customerNumber) =>
            find(path`/billers/${code}/customers/${customerNumber}`, replies.customer),
        address: (network, ownerId) => put(path`/addresses/${network}/${ownerId}`, replies.address),
        virtualAccount: (ownerId, name) =>
            put(path`/virtual-accounts/${ownerId}`, replies.virtualAccount, { name }),
        async *statement(since) {
            let cursor;
            do {
                const query = { since: since.toISOString(), ...(cursor && { cursor }) };
                const page = await call('GET', '/statement', replies.statement, { query });
                yield page.entries;
                cursor = page.nextCursor;
            } while (cursor);
        },
        close: () => dispatcher.destroy(),
    };
}
