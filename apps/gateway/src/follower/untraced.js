import { HOUR } from '@crypto-naira/service/time';
import { sql } from 'kysely';

export function recordUntraced(trx, network, height) {
    return trx.insertInto('untracedBlocks').values({ network, height }).execute();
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
    return {
        hasten: () => (dueAt = 0),
        async remind() {
            if (now() < dueAt) return;
            const gap = await untracedBlocks(db, network);
            dueAt = now().getTime() + HOUR;
            if (gap.count > 0) log.warn({ network }, untracedAdvice(network, gap));
        },
    };
}
