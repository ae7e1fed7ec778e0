import { NAIRA } from '@crypto-naira/shared/amounts';
import { formatNaira } from '@crypto-naira/shared/format';
import { flagForSupport } from '../../db/attention.js';
import { record } from '../../db/changes.js';
import { notify } from '../../db/notify.js';
import { lockUser } from '../../db/userLocks.js';
import { HOUSE, move, walletOf } from '../../ledger/postings.js';
import { booking } from '../../money/transactions.js';
import { receivedNotice } from '../notifications/paymentNotices.js';
import { findRequest } from '../requests/queries.js';
import { afterReceiving, updateRequest } from '../requests/state.js';
import { isSameArrival, lockArrival } from './arrivals.js';
import { contradictionOf } from './contradictions.js';
import { findVirtualAccount } from './destinations.js';
import { creditKey } from './identity.js';
import { MOST_CREDITED_KOBO, OBSTACLES } from './obstacles.js';
import { setAside } from './setAside.js';

function obstacleTo({ amountKobo }, user) {
    if (!user) return OBSTACLES.noOwner;
    if (user.closedAt) return OBSTACLES.closed;
    return amountKobo > MOST_CREDITED_KOBO ? OBSTACLES.tooLarge : undefined;
}

function arrivalOf(credit, user) {
    const { amountKobo, accountNumber, sessionId, senderName } = credit;
    return {
        key: creditKey(credit),
        userId: user?.id ?? null,
        currency: NAIRA,
        amount: amountKobo,
        status: 'completed',
        summary: `${formatNaira(amountKobo)} from ${senderName || 'an unnamed sender'} to ${accountNumber} (session ${sessionId})`,
        obstacle: obstacleTo(credit, user),
        isListed: true,
    };
}

/** A transfer for a request is credited even if short, over or late. */
async function creditAccount(trx, at, { userId, ownerId }, credit) {
    const request = ownerId === userId ? undefined : await findRequest(trx, ownerId);
    const fields = {
        userId,
        type: request ? 'request_payment' : 'fund_naira',
        direction: 'in',
        nairaKobo: credit.amountKobo,
        counterparty: credit.senderName || 'a bank transfer',
        sessionId: credit.sessionId,
        sourceKey: creditKey(credit),
        details: {
            requestId: request?.id,
            note: request?.description,
            isPart: request && request.receivedKobo + credit.amountKobo < request.nairaKobo,
        },
    };
    const { transaction, changes } = booking(at, fields, [
        move(HOUSE.bank, walletOf(userId), credit.amountKobo),
    ]);
    await record(
        trx,
        at,
        changes,
        request && updateRequest(afterReceiving(request, transaction, at)),
        notify(receivedNotice(transaction)),
        request?.payerUserId &&
            notify({
                userId: request.payerUserId,
                requestId: request.id,
                title: 'A request was paid into',
                body: `${formatNaira(credit.amountKobo)} came by bank transfer for: ${request.description}`,
            }),
    );
}

export async function receiveCredit(trx, at, credit) {
    const account = await findVirtualAccount(trx, credit.accountNumber);
    const { transaction, aside } = await lockArrival(trx, creditKey(credit));
    const arrival = arrivalOf(credit, account && (await lockUser(trx, account.userId)));
    if (transaction) {
        const item = contradictionOf(transaction, arrival, 'shares its session id with another');
        if (!isSameArrival(transaction, arrival)) await record(trx, at, flagForSupport(item));
    } else if (aside || arrival.obstacle) await setAside(trx, at, arrival, aside);
    else await creditAccount(trx, at, account, credit);
}
