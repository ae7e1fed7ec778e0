import { createRails } from '@crypto-naira/rails/client';
import { createLog } from '@crypto-naira/service/log';
import { openWalletDatabase } from './db/open.js';
import { createAccessTokens } from './features/auth/accessTokens.js';

/** Everything that services need from outside themselves. Tests pass their own clock. */
export async function openContext(settings, { now = () => new Date(), log } = {}) {
    log ??= createLog(settings.logLevel);
    const database = await openWalletDatabase(settings, log);
    const rails = createRails({
        urls: settings.railsUrls,
        token: settings.railsToken,
        mode: settings.mode,
    });
    return {
        settings,
        now,
        log,
        database,
        db: database.db,
        signals: database.signals,
        rails,
        accessTokens: createAccessTokens(settings.jwtSecret, now),
        async close() {
            await rails.close();
            await database.close();
        },
    };
}
