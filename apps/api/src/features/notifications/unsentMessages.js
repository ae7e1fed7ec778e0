import { RAILS_TIMEOUT_MS } from '@crypto-naira/rails/client';
import { SECOND, plus } from '@crypto-naira/service/time';
import { sql } from 'kysely';

/** The kinds that need not go once an app has fetched their notification. */
const WAITING_KINDS = ['incoming', 'update'];

/** An open app asks for notifications every 3 seconds, and a bad network needs a few tries. */
export const WAIT_FOR_APP_MS = 20 * SECOND;

/** With the wait, this leaves time for another worker to send within the minute. */
const LEASE_MS = 3 * RAILS_TIMEOUT_MS;

/** Leases up to `limit` due messages, oldest first. A first try goes ahead of any repeat. */
export async function claimMessages(db, now, limit) {
    const { rows } = await sql`
        with claimed as (
            update unsent_messages set next_try_at = ${plus(now, LEASE_MS)}
            where notification_id = any (array(
                select m.notification_id
                from unsent_messages m join notifications n on n.id = m.notification_id
                where m.next_try_at <= ${now}
                    and (m.kind <> all (${WAITING_KINDS}) or n.created_at <= ${plus(now, -WAIT_FOR_APP_MS)})
                order by m.first_failed_at is not null, m.next_try_at, n.seq
                limit ${limit} for update of m skip locked))
            returning *
        )
        select n.id, n.user_id, n.title, n.body, u.phone, u.email,
            c.kind, c.worth_kobo::float8, c.parts, c.first_failed_at
        from claimed c
        join notifications n on n.id = c.notification_id
        join users u on u.id = n.user_id
        order by n.seq
    `.execute(db);
    return rows;
}

export async function putOffMessage(db, id, times) {
    await db.updateTable('unsentMessages').set(times).where('notificationId', '=', id).execute();
}

export async function removeMessage(db, id) {
    await db.deleteFrom('unsentMessages').where('notificationId', '=', id).execute();
}

/** An app has fetched these notifications, so their messages need not go. */
export async function cancelMessages(db, notifications) {
    const ids = notifications.map(({ id }) => id);
    if (ids.length === 0) return;
    await db
        .deleteFrom('unsentMessages')
        .where('notificationId', 'in', ids)
        .where('kind', 'in', WAITING_KINDS)
        .execute();
}
