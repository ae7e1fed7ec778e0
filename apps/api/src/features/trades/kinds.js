import { formatCrypto, formatNaira } from '@crypto-naira/shared/format';
import { found } from '@crypto-naira/shared/refusal';
import { sellSchema, tradeSchema } from '@crypto-naira/shared/schemas/trade';
import { formatDebit } from '@crypto-naira/shared/transactions';
import { notify } from '../../db/notify.js';
import { HOUSE, move, posting, walletOf } from '../../ledger/postings.js';
import { netKobo } from '../../money/transactions.js';
import { payoutFields, payoutRail } from '../banks/payouts.js';
import { readSavedAccount } from '../banks/savedAccounts.js';
import { noticeAbout } from '../notifications/paymentNotices.js';
import { QUOTE_READS, acceptQuote, withFreshQuote } from './quotes.js';

/** What a sale moves: the coins to us, and the naira, less the fee, to `destination`. */
function salePosting(sale, destination) {
    return posting(sale.id, 'open', [
        move(walletOf(sale.userId), HOUSE.trading, sale.cryptoAmount, sale.assetCode),
        move(HOUSE.trading, destination, netKobo(sale)),
        move(HOUSE.trading, HOUSE.fees, sale.feeKobo),
    ]);
}

// 'Sold' would be untrue of a sale that is pending or reversed.
const saleTitle = ({ status, assetCode }) =>
    status === 'completed' ? `Sold ${assetCode}` : `${assetCode} sale`;

export const sellToBank = {
    name: 'sell',
    type: 'sell',
    schema: sellSchema,
    hasOwnRoute: true,
    title: saleTitle,
    reads: { ...QUOTE_READS, bank: readSavedAccount },
    explain: withFreshQuote,
    rail: payoutRail('Paid to your bank'),
    plan(situation) {
        const bank = found(situation.bank, 'bank account');
        const trade = acceptQuote(situation, 'sell');
        const sale = situation.create({ ...trade, ...payoutFields(bank, trade.details) });
        return { transactions: [sale], postings: [salePosting(sale, HOUSE.inTransit)] };
    },
};

export const sellToBalance = {
    name: 'sell_to_balance',
    type: 'sell',
    schema: tradeSchema,
    title: saleTitle,
    reads: QUOTE_READS,
    explain: withFreshQuote,
    plan(situation) {
        const sale = situation.create({ ...acceptQuote(situation, 'sell'), status: 'completed' });
        const body = `${formatNaira(netKobo(sale))} from your sale of ${formatDebit(sale)} is in your naira balance.`;
        return {
            transactions: [sale],
            postings: [salePosting(sale, walletOf(sale.userId))],
            changes: notify(noticeAbout(sale, `${sale.assetCode} sold`, body)),
        };
    },
};

export const buy = {
    name: 'buy',
    type: 'buy',
    schema: tradeSchema,
    title: ({ assetCode }) => `Bought ${assetCode}`,
    reads: QUOTE_READS,
    explain: withFreshQuote,
    plan(situation) {
        const purchase = situation.create({
            ...acceptQuote(situation, 'buy'),
            status: 'completed',
        });
        const { id, userId, cryptoAmount, assetCode, nairaKobo, feeKobo } = purchase;
        const moves = [
            move(walletOf(userId), HOUSE.trading, nairaKobo),
            move(HOUSE.trading, HOUSE.fees, feeKobo),
            move(HOUSE.trading, walletOf(userId), cryptoAmount, assetCode),
        ];
        const body = `You bought ${formatCrypto(cryptoAmount, assetCode)} for ${formatNaira(nairaKobo)}.`;
        return {
            transactions: [purchase],
            postings: [posting(id, 'open', moves)],
            changes: notify(noticeAbout(purchase, `${assetCode} bought`, body)),
        };
    },
};
