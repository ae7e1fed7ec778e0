import { openDatabase } from '@crypto-naira/service/db/open';
import { keyedDigest } from '@crypto-naira/service/secrets';
import { SetupError } from '@crypto-naira/service/setupError';

const MIGRATIONS = new URL('migrations/', import.meta.url);

/** Sandbox money must never become real, and another pepper would make every PIN wrong. */
async function checkIdentity(db, { mode, pinPepper }) {
    const pepperCheck = keyedDigest(pinPepper, 'pepper check');
    await db
        .insertInto('installation')
        .values({ mode, pepperCheck })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    const stored = await db.selectFrom('installation').selectAll().executeTakeFirst();
    if (stored.mode !== mode) {
        throw new SetupError(`This database was made in ${stored.mode} mode, and MODE is ${mode}.`);
    }
    if (stored.pepperCheck !== pepperCheck) {
        throw new SetupError('PIN_PEPPER is not the one that this database was made with.');
    }
}

export function openWalletDatabase(settings, log) {
    const check = (db) => checkIdentity(db, settings);
    return openDatabase(settings, { migrations: MIGRATIONS, check }, log);
}
