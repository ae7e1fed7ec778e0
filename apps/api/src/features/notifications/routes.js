import { id } from '@crypto-naira/shared/schemas/fields';
import { count, list, nextPage, text, time } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';
import { waitField, waitMsOf } from '../../db/holdUntil.js';
import { pageField } from '../../db/paging.js';
import { Notification } from './notificationReply.js';
import { pollNotifications } from './poll.js';
import { markRead } from './queries.js';

const SINCE_RULE = 'Give since as an ISO 8601 time, from 1970 on.';

export const notificationRoutes = [
    {
        method: 'get',
        path: '/notifications',
        summary:
            'List notifications, newest first; `wait` holds the call until there is news `since` a time or `after` a cursor',
        // The poll checks the sign-in along with many others.
        access: 'token',
        query: z.object({
            since: z
                .string()
                .datetime({ offset: true, message: SINCE_RULE })
                .refine((since) => Date.parse(since) >= 0 && since < '9999', SINCE_RULE)
                .optional(),
            after: z
                .string()
                .regex(/^\d{1,15}\.\d{1,10}$/, 'Pass the cursor of the last reply.')
                .optional(),
            wait: waitField,
            page: pageField,
        }),
        reply: list('notifications', Notification, {
            nextPage,
            unreadCount: count.describe('Stops at 100'),
            cursor: text.describe(
                'Changes with each notification, and each change to a deposit or ticket',
            ),
            serverTime: time,
        }),
        handle: (ctx, { auth, query: { wait, ...asked }, res }) =>
            pollNotifications(ctx, auth, { ...asked, waitMs: waitMsOf(wait) }, res),
    },
    {
        method: 'post',
        path: '/notifications/read',
        summary: 'Mark some notifications as read, or all of them without `ids`',
        body: z.object({ ids: z.array(id('That is not an id.')).min(1).max(100).optional() }),
        handle: ({ db }, { auth, body }) => markRead(db, auth.userId, body.ids),
    },
];
