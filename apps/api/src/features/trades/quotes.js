import { randomUUID } from 'node:crypto';
import { plus } from '@crypto-naira/service/time';
import { plain } from '@crypto-naira/shared/amounts';
import { QUOTE_LIFE_MS, midRate, priceTrade } from '@crypto-naira/shared/pricing';
import { Refusal, invalidField } from '@crypto-naira/shared/refusal';
import { railsAmountKobo } from '../../money/records.js';
import { found } from '../../refusals.js';
import { checkTradable, findMarket } from '../prices/market.js';

export async function createQuote(ctx, userId, { assetCode, side, ...typed }) {
    const market = await findMarket(ctx.db, assetCode);
    if (!market) throw invalidField('assetCode', `We do not trade ${assetCode}.`);
    const createdAt = ctx.now();
    checkTradable(market, createdAt);
    const { payoutKobo, ...amounts } = priceTrade({ side, ...typed }, market, market);
    const quote = {
        id: randomUUID(),
        userId,
        assetCode,
        side,
        ...amounts,
        expiresAt: plus(createdAt, QUOTE_LIFE_MS),
    };
    await ctx.db
        .insertInto('quotes')
        .values({ ...quote, typedField: Object.keys(typed)[0] })
        .execute();
    return { ...quote, payoutKobo, midNgn: midRate(market), createdAt };
}

/** The transaction fields of a quote that can be confirmed now. Otherwise throws a Refusal. */
export function acceptQuote(quote, side, now) {
    if (found(quote, 'quote').side !== side)
        throw invalidField('quoteId', `That quote is not for a ${side}.`);
    if (quote.used) throw new Refusal('QUOTE_USED', 'That quote has already been used.');
    if (new Date(quote.expiresAt) <= now)
        throw new Refusal('QUOTE_EXPIRED', 'Quote expired', { quote });
    checkTradable(quote, now);
    const { id, assetCode, cryptoAmount, nairaKobo, feeKobo } = quote;
    return { quoteId: id, assetCode, cryptoAmount, nairaKobo, feeKobo };
}

/** Puts a fresh quote, for the amount that the user typed, into a QUOTE_EXPIRED refusal. */
export async function withFreshQuote(ctx, userId, refusal) {
    if (refusal.code !== 'QUOTE_EXPIRED') return refusal;
    const expired = refusal.details.quote;
    const { assetCode, side, typedField, cryptoAmount, nairaKobo } = expired;
    const amounts = {
        cryptoAmount: plain(cryptoAmount),
        nairaKobo,
        payoutKobo: railsAmountKobo(expired),
    };
    const quote = await createQuote(ctx, userId, {
        assetCode,
        side,
        [typedField]: amounts[typedField],
    });
    return new Refusal(refusal.code, refusal.message, { quote });
}
