import { MINUTE, SECOND } from '@crypto-naira/service/time';
import { sendAlerts } from '../features/status/alerts.js';
import { watchForTrouble } from '../features/status/troubles.js';

/** Every process watches, so that a dead worker is noticed by those that are left. */
export function startWatching(ctx) {
    const sending = ctx.loops.start(
        'sending alerts',
        { everyMs: 30 * SECOND, stallMs: 10 * MINUTE },
        () => sendAlerts(ctx),
    );
    ctx.loops.start('watching for trouble', { everyMs: 10 * SECOND, stallMs: 2 * MINUTE }, () =>
        watchForTrouble(ctx).then(sending.wake),
    );
}
