import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sandboxClient } from '../cli/sandboxClient.js';
import { copyEmptyPglite } from './emptyPglite.js';
import { createDatabase } from './postgres.js';
import { freePort } from './processes.js';

/** A folder that goes when this process ends. */
export function scratchFolder() {
    const folder = mkdtempSync(join(tmpdir(), 'crypto-naira-'));
    process.setMaxListeners(0).once('exit', () => rmSync(folder, { recursive: true, force: true }));
    return folder;
}

/** Settings for a sandbox of its own: PGlite, or a new database on the PostgreSQL at `serverUrl`. */
export async function sandboxEnv(serverUrl) {
    const dataDir = scratchFolder();
    if (!serverUrl) await copyEmptyPglite(dataDir);
    return {
        MODE: 'sandbox',
        HOST: '127.0.0.1',
        PORT: String(await freePort()),
        SANDBOX_PORT: String(await freePort()),
        DATA_DIR: dataDir,
        DATABASE_URL: serverUrl ? await createDatabase(serverUrl) : '',
        RATE_LIMIT_PER_MINUTE: '1000000000',
    };
}

export const urlAt = (port) => `http://127.0.0.1:${port}`;

export function clientFor({ PORT, SANDBOX_PORT }) {
    return sandboxClient(urlAt(PORT), urlAt(SANDBOX_PORT));
}
