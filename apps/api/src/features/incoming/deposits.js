import { Decimal } from '@crypto-naira/shared/amounts';
import { flagForSupport, wasFlagged } from '../../db/attention.js';
import { SYSTEM } from '../../db/auditLog.js';
import { record } from '../../db/changes.js';
import { freeze } from '../../money/freezes.js';
import { isSameArrival, lockArrival } from './arrivals.js';
import { assessDeposit } from './assessDeposit.js';
import { contradictionOf } from './contradictions.js';
import { discardDeposit, followDeposit, openDeposit } from './depositRecords.js';
import { depositAddress, findAddressOwner } from './destinations.js';
import { depositKey } from './identity.js';
import { isTaken } from './networks.js';
import { setAside } from './setAside.js';

/** An address that was shown for another network may be its owner's on this one too. */
export async function askForOwnAddress(ctx, seen) {
    const owner = await findAddressOwner(ctx.db, seen.address, seen.network);
    if (owner && owner.network !== seen.network && (await isTaken(ctx.db, seen)))
        await depositAddress(ctx, owner, seen.network);
}

/** Whether a report goes back on what we hold, as one that comes late would. */
function overturns(arrival, held, isCredited) {
    if (!isSameArrival(held, arrival)) return true;
    return arrival.status === 'failed' ? isCredited : held.status === 'failed';
}

/** No report undoes a credit. */
async function contest(trx, at, deposit, arrival) {
    const isDropped = arrival.status === 'failed';
    const what = isDropped
        ? 'was dropped after it was credited'
        : 'was reported again with other details';
    const item = contradictionOf(deposit, arrival, what);
    if (await wasFlagged(trx, item)) return;
    await record(
        trx,
        at,
        flagForSupport(item),
        isDropped && freeze(SYSTEM, item.userId, item.summary),
    );
}

/** Only a statement that was read since we last heard of a deposit can overturn it. */
export async function receiveDeposit(trx, at, seen, { readAt }) {
    if (Decimal(seen.amount).eq(0)) return;
    const { transaction, aside } = await lockArrival(trx, depositKey(seen));
    const arrival = await assessDeposit(trx, seen);
    const isCredited = transaction?.status === 'completed';
    const held = isCredited ? transaction : (aside ?? transaction);

    if (held && overturns(arrival, held, isCredited)) {
        if (!(readAt >= held.updatedAt)) return { inDoubt: true };
        if (isCredited) await contest(trx, at, transaction, arrival);
    }
    if (isCredited) return;

    const isAside = aside || arrival.obstacle;
    const stands = transaction && !isAside && isSameArrival(transaction, arrival);
    if (transaction && !stands) await discardDeposit(trx, at, transaction);
    if (isAside) await setAside(trx, at, arrival, aside);
    else
        await followDeposit(
            trx,
            at,
            stands ? transaction : await openDeposit(trx, at, arrival),
            arrival,
        );
}
