import { sql } from 'kysely';

/** The naira of the pending payments that the rails have acknowledged, or of those that they have not. */
export async function pendingKobo(db, { isAcknowledged }) {
    const { rows } = await sql`
        select coalesce(sum(naira_kobo - fee_kobo), 0)::bigint as kobo
        from settlements join transactions on id = transaction_id
        where status = 'pending' and (sent_at is not null) = ${isAcknowledged}`.execute(db);
    return rows[0].kobo;
}

/** What the bank can still pay out, as this process last read it. A bank need not say. */
export function createFloat({ db, rails }) {
    let balanceKobo = null;
    let spareKobo = null;
    let reading;

    async function ask() {
        balanceKobo = (await rails.float())?.balanceKobo ?? null;
        spareKobo =
            balanceKobo === null
                ? null
                : balanceKobo - (await pendingKobo(db, { isAcknowledged: false }));
    }
    const read = () => (reading ??= ask().finally(() => (reading = undefined)));

    return {
        read,
        balanceKobo: () => balanceKobo,
        /** The largest payment that the rails can be asked for now, or null for any. */
        mostPayableKobo: ({ payoutsPaused }) =>
            payoutsPaused ? 0 : spareKobo && Math.max(spareKobo, 0),
        promise(kobo) {
            if (spareKobo !== null) spareKobo -= kobo;
        },
        /** Whether the bank lacks the money for a payment that it has just failed. */
        async isShortOf(kobo) {
            if (balanceKobo === null) return false;
            await read().catch(() => {});
            return balanceKobo !== null && balanceKobo < kobo;
        },
    };
}
