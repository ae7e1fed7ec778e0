import { formatNaira } from '@crypto-naira/shared/format';
import { flagForSupport, wasFlagged } from '../../db/attention.js';
import { SYSTEM, logAction } from '../../db/auditLog.js';
import { record } from '../../db/changes.js';
import { railOf } from '../../money/kinds.js';
import { setPauses } from '../../money/pauses.js';
import { promptCheck } from '../../money/settlementQueue.js';
import { REFERENCE_SHAPE, findTransaction } from '../../money/transactions.js';

/** Our status for each of the rails'. */
export const STATUS_FOR = {
    pending: 'pending',
    paid: 'completed',
    failed: 'reversed',
    returned: 'reversed',
};

export const lostKey = (reference) => `${reference} lost`;

/** Only a restored backup lacks a payment that we made. Its users could now spend that money again. */
async function haltForLostPayment(trx, at, { kind, reference, status, amountKobo, accountNumber }) {
    const to = accountNumber ? ` to the account ${accountNumber}` : '';
    const summary = `The ${kind} ${reference} of ${formatNaira(amountKobo)}${to} is ${status} at the rails, and the ledger lacks it. Was an old backup restored?`;
    const facts = { kind, reference, amountKobo, accountNumber };
    const item = { key: lostKey(reference), kind: 'lost_payment', summary, facts };
    if (await wasFlagged(trx, item)) return;
    await setPauses(trx, { payoutsPaused: true, tradingPaused: true, transfersPaused: true });
    const action = 'paused payouts, trading and transfers';
    await record(
        trx,
        at,
        flagForSupport(item),
        logAction({ actor: SYSTEM, action, detail: summary }),
    );
}

/** Word of a payout or bill is only a prompt to re-query, so a repeated or late one is harmless. */
export async function promptRequery(trx, at, report, { ctx }) {
    const { reference, status } = report;
    const transaction = await findTransaction(trx, { reference });
    const rail = railOf(ctx, transaction);
    if (rail) return record(trx, at, promptCheck(rail, transaction));
    if (!REFERENCE_SHAPE.test(reference)) {
        const summary = `The rails reported on ${reference}, which the ledger lacks. Run reconcile.`;
        return record(
            trx,
            at,
            flagForSupport({ key: `${reference} unknown`, kind: 'contradiction', summary }),
        );
    }
    // An event has no status. The statement has.
    if (!status) return { inDoubt: true };
    if (status !== 'failed') await haltForLostPayment(trx, at, report);
}
