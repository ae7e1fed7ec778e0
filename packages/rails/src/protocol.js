import * as schemas from './schemas.js';

/** The API can take each of these from a different connector. */
export const PARTS = ['chains', 'prices', 'messages', 'bank', 'bills'];

/** The part whose word counts for each kind of statement entry. */
export const PART_OF_KIND = new Map([
    ['deposit', 'chains'],
    ['payout', 'bank'],
    ['credit', 'bank'],
    ['bill', 'bills'],
]);

/** What a connector without `GET /networks` watches. */
export const DEFAULT_PAIRS = [
    { assetCode: 'BTC', network: 'bitcoin' },
    { assetCode: 'ETH', network: 'ethereum' },
    { assetCode: 'USDT', network: 'tron' },
    { assetCode: 'BUSD', network: 'bsc' },
    { assetCode: 'BNB', network: 'bsc' },
    { assetCode: 'TRX', network: 'tron' },
];

/*
 * Every route, under its handler's name. The client, the router and the OpenAPI document are all
 * made from this table.
 *   parts       the parts that need it
 *   missing     what a 404 means, where that is an answer and not a fault
 *   isOptional  a connector may leave it out
 */
export const ROUTES = {
    networks: {
        parts: ['chains'],
        method: 'GET',
        path: '/networks',
        summary: 'List the assets and networks that are watched for deposits',
        reply: schemas.networks,
        missing: 'BTC on bitcoin, ETH on ethereum, USDT and TRX on tron, BUSD and BNB on bsc',
        isOptional: true,
    },
    address: {
        parts: ['chains'],
        method: 'PUT',
        path: '/addresses/:network/:ownerId',
        summary: 'Give an owner a deposit address of their own',
        reply: schemas.address,
    },
    prices: {
        parts: ['prices'],
        method: 'GET',
        path: '/prices',
        summary: 'Read the dollar prices and the dollar rate',
        reply: schemas.prices,
    },
    priceHistory: {
        parts: ['prices'],
        method: 'GET',
        path: '/price-history/:assetCode',
        summary: "Read an asset's prices over the last 24 hours",
        reply: schemas.priceHistory,
    },
    sendMessage: {
        parts: ['messages'],
        method: 'POST',
        path: '/messages',
        summary: 'Send an SMS or an e-mail',
        body: schemas.messageRequest,
    },
    banks: {
        parts: ['bank'],
        method: 'GET',
        path: '/banks',
        summary: 'List the banks that can be paid',
        reply: schemas.banks,
    },
    findAccount: {
        parts: ['bank'],
        method: 'GET',
        path: '/banks/:bankCode/accounts/:accountNumber',
        summary: "Look up an account's name",
        reply: schemas.accountName,
        missing: 'There is no such account',
    },
    virtualAccount: {
        parts: ['bank'],
        method: 'PUT',
        path: '/virtual-accounts/:ownerId',
        summary: 'Give a user or a payment request an account to be paid into',
        body: schemas.virtualAccountRequest,
        reply: schemas.virtualAccount,
    },
    sendPayout: {
        parts: ['bank'],
        method: 'PUT',
        path: '/payouts/:reference',
        summary: 'Pay a bank account, at most once for a reference',
        body: schemas.payoutRequest,
        reply: schemas.outcome,
    },
    findPayout: {
        parts: ['bank'],
        method: 'GET',
        path: '/payouts/:reference',
        summary: 'Ask how a payout stands',
        reply: schemas.outcome,
        missing: 'The payout never arrived',
    },
    float: {
        parts: ['bank'],
        method: 'GET',
        path: '/float',
        summary: 'Read what the bank can still pay out',
        reply: schemas.float,
        missing: 'The float is unknown',
        isOptional: true,
    },
    billers: {
        parts: ['bills'],
        method: 'GET',
        path: '/billers',
        summary: 'List the billers and their plans',
        reply: schemas.billers,
    },
    findCustomer: {
        parts: ['bills'],
        method: 'GET',
        path: '/billers/:code/customers/:customerNumber',
        summary: 'Look up the name on a meter or smartcard',
        reply: schemas.customer,
        missing: 'There is no such customer',
    },
    sendBill: {
        parts: ['bills'],
        method: 'PUT',
        path: '/bills/:reference',
        summary: 'Pay a bill, at most once for a reference',
        body: schemas.billRequest,
        reply: schemas.outcome,
    },
    findBill: {
        parts: ['bills'],
        method: 'GET',
        path: '/bills/:reference',
        summary: 'Ask how a bill stands',
        reply: schemas.outcome,
        missing: 'The bill never arrived',
    },
    statement: {
        parts: [...new Set(PART_OF_KIND.values())],
        method: 'GET',
        path: '/statement',
        summary: 'List all that was made or changed since a time',
        query: schemas.statementRequest,
        reply: schemas.statement,
    },
};

/** What a connector tells the API, by type. */
export const EVENTS = {
    'deposit.seen': { summary: 'A deposit appeared or changed', data: schemas.deposit },
    'transfer.received': { summary: 'A virtual account was paid', data: schemas.credit },
    'payout.updated': { summary: 'A prompt to ask about a payout again', data: schemas.prompt },
    'bill.updated': { summary: 'A prompt to ask about a bill again', data: schemas.prompt },
};

const PARAMETER = /:(\w+)/g;

export function parametersOf({ path }) {
    return [...path.matchAll(PARAMETER)].map(([, name]) => name);
}

/** A route's path, with `valueOf(name)` in place of each parameter. */
export function pathOf({ path }, valueOf) {
    return path.replace(PARAMETER, (_, name) => valueOf(name));
}

/** Why a value does not fit its schema, in one line. */
export function problemOf({ issues }) {
    return issues
        .slice(0, 3)
        .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
        .join('; ');
}
