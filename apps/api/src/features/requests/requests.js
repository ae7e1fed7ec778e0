import { RailsError } from '@crypto-naira/rails/client';
import { randomToken } from '@crypto-naira/service/secrets';
import { DAY } from '@crypto-naira/service/time';
import { formatNaira } from '@crypto-naira/shared/format';
import { lagosDate } from '@crypto-naira/shared/lagosTime';
import { found, invalidField } from '@crypto-naira/shared/refusal';
import { record } from '../../db/changes.js';
import { notify } from '../../db/notify.js';
import { spendTry } from '../../db/throttles.js';
import { withUser } from '../../db/userLocks.js';
import { virtualAccount } from '../incoming/destinations.js';
import { findOtherUser } from '../users/lookups.js';
import { findSharedRequest, ownRequest, requestView } from './queries.js';
import { checkOpen, statusOf, updateRequest } from './state.js';

const REQUESTS_PER_DAY = 500;

function noticeTo(userId, request, title, body) {
    return userId && notify({ userId, requestId: request.id, title, body });
}

export async function createRequest(ctx, requesterId, { payer: handle, payerLabel, ...terms }) {
    const at = ctx.now();
    if (terms.dueDate && terms.dueDate < lagosDate(at))
        throw invalidField('dueDate', 'The due date has passed.');
    const payer = handle && (await findOtherUser(ctx, requesterId, handle));
    await spendTry(
        ctx,
        [{ key: `payment requests ${requesterId}`, limit: REQUESTS_PER_DAY, windowMs: DAY }],
        `You can make ${REQUESTS_PER_DAY} requests a day. Try again tomorrow.`,
    );
    return withUser(ctx, requesterId, async (trx) => {
        const { id } = await trx
            .insertInto('paymentRequests')
            .values({
                ...terms,
                requesterId,
                payerUserId: payer?.id,
                payerLabel: payer?.fullName ?? payerLabel,
                shareCode: randomToken(18),
                createdAt: at,
            })
            .returning('id')
            .executeTakeFirst();
        const request = await ownRequest(trx, id, requesterId);
        const body = `${request.requesterName} asks you for ${formatNaira(request.nairaKobo)}: ${request.description}`;
        await record(trx, at, noticeTo(payer?.id, request, 'Payment request', body));
        return requestView(ctx, request);
    });
}

// Who may close a request in each way, and who is then told.
const CLOSINGS = {
    declined: { by: 'payerUserId', name: 'payerLabel', tell: 'requesterId' },
    cancelled: { by: 'requesterId', name: 'requesterName', tell: 'payerUserId' },
};

export async function closeRequest(ctx, userId, id, status) {
    const { by, name, tell } = CLOSINGS[status];
    const { requesterId } = await ownRequest(ctx.db, id, userId, [by]);
    return withUser(ctx, requesterId, async (trx, at) => {
        const request = await ownRequest(trx, id, userId);
        checkOpen(request, at);
        const body = `${request[name]} ${status} the request for ${formatNaira(request.nairaKobo)}.`;
        await record(
            trx,
            at,
            updateRequest({ ...request, status }),
            noticeTo(request[tell], request, `Request ${status}`, body),
        );
        return requestView(ctx, { ...request, status });
    });
}

/** What anyone with the link may see. An open request has an account, unless the rails are down. */
export async function publicRequest(ctx, shareCode) {
    const request = found(await findSharedRequest(ctx.db, shareCode), 'request');
    const { id, requesterId, requesterName, nairaKobo, receivedKobo, description, dueDate } =
        request;
    const status = statusOf(request, ctx.now());
    const account =
        status === 'open'
            ? await virtualAccount(ctx, id, requesterId).catch((error) => {
                  if (error instanceof RailsError) return null;
                  throw error;
              })
            : null;
    const { mode } = ctx.settings;
    return { requesterName, nairaKobo, receivedKobo, description, dueDate, status, account, mode };
}
