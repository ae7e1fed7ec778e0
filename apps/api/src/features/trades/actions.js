import { HOUSE, move, posting, walletOf } from '../../ledger/postings.js';
import { boughtNotice } from '../../money/notices.js';
import { railsAmountKobo } from '../../money/records.js';
import { found } from '../../refusals.js';
import { payoutFields } from '../banks/lookup.js';
import { acceptQuote, withFreshQuote } from './quotes.js';

export const sell = {
    type: 'sell',
    explain: withFreshQuote,
    plan({ user, quote, bankAccount, now, create }) {
        const bank = found(bankAccount, 'bank account');
        const trade = acceptQuote(quote, 'sell', now);
        const sale = create({ ...trade, ...payoutFields(bank, { rateNgn: quote.rateNgn }) });
        const moves = [
            move(walletOf(user.id), HOUSE.trading, trade.cryptoAmount, trade.assetCode),
            move(HOUSE.trading, HOUSE.inTransit, railsAmountKobo(sale)),
            move(HOUSE.trading, HOUSE.fees, trade.feeKobo),
        ];
        return { transactions: [sale], postings: [posting(sale.id, 'open', moves)] };
    },
};

export const buy = {
    type: 'buy',
    explain: withFreshQuote,
    plan({ user, quote, now, create }) {
        const trade = acceptQuote(quote, 'buy', now);
        const purchase = create({
            ...trade,
            status: 'completed',
            details: { rateNgn: quote.rateNgn },
        });
        const moves = [
            move(walletOf(user.id), HOUSE.trading, trade.nairaKobo),
            move(HOUSE.trading, HOUSE.fees, trade.feeKobo),
            move(HOUSE.trading, walletOf(user.id), trade.cryptoAmount, trade.assetCode),
        ];
        return {
            transactions: [purchase],
            postings: [posting(purchase.id, 'open', moves)],
            notifications: [boughtNotice(purchase)],
        };
    },
};
