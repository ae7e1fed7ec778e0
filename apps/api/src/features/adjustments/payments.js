import { formatMoney } from '@crypto-naira/shared/format';
import { found } from '@crypto-naira/shared/refusal';
import { formatDebit } from '@crypto-naira/shared/transactions';
import { sql } from 'kysely';
import { closeItems } from '../../db/attention.js';
import { record } from '../../db/changes.js';
import { lockUser } from '../../db/userLocks.js';
import { HOUSE } from '../../ledger/postings.js';
import { reversalOf } from '../../ledger/queries.js';
import { reversal } from '../../money/endings.js';
import { askRails, railOf } from '../../money/kinds.js';
import { promptCheck } from '../../money/settlementQueue.js';
import { findTransaction, saveTransaction } from '../../money/transactions.js';
import { changed } from '../console/routeKinds.js';
import { typedReference, userInWords } from './fields.js';

const fields = { reference: typedReference };

/** What the rails say of a payment: null if they never had it, and undefined if they do not answer. */
async function askAbout(ctx, { reference }) {
    const transaction = await findTransaction(ctx.db, { reference });
    return railOf(ctx, transaction) && askRails(ctx, transaction).catch(() => undefined);
}

export function checkIsPaid(reference, said) {
    if (said?.status === 'paid') return;
    const words = said === undefined ? 'are not answering about' : 'do not say that they paid';
    throw changed(`The rails ${words} ${reference}.`);
}

async function lockTransaction(trx, reference) {
    const userId = found((await findTransaction(trx, { reference }))?.userId, 'transaction');
    const user = await lockUser(trx, userId);
    return { user, transaction: await findTransaction(trx, { reference }) };
}

/** The entries that undo one step. What a refund took out of transit has really left the bank. */
async function undoing(trx, { id }, step) {
    const entries = await trx
        .selectFrom('ledgerEntries')
        .select(['account', 'currency', 'userId', sql`trim_scale(-amount)`.as('amount')])
        .where((is) => is.and({ transactionId: id, step }))
        .execute();
    return entries.map((entry) =>
        entry.account === HOUSE.inTransit.account ? { ...entry, ...HOUSE.bank } : entry,
    );
}

/** A refund that was also paid, or a credit whose money never came. */
export const takeBack = {
    fields,
    ask: askAbout,
    async assess(trx, _at, { reference }, { said }) {
        const { user, transaction } = await lockTransaction(trx, reference);
        const { id, status, direction, sourceKey } = transaction;
        const isRefund = status === 'reversed';
        if (isRefund) checkIsPaid(reference, said);
        else if (!(status === 'completed' && direction === 'in' && sourceKey))
            throw changed(`${reference} is neither a refund nor a credited deposit.`);
        const entries = await undoing(trx, transaction, isRefund ? 'reverse' : 'open');
        const { amount, currency } = found(
            entries.find(({ userId }) => userId),
            'credit',
        );
        const why = `${reference} ${isRefund ? 'was given back, and then paid after all' : 'was credited for money that did not come'}.`;
        return {
            matter: reference,
            user,
            summary: `Take ${formatMoney(amount.slice(1), currency)} back from ${userInWords(user)}. ${why}`,
            told: why,
            entries,
            finish: (_trx, at) => closeItems(trx, at, { transactionId: id }),
        };
    },
};

export const failPayout = {
    fields,
    ask: askAbout,
    async assess(trx, at, { reference }, { ctx, said }) {
        const { user, transaction } = await lockTransaction(trx, reference);
        const rail = found(railOf(ctx, transaction), 'payout or bill');
        if (transaction.status === 'reversed') throw changed(`${reference} is already reversed.`);
        if (said?.status === 'paid') throw changed(`The rails say that ${reference} is paid.`);
        return {
            matter: reference,
            user,
            summary: `Fail the ${transaction.status} payment ${reference}, and give ${formatDebit(transaction)} back to ${userInWords(user)}.`,
            async finish(_trx, _at, id) {
                const entries = await reversalOf(trx, transaction.id);
                const details = { adjustment: { id } };
                const { ended, changes } = reversal(rail, transaction, at, {
                    entries,
                    user,
                    details,
                });
                // The rails may yet pay it, so they are still asked.
                await record(trx, at, saveTransaction(ended), changes, promptCheck(rail, ended));
            },
        };
    },
};
