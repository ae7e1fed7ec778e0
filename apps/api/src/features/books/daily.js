import { DAY, HOUR, MINUTE, plus } from '@crypto-naira/service/time';
import { SYSTEM, audited } from '../../db/auditLog.js';
import { signalAfter } from '../../db/transact.js';
import { upkeepUpdate } from '../../db/upkeep.js';
import { reconcile } from './reconcile.js';

export const RECONCILE_DUE = 'reconcile';

const BACK_MS = 2 * DAY;
const KEPT_DIFFERENCES = 100;

export async function askForReconcile(trx) {
    await upkeepUpdate(trx, { booksDueAt: new Date(0) }).execute();
    signalAfter(trx, RECONCILE_DUE);
}

/** The period begins before the last clean check, and never moves past a difference. */
function startOf({ booksCheckedAt, booksSince, differenceCount }) {
    if (differenceCount > 0) return booksSince;
    return booksCheckedAt ? plus(booksCheckedAt, -BACK_MS) : new Date(0);
}

/** Runs `reconcile` once a day, or when asked, in one worker, and stores what it finds. */
export async function reconcileIfDue(ctx, options) {
    const { db, now } = ctx;
    const lease = plus(now(), HOUR);
    const claimed = await upkeepUpdate(db, { booksDueAt: lease })
        .where('booksDueAt', '<=', now())
        .executeTakeFirst();
    if (!claimed) return;
    // A request that came during this run stays due.
    const nextIn = (ms) =>
        upkeepUpdate(db, { booksDueAt: plus(now(), ms) })
            .where('booksDueAt', '=', lease)
            .execute();

    const since = startOf(claimed);
    const differences = await reconcile(ctx, { since, ...options }).catch(async (error) => {
        await nextIn(MINUTE);
        throw error;
    });
    await audited(ctx, SYSTEM, async (trx, at) => {
        await upkeepUpdate(trx, {
            booksCheckedAt: at,
            booksSince: since,
            differenceCount: differences.length,
            differences: differences.slice(0, KEPT_DIFFERENCES),
        }).execute();
        return { action: 'reconciled the books', detail: `Differences: ${differences.length}` };
    });
    await nextIn(DAY);
}
