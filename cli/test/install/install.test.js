import assert from 'node:assert/strict';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { TEST_KEYS } from '../../../apps/gateway/test/support/gateway.js';
import { startAnvil } from '../../../scripts/devnet/anvil.js';
import { ROOT } from '../../../scripts/expo.js';
import { freePort, startProcess } from '../../../scripts/processes.js';
import { clientFor, sandboxEnv, scratchFolder, urlAt } from '../../../scripts/sandboxEnv.js';
import { DEMO } from '../../demo.js';

// As in a user's own shell, and not as a child of `npm run`.
const SHELL_ENV = Object.fromEntries(
    Object.entries(process.env).filter(
        ([name]) => !/^(npm_(?!config_(registry|cache))|INIT_CWD)/.test(name),
    ),
);
const sh = (command, cwd, env) =>
    execSync(command, { cwd, env: { ...SHELL_ENV, ...env }, encoding: 'utf8', stdio: 'pipe' });

const SOURCES = {
    'an npm pack tarball'(folder) {
        sh(`npm pack --pack-destination "${folder}"`, ROOT);
        return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
    },
    'a git URL': () => `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}`,
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
    test(`installed from ${name}, the command completes a sale, and runs the gateway and check-rails`, async (t) => {
        const folder = scratchFolder();
        writeFileSync(join(folder, 'package.json'), '{}');
        sh(`npm install "${sourceIn(folder)}"`, folder);
        const env = { ...(await sandboxEnv()), DATA_DIR: scratchFolder() };
        const command = join(folder, 'node_modules/.bin/crypto-naira');
        let running = await startProcess(command, [], env);
        t.after(() => running.stop());

        for (const url of [
            urlAt(env.SANDBOX_PORT),
            urlAt(env.PORT),
            `${urlAt(env.PORT)}/console`,
        ]) {
            const script = (await (await fetch(url)).text()).match(/<script[^>]* src="([^"]+)"/)[1];
            assert.equal((await fetch(new URL(script, url))).status, 200);
        }
        const user = await clientFor(env).signIn(DEMO);
        assert.equal((await user.outcomeOf(await user.sell('100', DEMO.pin))).status, 'completed');
        assert.match(
            sh('npx --no crypto-naira admin reconcile', folder, env),
            /agrees with the rails/,
        );

        await running.stop();
        running = await startProcess(command, ['api'], env);
        assert.equal(await user.balance(), '900');

        const anvil = await startAnvil();
        t.after(anvil.stop);
        const networks = { ethereum: { node: anvil.url, xpub: TEST_KEYS.evm.xpub } };
        const [GATEWAY_CONFIG, GATEWAY_PORT] = [join(folder, 'gateway.json'), await freePort()];
        writeFileSync(GATEWAY_CONFIG, JSON.stringify({ networks }));
        const gateway = await startProcess(command, ['gateway'], {
            ...env,
            GATEWAY_CONFIG,
            GATEWAY_PORT,
        });
        t.after(() => gateway.stop());

        // An operator's own copy of the example, which imports the installed package.
        const CONNECTOR_PORT = await freePort();
        cpSync(
            join(folder, 'node_modules/crypto-naira/examples/bankConnector.js'),
            join(folder, 'bank.mjs'),
        );
        const bank = spawn(process.execPath, ['bank.mjs'], {
            cwd: folder,
            env: { ...env, CONNECTOR_PORT },
        });
        t.after(() => bank.kill());
        await once(bank.stdout, 'data');

        for (const port of [GATEWAY_PORT, CONNECTOR_PORT])
            assert.match(
                sh(`npx --no crypto-naira check-rails ${urlAt(port)}`, folder, env),
                / 0 failed/,
            );
    });
}
