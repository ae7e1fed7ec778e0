import { OWN_TOTAL_TYPE } from '@crypto-naira/shared/limits';
import { sql } from 'kysely';

/** A user's tier and limits, with what they have used in the Lagos day from `dayStart`. */
export function limitsQuery(db, userId, dayStart) {
    const total = (which) => sql`coalesce(sum(naira_kobo) filter (where ${which}), 0)::bigint`;
    const isBill = sql`type = ${sql.lit(OWN_TOTAL_TYPE)}`;
    const today = db
        .selectFrom('transactions')
        .select([total(sql`not ${isBill}`).as('usedTodayKobo'), total(isBill).as('billsTodayKobo')])
        .where('userId', '=', userId)
        .where('createdAt', '>=', dayStart)
        .where('createdAt', '<', sql`${dayStart}::timestamptz + interval '24 hours'`)
        .where(sql`listing = 'shown' and kind is not null and status in ('pending', 'completed')`);
    const withInherited = (own, inherited) =>
        sql`${sql.ref(own)} + case when inherited_day = ${dayStart} then ${sql.ref(inherited)} else 0 end`.as(
            own,
        );
    return db
        .selectFrom([today.as('today'), 'users'])
        .innerJoin('limits', 'limits.tier', 'users.tier')
        .select(['users.tier', 'perTxKobo', 'dailyKobo'])
        .select([
            withInherited('usedTodayKobo', 'inheritedKobo'),
            withInherited('billsTodayKobo', 'inheritedBillsKobo'),
        ])
        .where('id', '=', userId);
}
