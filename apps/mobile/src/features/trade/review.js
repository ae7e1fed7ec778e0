import { formatNaira, formatRate, formatShortCrypto } from '@crypto-naira/shared/format';

/** What the user ends up with. */
export function proceedsOf({ side, payoutKobo, cryptoAmount, assetCode }) {
    return side === 'sell' ? formatNaira(payoutKobo) : formatShortCrypto(cryptoAmount, assetCode);
}

/** A quote and its order, as the PIN sheet shows them and then sends them. */
export function reviewOf(quote, order) {
    const coins = formatShortCrypto(quote.cryptoAmount, quote.assetCode);
    const isSale = quote.side === 'sell';
    return {
        path: order.path,
        body: { ...order.body, quoteId: quote.id },
        label: `${isSale ? 'sale' : 'purchase'} of ${coins}`,
        countdown: quote.countdown,
        facts: [
            isSale ? ['You sell', coins] : ['You pay', formatNaira(quote.nairaKobo)],
            ['Rate and fee', `${formatRate(quote.rateNgn)} · ${formatNaira(quote.feeKobo)}`],
            ...order.facts,
            [order.proceedsLabel, proceedsOf(quote), { strong: true }],
        ],
    };
}
