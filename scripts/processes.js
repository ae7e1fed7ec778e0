import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

export const CLI = new URL('../cli/crypto-naira.js', import.meta.url);

/** Below the range that the system hands out, so that no outgoing connection takes it meanwhile. */
export async function freePort() {
    const port = randomInt(12_000, 32_000);
    const server = createServer().listen(port, '127.0.0.1');
    if (!(await once(server, 'listening').catch(() => null))) return freePort();
    await once(server.close(), 'close');
    return port;
}

/** Starts a script and waits until it says that it is ready. It ends when this process does. */
export async function startProcess(script, words, env) {
    const child = fork(script, words, {
        env: { ...process.env, ...env },
        execArgv: [],
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const exited = once(child, 'exit');
    const isReady = await Promise.race([
        once(child, 'message').then(() => true),
        exited.then(() => false),
    ]);
    if (!isReady) throw new Error(`${[script, ...words].join(' ')} did not start`);
    // A failed test that never stops it must still be able to end.
    child.unref();
    child.channel.unref();
    return {
        pid: child.pid,
        async stop(signal = 'SIGTERM') {
            child.ref();
            child.kill(signal);
            return (await exited)[0];
        },
    };
}

/** Runs `crypto-naira …` to its end. Returns its exit code and all that it printed. */
export async function runCli(words, env) {
    const child = fork(CLI, words, { env: { ...process.env, ...env }, execArgv: [], silent: true });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
        stream.on('data', (text) => (output += text));
    const [code] = await once(child, 'close');
    return { code, output };
}
