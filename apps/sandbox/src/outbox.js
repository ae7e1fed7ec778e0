import { randomInt, randomUUID } from 'node:crypto';
import { createEventSender } from '@crypto-naira/rails/events';
import { createLog } from '@crypto-naira/service/log';

/** Events for the API, kept until it takes them. `apiUrl()` is asked when the first one goes. */
export function createOutbox(store, { apiUrl, webhookSecret, conditions }) {
    const events = store.table('events');
    const outbox = {
        waiting: () => events.entries().map(([id, event]) => ({ id, ...event })),
        remove: events.delete,
    };
    // The sandbox starts before the API and outlives it, so a retry is not worth a warning.
    const log = createLog('error');
    let sender;

    return {
        add(type, data, group) {
            if (randomInt(100) >= conditions.get('lostEventsPercent'))
                events.set(`msg_${randomUUID()}`, { type, data, group });
        },
        waiting: events.count,
        /** Loses the events that are waiting. */
        clear() {
            for (const [id] of events.entries()) events.delete(id);
        },
        async deliver() {
            if (events.count() === 0) return;
            sender ??= createEventSender({ apiUrl: apiUrl(), webhookSecret, outbox, log });
            await sender.deliver();
        },
    };
}
