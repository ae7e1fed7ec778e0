import { MINUTE, SECOND } from '@crypto-naira/service/time';
import { Decimal } from '@crypto-naira/shared/amounts';
import { isPriceFresh, midRate } from '@crypto-naira/shared/pricing';

// A payout cannot be called back, so a bad price must never reach a quote.

const MAX_AHEAD_MS = 5 * SECOND;
const MAX_MOVE = '0.15';
const JUMP_HOLD_MS = 5 * MINUTE;

function isNear(mid, earlierMid) {
    return Decimal(mid).minus(earlierMid).abs().lte(Decimal(earlierMid).times(MAX_MOVE));
}

/** What to store for one asset after `reading`, or null to leave its `last` good price alone. */
function judge(reading, last, now) {
    const { fetchedAt } = reading;
    const mid = midRate(reading);
    if (mid === '0' || fetchedAt - now > MAX_AHEAD_MS || !isPriceFresh(fetchedAt, now)) return null;
    if (fetchedAt < last?.fetchedAt) return null;
    const accepted = { ...reading, jump: null };
    if (!last || isNear(mid, midRate(last))) return accepted;

    const { jump } = last;
    const isHolding = jump && isNear(mid, jump.mid) && isPriceFresh(jump.seenAt, fetchedAt);
    if (isHolding && fetchedAt - new Date(jump.since) >= JUMP_HOLD_MS) return accepted;
    const held = isHolding ? jump : { mid, since: fetchedAt };
    return { ...last, jump: JSON.stringify({ ...held, seenAt: fetchedAt }) };
}

export async function readPriceFeed({ db, rails, now }) {
    const { asOf, usdNgn, pricesUsd } = await rails.prices();
    await db.transaction().execute(async (trx) => {
        // Every process reads the feed. Locking the assets makes them judge in turn.
        const assets = await trx
            .selectFrom('assets')
            .select('code')
            .orderBy('code')
            .forNoKeyUpdate()
            .execute();
        const stored = await trx.selectFrom('prices').selectAll().execute();
        for (const { code } of assets) {
            const reading = {
                assetCode: code,
                priceUsd: pricesUsd[code] ?? '0',
                usdNgn,
                fetchedAt: asOf,
            };
            const last = stored.find(({ assetCode }) => assetCode === code);
            const next = judge(reading, last, now());
            if (!next) continue;
            await trx
                .insertInto('prices')
                .values(next)
                .onConflict((conflict) => conflict.column('assetCode').doUpdateSet(next))
                .execute();
        }
    });
}
