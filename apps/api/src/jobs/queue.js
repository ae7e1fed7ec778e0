import PgBoss from 'pg-boss';
import { CompiledQuery } from 'kysely';

export const MESSAGES = 'messages';

/** pg-boss carries the messages that we send to users through the rails. */
export async function openJobQueue(pool, log) {
    const boss = new PgBoss({
        db: { executeSql: (text, values) => pool.query(text, values) },
        schedule: false,
        maintenanceIntervalSeconds: 30,
    });
    boss.on('error', (err) => log.warn({ err }, 'job queue maintenance failed'));
    await boss.start();
    await boss.createQueue(MESSAGES);
    return boss;
}

/** Queues an SMS or e-mail in the caller's transaction. It is retried for about a day. */
export async function queueMessage(ctx, trx, { userId, body }) {
    const executeSql = (text, values) => trx.executeQuery(CompiledQuery.raw(text, values));
    const options = { retryLimit: 14, retryDelay: 5, retryBackoff: true, expireInSeconds: 30 };
    await ctx.jobs.send(MESSAGES, { userId, body }, { ...options, db: { executeSql } });
}
