import { findRow } from '@crypto-naira/service/db/findRow';
import { found } from '@crypto-naira/shared/refusal';
import { z } from 'zod';
import { logAction } from '../../db/auditLog.js';
import { record } from '../../db/changes.js';
import { notify } from '../../db/notify.js';
import { withUser } from '../../db/userLocks.js';
import { listBankAccounts } from '../banks/savedAccounts.js';
import { numberedPage, pageNumber } from '../console/lists.js';
import { action, changed, read, reason } from '../console/routeKinds.js';
import { sendImage } from '../support/images.js';
import { moveToTier } from '../users/tiers.js';
import { isSameName } from './names.js';

export const RAISED_TIER = 2;

async function listWaiting({ db }, { query: { page } }) {
    const query = db
        .selectFrom('limitRequests')
        .innerJoin('users', 'users.id', 'userId')
        .select([
            'limitRequests.id',
            'userId',
            'legalName',
            'limitRequests.createdAt',
            'fullName',
            'frozenReason',
        ])
        .where('status', '=', 'waiting')
        .orderBy('seq');
    async function withAccounts(request) {
        const accounts = await listBankAccounts(db, request.userId);
        const matched = (account) => ({
            ...account,
            matches: isSameName(request.legalName, account.accountName),
        });
        return { ...request, accounts: accounts.map(matched) };
    }
    const { requests, nextPage } = await numberedPage(query, 'requests', page, withAccounts);
    return { requests: await Promise.all(requests), nextPage };
}

async function review(ctx, actor, { id, status, reason }) {
    const { userId, legalName } = found(await findRow(ctx.db, 'limitRequests', { id }), 'request');
    const isApproved = status === 'approved';
    await withUser(ctx, userId, async (trx, at, user) => {
        const decided = await trx
            .updateTable('limitRequests')
            .set({ status, reason: isApproved ? null : reason })
            .where((is) => is.and({ id, status: 'waiting' }))
            .returning('id')
            .executeTakeFirst();
        if (!decided) throw changed('That request has already been decided.');
        const words = isApproved
            ? {
                  title: 'Your ID was accepted',
                  body: 'Your ID was accepted, and your limits are raised.',
              }
            : {
                  title: 'Your limit was not raised',
                  body: `We could not raise your limit: ${reason}`,
              };
        await record(
            trx,
            at,
            notify({ userId, ...words, message: { kind: 'update' } }),
            logAction({
                actor,
                userId,
                action: `${status} a higher limit`,
                detail: `${legalName}: ${reason}`,
            }),
        );
        if (isApproved) await moveToTier(trx, at, actor, user, Math.max(user.tier, RAISED_TIER));
    });
}

export const limitReviewRoutes = [
    read('/limits', { page: pageNumber }, listWaiting),
    read('/limits/:id/image', {}, ({ db }, { params, res }) =>
        sendImage(db, res, { id: params.id }, 'limitRequests'),
    ),
    action('/limits/:id', { status: z.enum(['approved', 'declined']), reason }, review),
];
