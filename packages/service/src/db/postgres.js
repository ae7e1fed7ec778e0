import pg from 'pg';
import { SetupError } from '../setupError.js';
import { SECOND } from '../time.js';
import { PARSERS } from './parsers.js';
import { createSharedSignals } from './signals.js';

export async function openPostgres({ databaseUrl, databasePoolSize, schema }, log) {
    const connection = {
        connectionString: databaseUrl,
        connectionTimeoutMillis: 10 * SECOND,
        keepAlive: true,
        keepAliveInitialDelayMillis: 10 * SECOND,
    };
    const pool = new pg.Pool({
        ...connection,
        max: databasePoolSize,
        pipeline: true,
        onConnect: (client) => schema && client.query(`set search_path to ${schema}`),
        // A process that hangs must not keep a user's row locked.
        idle_in_transaction_session_timeout: 20 * SECOND,
        types: {
            getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
        },
    });
    // A lost connection fails its own queries. Without listeners it would also end the process.
    pool.on('connect', (client) => client.on('error', () => {}));
    pool.on('error', (err) => log.warn({ err }, 'a database connection was lost'));

    try {
        await pool.query('select 1');
    } catch (error) {
        await pool.end();
        throw new SetupError(`DATABASE_URL does not answer: ${error.message || error.code}.`);
    }
    const createClient = () => new pg.Client(connection);
    const signals = await createSharedSignals(createClient, log);
    return {
        pool,
        signals,
        /** A connection outside the pool, not yet opened. */
        createClient,
        /** Runs a set-up task while no other process runs one. */
        async alone(task) {
            const holder = await pool.connect();
            try {
                await holder.query("select pg_advisory_lock(hashtext('crypto-naira set-up'))");
                return await task();
            } finally {
                // Closing the connection frees the lock.
                holder.release(true);
            }
        },
        async close() {
            await signals.close();
            await pool.end();
        },
    };
}
