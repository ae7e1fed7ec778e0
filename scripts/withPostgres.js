// Runs node with the given arguments and TEST_DATABASE_URL set to a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres.js';

const postgres = await startPostgres();

const { status } = spawnSync(process.execPath, process.argv.slice(2), {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});

process.exit(status ?? 1);
