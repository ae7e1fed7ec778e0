import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { isDirectoryLocked, lockDirectory } from '@crypto-naira/service/db/directoryLock';
import { SetupError } from '@crypto-naira/service/setupError';

/** Marks the folder as a devnet's, and tells `send` of the running chain. */
const RECORD = 'devnet.json';
/** What the devnet locks, since the API locks the folder itself. */
const LOCK = 'lock';

const folderOf = (env) => resolve(env.DATA_DIR || '.data', 'devnet');

export function recordChain(folder, chain) {
    writeFileSync(join(folder, RECORD), JSON.stringify(chain));
}

/** Locks the devnet's folder and empties it, since data from an earlier chain would contradict a new one. */
export async function claimFolder(env) {
    const folder = folderOf(env);
    mkdirSync(join(folder, LOCK), { recursive: true });
    if (!(await lockDirectory(join(folder, LOCK))))
        throw new SetupError(`A devnet is already running on ${folder}.`);
    const names = readdirSync(folder).filter((name) => name !== LOCK);
    if (names.length > 0 && !names.includes(RECORD))
        throw new SetupError(`${folder} holds files that no devnet made. Set DATA_DIR to another.`);
    recordChain(folder, null);
    for (const name of names.filter((each) => each !== RECORD))
        rmSync(join(folder, name), { recursive: true });
    return folder;
}

export async function runningChain(env) {
    const folder = folderOf(env);
    const record = join(folder, RECORD);
    const isRunning = existsSync(record) && (await isDirectoryLocked(join(folder, LOCK)));
    const chain = isRunning && JSON.parse(readFileSync(record, 'utf8'));
    if (chain) return chain;
    throw new SetupError(`No devnet is ready on ${folder}. Start one with "npm run devnet".`);
}
