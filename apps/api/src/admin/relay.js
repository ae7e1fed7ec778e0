import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { lockAddress } from '../db/directoryLock.js';
import { isSameSecret, keyedDigest } from '../secrets.js';
import { runTask } from './tasks.js';

// An embedded database can be open in only one process. So while an API holds it, an operator's
// task is passed to that API over the directory's lock, which is a local socket.

function proofOfAccess({ jwtSecret }) {
    return keyedDigest(jwtSecret, 'admin relay');
}

export function acceptCommands(ctx) {
    async function run(req) {
        if (!isSameSecret(req.headers.authorization ?? '', proofOfAccess(ctx.settings))) {
            throw new Error('The running API has another JWT_SECRET.');
        }
        return runTask(ctx, await json(req));
    }
    ctx.database.lock.on('request', async (req, res) => {
        const result = await run(req).catch(({ message }) => ({ lines: [message], failed: true }));
        res.setHeader('Connection', 'close').end(JSON.stringify(result));
    });
}

export async function relayTask(settings, task) {
    const call = request({
        socketPath: lockAddress(settings.dataDir),
        method: 'POST',
        headers: { authorization: proofOfAccess(settings) },
    }).end(JSON.stringify(task));
    const [reply] = await once(call, 'response');
    return json(reply);
}
