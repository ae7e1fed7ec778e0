import { lagosDate } from '@crypto-naira/shared/lagosTime';
import { Refusal } from '@crypto-naira/shared/refusal';
import { defineWrite } from '../../db/changes.js';

/** An open request expires at the end of its due day in Lagos. */
export function statusOf({ status, dueDate }, now) {
    return status === 'open' && dueDate && dueDate < lagosDate(now) ? 'expired' : status;
}

export function checkOpen(request, now) {
    const status = statusOf(request, now);
    if (status !== 'open')
        throw new Refusal('REQUEST_CLOSED', `This request is already ${status}.`);
}

/** Its requester's lock keeps a request still. */
export const updateRequest = defineWrite({
    columns: { id: 'uuid', status: 'text', receivedKobo: 'bigint', paidTransactionId: 'uuid' },
    statement: ({ given }) => `
        update payment_requests set
            status = given.status, received_kobo = "receivedKobo",
            paid_transaction_id = coalesce(paid_transaction_id, "paidTransactionId")
        from ${given} where payment_requests.id = given.id`,
});

/** The change to a locked request when `transaction` brings money for it. */
export function afterReceiving(request, transaction, now) {
    const receivedKobo = request.receivedKobo + transaction.nairaKobo;
    const isCovered = statusOf(request, now) === 'open' && receivedKobo >= request.nairaKobo;
    return updateRequest({
        id: request.id,
        receivedKobo,
        ...(isCovered
            ? { status: 'paid', paidTransactionId: transaction.id }
            : { status: request.status }),
    });
}
