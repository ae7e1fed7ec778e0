const dueSignals = new WeakMap();

/** Runs `work(trx, at)` in one database transaction, and then sends its signals. */
export async function transact(ctx, work) {
    const topics = new Set();
    const result = await ctx.db.transaction().execute((trx) => {
        dueSignals.set(trx, topics);
        return work(trx, ctx.now());
    });
    for (const topic of topics) ctx.signals.send(topic);
    return result;
}

export function signalAfter(trx, topic) {
    dueSignals.get(trx).add(topic);
}
