import { holdingValueKobo, isPriceFresh } from '@crypto-naira/shared/pricing';
import { Refusal } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';

// A market is an asset with its last good price, if it has had one.

export function marketsQuery(db) {
    return db
        .selectFrom('assets')
        .leftJoin('prices', 'prices.assetCode', 'code')
        .select(['code', 'name', 'decimals', 'minTrade', 'enabled', 'isDollar'])
        .select(['priceUsd', 'usdNgn', 'fetchedAt', sql`jump is not null`.as('isHalted')])
        .select(sql`(select trading_paused from installation where only_row)`.as('tradingPaused'));
}

export function listMarkets(db) {
    return marketsQuery(db).orderBy('position').execute();
}

export function findMarket(db, code) {
    return marketsQuery(db).where('code', '=', code).executeTakeFirst();
}

/** At the last good price of any age, or undefined if there has never been one. */
export function worthKoboOf(amount, market) {
    return market.priceUsd ? holdingValueKobo(amount, market) : undefined;
}

export function pricesUnavailable() {
    return new Refusal('PRICES_UNAVAILABLE', 'Prices unavailable. Try again shortly.');
}

export function hasLivePrice({ fetchedAt, isHalted }, now) {
    return !isHalted && isPriceFresh(fetchedAt, now);
}

export function checkTradable(market, now) {
    if (market.tradingPaused)
        throw new Refusal(
            'PRICES_UNAVAILABLE',
            'Trading is paused for now. Your balances are safe.',
        );
    if (!market.enabled)
        throw new Refusal('PRICES_UNAVAILABLE', 'This asset cannot be traded for now.');
    if (!hasLivePrice(market, now)) throw pricesUnavailable();
}
