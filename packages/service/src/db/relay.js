import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { isSameSecret, keyedDigest } from '../secrets.js';
import { BUSY, isDirectoryLocked, lockAddress } from './directoryLock.js';

// An embedded database can be open in only one process. So while a server holds it, an operator's
// task is passed to that server over the directory's lock, which is a local socket.

const proofOf = (secret) => keyedDigest(secret, 'admin relay');

/** Lets whoever knows `secret` have `run(task)` done here. It gives `{lines, failed?}`. */
export function acceptTasks({ lock }, secret, run) {
    async function answer(req) {
        if (!isSameSecret(req.headers.authorization ?? '', proofOf(secret))) {
            throw new Error('The running server was started with other secrets.');
        }
        return run(await json(req));
    }
    lock?.removeAllListeners('request').on('request', async (req, res) => {
        const result = await answer(req).catch(({ message }) => ({
            lines: [message],
            failed: true,
        }));
        res.setHeader('Connection', 'close').end(JSON.stringify(result));
    });
}

/** The result of `task` from the server that holds this database, or null if none holds it. */
export async function relayTask({ databaseUrl, dataDir }, secret, task) {
    while (!databaseUrl && existsSync(dataDir) && (await isDirectoryLocked(dataDir))) {
        const call = request({
            socketPath: lockAddress(dataDir),
            method: 'POST',
            headers: { authorization: proofOf(secret) },
        }).end(JSON.stringify(task));
        const [reply] = await once(call, 'response');
        if (reply.statusCode !== BUSY) return json(reply);
        // A server that is still starting has it, or another task.
        reply.resume();
        await sleep(200);
    }
    return null;
}
