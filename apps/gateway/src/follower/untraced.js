import { HOUR, MINUTE } from '@crypto-naira/service/time';
import { sql } from 'kysely';

export async function recordUntraced(trx, network, blocks) {
    const rows = blocks
        .filter(({ untraced }) => untraced)
        .map(({ height }) => ({ network, height }));
    if (rows.length > 0) await trx.insertInto('untracedBlocks').values(rows).execute();
}

export function forgetUntraced(trx, network, heights) {
    return trx
        .deleteFrom('untracedBlocks')
        .where('network', '=', network)
        .where(sql`height = any (${heights})`)
        .execute();
}

/** `{count, first, last}` of the blocks that were read without a trace. */
export function untracedBlocks(db, network) {
    return db
        .selectFrom('untracedBlocks')
        .select(({ fn }) => [
            fn.countAll().as('count'),
            fn.min('height').as('first'),
            fn.max('height').as('last'),
        ])
        .where('network', '=', network)
        .executeTakeFirstOrThrow();
}

export function untracedAdvice(network, { count, first, last }) {
    return `${network}: ${count} of the blocks from ${first} to ${last} are untraced, so coins that a contract forwarded in them are not credited. With an archive node, run: crypto-naira gateway rescan ${network} ${first}`;
}

/** Tells the operator of untraced blocks at the start, after new ones, and hourly until a rescan. */
export function createUntracedReminder({ db, log, now }, network) {
    let dueAt = 0;
    let toldAt = 0;
    return {
        hasten: () => (dueAt = toldAt + MINUTE),
        async remind() {
            const at = now().getTime();
            if (at < dueAt) return;
            const gap = await untracedBlocks(db, network);
            dueAt = at + HOUR;
            if (gap.count === 0) return;
            toldAt = at;
            log.warn({ network }, untracedAdvice(network, gap));
        },
    };
}
