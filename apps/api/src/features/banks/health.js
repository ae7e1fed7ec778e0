import { MINUTE, SECOND, plus } from '@crypto-naira/service/time';
import { sql } from 'kysely';

const WINDOW_MS = 30 * MINUTE;
const SAMPLE_SIZE = 20;
const MOST_LOOKED_AT = 1000;
const MIN_OUTCOMES = 5;
const SLOW_MS = 30 * SECOND;
const WARNING_SHARE = 0.3;

function outcomeOf({ status, timeline, createdAt, sentAt }, now) {
    if (status === 'reversed') return 'failing';
    const endedAt = status === 'completed' ? new Date(timeline.at(-1).at) : now;
    return endedAt - (sentAt ?? createdAt) > SLOW_MS ? 'slow' : 'ok';
}

/** `{bankCode, outcome}` for our latest payouts to each of those banks. */
export async function recentOutcomes(db, bankCodes, now) {
    const newest = db
        .selectFrom('transactions')
        .selectAll()
        .where(sql`bank_code = banks.code collate "C"`)
        .where('createdAt', '>', plus(now, -WINDOW_MS))
        .orderBy('createdAt', 'desc')
        .limit(MOST_LOOKED_AT);
    const latest = db
        .selectFrom(newest.as('newest'))
        .select(['bankCode', 'status', 'timeline', 'createdAt', 'sentAt'])
        // A payout that has only just left says nothing yet.
        .where((is) => is('status', '<>', 'pending').or('createdAt', '<', plus(now, -SLOW_MS)))
        // Nor does one that we held, or lacked the money for.
        .where(sql`details->'isOurFault' is null`)
        .where(sql`(select unsent from settlements where transaction_id = id) is not true`)
        .orderBy('createdAt', 'desc')
        .limit(SAMPLE_SIZE);
    const { rows } = await sql`
        select latest.* from unnest(${bankCodes}::text[]) as banks (code), lateral ${latest} latest`.execute(
        db,
    );
    return rows.map((payout) => ({ bankCode: payout.bankCode, outcome: outcomeOf(payout, now) }));
}

/** With too few outcomes to judge by, it is 'unknown'. */
export function healthOf(outcomes) {
    if (outcomes.length < MIN_OUTCOMES) return 'unknown';
    const isCommon = (...kinds) =>
        outcomes.filter(({ outcome }) => kinds.includes(outcome)).length >=
        outcomes.length * WARNING_SHARE;
    if (isCommon('failing')) return 'failing';
    return isCommon('failing', 'slow') ? 'slow' : 'ok';
}
