import { readFile, readdir } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';
import { SetupError } from '../setupError.js';

const FOLDER = new URL('migrations/', import.meta.url);

async function getMigrations() {
    const files = await readdir(FOLDER);
    const migration = (file) => ({
        up: async (db) => sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db),
    });
    return Object.fromEntries(files.map((file) => [file.replace('.sql', ''), migration(file)]));
}

/** Runs the migrations that are missing, in one transaction. */
export async function migrate(db) {
    const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error?.message.startsWith('corrupted migrations')) {
        throw new SetupError('This database was made by a newer release. Run that release.');
    }
    if (error) throw error;
}
