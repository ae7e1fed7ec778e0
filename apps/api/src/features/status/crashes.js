import { digest } from '@crypto-naira/service/secrets';
import { HOUR } from '@crypto-naira/service/time';
import { string } from '@crypto-naira/shared/schemas/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { spendTry } from '../../db/throttles.js';

const word = (max) =>
    z.string().regex(new RegExp(`^[\\w .+-]{1,${max}}$`), 'Use plain letters and digits.');

async function countCrash(ctx, { body, address }) {
    await spendTry(
        ctx,
        [
            { key: `crashes ${address()}`, limit: 20, windowMs: HOUR },
            { key: 'crashes', limit: 1000, windowMs: HOUR },
        ],
        'We have enough reports for now.',
    );
    const lastAt = ctx.now();
    await ctx.db
        .insertInto('crashes')
        .values({ id: digest(JSON.stringify(body)), ...body, lastAt })
        .onConflict((conflict) =>
            conflict.column('id').doUpdateSet({ count: sql`crashes.count + 1`, lastAt }),
        )
        .execute();
}

export const crashRoute = {
    method: 'post',
    path: '/crashes',
    access: 'public',
    summary: 'Report where the app crashed. Nothing is kept of who sent it',
    body: z.object({
        name: word(60).default('Error'),
        stack: string('Give the stack.', 8000),
        platform: word(20),
        version: word(20),
    }),
    handle: countCrash,
};

export function latestCrashes(db) {
    return db.selectFrom('crashes').selectAll().orderBy('lastAt', 'desc').limit(20).execute();
}
