import { findRow } from '@crypto-naira/service/db/findRow';
import { found } from '@crypto-naira/shared/refusal';
import { readPage } from '../../db/paging.js';
import { statusOf } from './state.js';

function requests(db) {
    return db
        .selectFrom('paymentRequests')
        .innerJoin('users', 'users.id', 'requesterId')
        .selectAll('paymentRequests')
        .select('fullName as requesterName');
}

export function requestView(ctx, { seq, ...request }) {
    const shareUrl = `${ctx.settings.publicUrl}/pay/${request.shareCode}`;
    return { ...request, status: statusOf(request, ctx.now()), shareUrl };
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
