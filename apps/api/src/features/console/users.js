import { found } from '@crypto-naira/shared/refusal';
import { registerSchema } from '@crypto-naira/shared/schemas/auth';
import { optionalText } from '@crypto-naira/shared/schemas/fields';
import { z } from 'zod';
import { logAction } from '../../db/auditLog.js';
import { record } from '../../db/changes.js';
import { notify } from '../../db/notify.js';
import { pageField } from '../../db/paging.js';
import { withUser } from '../../db/userLocks.js';
import { freeze, unfreeze } from '../../money/freezes.js';
import { listBankAccounts } from '../banks/savedAccounts.js';
import { setAsidesOf } from '../incoming/setAside.js';
import { requireRole } from '../staff/roles.js';
import { listTickets } from '../support/tickets.js';
import { listTransactions } from '../transactions/queries.js';
import { limitsOf } from '../users/limits.js';
import { findUser, updateUser, userView } from '../users/queries.js';
import { setTier } from '../users/tiers.js';
import { holdingsOf } from '../wallets/holdings.js';
import { readLog } from './log.js';
import { action, changed, onlyFor, read, reason } from './routeKinds.js';

export function staffViewOf(user) {
    const { frozenReason, closedAt, closedContact } = user;
    return { ...userView(user), frozenReason, closedAt, closedContact };
}

export async function userFile(ctx, id) {
    const { db } = ctx;
    const user = staffViewOf(found(await findUser(db, { id }), 'user'));
    const [holdings, limits, { tickets }, { actions }, setAsides, bankAccounts] = await Promise.all(
        [
            holdingsOf(db, id),
            limitsOf(ctx, id),
            listTickets(db, id),
            readLog(db, { userId: id }),
            setAsidesOf(db, id),
            listBankAccounts(db, id),
        ],
    );
    return { user, ...holdings, limits, tickets, actions, setAsides, bankAccounts };
}

/** `seenReason` is the reason for the freeze that its agent was shown. */
export function setFrozen(ctx, actor, { id, frozen, reason, seenReason }) {
    return withUser(ctx, id, (trx, at, user) => {
        const { frozenReason } = found(user, 'user');
        if (user.frozen === frozen)
            throw changed(
                frozen
                    ? `This account is already frozen: ${frozenReason}`
                    : 'This account is not frozen.',
            );
        if (seenReason && seenReason !== frozenReason)
            throw changed(`This account is now frozen for another reason: ${frozenReason}`);
        return record(trx, at, (frozen ? freeze : unfreeze)(actor, id, reason));
    });
}

function correctName(ctx, actor, { id: userId, fullName, reason }) {
    return withUser(ctx, userId, async (trx, at, user) => {
        if (found(user, 'user').fullName === fullName) return;
        await updateUser(trx, userId, { fullName });
        const detail = `${user.fullName} became ${fullName}: ${reason}`;
        await record(
            trx,
            at,
            logAction({ actor, userId, action: 'corrected the name', detail }),
            notify({ userId, title: 'Your name was corrected', body: `It is now ${fullName}.` }),
        );
    });
}

export const userDeskRoutes = [
    read('/users/:id', {}, (ctx, { params }) => userFile(ctx, params.id)),
    read('/users/:id/transactions', { page: pageField }, ({ db }, { params, query }) =>
        listTransactions(db, { userId: params.id, ...query }),
    ),
    action(
        '/users/:id/frozen',
        { frozen: z.boolean(), reason, seenReason: optionalText(2000) },
        (ctx, actor, input, agent) => {
            if (!input.frozen) requireRole(agent, 'senior');
            return setFrozen(ctx, actor, input);
        },
    ),
    action(
        '/users/:id/name',
        registerSchema.pick({ fullName: true }).extend({ reason }),
        correctName,
    ),
    ...onlyFor('senior', [
        action('/users/:id/tier', { tier: z.number().int().min(1).max(100) }, setTier),
    ]),
];
