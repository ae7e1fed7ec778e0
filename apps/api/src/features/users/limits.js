import { lagosDayEnd, lagosDayStart } from '@crypto-naira/shared/lagosTime';
import { leftTodayKobo } from '@crypto-naira/shared/limits';
import { limitsQuery } from '../../money/limits.js';
import { pausesQuery } from '../../money/pauses.js';

/** What a user may move now: their limits, today's use, and what we can pay out. */
export async function limitsOf({ db, now, float }, userId) {
    const [limits, pauses] = await Promise.all([
        limitsQuery(db, userId, lagosDayStart(now())).executeTakeFirst(),
        pausesQuery(db).executeTakeFirst(),
    ]);
    const mostPayableKobo = float.mostPayableKobo(pauses);
    return {
        ...limits,
        leftTodayKobo: leftTodayKobo(limits),
        resetsAt: lagosDayEnd(now()),
        // The float is no user's business until it is what holds them back.
        mostPayableKobo: mostPayableKobo < limits.perTxKobo ? mostPayableKobo : null,
        transfersPaused: pauses.transfersPaused,
    };
}
