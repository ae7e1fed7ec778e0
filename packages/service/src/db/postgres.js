import pg from 'pg';
import { SetupError } from '../setupError.js';
import { HOUR, SECOND } from '../time.js';
import { PARSERS } from './parsers.js';
import { createSharedSignals } from './signals.js';

const LOCK_WAIT_MS = 5 * SECOND;
const STATEMENT_MS = 7 * SECOND;
/** For migrations and whole-ledger checks. */
const PATIENT_MS = 6 * HOUR;
/** A server that has not even refused a statement by then is gone, as after a failover. */
const GRACE_MS = SECOND;

function connectionTo(databaseUrl, statementMs) {
    return {
        connectionString: databaseUrl,
        connectionTimeoutMillis: 5 * SECOND,
        keepAlive: true,
        keepAliveInitialDelayMillis: 10 * SECOND,
        // In this mode pg also closes a connection whose query has timed out.
        pipeline: true,
        query_timeout: statementMs + GRACE_MS,
    };
}

function openPool({ databaseUrl, schema }, log, { max, statementMs, lockMs = statementMs }) {
    // Set by a statement, since PgBouncer refuses them as start-up parameters. The idle limit keeps
    // a process that hangs from keeping a user's row locked.
    const setUp = `set statement_timeout = ${statementMs}; set lock_timeout = ${lockMs};
        set idle_in_transaction_session_timeout = '15s'; set jit = off;
        ${schema ? `set search_path to ${schema}` : ''}`;
    const pool = new pg.Pool({
        ...connectionTo(databaseUrl, statementMs),
        max,
        onConnect: (client) => client.query(setUp),
        types: {
            getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
        },
    });
    // A lost connection fails its own queries. Without listeners it would also end the process.
    pool.on('connect', (client) => client.on('error', () => {}));
    return pool.on('error', (err) => log.warn({ err }, 'a database connection was lost'));
}

export async function openPostgres(place, log) {
    const pool = openPool(place, log, {
        max: place.databasePoolSize,
        statementMs: STATEMENT_MS,
        lockMs: LOCK_WAIT_MS,
    });
    const patientPool = openPool(place, log, { max: 2, statementMs: PATIENT_MS });
    try {
        await pool.query('select 1');
    } catch (error) {
        await pool.end();
        throw new SetupError(`DATABASE_URL does not answer: ${error.message || error.code}.`);
    }
    const createClient = () => new pg.Client(connectionTo(place.databaseUrl, STATEMENT_MS));
    const signals = await createSharedSignals(createClient, log);
    return {
        pool,
        patientPool,
        signals,
        /** A connection outside the pool, not yet opened. */
        createClient,
        /** Runs a set-up task while no other process runs one. */
        async alone(task) {
            const holder = await patientPool.connect();
            try {
                await holder.query("select pg_advisory_lock(hashtext('crypto-naira set-up'))");
                return await task();
            } finally {
                // Closing the connection frees the lock.
                holder.release(true);
            }
        },
        close: () => Promise.all([signals.close(), pool.end(), patientPool.end()]),
    };
}
