import { randomUUID } from 'node:crypto';
import { plus } from '@crypto-naira/service/time';
import { plain } from '@crypto-naira/shared/amounts';
import { QUOTE_LIFE_MS, midRate, priceTrade } from '@crypto-naira/shared/pricing';
import { Refusal, found, invalidField } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';
import { netKobo } from '../../money/transactions.js';
import { checkTradable, findMarket, marketsQuery } from '../prices/market.js';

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

const ownQuote = (db, given) =>
    db
        .selectFrom('quotes')
        .where('id', '=', given('quoteId'))
        .where('userId', '=', given('userId'));

/** What acceptQuote needs. */
export const QUOTE_READS = {
    quote: (db, given) =>
        ownQuote(db, given)
            .select(['id', 'assetCode', 'side', 'typedField', 'expiresAt'])
            .select(['cryptoAmount', 'nairaKobo', 'feeKobo', 'rateNgn'])
            .select(sql`(select true from transactions where quote_id = quotes.id)`.as('isUsed')),
    market: (db, given) =>
        marketsQuery(db).where('code', '=', ownQuote(db, given).select('assetCode')),
};

/** The transaction fields of a quote that can be confirmed now. Otherwise throws a Refusal. */
export function acceptQuote({ quote, market, now }, side) {
    if (found(quote, 'quote').side !== side)
        throw invalidField('quoteId', `That quote is not for a ${side}.`);
    if (quote.isUsed) throw new Refusal('QUOTE_USED', 'That quote has already been used.');
    if (quote.expiresAt <= now) throw new Refusal('QUOTE_EXPIRED', 'Quote expired', { quote });
    checkTradable(market, now);
    const { id, assetCode, cryptoAmount, nairaKobo, feeKobo, rateNgn, typedField } = quote;
    return {
        quoteId: id,
        assetCode,
        cryptoAmount,
        nairaKobo,
        feeKobo,
        details: { rateNgn, typedField },
    };
}

/** Puts a fresh quote, for the amount that the user typed, into a QUOTE_EXPIRED refusal. */
export async function withFreshQuote(ctx, userId, refusal) {
    if (refusal.code !== 'QUOTE_EXPIRED') return refusal;
    const expired = refusal.details.quote;
    const { assetCode, side, typedField, cryptoAmount, nairaKobo } = expired;
    const amounts = {
        cryptoAmount: plain(cryptoAmount),
        nairaKobo,
        payoutKobo: netKobo(expired),
    };
    const quote = await createQuote(ctx, userId, {
        assetCode,
        side,
        [typedField]: amounts[typedField],
    });
    return new Refusal(refusal.code, refusal.message, { quote });
}
