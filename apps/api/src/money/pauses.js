import { sql } from 'kysely';
import { signalAfter } from '../db/transact.js';
import { SETTLEMENT_DUE } from './settlementQueue.js';

/** What is stopped for everyone. */
export function pausesQuery(db) {
    return db
        .selectFrom('installation')
        .select(['tradingPaused', 'payoutsPaused', 'transfersPaused'])
        .where(sql`only_row`);
}

export async function setPauses(trx, pauses) {
    await trx.updateTable('installation').set(pauses).execute();
    signalAfter(trx, SETTLEMENT_DUE);
}
