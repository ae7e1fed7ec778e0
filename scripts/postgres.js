import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import which from 'which';
import { freePort } from './processes.js';

const run = promisify(execFile);
const DEBIAN_HOME = '/usr/lib/postgresql';

function programFolder() {
    if (process.env.PG_BIN) return process.env.PG_BIN;
    if (existsSync(DEBIAN_HOME))
        return join(DEBIAN_HOME, String(Math.max(...readdirSync(DEBIAN_HOME))), 'bin');
    const initdb = which.sync('initdb', { nothrow: true });
    if (!initdb)
        throw new Error('Install PostgreSQL, or set PG_BIN to the folder that has initdb.');
    return dirname(initdb);
}

const postgresProgram = (name) => join(programFolder(), name);

/** PostgreSQL refuses to run as root. */
async function serverUser() {
    if (process.getuid?.() !== 0) return {};
    const idOf = async (flag) => Number((await run('id', [flag, 'nobody'])).stdout);
    return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** Makes an empty database on the server at `serverUrl`, and returns its address. */
export async function createDatabase(serverUrl) {
    const name = `naira_${randomBytes(6).toString('hex')}`;
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(`create database ${name}`).finally(() => client.end());
    return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

/** Backs a database up as the manual says to, restores it beside itself, and returns that one's address. */
export async function copyDatabase(databaseUrl) {
    const copy = await createDatabase(databaseUrl);
    const input = execFileSync(postgresProgram('pg_dump'), ['--format=custom', databaseUrl]);
    execFileSync(postgresProgram('pg_restore'), ['--exit-on-error', '--dbname', copy], { input });
    return copy;
}

/** A throwaway PostgreSQL on loopback, with fsync on. It goes when this process ends. */
export async function startPostgres() {
    const home = mkdtempSync(join(tmpdir(), 'crypto-naira-pg-'));
    const user = await serverUser();
    if (user.uid) chownSync(home, user.uid, user.gid);
    const port = await freePort();
    const tool = (name, ...words) => run(postgresProgram(name), words, { ...user, cwd: home });
    const options = `-p ${port} -k ${home} -c listen_addresses=127.0.0.1 -c shared_buffers=512MB -c max_connections=200`;
    const control = (...words) =>
        tool('pg_ctl', '-D', 'data', '-l', 'log', '-o', options, '-w', ...words);

    await tool(
        'initdb',
        '-D',
        'data',
        '-U',
        'postgres',
        '-A',
        'trust',
        '-E',
        'UTF8',
        '--locale=C',
        '--no-sync',
    );
    await control('start');
    process.once('exit', () => {
        spawnSync(postgresProgram('pg_ctl'), ['-D', 'data', 'stop', '-m', 'immediate'], {
            ...user,
            cwd: home,
        });
        rmSync(home, { recursive: true, force: true });
    });
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        /** Ends the server as a crash would, and starts it again. */
        crash: () => control('restart', '-m', 'immediate'),
    };
}
