import { HOUSE, move, posting, walletOf } from '../../ledger/postings.js';
import { receivedNotice, sentNotice } from '../../money/notices.js';
import { newTransaction } from '../../money/records.js';
import { lookUpAccount, payoutFields } from '../banks/lookup.js';
import { findOtherUser, labelOf } from '../users/queries.js';

/** A payment from the user to `facts.otherUser`: a transaction and a notification for each. */
export function paymentBetweenUsers(
    { user, facts: { otherUser }, now, create },
    { sourceKey, ...fields },
) {
    const shared = { ...fields, status: 'completed' };
    const sent = create({ ...shared, sourceKey, counterparty: labelOf(otherUser) });
    const received = newTransaction(now, {
        ...shared,
        userId: otherUser.id,
        type: sent.type,
        direction: 'in',
        counterparty: labelOf(user),
    });
    return {
        transactions: [sent, received],
        postings: [
            posting(sent.id, 'open', [move(walletOf(user.id), HOUSE.betweenUsers, sent.nairaKobo)]),
            posting(received.id, 'open', [
                move(HOUSE.betweenUsers, walletOf(otherUser.id), sent.nairaKobo),
            ]),
        ],
        notifications: [sentNotice(sent), receivedNotice(received, user.fullName)],
    };
}

/** A transaction that takes naira from the wallet for the rails to pay out. */
export function paymentThroughRails(transaction) {
    const { id, userId, nairaKobo } = transaction;
    return {
        transactions: [transaction],
        postings: [posting(id, 'open', [move(walletOf(userId), HOUSE.inTransit, nairaKobo)])],
    };
}

export const transferToUser = {
    type: 'transfer_user',
    prepare: async ({ db }, userId, input) => ({
        otherUser: await findOtherUser(db, userId, input.recipient),
    }),
    plan(situation) {
        const { nairaKobo, note } = situation.input;
        return paymentBetweenUsers(situation, { nairaKobo, details: { note } });
    },
};

export const transferToBank = {
    type: 'transfer_bank',
    prepare: async ({ rails }, _userId, input) => ({ bank: await lookUpAccount(rails, input) }),
    plan: ({ input: { nairaKobo, note }, facts, create }) =>
        paymentThroughRails(create({ nairaKobo, ...payoutFields(facts.bank, { note }) })),
};
