// The console in live mode: real processes on PostgreSQL, behind nginx with deploy/nginx.conf.
import { execFileSync, spawn } from 'node:child_process';
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { TOTP } from 'otpauth';
import { liveEnv } from '../scripts/liveEnv.js';
import { startPostgres } from '../scripts/postgres.js';
import { CLI, freePort, runCli, startProcess } from '../scripts/processes.js';
import { clientFor, sandboxEnv, scratchFolder } from '../scripts/sandboxEnv.js';
import { deskOn } from './support/console.js';

const PASSWORD = 'a staff password';

async function startNginx(apiPort) {
    const [folder, port] = [scratchFolder(), await freePort()];
    const run = { cwd: folder, env: { PATH: `${process.env.PATH}:/usr/sbin` }, stdio: 'pipe' };
    chmodSync(folder, 0o755);
    const certify =
        'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout privkey.pem -out fullchain.pem';
    execFileSync('openssl', certify.split(' '), run);
    const site = readFileSync(new URL('../deploy/nginx.conf', import.meta.url), 'utf8')
        .replace(':5000', `:${apiPort}`)
        .replace('listen 443', `listen 127.0.0.1:${port}`)
        .replaceAll('/etc/crypto-naira', folder);
    const paths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
        (kind) => `${kind}_temp_path ${folder}/${kind};`,
    );
    writeFileSync(
        join(folder, 'nginx.conf'),
        `daemon off; pid pid; events {} http { ${paths.join(' ')}\n${site} }`,
    );
    const words = ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'];
    execFileSync('nginx', [...words, '-t'], run);
    return { url: `https://127.0.0.1:${port}`, process: spawn('nginx', words, run) };
}

const test = base.extend({
    ignoreHTTPSErrors: true,
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern.
    async live({}, use) {
        const sandbox = await sandboxEnv((await startPostgres()).url);
        const proxy = await startNginx(sandbox.PORT);
        const env = { ...(await liveEnv(sandbox)), PUBLIC_URL: proxy.url };
        try {
            const rails = await startProcess(CLI, ['rails'], sandbox);
            const api = await startProcess(CLI, ['api'], env);
            await use({
                ...clientFor(sandbox),
                url: proxy.url,
                admin: (...words) => runCli(['admin', ...words], env),
            });
            await Promise.all([api.stop(), rails.stop()]);
        } finally {
            proxy.process.kill();
        }
    },
});

test('two managers enrol their authenticators, and credit a stray deposit between them', async ({
    context,
    live,
    page,
}) => {
    const user = await live.signUp({
        contact: 'live@example.com',
        password: 'a long password',
        fullName: 'Live User',
    });
    const { address } = await user.api('GET', '/wallets/USDT/address');
    await live.control('POST', '/deposits', {
        address,
        assetCode: 'USDC',
        amount: '77',
        confirmations: 30,
    });
    const desk = deskOn(page);
    async function giveCode(code) {
        await desk.fill('Authenticator code', code);
        await desk.click('Sign in');
    }
    async function enrol(email) {
        await live.admin('add-agent', email, '--role', 'manager', '--password', PASSWORD);
        await desk.signIn(email, PASSWORD);
        const authenticator = new TOTP({ secret: await page.getByRole('code').innerText() });
        expect(await context.cookies()).toEqual([]);
        const code = authenticator.generate();
        await giveCode(code);
        return { code, next: () => authenticator.generate({ timestamp: Date.now() + 30_000 }) };
    }

    await page.goto(`${live.url}/console/attention`);
    const first = await enrol('first@example.com');
    await desk.open('Adjust');
    await desk.fill('Reason', 'Seen on the chain');
    await desk.click('Propose');
    await expect(desk.button('Approve')).toBeDisabled();
    expect(await context.cookies()).toMatchObject([{ secure: true, httpOnly: true }]);
    await desk.click('Sign out');

    await enrol('second@example.com');
    await desk.click('Approve');
    await desk.sees('approved by second@example.com');
    expect(await user.balance('USDC')).toBe('77');
    await desk.open('Finance');
    await expect(page.getByRole('row', { name: /^USDC 77 USDC 77 USDC 0/ })).toBeVisible();
    await desk.click('Sign out');

    await desk.signIn('first@example.com', PASSWORD);
    await giveCode(first.code);
    await desk.sees('That code is wrong, or has been used');
    await expect(page.getByRole('code')).toHaveCount(0);
    await giveCode(first.next());
    await desk.open('Log');
    await desk.sees('approved an adjustment');
    expect((await live.admin('reconcile')).code).toBe(0);
});
