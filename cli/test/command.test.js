import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { CLI, runCli, startProcess } from '../../scripts/processes.js';
import { clientFor, sandboxEnv, urlAt } from '../../scripts/sandboxEnv.js';
import { DEMO } from '../demo.js';

async function assertOneLine(words, env, pattern) {
    const { code, output } = await runCli(words, { ...env, LOG_LEVEL: 'error' });
    assert.equal(code, 1);
    assert.match(output, pattern);
    assert.equal(output.trim().split('\n').length, 1, output);
}

test('--help explains the commands', async () => {
    assert.match((await runCli(['--help'])).output, /start.*api.*admin.*DATABASE_URL/s);
    assert.match(
        (await runCli(['admin', '--help'])).output,
        /add-agent.*set-tier.*reconcile.*resolve.*pause-trading/s,
    );
});

test('a bad setting or a taken port gets one clear line', async (t) => {
    const env = await sandboxEnv(process.env.TEST_DATABASE_URL);
    await assertOneLine(
        ['api'],
        { MODE: '', PUBLIC_URL: 'http://example.com' },
        /DATABASE_URL is required.*PIN_PEPPER.*HTTPS/,
    );
    await assertOneLine(['api'], { ...env, PORT: 'five' }, /PORT must be a whole number/);
    await assertOneLine(
        ['api'],
        { ...env, DATABASE_URL: `postgres://127.0.0.1:${env.PORT}/none` },
        /DATABASE_URL does not answer/,
    );
    await assertOneLine(
        ['api'],
        { ...env, RAILS_WEBHOOK_SECRET: 'whsec_abcde' },
        /followed by base64/,
    );
    const squatter = createServer().listen(env.PORT, '127.0.0.1');
    t.after(() => squatter.close());
    await once(squatter, 'listening');
    await assertOneLine(['api'], env, /is taken.*set PORT/);
    await assertOneLine(['api'], { ...env, PIN_PEPPER: 'another' }, /PIN_PEPPER is not the one/);
});

test('the whole sandbox keeps its data through a kill, and finishes a pending sale by itself', async (t) => {
    const env = await sandboxEnv(process.env.TEST_DATABASE_URL);
    const sandbox = clientFor(env);
    let running = await startProcess(CLI, [], env);
    t.after(() => running.stop());
    const user = await sandbox.signIn(DEMO);
    assert.equal((await user.outcomeOf(await user.sell('100', DEMO.pin))).status, 'completed');
    await sandbox.control('PUT', '/payouts', { mode: 'silent' });
    const pending = await user.sell('50', DEMO.pin);
    await user.api('GET', `/transactions/${pending.id}?wait=1`);

    await assertOneLine([], env, /already running/);
    if (!env.DATABASE_URL) await assertOneLine(['api'], env, /in use by another running server/);
    assert.match(
        (await runCli(['admin', 'set-tier', 'DEMO@example.com', '1'], env)).output,
        /is on tier 1/,
    );
    await assertOneLine(['admin', 'set-tier', 'nobody', '2'], env, /No user has/);

    await running.stop('SIGKILL');
    assert.equal((await runCli(['admin', 'pause-trading'], env)).code, 0);
    running = await startProcess(CLI, [], env);
    await sandbox.control('PUT', `/payouts/${pending.reference}`, { status: 'failed' });
    assert.equal((await user.outcomeOf(pending)).status, 'reversed');
    assert.deepEqual([await user.balance(), (await user.api('GET', '/me')).tier], ['900', 1]);
    await assert.rejects(user.sell('10', DEMO.pin), /paused/);
    assert.equal((await runCli(['admin', 'reconcile'], env)).code, 0);
    assert.equal(await running.stop(), 0);
});

test('opening the API to the network leaves the control page on loopback', async (t) => {
    const env = { ...(await sandboxEnv()), HOST: '0.0.0.0' };
    const rails = await startProcess(CLI, ['rails'], env);
    t.after(() => rails.stop());
    assert.equal((await fetch(urlAt(env.SANDBOX_PORT))).status, 200);
    await assert.rejects(fetch(`http://127.0.0.2:${env.SANDBOX_PORT}`));
});
