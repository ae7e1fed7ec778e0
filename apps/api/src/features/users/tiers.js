import { findRow } from '@crypto-naira/service/db/findRow';
import { formatNaira } from '@crypto-naira/shared/format';
import { found, invalidField } from '@crypto-naira/shared/refusal';
import { logAction } from '../../db/auditLog.js';
import { record } from '../../db/changes.js';
import { notify } from '../../db/notify.js';
import { withUser } from '../../db/userLocks.js';
import { updateUser } from './queries.js';

/** Puts a locked user on a tier, and tells them. One who is already on it is left alone. */
export async function moveToTier(trx, at, actor, user, tier) {
    const limits = await findRow(trx, 'limits', { tier });
    if (!limits) throw invalidField('tier', `There is no tier ${tier}.`);
    if (user.tier === tier) return;
    const userId = user.id;
    const body = `You can now move ${formatNaira(limits.perTxKobo)} at a time and ${formatNaira(limits.dailyKobo)} a day.`;
    await updateUser(trx, userId, { tier });
    await record(
        trx,
        at,
        notify({ userId, title: `You are on tier ${tier}`, body }),
        logAction({ actor, userId, action: 'set the tier', detail: `Tier ${tier}` }),
    );
}

export function setTier(ctx, actor, { id, tier }) {
    return withUser(ctx, id, (trx, at, user) =>
        moveToTier(trx, at, actor, found(user, 'user'), tier),
    );
}
