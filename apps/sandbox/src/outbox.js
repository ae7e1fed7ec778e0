import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

const BATCH_SIZE = 32;
const RETRY_MS = 1000;

/** Signed events for the API. Each is sent again until it gets a 2xx. */
export function createOutbox(store, { apiUrl, webhookSecret }) {
    const events = store.table('events');
    const webhook = new Webhook(webhookSecret);
    const retryAt = new Map();

    async function post([id, event]) {
        const body = JSON.stringify(event);
        const sentAt = new Date();
        const reply = await fetch(`${apiUrl()}/api/rails/events`, {
            method: 'POST',
            body,
            signal: AbortSignal.timeout(10_000),
            headers: {
                'content-type': 'application/json',
                'webhook-id': id,
                'webhook-timestamp': String(Math.floor(sentAt / 1000)),
                'webhook-signature': webhook.sign(id, sentAt, body),
            },
        }).catch(() => null);
        await reply?.body?.cancel();
        if (!reply?.ok) return retryAt.set(id, Date.now() + RETRY_MS);
        events.delete(id);
        retryAt.delete(id);
    }

    return {
        add: (type, data) => events.set(`msg_${randomUUID()}`, { type, data }),
        waiting: () => events.all().length,
        async deliver() {
            const due = events.entries().filter(([id]) => !(retryAt.get(id) > Date.now()));
            while (due.length > 0) await Promise.all(due.splice(0, BATCH_SIZE).map(post));
        },
    };
}
