import { findRow } from '@crypto-naira/service/db/findRow';
import { toKobo } from '@crypto-naira/shared/amounts';
import { lagosDate } from '@crypto-naira/shared/lagosTime';
import { found } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';
import { readPage } from '../../db/paging.js';
import { statusOf } from './state.js';

function requests(db) {
    return db
        .selectFrom('paymentRequests')
        .innerJoin('users', 'users.id', 'requesterId')
        .selectAll('paymentRequests')
        .select(['fullName as requesterName', 'username as requesterUsername'])
        .select(
            sql`exists (
                select from transactions where user_id = payer_user_id and kind in ('transfer_user', 'request_payment')
                    and details->>'otherUserId' = requester_id::text)`.as('hasPaidBefore'),
        );
}

export function requestView(ctx, { seq, receivedUsd, ...request }) {
    const shareUrl = `${ctx.settings.publicUrl}/pay/${request.shareCode}`;
    return {
        ...request,
        receivedUsdCents: request.usdCents && toKobo(receivedUsd),
        status: statusOf(request, ctx.now()),
        shareUrl,
    };
}

/** A request in which the user has one of `roles`, which are its columns. */
export async function ownRequest(db, id, userId, roles = ['requesterId', 'payerUserId']) {
    const request = await requests(db).where('paymentRequests.id', '=', id).executeTakeFirst();
    return found(roles.some((role) => request?.[role] === userId) && request, 'request');
}

export function findSharedRequest(db, shareCode) {
    return requests(db).where('shareCode', '=', shareCode).executeTakeFirst();
}

/** The request's row. Its requester's lock, which the caller holds, keeps it still. */
export function findRequest(trx, id) {
    return findRow(trx, 'paymentRequests', { id });
}

export async function listRequests(ctx, userId, { box, page }) {
    const query = requests(ctx.db).where(
        box === 'sent' ? 'requesterId' : 'payerUserId',
        '=',
        userId,
    );
    const { rows, nextPage } = await readPage(query, 'paymentRequests', page);
    return { requests: rows.map((request) => requestView(ctx, request)), nextPage };
}

export async function countWaitingRequests(db, payerUserId, now) {
    const { total } = await db
        .selectFrom('paymentRequests')
        .select(db.fn.countAll().as('total'))
        .where('payerUserId', '=', payerUserId)
        .where(sql`status = 'open' and coalesce(due_date >= ${lagosDate(now)}, true)`)
        .executeTakeFirst();
    return total;
}

export function openRequestsOf(db, userId) {
    return requests(db)
        .where('status', '=', 'open')
        .where((is) => is('requesterId', '=', userId).or('payerUserId', '=', userId))
        .forNoKeyUpdate('paymentRequests')
        .execute();
}
