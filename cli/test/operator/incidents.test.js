// Real processes on PostgreSQL. The operator has only the alerts, the console and the commands.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { describe, test } from 'node:test';
import { MINUTE } from '@crypto-naira/service/time';
import { ok } from '../../../apps/api/test/support/stack.js';
import { newManagers } from '../../../apps/api/test/support/staff.js';
import { eventually } from '../../../scripts/eventually.js';
import { copyDatabase } from '../../../scripts/postgres.js';
import { CLI, freePort, runCli, startProcess } from '../../../scripts/processes.js';
import { clientFor, sandboxEnv, urlAt } from '../../../scripts/sandboxEnv.js';

const ON_CALL = 'oncall@example.com';
const PIN = '4821';

async function startBusiness(t) {
    const env = { ...(await sandboxEnv(process.env.TEST_DATABASE_URL)), ALERT_CONTACTS: ON_CALL };
    const metricsPort = await freePort();
    const running = {};
    async function start(role) {
        const more = role === 'api' && { METRICS_PORT: metricsPort };
        running[role] = await startProcess(CLI, ['api'], { ...env, ROLE: role, ...more });
    }
    t.after(() => Promise.all(Object.values(running).map((each) => each.stop('SIGKILL'))));
    running.rails = await startProcess(CLI, ['rails'], env);
    await Promise.all(['api', 'worker'].map(start));

    const sandbox = clientFor(env);
    const user = await sandbox.signUp({
        contact: 'seller@example.com',
        password: 'a long password',
        fullName: 'Test Seller',
    });
    await user.api('POST', '/auth/pin', { pin: PIN });
    await user.api('POST', '/bank-accounts', { bankCode: '058', accountNumber: '0123456789' });
    await user.receive('USDT', '100');
    await sandbox.eventsDelivered();

    async function command(...words) {
        const { code, output } = await runCli(['admin', ...words], env);
        assert.equal(code, 0, output);
    }
    const admin = (task, { email, role, password }) =>
        command(task, email, '--role', role, '--password', password);
    return {
        ...sandbox,
        ...(await newManagers({ url: urlAt(env.PORT), admin })),
        ...{ env, running, start, user, command },
        metrics: async () => (await fetch(`${urlAt(metricsPort)}/metrics`)).text(),
        /** Waits up to a minute for a message to the person on call. */
        isTold: (pattern) =>
            eventually(async () => {
                const { messages } = await sandbox.control('GET', '/state');
                return messages.some(({ to, text }) => to === ON_CALL && pattern.test(text));
            }, MINUTE),
    };
}

describe('from the alert to a clean reconcile', { concurrency: true }, () => {
    test('a dry float', async (t) => {
        const { control, user, isTold, first, propose, command, metrics, env } =
            await startBusiness(t);
        await control('PUT', '/conditions', { floatKobo: 0 });
        await isTold(/ALERT.*float is down to ₦0/);
        await assert.rejects(user.sell('40', PIN), { code: 'SERVICE_UNAVAILABLE' });

        const input = await metrics();
        assert.match(input, /^crypto_naira_trouble\{condition="float_low"\} 1$/m);
        assert.match(input, /^crypto_naira_position\{currency="USDT",account="owed"\} 100$/m);
        execFileSync('promtool', ['check', 'metrics'], { input });
        assert.equal((await fetch(`${urlAt(env.PORT)}/metrics`)).status, 404);

        await control('PUT', '/conditions', { floatKobo: 1_000_000_000 });
        ok(
            await propose({
                kind: 'treasury',
                currency: 'NGN',
                amount: '10,000,000',
                direction: 'in',
                against: 'capital',
            }),
        );
        const sale = await eventually(() => user.sell('40', PIN));
        assert.deepEqual(
            [(await user.outcomeOf(sale)).status, await user.balance()],
            ['completed', '60'],
        );
        await isTold(/over.*float/);
        assert.deepEqual((await first.get('/finance')).float, {
            bankKobo: 994_119_550,
            ledgerKobo: 994_119_550,
        });
        await command('reconcile');
    });

    test('a dead worker', async (t) => {
        const { running, start, user, isTold, first, command } = await startBusiness(t);
        await running.worker.stop('SIGKILL');
        const sale = await user.sell('40', PIN);
        await isTold(/ALERT.*No worker is running/);
        const { conditions } = await first.get('/status');
        assert.deepEqual(
            conditions.filter(({ summary }) => summary).map(({ kind }) => kind),
            ['no_worker'],
        );
        await start('worker');
        assert.deepEqual(
            [(await user.outcomeOf(sale)).status, await user.balance()],
            ['completed', '60'],
        );
        await isTold(/over.*No worker/);
        await command('reconcile');
    });

    test('an old backup', async (t) => {
        const { env, running, start, control, user, isTold, first, adjust, command } =
            await startBusiness(t);
        const backup = await copyDatabase(env.DATABASE_URL);
        const { reference } = await user.outcomeOf(await user.sell('40', PIN));
        await Promise.all([running.api.stop(), running.worker.stop()]);
        env.DATABASE_URL = backup;
        await assert.rejects(command('reconcile'), new RegExp(`${reference}.*the ledger lacks it`));
        await Promise.all(['api', 'worker'].map(start));
        await isTold(/ALERT.*Paused: trading, payouts and transfers/);
        await assert.rejects(user.sell('100', PIN));

        const [{ facts }] = (await first.get('/attention')).items;
        const [{ username }] = (await first.get(`/search?q=${facts.accountNumber}`)).users;
        await adjust({
            kind: 'lost_payment',
            reference: facts.reference,
            user: username,
            currency: 'USDT',
        });
        await command('reconcile');
        for (const name of ['resume-payouts', 'resume-trading'])
            ok(await first.post('/switches', { name }));
        assert.equal((await user.outcomeOf(await user.sell('60', PIN))).status, 'completed');
        assert.deepEqual(
            [await user.balance(), (await control('GET', '/state')).payouts.length],
            ['0', 2],
        );
        await isTold(/over.*(contradict|Differences)/);
        await command('reconcile');
    });

    test('a connector that is down', async (t) => {
        const { running, first } = await startBusiness(t);
        await running.rails.stop('SIGKILL');
        await eventually(async () => {
            const { conditions } = await first.get('/status');
            return conditions.find(({ kind }) => kind === 'connector_down').summary;
        }, MINUTE);
    });
});
