import { NAIRA, plain } from '@crypto-naira/shared/amounts';
import { sql } from 'kysely';

const unit = (currency) => (currency === NAIRA ? 'kobo' : currency);

// Each check is one statement, so it sees one moment even while money moves.
const CHECKS = [
    {
        query: sql`select currency, sum(amount) as total from ledger_entries
            group by currency having sum(amount) <> 0`,
        describe: ({ currency, total }) => `The ledger sums to ${plain(total)} ${unit(currency)}.`,
    },
    {
        query: sql`select user_id, currency, coalesce(amount, 0) as amount, coalesce(total, 0) as total
            from balances full join (
                select user_id, currency, sum(amount) as total from ledger_entries
                where user_id is not null group by user_id, currency
            ) entries using (user_id, currency)
            where coalesce(amount, 0) <> coalesce(total, 0)`,
        describe: ({ userId, currency, amount, total }) =>
            `User ${userId} has a balance of ${plain(amount)} ${unit(currency)} and entries for ${plain(total)}.`,
    },
    {
        query: sql`select reference, status, moved, expected from (
                select reference, status, coalesce(moved, 0) as moved,
                    case when status = 'completed' or (status = 'pending' and direction = 'out')
                        then (case direction when 'out' then -1 else 1 end)
                            * (case when type in ('sell', 'deposit_crypto') then crypto_amount else naira_kobo end)
                        else 0 end as expected
                from transactions t, lateral (
                    select sum(amount) as moved from ledger_entries
                    where transaction_id = t.id and account = 'user'
                        and (currency <> 'NGN') = (t.type in ('sell', 'deposit_crypto'))
                ) entries
                where user_id is not null
            ) compared where moved <> expected`,
        describe: ({ reference, status, moved, expected }) =>
            `${reference} is ${status} and moved its wallet by ${plain(moved)}, not ${plain(expected)}.`,
    },
    {
        query: sql`select account, currency from (
                select account, currency, amount from ledger_entries
                union all select account, currency, -amount from ledger_totals
            ) both_ways group by account, currency having sum(amount) <> 0`,
        describe: ({ account, currency }) =>
            `Finance's total of ${account} in ${currency} is not the ledger's.`,
    },
    {
        query: sql`select reference from transactions t where status = 'pending' and direction = 'out'
            and not exists (select from settlements where transaction_id = t.id)`,
        describe: ({ reference }) => `${reference} is pending with no job to finish it.`,
    },
    {
        query: sql`select currency, sum(amount) as surplus from (
                select currency, amount from ledger_entries where account = 'suspense'
                union all select currency, -trunc(amount, 18) from set_asides where in_suspense
            ) held group by currency having sum(amount) <> 0`,
        describe: ({ currency, surplus }) =>
            `Suspense is ${plain(surplus)} ${unit(currency)} off the money that was set aside.`,
    },
];

/** Whatever is wrong inside the ledger, a sentence each. */
export async function ledgerDifferences(db) {
    const differences = [];
    for (const { query, describe } of CHECKS) {
        for (const row of (await query.execute(db)).rows) differences.push(describe(row));
    }
    return differences;
}
