import { formatNaira } from '@crypto-naira/shared/format';
import { transfersPausedRefusal } from '@crypto-naira/shared/holds';
import { railMinimumRefusal } from '@crypto-naira/shared/limits';
import { Refusal } from '@crypto-naira/shared/refusal';
import { bankTransferSchema, userTransferSchema } from '@crypto-naira/shared/schemas/payments';
import { notify } from '../../db/notify.js';
import { HOUSE, move, posting, walletOf } from '../../ledger/postings.js';
import { newTransaction } from '../../money/transactions.js';
import { lookUpAccount } from '../banks/lookup.js';
import { payoutFields, payoutRail } from '../banks/payouts.js';
import { noticeAbout, receivedNotice } from '../notifications/paymentNotices.js';
import { findOtherUser } from '../users/lookups.js';

/** A payment from the user to `facts.otherUser`: a transaction and a notification for each. */
export function paymentBetweenUsers(
    { user, facts: { otherUser }, pauses, now, create },
    { sourceKey, ...fields },
    title,
) {
    if (pauses.transfersPaused) throw transfersPausedRefusal();
    const sideFacing = ({ id, fullName, username }) => ({
        ...fields,
        status: 'completed',
        counterparty: `${fullName} (@${username})`,
        details: { ...fields.details, otherUserId: id },
    });
    const sent = create({ ...sideFacing(otherUser), sourceKey });
    const received = newTransaction(now, {
        ...sideFacing(user),
        userId: otherUser.id,
        type: sent.type,
        direction: 'in',
    });
    const { nairaKobo, counterparty } = sent;
    return {
        transactions: [sent, received],
        postings: [
            posting(sent.id, 'open', [move(walletOf(user.id), HOUSE.betweenUsers, nairaKobo)]),
            posting(received.id, 'open', [
                move(HOUSE.betweenUsers, walletOf(otherUser.id), nairaKobo),
            ]),
        ],
        changes: [
            notify(
                noticeAbout(sent, title, `You paid ${formatNaira(nairaKobo)} to ${counterparty}.`),
            ),
            notify(receivedNotice(received, user.fullName)),
        ],
    };
}

/** A transaction that takes naira from the wallet for the rails to pay out. */
export function paymentThroughRails(transaction) {
    const { id, userId, nairaKobo } = transaction;
    const refusal = railMinimumRefusal(nairaKobo);
    if (refusal) throw refusal;
    return {
        transactions: [transaction],
        postings: [posting(id, 'open', [move(walletOf(userId), HOUSE.inTransit, nairaKobo)])],
    };
}

function recipientChanged() {
    const message =
        'That name no longer belongs to the person you checked. Nothing was sent. Look them up again.';
    return new Refusal('RECIPIENT_CHANGED', message, { fields: { recipient: message } });
}

export const transferToUser = {
    name: 'transfer_user',
    type: 'transfer_user',
    schema: userTransferSchema,
    title: () => 'Money sent',
    async prepare(ctx, userId, { recipient, recipientId }) {
        const otherUser = await findOtherUser(ctx, userId, recipient).catch((error) => {
            throw recipientId && error.code === 'NOT_FOUND' ? recipientChanged() : error;
        });
        if (recipientId && recipientId !== otherUser.id) throw recipientChanged();
        return { otherUser };
    },
    reads: {
        closed: (db, given) =>
            db.selectFrom('users').select('closedAt').where('id', '=', given('otherUserId')),
    },
    plan(situation) {
        if (situation.closed) throw recipientChanged();
        const { nairaKobo, note } = situation.input;
        return paymentBetweenUsers(situation, { nairaKobo, details: { note } }, 'Money sent');
    },
};

export const transferToBank = {
    name: 'transfer_bank',
    type: 'transfer_bank',
    schema: bankTransferSchema,
    title: () => 'Bank transfer',
    rail: payoutRail('Transfer paid'),
    prepare: async (ctx, userId, input) => ({ bank: await lookUpAccount(ctx, userId, input) }),
    plan: ({ input: { nairaKobo, note }, facts, create }) =>
        paymentThroughRails(create({ nairaKobo, ...payoutFields(facts.bank, { note }) })),
};
