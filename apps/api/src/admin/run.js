import { userInfo } from 'node:os';
import { relayTask } from '@crypto-naira/service/db/relay';
import { openContext } from '../context.js';
import { runTask } from './tasks.js';

/** Runs one operator's task on the database that `settings` name. Returns `{lines, failed?}`. */
export async function runAdminTask(settings, name, input) {
    const task = { name, input, actor: `operator ${userInfo().username}` };
    const relayed = await relayTask(settings, settings.jwtSecret, task);
    if (relayed) return relayed;
    const ctx = await openContext(settings, { mustExist: true });
    try {
        return await runTask(ctx, task);
    } finally {
        await ctx.close();
    }
}
