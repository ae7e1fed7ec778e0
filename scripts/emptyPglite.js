import { cpSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// An install clears node_modules, so this is never the work of another version of PGlite.
const KEPT = fileURLToPath(new URL('../node_modules/.cache/empty-pglite', import.meta.url));

async function make() {
    const draft = `${KEPT}.${process.pid}`;
    mkdirSync(draft, { recursive: true });
    const { PGlite } = await import('@electric-sql/pglite');
    await (await PGlite.create(draft)).close();
    try {
        renameSync(draft, KEPT);
    } catch {
        // Another test file made one meanwhile.
        rmSync(draft, { recursive: true });
    }
}

let making;

/** Gives `dataDir` a PGlite with no tables. Making one takes seconds, and a copy does not. */
export async function copyEmptyPglite(dataDir) {
    if (!existsSync(KEPT)) await (making ??= make());
    cpSync(KEPT, join(dataDir, 'database'), { recursive: true });
}
