import { NAIRA } from '@crypto-naira/shared/amounts';
import { formatNaira } from '@crypto-naira/shared/format';
import { recordChanges } from '../../db/changes.js';
import { HOUSE, move, posting, walletOf } from '../../ledger/postings.js';
import { lockUser } from '../../money/holds.js';
import { receivedNotice } from '../../money/notices.js';
import { newTransaction } from '../../money/records.js';
import { findRequest } from '../requests/queries.js';
import { afterReceiving } from '../requests/state.js';
import { isSameArrival, lockArrival } from './arrivals.js';
import { flagCredited } from './contradictions.js';
import { findVirtualAccount } from './destinations.js';
import { creditKey } from './identity.js';
import { MOST_CREDITED_KOBO, OBSTACLES } from './obstacles.js';
import { setAside } from './setAside.js';

function arrivalOf(credit, account) {
    const { amountKobo, accountNumber, sessionId, senderName } = credit;
    const sizeObstacle = amountKobo > MOST_CREDITED_KOBO ? OBSTACLES.tooLarge : undefined;
    return {
        key: creditKey(credit),
        userId: account?.userId ?? null,
        currency: NAIRA,
        amount: amountKobo,
        status: 'completed',
        summary: `${formatNaira(amountKobo)} from ${senderName || 'an unnamed sender'} to ${accountNumber} (session ${sessionId})`,
        obstacle: account ? sizeObstacle : OBSTACLES.noOwner,
        isListed: true,
    };
}

/** A transfer for a request is credited even if short, over or late. */
async function creditAccount(trx, at, { userId, ownerId }, credit) {
    await lockUser(trx, userId);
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

export async function receiveCredit(trx, at, credit) {
    const account = await findVirtualAccount(trx, credit.accountNumber);
    const arrival = arrivalOf(credit, account);
    const { transaction, aside } = await lockArrival(trx, arrival.key);
    if (transaction) {
        if (!isSameArrival(transaction, arrival))
            await flagCredited(trx, at, transaction, arrival, 'shares its session id with another');
    } else if (aside || arrival.obstacle) await setAside(trx, at, arrival, aside);
    else await creditAccount(trx, at, account, credit);
}
