/*
 * A kind of payment brings all that is its own:
 *
 *   name      stored with each of its transactions, so it never changes
 *   type      the transaction's type, which the API shows
 *   schema    the body that asks for one at POST /transactions, unless it `hasOwnRoute`
 *   title     (transaction) => what it is called in a list
 *   prepare   optional; (ctx, userId, input) => facts to look up first, outside the database
 *             transaction. A `facts.otherUser` is locked together with the user.
 *   reads     optional; what to read under the lock: see db/readings.js. They are given the input's
 *             fields, `userId` and `otherUserId`.
 *   plan      ({input, facts, user, pauses, now, create, ...reads}) => `{transactions, postings,
 *             changes?}`, or throws a Refusal. `create(fields)` makes the user's own transaction,
 *             which comes first. `changes` are any other writes: see db/changes.js.
 *   explain   optional; (ctx, userId, refusal) => a fuller refusal, made after the commit
 *   rail      for a payment that the rails must make:
 *     name          'payouts' or 'bills'
 *     payeeOf       (transaction) => the code of its bank or biller
 *     instruction   (transaction) => what to send
 *     reasons       what to tell the user of one that `failed` or was `returned`, if the rails do not say
 *     notices       `paid`, `reversed` and, with `awaited`, `arrived`: each (transaction) => a notice
 *     awaited       optional; (transaction) => what a paid one still lacks, in words
 */

/** The rail of a stored transaction, if the rails pay it. */
export function railOf({ kinds }, transaction) {
    return kinds.get(transaction?.kind)?.rail;
}

/** What the rails say of a transaction now: its outcome, or null if they do not know it. */
export function askRails(ctx, transaction) {
    return ctx.rails[railOf(ctx, transaction).name].find(transaction.reference);
}
