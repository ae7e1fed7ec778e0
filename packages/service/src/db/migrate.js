import { readFile, readdir } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';
import { SetupError } from '../setupError.js';

async function migrationsIn(folder) {
    const files = await readdir(folder);
    const migration = (file) => ({
        up: async (db) => sql.raw(await readFile(new URL(file, folder), 'utf8')).execute(db),
    });
    return Object.fromEntries(files.map((file) => [file.replace('.sql', ''), migration(file)]));
}

/** Runs the SQL files of the folder `migrations` that are missing, in one transaction. */
export async function migrate(db, { migrations, schema }) {
    const migrator = new Migrator({
        db: db.withoutPlugins(),
        provider: { getMigrations: () => migrationsIn(migrations) },
        // Unless told, Kysely takes the migration table of any schema for this one's.
        migrationTableSchema:
            schema ?? (await sql`select current_schema() as name`.execute(db)).rows[0].name,
    });
    const { error } = await migrator.migrateToLatest();
    if (error?.message.startsWith('corrupted migrations')) {
        throw new SetupError('This database was made by a newer release. Run that release.');
    }
    if (error) throw error;
}
