import { Refusal } from '@crypto-naira/shared/refusal';
import { paymentBetweenUsers } from '../transfers/actions.js';
import { findUser } from '../users/queries.js';
import { ownRequest } from './queries.js';
import { afterReceiving, checkOpen } from './state.js';

export const payRequest = {
    type: 'request_payment',
    async prepare({ db }, userId, { requestId }) {
        const { requesterId } = await ownRequest(db, requestId, userId);
        if (requesterId === userId)
            throw new Refusal('SELF_TRANSFER', 'You cannot pay your own request.');
        return { otherUser: await findUser(db, { id: requesterId }) };
    },
    plan(situation) {
        const { request, now } = situation;
        checkOpen(request, now);
        const payment = paymentBetweenUsers(situation, {
            // Part of it may already have come through the pay page.
            nairaKobo: request.nairaKobo - request.receivedKobo,
            sourceKey: `request ${request.id}`,
            details: { requestId: request.id, note: request.description },
        });
        const [sent] = payment.transactions;
        return { ...payment, request: afterReceiving(request, sent, now) };
    },
};
