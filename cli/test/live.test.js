import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { liveEnv } from '../../scripts/liveEnv.js';
import { copyDatabase } from '../../scripts/postgres.js';
import { CLI, freePort, runCli, startProcess } from '../../scripts/processes.js';
import { clientFor, sandboxEnv, urlAt } from '../../scripts/sandboxEnv.js';

const SERVER = process.env.TEST_DATABASE_URL;
const PIN = '4821';

describe('live mode', { skip: !SERVER && 'needs PostgreSQL: npm run test:postgres' }, () => {
    let env, live, processes, first, second, user;

    before(async () => {
        env = await sandboxEnv(SERVER);
        const rails = await startProcess(CLI, ['rails'], env);
        live = await liveEnv(env);
        const otherPort = String(await freePort());
        // All four meet an empty database at once.
        const roles = [
            { ROLE: 'api' },
            { ROLE: 'api', PORT: otherPort },
            { ROLE: 'worker' },
            { ROLE: 'worker' },
        ];
        processes = [
            ...(await Promise.all(
                roles.map((role) => startProcess(CLI, ['api'], { ...live, ...role })),
            )),
            rails,
        ];
        [first, second] = [clientFor(env), clientFor({ ...env, PORT: otherPort })];

        user = await second.signUp({
            contact: 'live@example.com',
            password: 'a long password',
            fullName: 'Live User',
        });
        await user.api('POST', '/auth/pin', { pin: PIN });
        await user.api('POST', '/bank-accounts', { bankCode: '058', accountNumber: '0123456789' });
        await user.receive('USDT', '100');
        await first.eventsDelivered();
    });

    after(() => Promise.all(processes.map((each) => each.stop())));

    test('a sale taken by an API process is paid by a worker process', async () => {
        assert.equal((await user.outcomeOf(await user.sell('10', PIN))).status, 'completed');
        assert.equal(await user.balance(), '90');
        assert.equal((await fetch(urlAt(env.PORT))).status, 404);
    });

    test('throttles hold across processes', async () => {
        const guess = (client) =>
            client
                .signIn({ contact: 'guessed@example.com', password: 'a guess' })
                .catch(({ code }) => code);
        const codes = await Promise.all(
            Array.from({ length: 16 }, (_, place) => guess(place % 2 ? first : second)),
        );
        assert.equal(codes.filter((code) => code === 'WRONG_PASSWORD').length, 10);
    });

    test('callers behind a proxy on this machine have limits of their own', async () => {
        const guessFrom = async (address) => {
            const reply = await fetch(`${urlAt(env.PORT)}/api/auth/login`, {
                method: 'POST',
                headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
                body: JSON.stringify({ contact: 'proxied@example.com', password: 'a guess' }),
            });
            return reply.status;
        };
        for (let guess = 0; guess < 10; guess++) await guessFrom('192.0.2.1');
        assert.deepEqual(
            [await guessFrom('192.0.2.9, 192.0.2.1'), await guessFrom('192.0.2.2')],
            [429, 401],
        );
    });

    test('a live database does not open in the sandbox', async () => {
        assert.match((await runCli(['api'], env)).output, /made in live mode/);
    });

    test('a current backup passes reconcile, and an old one names the payout that it lacks', async () => {
        const restored = { ...live, DATABASE_URL: await copyDatabase(live.DATABASE_URL) };
        assert.equal((await runCli(['admin', 'reconcile'], restored)).code, 0);

        const { reference } = await user.outcomeOf(await user.sell('10', PIN));
        const { code, output } = await runCli(['admin', 'reconcile'], restored);
        assert.equal(code, 1);
        assert.match(output, new RegExp(`${reference}.*the ledger lacks it`));
    });

    test('a request in progress is answered before the process stops', async () => {
        await first.control('PUT', '/payouts', { mode: 'silent' });
        const held = user.api('GET', `/transactions/${(await user.sell('10', PIN)).id}?wait=3`);
        await sleep(1000);
        assert.equal(await processes[1].stop(), 0);
        assert.equal((await held).status, 'pending');
    });
});
