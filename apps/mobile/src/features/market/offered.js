import { isMoreThan } from '@crypto-naira/shared/amounts';

// What the app offers for a wallet. One saved for offline use may lack `priced` and `networks`,
// and loses nothing until the API has said so.

export const isPriced = ({ asset }) => asset.priced !== false;
export const canReceive = ({ networks }) => networks?.length !== 0;
export const isHeld = ({ balance }) => balance !== '0';
export const isListed = (wallet) => isPriced(wallet) || isHeld(wallet);

export const isTooSmall = ({ asset }, amount) => isMoreThan(asset.minTrade, amount);

export function canSell(wallet, amount) {
    const { asset, balance } = wallet;
    const isInRange = !isTooSmall(wallet, amount) && !isMoreThan(amount, balance);
    return isPriced(wallet) && asset.enabled && isInRange;
}

export const findWallet = (wallets, code) => wallets.find(({ assetCode }) => assetCode === code);

/** The first of those that are worth the most. */
export const mostValuable = (wallets) =>
    wallets.reduce((best, each) => (each.valueKobo > best.valueKobo ? each : best));
