import { TO_BALANCE } from '../banks/Destination';
import { canSell, findWallet } from '../market/offered';

const JUST_NOW_MS = 3_600_000;

/** The Sell screen's params for a credited deposit that is large enough to sell and still in the wallet. */
export function saleOfDeposit({ deposit, status, assetCode, cryptoAmount }, overview) {
    const wallet =
        deposit && status === 'completed' && overview && findWallet(overview.wallets, assetCode);
    return wallet && canSell(wallet, cryptoAmount) ? { assetCode, cryptoAmount } : null;
}

/** `[label, params]` of the sale that a transaction leads to, or null. */
export function nextSaleOf(transaction, overview) {
    const fromDeposit = saleOfDeposit(transaction, overview);
    if (fromDeposit) return ['Sell now', fromDeposit];
    const {
        type,
        status,
        rateNgn,
        assetCode,
        cryptoAmount,
        payoutKobo,
        typedField,
        bank,
        createdAt,
    } = transaction;
    if (type !== 'sell' || !rateNgn || status === 'pending') return null;
    const again = {
        assetCode,
        ...(typedField === 'payoutKobo' ? { kobo: payoutKobo } : { cryptoAmount }),
    };
    if (status === 'completed')
        return ['Sell again', { ...again, asked: bank?.bankAccountId ?? TO_BALANCE }];
    const hasJustFailed = (each) =>
        each.status === 'reversed' &&
        Date.parse(createdAt) - Date.parse(each.createdAt) < JUST_NOW_MS;
    const failed = [transaction, ...(overview?.transactions ?? []).filter(hasJustFailed)];
    return [
        'Try another account',
        { ...again, tried: failed.map((each) => each.bank?.bankAccountId) },
    ];
}
