import { claimInstallation } from '@crypto-naira/service/db/installation';
import { openDatabase } from '@crypto-naira/service/db/open';
import { keyedDigest } from '@crypto-naira/service/secrets';
import { SetupError } from '@crypto-naira/service/setupError';

const MIGRATIONS = new URL('migrations/', import.meta.url);

/** Another pepper would make every PIN wrong. */
async function checkIdentity(db, { mode, pinPepper }) {
    const pepperCheck = keyedDigest(pinPepper, 'pepper check');
    const stored = await claimInstallation(db, { mode, pepperCheck });
    if (stored.pepperCheck !== pepperCheck) {
        throw new SetupError('PIN_PEPPER is not the one that this database was made with.');
    }
}

export function openWalletDatabase(settings, { log, mustExist }) {
    const check = (db) => checkIdentity(db, settings);
    return openDatabase(settings, { migrations: MIGRATIONS, check, mustExist }, log);
}
