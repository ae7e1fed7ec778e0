import { randomInt, randomUUID } from 'node:crypto';
import { test as base } from '@playwright/test';
import { runTask } from '../../apps/api/src/admin/tasks.js';
import { setFrozen } from '../../apps/api/src/features/console/users.js';
import { startServer } from '../../apps/api/src/server.js';
import { readSettings } from '../../apps/api/src/settings.js';
import { seedDemo } from '../../cli/demo.js';
import { CLI, startProcess } from '../../scripts/processes.js';
import { clientFor, sandboxEnv } from '../../scripts/sandboxEnv.js';
import { PASSWORD, PIN, phoneOn } from './phone.js';

export { expect } from '@playwright/test';

export const newPhoneNumber = () => `+234803${randomInt(1_000_000, 9_999_999)}`;

/** The real API and worker, with the sandbox in its own process. Only the API's clock can be moved. */
async function startStack() {
    const env = { ...(await sandboxEnv()), LOG_LEVEL: 'error' };
    const settings = readSettings(env);
    const rails = await startProcess(CLI, ['rails'], env);
    const clock = { aheadMs: 0 };
    const server = await startServer(settings, { now: () => new Date(Date.now() + clock.aheadMs) });
    await seedDemo(server.ctx, settings.railsUrl);
    const sandbox = clientFor(env);
    const admin = (name, input = {}) =>
        runTask(server.ctx, { name, input, actor: 'operator test' });

    /** A user with a PIN and a saved account, and with `naira` and crypto such as `{USDT: '100'}`. */
    async function newUser({
        tier,
        naira,
        fullName = 'Test Trader',
        bankCode = '058',
        ...crypto
    } = {}) {
        const user = await sandbox.signUp({
            contact: newPhoneNumber(),
            password: PASSWORD,
            fullName,
        });
        await user.api('POST', '/auth/pin', { pin: PIN });
        await user.api('POST', '/bank-accounts', { bankCode, accountNumber: '0123456789' });
        if (tier) await admin('set-tier', { user: user.username, tier });
        for (const [assetCode, amount] of Object.entries(crypto))
            await user.receive(assetCode, amount);
        if (naira) await user.fund(naira);
        await sandbox.eventsDelivered();
        return {
            ...user,
            naira: async () => (await user.api('GET', '/wallets')).nairaKobo,
            send: ({ username }, nairaKobo, pin = PIN) =>
                user.api(
                    'POST',
                    '/transactions',
                    { type: 'transfer_user', recipient: username, nairaKobo, pin },
                    { 'idempotency-key': randomUUID() },
                ),
            setFrozen: (frozen) =>
                setFrozen(server.ctx, 'a colleague', {
                    id: user.id,
                    frozen,
                    reason: 'Reported stolen',
                }),
            sales: async () => (await user.api('GET', '/transactions?type=sell')).transactions,
        };
    }

    return {
        ...sandbox,
        clock,
        admin,
        newUser,
        appUrl: settings.publicUrl,
        controlUrl: settings.railsUrl,
        setPayouts: (mode, more) => sandbox.control('PUT', '/payouts', { mode, ...more }),
        payoutOf: async ({ reference }) =>
            (await sandbox.control('GET', '/state')).payouts.find(
                (each) => each.reference === reference,
            ),
        async stop() {
            await server.stop();
            await rails.stop();
        },
    };
}

export const test = base.extend({
    workerStack: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern.
        async ({}, use) => {
            const stack = await startStack();
            await use(stack);
            await stack.stop();
        },
        { scope: 'worker' },
    ],
    /** For a test that would disturb others, as by moving the clock a long way. */
    hasOwnStack: [false, { option: true }],
    async stack({ workerStack, hasOwnStack }, use) {
        const stack = hasOwnStack ? await startStack() : workerStack;
        await use(stack);
        stack.clock.aheadMs = 0;
        await (hasOwnStack ? stack.stop() : stack.setPayouts('completed'));
    },
    async phone({ page, stack }, use) {
        const crashes = [];
        page.on('pageerror', (error) => crashes.push(error.message));
        await use(phoneOn(page, stack));
        base.expect(crashes).toEqual([]);
    },
});
