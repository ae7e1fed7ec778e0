import { findRow } from '@crypto-naira/service/db/findRow';
import { formatNaira } from '@crypto-naira/shared/format';
import { found, invalidField } from '@crypto-naira/shared/refusal';
import { audited } from '../../db/auditLog.js';
import { record } from '../../db/changes.js';
import { notify } from '../../db/notify.js';
import { withUser } from '../../db/userLocks.js';
import { freeze, unfreeze } from '../../money/freezes.js';
import { railOf } from '../../money/kinds.js';
import { promptCheck } from '../../money/settlementQueue.js';
import { findTransaction } from '../../money/transactions.js';
import { findTicket, replyAsAgent, setTicketStatus } from '../support/tickets.js';
import { updateUser } from '../users/queries.js';

// All that an agent can do. None of it moves money or ends a payout.

export function setTier(ctx, actor, userId, tier) {
    return audited(ctx, actor, async (trx, at) => {
        const limits = await findRow(trx, 'limits', { tier });
        if (!limits) throw invalidField('tier', `There is no tier ${tier}.`);
        found(await updateUser(trx, userId, { tier }), 'user');
        const body = `You can now move ${formatNaira(limits.perTxKobo)} at a time and ${formatNaira(limits.dailyKobo)} a day.`;
        await record(trx, at, notify({ userId, title: `You are on tier ${tier}`, body }));
        return { action: 'set the tier', userId, detail: `Tier ${tier}` };
    });
}

export function setFrozen(ctx, actor, userId, { frozen, reason }) {
    return withUser(ctx, userId, (trx, at, user) =>
        record(trx, at, (frozen ? freeze : unfreeze)(actor, found(user, 'user').id, reason)),
    );
}

export function answerTicket(ctx, actor, id, text) {
    return audited(ctx, actor, async (trx, at) => {
        const ticket = await findTicket(trx, { id });
        await replyAsAgent(trx, at, ticket, text);
        return { action: 'replied to a ticket', userId: ticket.userId, detail: ticket.subject };
    });
}

export function closeTicket(ctx, actor, id) {
    return audited(ctx, actor, async (trx, at) => {
        const ticket = await findTicket(trx, { id });
        await setTicketStatus(trx, at, id, 'closed');
        return { action: 'closed a ticket', userId: ticket.userId, detail: ticket.subject };
    });
}

export async function requery(ctx, actor, id) {
    await audited(ctx, actor, async (trx, at) => {
        const transaction = await findTransaction(trx, { id });
        await record(
            trx,
            at,
            promptCheck(found(railOf(ctx, transaction), 'payout or bill'), transaction),
        );
        return { action: 're-queried', userId: transaction.userId, detail: transaction.reference };
    });
}

export function markHandled(ctx, actor, id, reason) {
    return audited(ctx, actor, async (trx, at) => {
        const item = await trx
            .updateTable('attentionItems')
            .set({ handledAt: at })
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirst();
        const { userId, summary } = found(item, 'item');
        return { action: 'marked an item handled', userId, detail: `${reason} (${summary})` };
    });
}
