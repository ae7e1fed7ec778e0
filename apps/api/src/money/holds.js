import { recordChanges } from '../db/changes.js';

/** Locks a user's row and returns it. It comes before any other lock on what they own. */
export function lockUser(trx, userId) {
    return trx
        .selectFrom('users')
        .selectAll()
        .where('id', '=', userId)
        .forNoKeyUpdate()
        .executeTakeFirst();
}

/** Lists something under "Needs attention", once for each `key`. Returns whether it is new. */
export async function flagForSupport(db, at, item) {
    const added = await db
        .insertInto('attentionItems')
        .values({ ...item, createdAt: at })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
    return Boolean(added);
}

/** Stops a user's outward actions because of one of their transactions, and tells them. */
export async function freezeUser(trx, at, { id, userId, reference }) {
    await trx.updateTable('users').set({ frozen: true }).where('id', '=', userId).execute();
    const notice = {
        userId,
        transactionId: id,
        title: 'Payments are on hold',
        body: `We need to check ${reference} with our partner. You can still receive money and message support.`,
    };
    await recordChanges(trx, { at, notifications: [notice] });
}
