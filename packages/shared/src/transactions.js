import { formatNaira, formatShortCrypto } from './format.js';

export const TRANSACTION_STATUSES = ['pending', 'completed', 'failed', 'reversed'];

/** How long the app polls every 3 seconds. A later result is also sent as a message. */
export const FAST_POLL_WINDOW_MS = 120_000;

export function reversalTitle({ type }) {
    return type === 'sell' ? 'Your crypto is back' : 'Your money is back';
}

/** What an outward transaction took from the wallet, which is what a reversal gives back. */
export function formatDebit({ type, cryptoAmount, assetCode, nairaKobo }) {
    return type === 'sell' ? formatShortCrypto(cryptoAmount, assetCode) : formatNaira(nairaKobo);
}
