import { amountChangedRefusal } from '@crypto-naira/shared/holds';
import { Refusal } from '@crypto-naira/shared/refusal';
import { requestPaymentSchema } from '@crypto-naira/shared/schemas/payments';
import { paymentBetweenUsers } from '../transfers/kinds.js';
import { findUser } from '../users/queries.js';
import { ownRequest } from './queries.js';
import { afterReceiving, checkOpen, updateRequest } from './state.js';

export const payRequest = {
    name: 'request_payment',
    type: 'request_payment',
    schema: requestPaymentSchema,
    title: () => 'Request paid',
    async prepare({ db }, userId, { requestId }) {
        const { requesterId } = await ownRequest(db, requestId, userId);
        if (requesterId === userId)
            throw new Refusal('SELF_TRANSFER', 'You cannot pay your own request.');
        return { otherUser: await findUser(db, { id: requesterId }) };
    },
    reads: {
        request: (db, given) =>
            db
                .selectFrom('paymentRequests')
                .select(['id', 'status', 'dueDate', 'description', 'nairaKobo'])
                .select(['receivedKobo', 'receivedUsd'])
                .where('id', '=', given('requestId')),
    },
    plan(situation) {
        const { request, input, now } = situation;
        checkOpen(request, now);
        // Part of it may already have come through the pay page.
        const nairaKobo = request.nairaKobo - request.receivedKobo;
        if ((input.nairaKobo ?? nairaKobo) !== nairaKobo) throw amountChangedRefusal(nairaKobo);
        const fields = {
            nairaKobo,
            sourceKey: `request ${request.id}`,
            details: { requestId: request.id, note: request.description },
        };
        const payment = paymentBetweenUsers(situation, fields, 'Request paid');
        const [sent] = payment.transactions;
        return {
            ...payment,
            changes: [payment.changes, updateRequest(afterReceiving(request, sent, now))],
        };
    },
};
