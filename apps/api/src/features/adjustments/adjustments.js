import { randomUUID } from 'node:crypto';
import { findRow } from '@crypto-naira/service/db/findRow';
import { Refusal, found } from '@crypto-naira/shared/refusal';
import { logAction } from '../../db/auditLog.js';
import { record } from '../../db/changes.js';
import { transact } from '../../db/transact.js';
import { askForReconcile } from '../books/daily.js';
import { changed } from '../console/routeKinds.js';
import { bookAdjustment } from './bookings.js';
import { bookLostPayment } from './lostPayments.js';
import { failPayout, takeBack } from './payments.js';
import { creditSetAside, removeSetAside, writeOffSetAside } from './suspense.js';
import { otherMove, treasuryMove } from './transfers.js';

/*
 * A kind of adjustment has:
 *
 *   fields     the zod shape of its input
 *   takesOne   optional; whether it needs no second person
 *   ask        optional; (ctx, input) => what the rails `said`, asked outside the database transaction
 *   assess     (trx, at, input, {ctx, said}) => a plan, or a Refusal thrown. It runs on proposal and on approval.
 *
 * A plan has a `summary` for its approver. The rest is optional:
 *
 *   matter     what it settles, which each kind can do only once
 *   user       the user whom it concerns, locked
 *   kept       input that was worked out on proposal, and must be the same on approval
 *   entries    what to post; `told` says why to the user
 *   finish     (trx, at, id), for its other writes
 */
export const ADJUSTMENT_KINDS = {
    credit: creditSetAside,
    write_off: writeOffSetAside,
    sent_back: removeSetAside,
    take_back: takeBack,
    fail_payout: failPayout,
    lost_payment: bookLostPayment,
    treasury: treasuryMove,
    other: otherMove,
};

function logged(actor, action, { userId, summary, reason }) {
    return logAction({ actor, action, userId, detail: `${summary} (${reason})` });
}

async function decide(trx, at, actor, adjustment, status) {
    await record(trx, at, logged(actor, `${status} an adjustment`, adjustment));
    return trx
        .updateTable('adjustments')
        .set({ status, decidedBy: actor })
        .where('id', '=', adjustment.id)
        .returningAll()
        .executeTakeFirst();
}

async function carryOut(trx, at, actor, adjustment, plan) {
    if (plan.entries) await record(trx, at, await bookAdjustment(trx, at, adjustment.id, plan));
    await plan.finish?.(trx, at, adjustment.id);
    if (plan.matter) await askForReconcile(trx);
    return decide(trx, at, actor, adjustment, 'approved');
}

/** The same `key` again gives the first proposal. */
export async function propose(ctx, actor, { key = randomUUID(), kind, reason, ...input }) {
    const { ask, assess, takesOne } = ADJUSTMENT_KINDS[kind];
    const said = await ask?.(ctx, input);
    const { db } = ctx;
    return (
        (await findRow(db, 'adjustments', { key })) ??
        transact(ctx, async (trx, at) => {
            const plan = await assess(trx, at, input, { ctx, said });
            const { matter, summary, user, kept } = plan;
            const adjustment = await trx
                .insertInto('adjustments')
                .values({
                    ...{ key, kind, matter, summary, reason },
                    input: JSON.stringify({ ...input, ...kept, userId: user?.id }),
                    userId: user?.id,
                    proposedBy: actor,
                    createdAt: at,
                })
                .onConflict((conflict) => conflict.doNothing())
                .returningAll()
                .executeTakeFirst();
            if (!adjustment) {
                const first = await findRow(trx, 'adjustments', { key });
                if (!first) throw changed('That has already been proposed, or done.');
                return first;
            }
            if (takesOne) return carryOut(trx, at, actor, adjustment, plan);
            await record(trx, at, logged(actor, 'proposed an adjustment', adjustment));
            return adjustment;
        })
    );
}

/** Runs `work` on an adjustment that still waits. One that already has that `status` is left as it is. */
function whileWaiting(ctx, id, status, work) {
    return transact(ctx, async (trx, at) => {
        const query = trx.selectFrom('adjustments').selectAll().where('id', '=', id).forUpdate();
        const adjustment = found(await query.executeTakeFirst(), 'adjustment');
        if (adjustment.status === status) return adjustment;
        if (adjustment.status !== 'waiting')
            throw changed(`That adjustment was already ${adjustment.status}.`);
        return work(trx, at, adjustment);
    });
}

export async function approve(ctx, actor, { id }) {
    const { kind, input, proposedBy } = found(
        await findRow(ctx.db, 'adjustments', { id }),
        'adjustment',
    );
    if (proposedBy === actor)
        throw new Refusal('FORBIDDEN', 'Another manager must approve what you proposed.');
    const { ask, assess } = ADJUSTMENT_KINDS[kind];
    const said = await ask?.(ctx, input);
    return whileWaiting(ctx, id, 'approved', async (trx, at, adjustment) => {
        const plan = await assess(trx, at, input, { ctx, said });
        if (plan.summary !== adjustment.summary)
            throw changed(
                'The facts have changed since this was proposed. Decline it, and propose it again.',
            );
        return carryOut(trx, at, actor, adjustment, plan);
    });
}

export function decline(ctx, actor, { id }) {
    return whileWaiting(ctx, id, 'declined', (trx, at, adjustment) =>
        decide(trx, at, actor, adjustment, 'declined'),
    );
}
