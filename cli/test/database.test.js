import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { chmodSync, existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { MINUTE } from '@crypto-naira/service/time';
import { startDatabaseProxy } from '../../scripts/databaseProxy.js';
import { eventually } from '../../scripts/eventually.js';
import { CLI, freePort, runCli, startProcess } from '../../scripts/processes.js';
import { clientFor, sandboxEnv, scratchFolder, urlAt } from '../../scripts/sandboxEnv.js';
import { DEMO } from '../demo.js';

const SERVER = process.env.TEST_DATABASE_URL;

test('a task creates nothing, and names the database that it changed', async () => {
    const DATA_DIR = join(scratchFolder(), 'data');
    const lost = await runCli(['admin', 'pause-trading'], { MODE: '', DATABASE_URL: '', DATA_DIR });
    assert.deepEqual([lost.code, existsSync(DATA_DIR)], [1, false]);
    assert.match(lost.output, /DATABASE_URL is not set/);
    if (!SERVER) return;

    const env = await sandboxEnv(SERVER);
    for (let tries = 0; tries < 2; tries++)
        assert.match((await runCli(['admin', 'pause-trading'], env)).output, /No server has run/);
    await (await startProcess(CLI, ['api'], env)).stop();
    assert.match(
        (await runCli(['admin', 'disable-asset', 'busd'], env)).output,
        /^BUSD is disabled.\nDatabase: 127.0.0.1:\d+\/naira_/,
    );
});

describe(
    'PostgreSQL',
    { concurrency: true, skip: !SERVER && 'needs PostgreSQL: npm run test:postgres' },
    () => {
        /** The whole sandbox, on a database that is reached through `between(url)`. */
        async function startThrough(t, between) {
            const env = await sandboxEnv(SERVER);
            const middle = await between(env.DATABASE_URL);
            const running = await startProcess(CLI, [], { ...env, DATABASE_URL: middle.url });
            t.after(() => running.stop('SIGKILL'));
            const sandbox = clientFor(env);
            return {
                ...middle,
                ...sandbox,
                running,
                user: await sandbox.signIn(DEMO),
                health: () => fetch(`${urlAt(env.PORT)}/api/health`),
            };
        }

        test('connections that go silent fail health, and payouts then go on by themselves', async (t) => {
            const { user, control, health, silence } = await startThrough(t, startDatabaseProxy);
            await control('PUT', '/payouts', { mode: 'outage' });
            const sale = await user.sell('100', DEMO.pin);
            await Promise.all(Array.from({ length: 40 }, () => user.balance()));
            silence();
            await control('PUT', '/payouts', { mode: 'completed' });
            assert.equal((await health()).status, 503);
            await eventually(async () => (await user.outcomeOf(sale)).status === 'completed');
            await eventually(async () => (await health()).ok && (await user.balance()) === '900');
            assert.equal((await control('GET', '/state')).payouts.length, 1);
        });

        test(
            'connections that go silent do not keep a process from stopping',
            { timeout: MINUTE },
            async (t) => {
                const { running, silence, health } = await startThrough(t, startDatabaseProxy);
                silence();
                await running.stop();
                await assert.rejects(health());
            },
        );

        test('a stock PgBouncer in session mode carries a sale', async (t) => {
            const { user } = await startThrough(t, async (databaseUrl) => {
                const [folder, port, url] = [
                    scratchFolder(),
                    await freePort(),
                    new URL(databaseUrl),
                ];
                chmodSync(folder, 0o755);
                writeFileSync(join(folder, 'users'), '"postgres" ""');
                const lines = [
                    '[databases]',
                    `* = host=127.0.0.1 port=${url.port}`,
                    '[pgbouncer]',
                    'listen_addr = 127.0.0.1',
                    `listen_port = ${port}`,
                    'unix_socket_dir =',
                    'auth_type = trust',
                    'auth_file = users',
                ];
                writeFileSync(join(folder, 'config'), lines.join('\n'));
                const words = process.getuid?.() === 0 ? ['-u', 'nobody', 'config'] : ['config'];
                const bouncer = spawn('pgbouncer', words, {
                    cwd: folder,
                    env: { PATH: `${process.env.PATH}:/usr/sbin` },
                });
                t.after(() => bouncer.kill('SIGKILL'));
                await new Promise((resolve, reject) =>
                    bouncer
                        .on('error', reject)
                        .stderr.on('data', (line) => /process up/.test(line) && resolve()),
                );
                return { url: Object.assign(url, { port }).href };
            });
            assert.equal(
                (await user.outcomeOf(await user.sell('100', DEMO.pin))).status,
                'completed',
            );
            assert.equal(await user.balance(), '900');
        });
    },
);
