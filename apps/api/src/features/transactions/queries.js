import { sql } from 'kysely';
import { readPage } from '../../db/paging.js';
import { findTransaction, transactionView } from '../../money/records.js';
import { found } from '../../refusals.js';

/** A page of the transactions whose columns equal `filters`. Quiet ones come only by type. */
export async function listTransactions(db, { page, ...filters }, size) {
    const query = db
        .selectFrom('transactions')
        .selectAll()
        .where((is) => is.and(filters))
        .where(filters.type ? sql`listing <> 'hidden'` : sql`listing = 'shown'`);
    const { rows, nextPage } = await readPage(query, 'transactions', page, size);
    return { transactions: rows.map(transactionView), nextPage };
}

/** A transaction. A pending one is held for up to `waitMs`, without a connection, until it changes. */
export async function awaitTransaction({ db, signals }, userId, id, waitMs) {
    const read = async () =>
        transactionView(found(await findTransaction(db, { id, userId }), 'transaction'));
    let wake;
    const woken = new Promise((resolve) => (wake = resolve));
    // Listening starts before the first read, so that a change between the two is not missed.
    const stopListening = signals.on(id, wake);
    const timer = setTimeout(wake, waitMs);
    try {
        const transaction = await read();
        if (transaction.status !== 'pending' || waitMs === 0) return transaction;
        await woken;
        return await read();
    } finally {
        stopListening();
        clearTimeout(timer);
    }
}
