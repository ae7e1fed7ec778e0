import { randomBytes } from 'node:crypto';
import { plain } from '@crypto-naira/shared/amounts';
import { sql } from 'kysely';
import { needsAttention } from '../../src/features/console/attention.js';
import { ok } from './stack.js';

/** One deposit to a user's address, of 0.5 BTC unless `more` says otherwise. */
export async function depositTo(stack, user, more) {
    const seen = {
        ...(await user.address('BTC')),
        txid: randomBytes(32).toString('hex'),
        index: 0,
        amount: '0.5',
        ...more,
    };
    return {
        seen,
        /** Only an event: the statement stays as it was. */
        event: async (confirmations, change) =>
            ok(await stack.sendEvent('deposit.seen', { ...seen, confirmations, ...change })),
        /** What really happens on the chain: it goes on the statement, and its event is sent. */
        async happens(confirmations, change) {
            stack.world.chain.send({ ...seen, confirmations, ...change });
            await stack.world.tick();
        },
    };
}

/** What a house account holds of a currency. The outside world's accounts are negative. */
export async function houseBalance({ ctx }, account, currency) {
    const { rows } = await sql`select coalesce(sum(amount), 0) as total from ledger_entries
        where account = ${account} and currency = ${currency}`.execute(ctx.db);
    return plain(rows[0].total);
}

/** The items under "Needs attention" that belong to a user, or whose summary matches a pattern. */
export async function flagged(stack, about) {
    const { items } = await needsAttention(stack.ctx);
    return items.filter(({ userId, summary }) =>
        about instanceof RegExp ? about.test(summary) : userId === about.id,
    );
}
