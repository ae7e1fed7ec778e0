import { SetupError } from '../setupError.js';

/** Sandbox money must never become real, so a database opens only in the mode that made it. */
export function checkMode(stored, mode) {
    if (stored.mode !== mode) {
        throw new SetupError(`This database was made in ${stored.mode} mode, and MODE is ${mode}.`);
    }
}

/** The row that the first start left in `installation`, which is `values` if this is that start. */
export async function claimInstallation(db, values) {
    await db
        .insertInto('installation')
        .values(values)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    const stored = await db.selectFrom('installation').selectAll().executeTakeFirst();
    checkMode(stored, values.mode);
    return stored;
}
