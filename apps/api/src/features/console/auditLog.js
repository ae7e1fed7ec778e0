/** Records who did what, and when. */
export async function logAction(db, at, { actor, action, userId, detail }) {
    await db
        .insertInto('auditLog')
        .values({ actor, action, userId, detail, createdAt: at })
        .execute();
}

/** Runs `act(trx, at)` and logs the `{action, userId, detail}` that it returns, in one commit. */
export async function audited(ctx, actor, act) {
    await ctx.db.transaction().execute(async (trx) => {
        const at = ctx.now();
        await logAction(trx, at, { actor, ...(await act(trx, at)) });
    });
}

export function recentActions(db, userId) {
    return db
        .selectFrom('auditLog')
        .leftJoin('users', 'users.id', 'userId')
        .selectAll('auditLog')
        .select('fullName')
        .$if(Boolean(userId), (theirs) => theirs.where('userId', '=', userId))
        .orderBy('seq', 'desc')
        .limit(100)
        .execute();
}
