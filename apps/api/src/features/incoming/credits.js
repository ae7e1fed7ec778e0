import { formatNaira } from '@crypto-naira/shared/format';
import { recordChanges } from '../../db/changes.js';
import { HOUSE, move, posting, walletOf } from '../../ledger/postings.js';
import { flagForSupport, lockUser } from '../../money/holds.js';
import { receivedNotice } from '../../money/notices.js';
import { findTransaction, newTransaction } from '../../money/records.js';
import { findRequest } from '../requests/queries.js';
import { afterReceiving } from '../requests/state.js';
import { findVirtualAccount } from './destinations.js';

export function creditKey({ sessionId }) {
    return `credit ${sessionId}`;
}

async function setAside(trx, at, credit, reason, userId) {
    const { amountKobo, accountNumber, sessionId, senderName } = credit;
    await flagForSupport(trx, at, {
        key: creditKey(credit),
        kind: 'not_credited',
        summary: `${formatNaira(amountKobo)} from ${senderName || 'an unnamed sender'} to ${accountNumber} (session ${sessionId}) was not credited: ${reason}.`,
        userId,
    });
}

/** Applies a `transfer.received` event. A transfer for a request is credited even if short, over or late. */
export async function receiveCredit(trx, at, credit) {
    const account = await findVirtualAccount(trx, credit.accountNumber);
    if (!account) return setAside(trx, at, credit, 'the account is not one of ours');

    const { userId, ownerId } = account;
    await lockUser(trx, userId);
    const earlier = await findTransaction(trx, { sourceKey: creditKey(credit) });
    if (earlier?.userId === userId && earlier.nairaKobo === credit.amountKobo) return;
    if (earlier)
        return setAside(trx, at, credit, `${earlier.reference} has the same session id`, userId);

    const request = ownerId === userId ? undefined : await findRequest(trx, ownerId);
    const transaction = newTransaction(at, {
        userId,
        type: request ? 'request_payment' : 'fund_naira',
        direction: 'in',
        status: 'completed',
        nairaKobo: credit.amountKobo,
        counterparty: credit.senderName || 'a bank transfer',
        sessionId: credit.sessionId,
        sourceKey: creditKey(credit),
        details: { requestId: request?.id, note: request?.description },
    });
    await recordChanges(trx, {
        at,
        transactions: [transaction],
        postings: [
            posting(transaction.id, 'open', [
                move(HOUSE.bank, walletOf(userId), credit.amountKobo),
            ]),
        ],
        request: request && afterReceiving(request, transaction, at),
        notifications: [receivedNotice(transaction)],
    });
}
