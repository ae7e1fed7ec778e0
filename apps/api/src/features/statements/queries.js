import { NAIRA, plain } from '@crypto-naira/shared/amounts';
import { sql } from 'kysely';
import { TRANSACTION_TYPES, transactionView } from '../transactions/view.js';

const PAGE_SIZE = 1000;

/** What a transaction has moved in its user's wallet, from `start` on. */
const entriesFrom = (start) => sql`
    select currency, amount, created_at from ledger_entries
    where transaction_id = t.id and user_id = t.user_id and created_at >= ${start}`;

/** Each currency's balance as a period began and ended: today's, less what the ledger has posted since. */
export async function balancesOver(db, userId, { start, end }) {
    const { rows } = await sql`
        select currency, amount - coalesce(since_start, 0) as opening, amount - coalesce(since_end, 0) as closing
        from balances left join (
            select currency, sum(amount) as since_start, sum(amount) filter (where e.created_at >= ${end}) as since_end
            from transactions t, lateral (${entriesFrom(start)}) e
            where t.user_id = ${userId} and t.updated_at >= ${start} group by currency
        ) posted using (currency)
        where user_id = ${userId} order by currency <> ${NAIRA}, currency`.execute(db);
    return rows.map(({ currency, opening, closing }) => ({
        currency,
        opening: plain(opening),
        closing: plain(closing),
    }));
}

/** The fields that a line takes from its transaction. */
export const LINE_FIELDS = [
    'reference',
    'createdAt',
    'type',
    'title',
    'direction',
    'status',
    'counterparty',
    'note',
    'nairaKobo',
    'feeKobo',
    'assetCode',
];

function lineOf(row) {
    const transaction = transactionView(row);
    return {
        ...Object.fromEntries(LINE_FIELDS.map((name) => [name, transaction[name]])),
        nairaInKobo: Number(row.nairaIn),
        nairaOutKobo: Number(row.nairaOut),
        cryptoIn: plain(row.cryptoIn),
        cryptoOut: plain(row.cryptoOut),
    };
}

/**
 * Yields, oldest first and a page at a time, each transaction that was made in a period or moved
 * money in it, with what it moved then.
 */
export async function* linesOver(db, userId, { start, end }) {
    const moved = (which) => sql`abs(coalesce(sum(amount) filter (where ${which}), 0))`;
    let last = { createdAt: new Date(0), seq: 0 };
    for (;;) {
        const { rows } = await sql`
            select t.*, moves.* from (
                select t.* from unnest(${TRANSACTION_TYPES}::text[]) as types (name), lateral (
                    select * from transactions
                    where user_id = ${userId} and type = name and listing <> 'hidden' and updated_at >= ${start}
                        and (created_at, seq) > (${last.createdAt}, ${last.seq}) and created_at < ${end}
                    order by created_at, seq limit ${PAGE_SIZE}) t
                order by created_at, seq limit ${PAGE_SIZE}
            ) t, lateral (
                select count(*) > 0 as has_moved,
                    ${moved(sql`currency = ${NAIRA} and amount > 0`)} as naira_in,
                    ${moved(sql`currency = ${NAIRA} and amount < 0`)} as naira_out,
                    ${moved(sql`currency <> ${NAIRA} and amount > 0`)} as crypto_in,
                    ${moved(sql`currency <> ${NAIRA} and amount < 0`)} as crypto_out,
                    t.created_at::text as exact_time
                from (${entriesFrom(start)}) e where e.created_at < ${end}) moves
            order by t.created_at, seq`.execute(db);
        yield rows.filter((row) => row.hasMoved || row.createdAt >= start).map(lineOf);
        if (rows.length < PAGE_SIZE) return;
        last = { createdAt: rows.at(-1).exactTime, seq: rows.at(-1).seq };
    }
}
