import { Decimal, toKobo } from '@crypto-naira/shared/amounts';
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
    columns: {
        id: 'uuid',
        status: 'text',
        receivedKobo: 'bigint',
        receivedUsd: 'numeric',
        paidTransactionId: 'uuid',
    },
    statement: ({ given }) => `
        update payment_requests set
            status = given.status, received_kobo = "receivedKobo", received_usd = "receivedUsd",
            paid_transaction_id = coalesce(paid_transaction_id, "paidTransactionId")
        from ${given} where payment_requests.id = given.id`,
});

/** Each counts as a dollar. Any other coin is credited, and counts as none. */
export const DOLLAR_COINS = ['USDT', 'USDC'];

/** A request once `transaction` has brought money for it. */
export function afterReceiving(request, { id, nairaKobo, assetCode, cryptoAmount }, now) {
    const receivedKobo = request.receivedKobo + (request.usdCents ? 0 : nairaKobo);
    const receivedUsd = Decimal(request.receivedUsd)
        .plus(DOLLAR_COINS.includes(assetCode) ? cryptoAmount : 0)
        .toFixed();
    // Coins that were sent in time can confirm after the due day.
    const isCovered = request.usdCents
        ? request.status === 'open' && toKobo(receivedUsd) >= request.usdCents
        : statusOf(request, now) === 'open' && receivedKobo >= request.nairaKobo;
    return {
        ...request,
        receivedKobo,
        receivedUsd,
        ...(isCovered && { status: 'paid', paidTransactionId: id }),
    };
}
