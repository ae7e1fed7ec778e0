import { CRYPTO_DIGITS, Decimal, MAX_KOBO, decimalPlaces, plain, toKobo } from './amounts.js';
import { formatCrypto, formatNaira } from './format.js';
import { Refusal, invalidField } from './refusal.js';

export const QUOTE_LIFE_MS = 30_000;
export const PRICE_LIFE_MS = 120_000;

const SPREAD = { buy: '1.015', sell: '0.985' };
const FEE_SHARE = '0.005';
const MIN_FEE_KOBO = 5000;

/** The market's naira price of one coin. */
export function midRate({ priceUsd, usdNgn }) {
    return Decimal(priceUsd).times(usdNgn).toFixed();
}

/** Our naira price of one coin. It is never rounded. */
export function tradeRate(price, side) {
    return Decimal(midRate(price)).times(SPREAD[side]).toFixed();
}

export function isPriceFresh(fetchedAt, now) {
    return now - new Date(fetchedAt) <= PRICE_LIFE_MS;
}

/** What a holding is worth at the mid rate, rounded down. */
export function holdingValueKobo(balance, price) {
    return toKobo(Decimal(balance).times(midRate(price)));
}

export function tradeFeeKobo(nairaKobo) {
    const share = Decimal(nairaKobo).times(FEE_SHARE).round(0, Decimal.roundHalfUp);
    return Math.max(share.toNumber(), MIN_FEE_KOBO);
}

/** The least amount that leaves `netKobo` once its own fee is taken. */
function grossFor(netKobo) {
    // Each pass adds the fee of the last guess. Guesses only rise, and never pass the answer.
    let gross = netKobo;
    while (gross - tradeFeeKobo(gross) < netKobo) gross = netKobo + tradeFeeKobo(gross);
    return gross;
}

function nairaSide({ side, cryptoAmount, nairaKobo, payoutKobo }, rate) {
    if (nairaKobo !== undefined) return nairaKobo;
    if (payoutKobo !== undefined) return grossFor(payoutKobo);
    const worth = Decimal(cryptoAmount).times(rate).times(100);
    if (worth.gt(MAX_KOBO)) throw invalidField('cryptoAmount', 'That amount is too large.');
    return side === 'sell'
        ? worth.round(0, Decimal.roundDown).toNumber()
        : grossFor(worth.round(0, Decimal.roundUp).toNumber());
}

function cryptoSide(kobo, rate, asset) {
    const amount = Decimal(kobo).div(Decimal(rate).times(100));
    if (amount.e >= CRYPTO_DIGITS) throw invalidField('nairaKobo', 'That amount is too large.');
    return amount.round(asset.decimals, Decimal.roundDown);
}

/**
 * Prices a trade. `input` has `side` and one of `cryptoAmount`, `nairaKobo` and, on a sell,
 * `payoutKobo`. That amount is kept exactly and the others are derived. Throws a Refusal.
 */
export function priceTrade(input, asset, price) {
    const { side } = input;
    if (input.cryptoAmount !== undefined && decimalPlaces(input.cryptoAmount) > asset.decimals) {
        throw invalidField('cryptoAmount', `${asset.code} has at most ${asset.decimals} decimals.`);
    }
    const rateNgn = tradeRate(price, side);
    const nairaKobo = nairaSide(input, rateNgn);
    const feeKobo = tradeFeeKobo(nairaKobo);
    const netKobo = nairaKobo - feeKobo;
    const crypto =
        input.cryptoAmount ?? cryptoSide(side === 'sell' ? nairaKobo : netKobo, rateNgn, asset);

    if (Decimal(crypto).lt(asset.minTrade)) {
        const least = formatCrypto(asset.minTrade, asset.code);
        throw new Refusal('BELOW_MINIMUM', `The least you can ${side} is ${least}.`);
    }
    if (netKobo <= 0) {
        throw new Refusal('BELOW_MINIMUM', `That does not cover the ${formatNaira(feeKobo)} fee.`);
    }
    return {
        rateNgn,
        cryptoAmount: plain(crypto),
        nairaKobo,
        feeKobo,
        ...(side === 'sell' && { payoutKobo: netKobo }),
    };
}
