import { MINUTE, SECOND } from '@crypto-naira/service/time';
import { Decimal } from '@crypto-naira/shared/amounts';
import { isPriceFresh, midRate } from '@crypto-naira/shared/pricing';

// A payout cannot be called back, so a bad price must never reach a quote.

const MAX_AHEAD_MS = 5 * SECOND;
const MAX_MOVE = '0.15';
const HOLD_MS = 5 * MINUTE;
const MOST_FOR_A_DOLLAR = '1.03';

function isNear(mid, earlierMid) {
    return Decimal(mid).minus(earlierMid).abs().lte(Decimal(earlierMid).times(MAX_MOVE));
}

function accepted(reading, earlier) {
    const mid = midRate(reading);
    const recent = [...earlier.filter((each) => each.mid !== mid), { mid, at: reading.fetchedAt }];
    return { price: { ...reading, recent, jump: null } };
}

/**
 * What a reading does to an asset's `last` good price: `{price}` to store, a `{fault}` to log, or
 * neither. A price with a `jump` is halted.
 */
export function judgeReading(reading, { last, isDollar, now }) {
    const { fetchedAt, priceUsd } = reading;
    const mid = midRate(reading);
    if (mid === '0') return { fault: 'is zero or unreadable' };
    if (fetchedAt - now > MAX_AHEAD_MS) return { fault: 'is dated in the future' };
    if (!isPriceFresh(fetchedAt, now) || fetchedAt < last?.fetchedAt) return {};

    const isTooDear = isDollar && Decimal(priceUsd).gt(MOST_FOR_A_DOLLAR);
    const recent = last?.recent.filter(({ at }) => fetchedAt - new Date(at) < HOLD_MS) ?? [];
    // While trading is halted the band stays as it was, so only a real return or a full hold ends it.
    const band = last ? [{ mid: midRate(last) }, ...(last.jump ? last.recent : recent)] : [];
    if (band.every((earlier) => isNear(mid, earlier.mid)))
        return isTooDear ? { fault: `is above $${MOST_FOR_A_DOLLAR}` } : accepted(reading, recent);

    const { jump } = last;
    const isHolding = jump && isNear(mid, jump.mid) && isPriceFresh(jump.seenAt, fetchedAt);
    if (isHolding && !isTooDear && fetchedAt - new Date(jump.since) >= HOLD_MS)
        return accepted(reading, []);
    const held = isHolding ? jump : { mid, since: fetchedAt };
    return { price: { ...last, jump: { ...held, seenAt: fetchedAt } } };
}
