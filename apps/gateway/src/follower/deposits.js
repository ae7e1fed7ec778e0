import { sql } from 'kysely';

/** The `reportHeight` of a deposit that has changed: its event is due at any height. */
export const AT_ONCE = 0;

const isUnmined = sql`state in ('mempool', 'orphaned')`;

/**
 * Stores what a block pays or, with no `hash`, what the mempool does. A deposit that is known takes
 * the new details. Only a re-org takes one out of its block.
 */
export async function recordPayments(trx, network, { height = null, hash = null, payments }) {
    if (payments.length === 0) return;
    await sql`
        insert into deposits as known (network, txid, index, address, asset_code, amount, contract,
            maturity, traced, state, height, block_hash, report_height)
        select ${network}, txid, index, address, "assetCode", amount, contract,
            coalesce(maturity, 0), coalesce(traced, false), ${hash ? 'mined' : 'mempool'},
            ${height}, ${hash}, ${AT_ONCE}
        from json_to_recordset(${JSON.stringify(payments)}::text::json) as paid (txid text,
            index bigint, address text, "assetCode" text, amount text, contract text,
            maturity integer, traced boolean)
        on conflict (network, txid, index) do update
        set address = excluded.address, asset_code = excluded.asset_code, amount = excluded.amount,
            contract = excluded.contract, state = excluded.state, height = excluded.height,
            block_hash = excluded.block_hash, report_height = excluded.report_height
        where (known.state <> 'mined' or excluded.state = 'mined')
            and (known.state, known.block_hash, known.asset_code)
                is distinct from (excluded.state, excluded.block_hash, excluded.asset_code)
    `.execute(trx);
}

/** A block that is read again pays what it did, though the node may no longer trace it. */
export function restoreDeposits(trx, network, fromHeight) {
    return sql`
        update deposits set state = 'mined', height = blocks.height, report_height = ${AT_ONCE}
        from blocks
        where blocks.network = ${network} and blocks.height >= ${fromHeight}
            and deposits.network = ${network} and block_hash = blocks.hash and state <> 'mined'
    `.execute(trx);
}

/** Their unsent events go too: a count that is no longer true must not credit anyone. */
export function orphanDepositsAbove(trx, network, height) {
    return sql`
        with orphans as (
            update deposits set state = 'orphaned', height = ${height + 1}, report_height = null
            where network = ${network} and height > ${height} and state in ('mined', 'orphaned')
            returning id
        )
        delete from outbox where deposit_id in (select id from orphans)
    `.execute(trx);
}

export function unminedDeposits(db, network) {
    return db
        .selectFrom('deposits')
        .selectAll()
        .where('network', '=', network)
        .where(isUnmined)
        .execute();
}

/** Puts those of `deposits` that are still unmined in `state`. */
export async function markUnmined(trx, deposits, state) {
    if (deposits.length === 0) return;
    await trx
        .updateTable('deposits')
        .set({ state, reportHeight: AT_ONCE })
        .where(sql`id = any (${deposits.map(({ id }) => id)})`)
        .where(isUnmined)
        .execute();
}

export function outputOf({ txid, index }) {
    return `${txid}:${index}`;
}

/** Our deposits in the transactions that `outputs` belong to. */
export function depositsBeside(db, network, outputs) {
    return db
        .selectFrom('deposits')
        .select(['txid', 'index'])
        .where('network', '=', network)
        .where(sql`txid = any (${outputs.map((output) => output.split(':')[0])})`)
        .execute();
}

export function paidAddresses(db) {
    return db
        .selectFrom('deposits')
        .select(['network', 'address'])
        .distinct()
        .where('state', '<>', 'dropped')
        .orderBy('network')
        .orderBy('address')
        .execute();
}
