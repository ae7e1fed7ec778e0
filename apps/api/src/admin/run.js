import { userInfo } from 'node:os';
import { openContext } from '../context.js';
import { isDirectoryLocked } from '../db/directoryLock.js';
import { relayTask } from './relay.js';
import { runTask } from './tasks.js';

/** Runs one operator's task on the database that `settings` name. Returns `{lines, failed?}`. */
export async function runAdminTask(settings, name, input) {
    const task = { name, input, actor: `operator ${userInfo().username}` };
    if (!settings.databaseUrl && (await isDirectoryLocked(settings.dataDir)))
        return relayTask(settings, task);
    const ctx = await openContext(settings);
    try {
        return await runTask(ctx, task);
    } finally {
        await ctx.close();
    }
}
