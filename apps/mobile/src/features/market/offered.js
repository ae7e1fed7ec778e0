import { isMoreThan } from '@crypto-naira/shared/amounts';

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

/** What is held comes first, by its worth, and then the coin that most people use. */
export function byHolding(one, other) {
    const isUsual = ({ assetCode }) => assetCode === USUAL_COIN;
    return (
        other.valueKobo - one.valueKobo ||
        isHeld(other) - isHeld(one) ||
        isUsual(other) - isUsual(one)
    );
}
