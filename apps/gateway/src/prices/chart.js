import { DAY, MINUTE, plus } from '@crypto-naira/service/time';

// About 100 points a day, which is as many as a phone's chart can show.
const SLOT_MS = 15 * MINUTE;

export async function addToChart({ db, now }, readings) {
    if (readings.length === 0) return;
    const points = readings.map(({ name, price, readAt }) => ({
        assetCode: name,
        slot: Math.floor(readAt / SLOT_MS),
        at: readAt,
        priceUsd: price,
    }));
    await db
        .insertInto('pricePoints')
        .values(points)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    await db.deleteFrom('pricePoints').where('at', '<', plus(now(), -DAY)).execute();
}

/** An asset's last 24 hours, oldest first. It ends at `reading`, so at the price shown beside it. */
export async function chartOf({ db, now }, assetCode, reading) {
    const points = await db
        .selectFrom('pricePoints')
        .select(['at', 'priceUsd'])
        .where('assetCode', '=', assetCode)
        .where('at', '>=', plus(now(), -DAY))
        .orderBy('at')
        .execute();
    if (reading.fault || points.at(-1)?.at >= reading.readAt) return points;
    return [...points, { at: reading.readAt, priceUsd: reading.price }];
}
