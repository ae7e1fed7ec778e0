import { id } from '@crypto-naira/shared/schemas/fields';
import { count, list, nextPage, time } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';
import { pageField, readPage } from '../../db/paging.js';
import { Notification } from './notificationReply.js';
import { cancelMessages } from './unsentMessages.js';

/** The badge says "99+" from here on, so no more are counted. */
const MAX_COUNTED = 100;
const SINCE_RULE = 'Give since as an ISO 8601 time, from 1970 on.';

async function countUnread(db, userId) {
    const unread = db
        .selectFrom('notifications')
        .select('userId')
        .where('userId', '=', userId)
        .where('read', '=', false)
        .limit(MAX_COUNTED);
    const row = await db
        .selectFrom(unread.as('unread'))
        .select(db.fn.countAll().as('total'))
        .executeTakeFirst();
    return row.total;
}

async function listNotifications({ db, now }, userId, { since, page }) {
    const serverTime = now();
    const query = db
        .selectFrom('notifications')
        .selectAll()
        .where('userId', '=', userId)
        .$if(Boolean(since), (newer) => newer.where('createdAt', '>', new Date(since)));
    const [{ rows, nextPage }, unreadCount] = await Promise.all([
        readPage(query, 'notifications', page),
        countUnread(db, userId),
    ]);
    await cancelMessages(db, rows);
    return {
        notifications: rows.map(({ seq, ...shown }) => shown),
        nextPage,
        unreadCount,
        serverTime,
    };
}

async function markRead(db, userId, ids) {
    await db
        .updateTable('notifications')
        .set({ read: true })
        .where('userId', '=', userId)
        .where('read', '=', false)
        .$if(Boolean(ids), (some) => some.where('id', 'in', ids))
        .execute();
}

export const notificationRoutes = [
    {
        method: 'get',
        path: '/notifications',
        summary: 'List notifications, newest first; `unreadCount` stops at 100',
        query: z.object({
            since: z
                .string()
                .datetime({ offset: true, message: SINCE_RULE })
                .refine((since) => Date.parse(since) >= 0, SINCE_RULE)
                .optional(),
            page: pageField,
        }),
        reply: list('notifications', Notification, {
            nextPage,
            unreadCount: count,
            serverTime: time,
        }),
        handle: (ctx, { auth, query }) => listNotifications(ctx, auth.userId, query),
    },
    {
        method: 'post',
        path: '/notifications/read',
        summary: 'Mark some notifications as read, or all of them without `ids`',
        body: z.object({ ids: z.array(id('That is not an id.')).min(1).max(100).optional() }),
        handle: ({ db }, { auth, body }) => markRead(db, auth.userId, body.ids),
    },
];
