import { MINUTE, SECOND, plus } from '@crypto-naira/service/time';
import { sql } from 'kysely';

const WINDOW_MS = 30 * MINUTE;
const SAMPLE_SIZE = 20;
const MIN_OUTCOMES = 5;
const SLOW_MS = 30 * SECOND;
const WARNING_SHARE = 0.3;

function outcomeOf({ status, timeline, createdAt, sentAt }, now) {
    if (status === 'reversed') return 'failing';
    const endedAt = status === 'completed' ? new Date(timeline.at(-1).at) : now;
    return endedAt - (sentAt ?? createdAt) > SLOW_MS ? 'slow' : 'ok';
}

/** How our own recent payouts to a bank went. With too few to judge by, it is 'unknown'. */
export async function bankHealth(db, bankCode, now) {
    const recent = await db
        .selectFrom('transactions')
        .select(['status', 'timeline', 'createdAt', 'sentAt'])
        .where('bankCode', '=', bankCode)
        .where('createdAt', '>', plus(now, -WINDOW_MS))
        // A payout that has only just left says nothing yet.
        .where((is) => is('status', '<>', 'pending').or('createdAt', '<', plus(now, -SLOW_MS)))
        // Nor does one that we held, or lacked the money for.
        .where(sql`details->'isOurFault' is null`)
        .where(sql`not exists (select from settlements where transaction_id = id and unsent)`)
        .orderBy('createdAt', 'desc')
        .limit(SAMPLE_SIZE)
        .execute();
    if (recent.length < MIN_OUTCOMES) return 'unknown';
    const outcomes = recent.map((payout) => outcomeOf(payout, now));
    const isCommon = (...kinds) =>
        outcomes.filter((outcome) => kinds.includes(outcome)).length >=
        outcomes.length * WARNING_SHARE;
    if (isCommon('failing')) return 'failing';
    return isCommon('failing', 'slow') ? 'slow' : 'ok';
}
