import { SECOND, plus } from '@crypto-naira/service/time';
import { wordMessage } from '../notifications/messageText.js';
import { contactColumn } from '../users/queries.js';

const RETRY_MS = 30 * SECOND;

/** Sends the alerts that are due, in order. One that fails is tried again until housekeeping drops it. */
export async function sendAlerts({ db, rails, now, log }) {
    const due = await db
        .updateTable('unsentAlerts')
        .set({ nextTryAt: plus(now(), RETRY_MS) })
        .where('nextTryAt', '<=', now())
        .returningAll()
        .execute();
    due.sort((one, other) => one.seq - other.seq);

    async function sendAllTo(contact) {
        for (const { id, ...words } of due.filter((alert) => alert.contact === contact)) {
            await rails.sendMessage({
                id,
                ...wordMessage({ ...contactColumn(contact), ...words }),
            });
            await db.deleteFrom('unsentAlerts').where('id', '=', id).execute();
        }
    }
    await Promise.all(
        [...new Set(due.map(({ contact }) => contact))].map((contact) =>
            sendAllTo(contact).catch((error) =>
                log.error({ err: error.cause ?? error }, 'an alert was not sent'),
            ),
        ),
    );
}
