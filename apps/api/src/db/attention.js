import { findRow } from '@crypto-naira/service/db/findRow';
import { defineWrite } from './changes.js';

/** The change that lists something under "Needs attention", once for each `key`. */
export const flagForSupport = defineWrite({
    columns: {
        key: 'text',
        kind: 'text',
        summary: 'text',
        userId: 'uuid',
        transactionId: 'uuid',
        facts: 'jsonb',
    },
    statement: ({ given, at }) => `
        insert into attention_items (key, kind, summary, user_id, transaction_id, facts, created_at)
        select *, ${at} from ${given} on conflict do nothing`,
});

export async function wasFlagged(db, { key }) {
    return Boolean(await findRow(db, 'attentionItems', { key }));
}

/** Marks as handled the waiting items whose columns equal `where`, and gives them. */
export function closeItems(db, at, where) {
    return db
        .updateTable('attentionItems')
        .set({ handledAt: at })
        .where((is) => is.and(where))
        .where('handledAt', 'is', null)
        .returningAll()
        .execute();
}
