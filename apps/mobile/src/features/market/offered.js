import { DUST_KOBO, isMoreThan } from '@crypto-naira/shared/amounts';

// What the app offers for a wallet.

export const USUAL_COIN = 'USDT';

export const isPriced = ({ asset }) => asset.priced;
export const canReceive = ({ networks }) => networks.length > 0;
export const isHeld = ({ balance }) => balance !== '0';
export const isListed = (wallet) => isPriced(wallet) || isHeld(wallet);

export const isTooSmall = ({ asset }, amount) => isMoreThan(asset.minTrade, amount);

export function canSell(wallet, amount) {
    const { asset, balance } = wallet;
    const isInRange = !isTooSmall(wallet, amount) && !isMoreThan(amount, balance);
    return isPriced(wallet) && asset.enabled && isInRange;
}

export const findWallet = (wallets, code) => wallets.find(({ assetCode }) => assetCode === code);

/** Anyone can send a speck of a coin, so one must not take a place on Home. */
export const isSpeck = (wallet) => isPriced(wallet) && wallet.valueKobo < DUST_KOBO;

/** What is large enough to sell comes first, by its worth, and then the coin that most people use. */
export function byHolding(one, other) {
    const worthOf = (wallet) => (isTooSmall(wallet, wallet.balance) ? -1 : wallet.valueKobo);
    const isUsual = ({ assetCode }) => assetCode === USUAL_COIN;
    return worthOf(other) - worthOf(one) || isUsual(other) - isUsual(one);
}
