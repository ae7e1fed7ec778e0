import { open, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError } from '@crypto-naira/service/setupError';

export const NONE = -1;

/** A rename outlasts a power cut only once its folder is on disk. Windows has no such step. */
async function flushFolder(folder) {
    if (process.platform === 'win32') return;
    const handle = await open(folder);
    await handle.sync().finally(() => handle.close());
}

/** An account's highest used index, kept outside the database so that no restore turns it back. */
export function highestIndexFile(dataDir, { fingerprint }) {
    const file = join(dataDir, `highest-index-${fingerprint}`);
    return {
        async read() {
            const text = await readFile(file, 'utf8').catch((error) => {
                if (error.code !== 'ENOENT') throw error;
            });
            if (text === undefined) return NONE;
            if (/^\d{1,9}$/.test(text.trim())) return Number(text);
            throw new SetupError(
                `${file} is damaged. Delete it, and run skip-addresses if the database is a restored one.`,
            );
        },
        async write(index) {
            await writeFile(`${file}.new`, `${index}\n`, { flush: true });
            await rename(`${file}.new`, file);
            await flushFolder(dataDir);
        },
    };
}
