import { formatCrypto, formatNaira } from './format.js';

const TITLES = {
    buy: ({ assetCode }) => `Bought ${assetCode}`,
    sell: ({ assetCode }) => `Sold ${assetCode}`,
    deposit_crypto: ({ assetCode }) => `Received ${assetCode}`,
    fund_naira: () => 'Naira added',
    transfer_user: ({ direction }) => (direction === 'in' ? 'Money received' : 'Money sent'),
    transfer_bank: () => 'Bank transfer',
    request_payment: ({ direction }) =>
        direction === 'in' ? 'Request paid to you' : 'Request paid',
    bill: ({ bill }) =>
        ({ power: 'Electricity', airtime: 'Airtime', data: 'Data', tv: 'TV' })[bill.category],
};

export const TRANSACTION_TYPES = Object.keys(TITLES);
export const TRANSACTION_STATUSES = ['pending', 'completed', 'failed', 'reversed'];

/** How long the app polls every 3 seconds. A later result is also sent as a message. */
export const FAST_POLL_WINDOW_MS = 120_000;

export function transactionTitle(transaction) {
    // 'Sold' would be untrue of a sale that is pending or reversed.
    if (transaction.type === 'sell' && transaction.status !== 'completed') {
        return `${transaction.assetCode} sale`;
    }
    if (transaction.type === 'deposit_crypto' && transaction.status !== 'completed') {
        return `${transaction.assetCode} deposit`;
    }
    return TITLES[transaction.type](transaction);
}

export function reversalTitle({ type }) {
    return type === 'sell' ? 'Your crypto is back' : 'Your money is back';
}

/** What an outward transaction took from the wallet, which is what a reversal gives back. */
export function formatDebit({ type, cryptoAmount, assetCode, nairaKobo }) {
    return type === 'sell' ? formatCrypto(cryptoAmount, assetCode) : formatNaira(nairaKobo);
}
