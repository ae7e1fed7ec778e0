import { findRow } from '@crypto-naira/service/db/findRow';
import { formatNaira } from '@crypto-naira/shared/format';
import { invalidField } from '@crypto-naira/shared/refusal';
import { recordChanges } from '../../db/changes.js';
import { findTransaction, isPaidByRails } from '../../money/records.js';
import { SETTLEMENT_DUE, promptCheck } from '../../money/settlementQueue.js';
import { found } from '../../refusals.js';
import { findTicket, replyAsAgent, setTicketStatus } from '../support/tickets.js';
import { updateUser } from '../users/queries.js';
import { audited } from './auditLog.js';

// All that an agent can do. None of it moves money or ends a payout.

export function setTier(ctx, actor, userId, tier) {
    return audited(ctx, actor, async (trx, at) => {
        const limits = await findRow(trx, 'limits', { tier });
        if (!limits) throw invalidField('tier', `There is no tier ${tier}.`);
        found(await updateUser(trx, userId, { tier }), 'user');
        const body = `You can now move ${formatNaira(limits.perTxKobo)} at a time and ${formatNaira(limits.dailyKobo)} a day.`;
        await recordChanges(trx, {
            at,
            notifications: [{ userId, title: `You are on tier ${tier}`, body }],
        });
        return { action: 'set the tier', userId, detail: `Tier ${tier}` };
    });
}

export function setFrozen(ctx, actor, userId, { frozen, reason }) {
    return audited(ctx, actor, async (trx, at) => {
        found(await updateUser(trx, userId, { frozen }), 'user');
        const notice = frozen
            ? {
                  title: 'Payments are on hold',
                  body: 'You can still receive money and message support.',
              }
            : { title: 'Payments are back on', body: 'You can sell, buy, send and pay again.' };
        await recordChanges(trx, { at, notifications: [{ userId, ...notice }] });
        return {
            action: frozen ? 'froze the account' : 'unfroze the account',
            userId,
            detail: reason,
        };
    });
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
        found(transaction && isPaidByRails(transaction), 'payout or bill');
        await promptCheck(trx, id, at);
        return { action: 're-queried', userId: transaction.userId, detail: transaction.reference };
    });
    ctx.signals.send(SETTLEMENT_DUE);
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
