// Each user has a query cache of their own, so keys need not name the user.

/** What is kept on the phone for offline use. */
export const OFFLINE_ROOTS = [
    'home',
    'wallets',
    'transactions',
    'me',
    'limits',
    'bankAccounts',
    'notifications',
];

export const keys = {
    home: ['home'],
    wallets: ['wallets'],
    me: ['me'],
    limits: ['limits'],
    bankAccounts: ['bankAccounts'],
    notifications: ['notifications'],
    prices: ['prices'],
    arrivals: ['arrivals'],
    banks: ['banks'],
    billers: ['billers'],
    nairaAccount: ['nairaAccount'],
    tickets: ['tickets'],
    deviceUnlock: ['deviceUnlock'],
    transactions: (filters) => ['transactions', filters],
    transaction: (id) => ['transaction', id],
    intent: (key) => ['intent', key],
    history: (assetCode) => ['history', assetCode],
    address: (assetCode, network) => ['address', assetCode, network],
    bankHealth: (bankCode) => ['bankHealth', bankCode],
    quote: (input) => ['quote', input],
    lookup: (path, input) => ['lookup', path, input],
    requests: (box) => ['requests', box],
    request: (id) => ['request', id],
    ticket: (id) => ['ticket', id],
    image: (url) => ['image', url],
};
