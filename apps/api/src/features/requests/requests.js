import { randomToken } from '@crypto-naira/service/secrets';
import { DAY } from '@crypto-naira/service/time';
import { toNairaText } from '@crypto-naira/shared/amounts';
import { formatNaira } from '@crypto-naira/shared/format';
import { lagosDate } from '@crypto-naira/shared/lagosTime';
import { invalidField } from '@crypto-naira/shared/refusal';
import { record } from '../../db/changes.js';
import { makeOnce } from '../../db/makeOnce.js';
import { notify } from '../../db/notify.js';
import { spendTry } from '../../db/throttles.js';
import { withUser } from '../../db/userLocks.js';
import { listMarkets, pricesUnavailable, worthKoboOf } from '../prices/market.js';
import { findOtherUser } from '../users/lookups.js';
import { openRequestsOf, ownRequest, requestView } from './queries.js';
import { DOLLAR_COINS, checkOpen, updateRequest } from './state.js';

const REQUESTS_PER_DAY = 500;

function noticeTo(userId, request, title, body) {
    return userId && notify({ userId, requestId: request.id, title, body });
}

async function worthOfDollars(db, usdCents) {
    const markets = await listMarkets(db);
    const priced = markets.find(({ code, priceUsd }) => priceUsd && DOLLAR_COINS.includes(code));
    if (!priced) throw pricesUnavailable();
    return worthKoboOf(toNairaText(usdCents), priced);
}

export async function createRequest(ctx, requesterId, input, key) {
    const { payer: handle, payerLabel, ...terms } = input;
    const payer = handle && (await findOtherUser(ctx, requesterId, handle));
    await spendTry(
        ctx,
        [{ key: `payment requests ${requesterId}`, limit: REQUESTS_PER_DAY, windowMs: DAY }],
        `You can make ${REQUESTS_PER_DAY} requests a day. Try again tomorrow.`,
    );

    async function make(trx, at, { fullName, username }) {
        if (terms.dueDate && terms.dueDate < lagosDate(at))
            throw invalidField('dueDate', 'The due date has passed.');
        const request = await trx
            .insertInto('paymentRequests')
            .values({
                ...terms,
                nairaKobo: terms.nairaKobo ?? (await worthOfDollars(trx, terms.usdCents)),
                requesterId,
                payerUserId: payer?.id,
                payerLabel: payer?.fullName ?? payerLabel,
                shareCode: randomToken(18),
                createdAt: at,
            })
            .returningAll()
            .executeTakeFirst();
        const body = `${fullName} (@${username}) asks you for ${formatNaira(request.nairaKobo)}: ${request.description}`;
        await record(trx, at, noticeTo(payer?.id, request, 'Payment request', body));
        return request.id;
    }

    return withUser(ctx, requesterId, async (trx, at, user) => {
        const id = await makeOnce(trx, at, { userId: requesterId, key, input }, () =>
            make(trx, at, user),
        );
        return requestView(ctx, await ownRequest(trx, id, requesterId));
    });
}

// Who may close a request in each way, and who is then told.
const CLOSINGS = {
    declined: { by: 'payerUserId', name: 'payerLabel', tell: 'requesterId' },
    cancelled: { by: 'requesterId', name: 'requesterName', tell: 'payerUserId' },
};

function closing(request, status) {
    const { name, tell } = CLOSINGS[status];
    const body = `${request[name]} ${status} the request for ${formatNaira(request.nairaKobo)}.`;
    return [
        updateRequest({ ...request, status }),
        noticeTo(request[tell], request, `Request ${status}`, body),
    ];
}

export async function closeRequest(ctx, userId, id, status) {
    const { requesterId } = await ownRequest(ctx.db, id, userId, [CLOSINGS[status].by]);
    return withUser(ctx, requesterId, async (trx, at) => {
        const request = await ownRequest(trx, id, userId);
        checkOpen(request, at);
        await record(trx, at, closing(request, status));
        return requestView(ctx, { ...request, status });
    });
}

/** Cancels what a user has asked for, and declines what they were asked. */
export async function closeOpenRequests(trx, at, userId) {
    const open = await openRequestsOf(trx, userId);
    await record(
        trx,
        at,
        open.map((request) =>
            closing(request, request.requesterId === userId ? 'cancelled' : 'declined'),
        ),
    );
}
