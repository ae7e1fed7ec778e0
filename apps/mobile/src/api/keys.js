// Each user has a query cache of their own, so keys need not name the user.

/** What is kept on the phone for offline use. */
export const OFFLINE_ROOTS = ['overview', 'notifications', 'address', 'nairaAccount'];

export const keys = {
    overview: ['overview'],
    notifications: ['notifications'],
    prices: ['prices'],
    payees: ['payees'],
    devices: ['devices'],
    closing: ['closing'],
    limitRequest: ['limitRequest'],
    banks: ['banks'],
    billers: ['billers'],
    nairaAccount: ['nairaAccount'],
    tickets: ['tickets'],
    deviceUnlock: ['deviceUnlock'],
    transactions: (filters) => ['transactions', filters],
    transaction: (id) => ['transaction', id],
    intent: (attempt) => ['intent', attempt],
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
