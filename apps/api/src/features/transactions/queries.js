import { lagosDayEnd, lagosDayStart } from '@crypto-naira/shared/lagosTime';
import { found } from '@crypto-naira/shared/refusal';
import { periodRefusal } from '@crypto-naira/shared/schemas/period';
import { sql } from 'kysely';
import { holdUntil } from '../../db/holdUntil.js';
import { readPage } from '../../db/paging.js';
import { findTransaction } from '../../money/transactions.js';
import { matching } from './search.js';
import { transactionView } from './view.js';

/** A page of the transactions that match, and whose columns equal `filters`. Quiet ones come only by type. */
export async function listTransactions(db, { page, status, q, from, to, ...filters }, size) {
    const refusal = periodRefusal({ from, to });
    if (refusal) throw refusal;
    const query = db
        .selectFrom('transactions')
        .selectAll()
        .where((is) => is.and(filters))
        .where(filters.type ? sql`listing <> 'hidden'` : sql`listing = 'shown'`)
        .$if(Boolean(status), (some) => some.where('status', 'in', status))
        .$if(Boolean(q), (some) => some.where(matching(q)))
        .$if(Boolean(from), (some) => some.where('createdAt', '>=', lagosDayStart(from)))
        .$if(Boolean(to), (some) => some.where('createdAt', '<', lagosDayEnd(to)));
    const { rows, nextPage } = await readPage(query, 'transactions', page, size);
    return { transactions: rows.map(transactionView), nextPage };
}

/** A transaction. A pending one is held for up to `waitMs`, until it ends or gains a confirmation. */
export async function awaitTransaction(ctx, userId, id, waitMs) {
    const read = async () =>
        transactionView(found(await findTransaction(ctx.db, { id, userId }), 'transaction'));
    let first;
    const isDone = ({ status, deposit }) =>
        status !== 'pending' || deposit?.confirmations !== (first ??= deposit)?.confirmations;
    const transaction = await holdUntil(ctx, { topic: id, waitMs, read, isDone });
    // A signal can be lost.
    return waitMs === 0 || isDone(transaction) ? transaction : read();
}
