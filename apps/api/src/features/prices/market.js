import { holdingValueKobo, isPriceFresh } from '@crypto-naira/shared/pricing';
import { Refusal } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';

// A market is an asset with its last good price, if it has had one, and the operator's pause.

function markets(db) {
    return db
        .selectFrom('assets')
        .leftJoin('prices', 'assetCode', 'code')
        .selectAll('assets')
        .select(['priceUsd', 'usdNgn', 'fetchedAt'])
        .select(sql`(select trading_paused from installation)`.as('tradingPaused'));
}

export function listMarkets(db) {
    return markets(db).orderBy('position').execute();
}

export function findMarket(db, code) {
    return markets(db).where('code', '=', code).executeTakeFirst();
}

/** At the last good price of any age, or undefined if there has never been one. */
export function worthKoboOf(amount, market) {
    return market.priceUsd ? holdingValueKobo(amount, market) : undefined;
}

export function pricesUnavailable() {
    return new Refusal('PRICES_UNAVAILABLE', 'Prices unavailable. Try again shortly.');
}

export function checkTradable({ enabled, tradingPaused, fetchedAt }, now) {
    if (tradingPaused) {
        throw new Refusal(
            'PRICES_UNAVAILABLE',
            'Trading is paused for now. Your balances are safe.',
        );
    }
    if (!enabled) throw new Refusal('PRICES_UNAVAILABLE', 'This asset cannot be traded for now.');
    if (!isPriceFresh(fetchedAt, now)) throw pricesUnavailable();
}

export async function setTradingPaused(db, tradingPaused) {
    await db.updateTable('installation').set({ tradingPaused }).execute();
}
