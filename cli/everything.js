import { fork } from 'node:child_process';
import { once } from 'node:events';
import { everyPartAt } from '@crypto-naira/rails/client';
import { localUrl } from '@crypto-naira/service/settings';
import { startServer } from '../apps/api/src/server.js';
import { seedDemo } from './demo.js';

/** Runs the sandbox's rails in a process that ends when this one does, even if this one is killed. */
export async function forkRails(env) {
    const rails = fork(new URL('crypto-naira.js', import.meta.url), ['rails'], { env });
    rails.once('exit', (code) => code && process.exit(code));
    await once(rails, 'message');
}

/** Runs the API and the worker here, and the rails in a process of their own. */
export async function startEverything(settings) {
    await forkRails(
        Object.fromEntries(
            Object.entries(process.env).filter(([name]) => !/^RAILS_\w*URL$/.test(name)),
        ),
    );
    const railsUrl = localUrl(settings.sandboxHost, settings.sandboxPort);
    const server = await startServer({ ...settings, railsUrls: everyPartAt(railsUrl) });
    await seedDemo(server.ctx, railsUrl);
    console.log(`
Crypto Naira is running in its sandbox. No money here is real.

  Open this:        ${railsUrl}
  The app alone:    ${settings.publicUrl}
  Support console:  ${settings.publicUrl}/console

Data is kept in ${settings.dataDir}. Press Ctrl+C to stop.`);
    return server;
}
