import { randomUUID } from 'node:crypto';
import { defineWrite } from './changes.js';

/** The signal that a user has a new notification. */
export const newsFor = (userId) => `news:${userId}`;

const addNotification = defineWrite({
    columns: {
        id: 'uuid',
        userId: 'uuid',
        title: 'text',
        body: 'text',
        transactionId: 'uuid',
        requestId: 'uuid',
        ticketId: 'uuid',
    },
    statement: ({ given, at }) => `
        insert into notifications (id, user_id, title, body, transaction_id, request_id, ticket_id, created_at)
        select *, ${at} from ${given}`,
    signal: ({ userId }) => newsFor(userId),
});

const addMessage = defineWrite({
    columns: { id: 'uuid', kind: 'text', worthKobo: 'numeric', parts: 'jsonb' },
    statement: ({ given, at }) => `
        insert into unsent_messages (notification_id, kind, worth_kobo, parts, next_try_at)
        select *, ${at} from ${given}`,
});

/** The changes that tell a user something. With a `message` it is also sent: see jobs/messages.js. */
export function notify({ id = randomUUID(), message, ...notice }) {
    return [addNotification({ id, ...notice }), message && addMessage({ id, ...message })];
}

/** The change that has a user's open apps read everything again, with no notification. */
export const refreshApps = defineWrite({
    columns: { userId: 'uuid' },
    statement: ({ given }) => `
        update users set quiet_changes = quiet_changes + 1 from ${given} where id = "userId"`,
    signal: ({ userId }) => newsFor(userId),
});
