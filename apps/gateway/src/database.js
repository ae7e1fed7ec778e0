import { mkdir } from 'node:fs/promises';
import { checkMode, claimInstallation } from '@crypto-naira/service/db/installation';
import { openDatabase } from '@crypto-naira/service/db/open';
import { sql } from 'kysely';

const MIGRATIONS = new URL('migrations/', import.meta.url);

/** The API's row of `installation`, if it shares this database and came first. */
async function apiInstallation(db) {
    const { rows } = await sql`
        select from information_schema.columns
        where (table_schema, table_name, column_name) = ('public', 'installation', 'pepper_check')
    `.execute(db);
    if (rows.length > 0)
        return db.selectFrom('public.installation').select('mode').executeTakeFirst();
}

export async function openGatewayDatabase(settings, log) {
    const { mode, dataDir } = settings;
    async function check(db) {
        checkMode((await apiInstallation(db)) ?? { mode }, mode);
        await claimInstallation(db, { mode });
    }
    await mkdir(dataDir, { recursive: true });
    return openDatabase(settings, { migrations: MIGRATIONS, schema: 'gateway', check }, log);
}
