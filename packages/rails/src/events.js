import { createLog } from '@crypto-naira/service/log';
import { SECOND } from '@crypto-naira/service/time';
import { Refusal, invalidField } from '@crypto-naira/shared/refusal';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { request } from 'undici';

const AT_ONCE = 32;
const TIMEOUT_MS = 10 * SECOND;
const FIRST_RETRY_MS = SECOND / 2;
const LONGEST_RETRY_MS = 10 * SECOND;
const NEVER_ACCEPTABLE = [400, 413];

/** The event in `body`, if it was signed with `secret` in the last 5 minutes. */
export function verifyEvent(secret, body, headers) {
    try {
        return new Webhook(secret).verify(body, headers);
    } catch (error) {
        throw error instanceof WebhookVerificationError
            ? new Refusal('UNAUTHENTICATED', 'The signature is not valid.')
            : invalidField('body', 'The body is not valid JSON.');
    }
}

/** One queue for each group, and one for each event that has no group. */
function queuesOf(events) {
    const queues = new Map();
    for (const event of events) {
        const key = event.group ?? event;
        if (!queues.has(key)) queues.set(key, []);
        queues.get(key).push(event);
    }
    return [...queues.values()];
}

/**
 * Signs and posts the events in `outbox`, which is `{waiting(), remove(id)}`. `waiting` gives
 * `{id, type, data, group?}`, oldest first. Those of one group arrive in that order.
 */
export function createEventSender({ apiUrl, webhookSecret, outbox, log = createLog('warn') }) {
    const webhook = new Webhook(webhookSecret);
    const retries = new Map();

    /** The API's status, or null if it gave none. */
    async function post({ id, type, data }) {
        const body = JSON.stringify({ type, data });
        const sentAt = new Date();
        const reply = await request(`${apiUrl}/api/rails/events`, {
            method: 'POST',
            body,
            signal: AbortSignal.timeout(TIMEOUT_MS),
            headers: {
                'content-type': 'application/json',
                'webhook-id': String(id),
                'webhook-timestamp': String(Math.floor(sentAt / SECOND)),
                'webhook-signature': webhook.sign(String(id), sentAt, body),
            },
        }).catch(() => null);
        await reply?.body.dump();
        return reply?.statusCode ?? null;
    }

    function retryLater({ id, type }, status) {
        const last = retries.get(id);
        if (!last) log.warn({ id, type, status }, 'the API did not take an event; trying again');
        const waitMs = last ? Math.min(2 * last.waitMs, LONGEST_RETRY_MS) : FIRST_RETRY_MS;
        retries.set(id, { waitMs, dueAt: Date.now() + waitMs });
    }

    /** Stops at the first event that must wait. False if the API is not answering at all. */
    async function sendInOrder(queue) {
        for (const event of queue) {
            const status = await post(event);
            if (NEVER_ACCEPTABLE.includes(status)) {
                // What it reports is on the statement too, and reaches support from there.
                log.error({ event, status }, 'the API refused an event as unreadable');
            } else if (!(status >= 200 && status < 300)) {
                retryLater(event, status);
                return status !== null;
            }
            await outbox.remove(event.id);
        }
        return true;
    }

    async function deliver() {
        const waiting = await outbox.waiting();
        const ids = new Set(waiting.map(({ id }) => id));
        for (const id of retries.keys()) if (!ids.has(id)) retries.delete(id);

        const due = queuesOf(waiting).filter(([{ id }]) => !(retries.get(id)?.dueAt > Date.now()));
        while (due.length > 0) {
            // All must end before a failure is thrown, or the next call would overtake them.
            const sends = due.splice(0, AT_ONCE).map(sendInOrder);
            await Promise.allSettled(sends);
            if ((await Promise.all(sends)).includes(false)) return;
        }
    }

    return { deliver };
}
