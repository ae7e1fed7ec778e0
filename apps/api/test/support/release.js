import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'kysely';
import pg from 'pg';
import { sandboxEnv } from '../../../../scripts/sandboxEnv.js';
import { startStack } from './stack.js';

// pg-boss goes by the database's own clock, so its jobs are made as young as they were in the dump.
const RENEW_JOBS = `
    update pgboss.job set
        start_after = now() + (start_after - created_on),
        keep_until = now() + (keep_until - created_on),
        created_on = now();`;

async function runSql({ DATABASE_URL, DATA_DIR }, script) {
    if (DATABASE_URL) {
        const client = new pg.Client(DATABASE_URL);
        await client.connect();
        return client.query(script).finally(() => client.end());
    }
    const pglite = await PGlite.create(join(DATA_DIR, 'database'));
    return pglite.exec(script).finally(() => pglite.close());
}

/** What an earlier release left behind, from its folder in test/data. */
export function readRelease(folder) {
    const file = (name) => new URL(`../data/${folder}/${name}`, import.meta.url);
    const read = (name) => readFileSync(file(name), 'utf8');
    const facts = JSON.parse(read('facts.json'));
    return {
        facts,
        answers: JSON.parse(read('answers.json')),
        /** Starts today's stack on that data, at the moment when the release stopped. */
        async upgrade() {
            const env = await sandboxEnv(process.env.TEST_DATABASE_URL);
            await runSql(env, read('database.sql') + RENEW_JOBS);
            copyFileSync(file('sandbox.jsonl'), join(env.DATA_DIR, 'sandbox.jsonl'));
            const stack = await startStack({ ...env, ...facts.settings });
            await stack.passTime(new Date(facts.takenAt) - stack.now());
            // The limiter goes by the real clock.
            await sql`update throttles set expire = expire + ${Date.now() - stack.now()}`.execute(
                stack.ctx.db,
            );
            return stack;
        },
    };
}
