import { createRails } from '@crypto-naira/rails/client';
import { createLog } from '@crypto-naira/service/log';
import { createLoops } from '@crypto-naira/service/repeat';
import { createBatches } from './db/batches.js';
import { openWalletDatabase } from './db/open.js';
import { createAccessTokens } from './features/auth/accessTokens.js';
import { PAYMENT_KINDS } from './features/paymentKinds.js';
import { createFloat } from './money/float.js';

/** Everything that services need from outside themselves. Tests pass their own clock. */
export async function openContext(settings, { now = () => new Date(), log, mustExist } = {}) {
    log ??= createLog(settings.logLevel);
    const database = await openWalletDatabase(settings, { log, mustExist });
    const { db, signals } = database;
    const rails = createRails({
        urls: settings.railsUrls,
        token: settings.railsToken,
        mode: settings.mode,
    });
    return {
        settings,
        now,
        startedAt: now(),
        log,
        database,
        db,
        signals,
        rails,
        kinds: new Map(PAYMENT_KINDS.map((kind) => [kind.name, kind])),
        inBatch: createBatches({ database, now }),
        float: createFloat({ db, rails }),
        loops: createLoops(log),
        accessTokens: createAccessTokens(settings.jwtSecret, now),
        async close() {
            await rails.close();
            await database.close();
        },
    };
}
