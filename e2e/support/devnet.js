import { exec, fork } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from '../../scripts/expo.js';
import { freePort } from '../../scripts/processes.js';
import { clientFor, sandboxEnv } from '../../scripts/sandboxEnv.js';

const SCRIPT = new URL('../../scripts/devnet/index.js', import.meta.url);

export async function devnetEnv() {
    return { ...(await sandboxEnv()), GATEWAY_PORT: await freePort(), NODE_PORT: await freePort() };
}

/** Runs a line as a person would in a terminal, in the checkout. */
export function inTerminal(line, env) {
    return new Promise((resolve) => {
        exec(line, { cwd: ROOT, env: { ...process.env, ...env } }, (error, stdout, stderr) =>
            resolve({ code: error?.code ?? 0, output: stdout + stderr }),
        );
    });
}

/** Starts the devnet script, and knows of it only what it prints. */
export async function startDevnet(env) {
    const child = fork(SCRIPT, { env: { ...process.env, ...env }, execArgv: [], silent: true });
    const closed = once(child, 'close');
    let output = '';
    await new Promise((resolve, reject) => {
        for (const stream of [child.stdout, child.stderr])
            stream.on('data', (text) => (output += text).includes('Ctrl+C') && resolve());
        closed.then(() => reject(new Error(output)));
    });
    const printed = (label) => output.match(new RegExp(`${label}: +(\\S+)`))[1];
    const [command] = output.match(/^.*-- send/m);
    return {
        ...clientFor(env),
        appUrl: printed('The app alone'),
        controlUrl: printed('Open this'),
        printed,
        send: (words) => inTerminal(`${command} ${words}`),
        async stop(signal) {
            child.kill(signal);
            return (await closed)[0];
        },
    };
}
