import { flagForSupport } from '../../money/holds.js';
import { findTransaction, isPaidByRails } from '../../money/records.js';
import { SETTLEMENT_DUE, promptCheck } from '../../money/settlementQueue.js';

/** Our status for each of the rails'. */
export const STATUS_FOR = {
    pending: 'pending',
    paid: 'completed',
    failed: 'reversed',
    returned: 'reversed',
};

/** Word of a payout or bill is only a prompt to re-query, so a repeated or late one is harmless. */
export async function promptRequery(trx, at, { reference }) {
    const transaction = await findTransaction(trx, { reference });
    if (transaction && isPaidByRails(transaction)) {
        await promptCheck(trx, transaction.id, at);
        return { topic: SETTLEMENT_DUE };
    }
    const summary = `The rails reported on ${reference}, which the ledger lacks. Run reconcile.`;
    await flagForSupport(trx, at, { key: `${reference} unknown`, kind: 'contradiction', summary });
}
