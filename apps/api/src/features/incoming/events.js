import * as schemas from '@crypto-naira/rails/schemas';
import { digest } from '@crypto-naira/service/secrets';
import { flagForSupport } from '../../money/holds.js';
import { findTransaction, isPaidByRails } from '../../money/records.js';
import { SETTLEMENT_DUE, promptCheck } from '../../money/settlementQueue.js';
import { receiveCredit } from './credits.js';
import { receiveDeposit } from './deposits.js';

/** A payout or bill event is only a prompt to re-query, so a repeated or late one is harmless. */
async function promptRequery(trx, at, { reference }) {
    const transaction = await findTransaction(trx, { reference });
    if (transaction && isPaidByRails(transaction)) {
        await promptCheck(trx, transaction.id, at);
        return SETTLEMENT_DUE;
    }
    const summary = `The rails reported on ${reference}, which the ledger lacks. Run reconcile.`;
    await flagForSupport(trx, at, { key: `${reference} unknown`, kind: 'contradiction', summary });
}

const prompt = { schema: schemas.prompt, apply: promptRequery };

/** Each `apply` may return a topic to signal after the commit. */
export const EVENTS = new Map([
    ['payout.updated', prompt],
    ['bill.updated', prompt],
    ['deposit.seen', { schema: schemas.deposit, apply: receiveDeposit }],
    ['transfer.received', { schema: schemas.credit, apply: receiveCredit }],
]);

/** Stores an event and applies it in one commit. One of a type that we do not know is only stored. */
export async function receiveEvent(ctx, { id, body, type, data }) {
    const topic = await ctx.db.transaction().execute(async (trx) => {
        const at = ctx.now();
        const isNew = await trx
            .insertInto('railsEvents')
            .values({ digest: digest(`${id} ${body}`), type, body, receivedAt: at })
            .onConflict((conflict) => conflict.doNothing())
            .returning('digest')
            .executeTakeFirst();
        return isNew && EVENTS.get(type)?.apply(trx, at, data);
    });
    if (topic) ctx.signals.send(topic);
}
