import { plus } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';

/**
 * Counts one try against each `{key, limit, windowMs}`, or against none and throws RATE_LIMITED.
 * The count is in the database, so it holds across processes. Returns a function that takes the
 * try back.
 */
export async function spendTry(ctx, throttles, message) {
    const now = ctx.now();
    await ctx.db.transaction().execute(async (trx) => {
        for (const { key, limit, windowMs } of throttles) {
            const recent = sql`array(select hit from unnest(throttles.hits) hit where hit > ${plus(now, -windowMs)})`;
            const { rows } = await sql`
                insert into throttles values (${key}, array[${now}::timestamptz], ${now})
                on conflict (key) do update
                    set hits = ${recent} || excluded.hits, last_hit_at = excluded.last_hit_at
                    where cardinality(${recent}) < ${limit}
                returning key
            `.execute(trx);
            if (rows.length === 0) throw new Refusal('RATE_LIMITED', message);
        }
    });
    return async () => {
        for (const { key } of throttles) {
            await sql`update throttles set hits = hits[:cardinality(hits) - 1] where key = ${key}`.execute(
                ctx.db,
            );
        }
    };
}
