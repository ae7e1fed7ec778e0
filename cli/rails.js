import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { lockDirectory } from '../apps/api/src/db/directoryLock.js';
import { repeat } from '../apps/api/src/jobs/repeat.js';
import { listen } from '../apps/api/src/listen.js';
import { localUrl } from '../apps/api/src/settings.js';
import { SetupError } from '../apps/api/src/setupError.js';
import { createSandboxApp } from '../apps/sandbox/src/app.js';
import { openWorld } from '../apps/sandbox/src/world.js';

const TICK_MS = 50;

/** Runs the sandbox's rails and control page in this process. */
export async function startRails(settings) {
    const { host, port, sandboxPort, railsToken, railsWebhookSecret, publicUrl } = settings;
    const dataDir = join(settings.dataDir, 'rails');
    mkdirSync(dataDir, { recursive: true });
    if (!(await lockDirectory(dataDir)))
        throw new SetupError(`A sandbox is already running on ${settings.dataDir}.`);

    const world = openWorld({
        dataDir,
        apiUrl: () => localUrl(host, port),
        webhookSecret: railsWebhookSecret,
    });
    const app = createSandboxApp(world, { token: railsToken, appUrl: publicUrl });
    await listen(app, { host, port: sandboxPort }, 'SANDBOX_PORT');
    return repeat('sending events', TICK_MS, console, world.tick);
}
