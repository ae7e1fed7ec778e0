import { randomBytes } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const fileIn = (dataDir) => join(dataDir, 'secrets.json');

export const hasSandboxSecrets = (dataDir) => existsSync(fileIn(dataDir));

/** The sandbox's secrets, as settings. They are made once and kept in `dataDir`. */
export function sandboxSecrets(dataDir) {
    const file = fileIn(dataDir);
    if (!existsSync(file)) {
        const secrets = {
            JWT_SECRET: randomBytes(32).toString('hex'),
            PIN_PEPPER: randomBytes(32).toString('hex'),
            RAILS_TOKEN: randomBytes(32).toString('hex'),
            RAILS_WEBHOOK_SECRET: `whsec_${randomBytes(24).toString('base64')}`,
        };
        const draft = `${file}.${process.pid}`;
        mkdirSync(dataDir, { recursive: true });
        writeFileSync(draft, JSON.stringify(secrets, null, 4), { mode: 0o600, flush: true });
        try {
            // Unlike a rename, a link never replaces what another process has just written.
            linkSync(draft, file);
        } catch (error) {
            if (error.code !== 'EEXIST') throw error;
        } finally {
            rmSync(draft);
        }
    }
    return JSON.parse(readFileSync(file, 'utf8'));
}
