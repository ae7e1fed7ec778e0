import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { PARTS } from '@crypto-naira/rails/protocol';
import { lockDirectory } from '@crypto-naira/service/db/directoryLock';
import { listen } from '@crypto-naira/service/listen';
import { repeat } from '@crypto-naira/service/repeat';
import { localUrl } from '@crypto-naira/service/settings';
import { SetupError } from '@crypto-naira/service/setupError';
import { createSandboxApp } from '../apps/sandbox/src/app.js';
import { openWorld } from '../apps/sandbox/src/world.js';

const TICK_MS = 50;

/** Runs the sandbox's rails and control page in this process. */
export async function startRails(settings) {
    const { host, port, sandboxHost, sandboxPort, railsToken, railsWebhookSecret, publicUrl } =
        settings;
    const dataDir = join(settings.dataDir, 'rails');
    mkdirSync(dataDir, { recursive: true });
    if (!(await lockDirectory(dataDir)))
        throw new SetupError(`A sandbox is already running on ${settings.dataDir}.`);

    const world = openWorld({
        dataDir,
        apiUrl: () => localUrl(host, port),
        webhookSecret: railsWebhookSecret,
    });
    const ownUrls = [settings.railsUrl, localUrl(sandboxHost, sandboxPort)];
    const elsewhere = PARTS.filter((part) => !ownUrls.includes(settings.railsUrls[part]));
    const app = createSandboxApp(world, { token: railsToken, appUrl: publicUrl, elsewhere });
    await listen(app, { host: sandboxHost, port: sandboxPort }, 'SANDBOX_PORT');
    return repeat('sending events', TICK_MS, console, world.tick);
}
