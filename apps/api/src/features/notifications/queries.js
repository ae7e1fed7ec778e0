import { sql } from 'kysely';
import { readPage } from '../../db/paging.js';
import { cancelMessages } from './unsentMessages.js';

/** The badge says "99+" from here on, so no more are counted. */
const MAX_COUNTED = 100;

export function unreadQuery(db, userId) {
    const unread = db
        .selectFrom('notifications')
        .select('userId')
        .where('userId', '=', userId)
        .where(sql`not read`)
        .limit(MAX_COUNTED);
    return db.selectFrom(unread.as('unread')).select(db.fn.countAll().as('unreadCount'));
}

/** A `cursor` that differs once a user has a new notification, or a quiet change. */
export function cursorQuery(db, userId) {
    const newest = sql`(select coalesce(max(seq), 0) from notifications where user_id = users.id)`;
    return db
        .selectFrom('users')
        .select(sql`${newest} || '.' || quiet_changes`.as('cursor'))
        .where('id', '=', userId);
}

export async function listNotifications(db, userId, { since, after, page }) {
    const query = db
        .selectFrom('notifications')
        .selectAll()
        .where('userId', '=', userId)
        .$if(Boolean(since), (newer) => newer.where('createdAt', '>', new Date(since)))
        .$if(Boolean(after), (newer) => newer.where('seq', '>', parseInt(after)));
    const { rows, nextPage } = await readPage(query, 'notifications', page);
    await cancelMessages(db, rows);
    return { notifications: rows.map(({ seq, ...shown }) => shown), nextPage };
}

export async function markRead(db, userId, ids) {
    await db
        .updateTable('notifications')
        .set({ read: true })
        .where('userId', '=', userId)
        .where('read', '=', false)
        .$if(Boolean(ids), (some) => some.where('id', 'in', ids))
        .execute();
}
