import { randomUUID } from 'node:crypto';
import { DAY, plus } from '@crypto-naira/service/time';
import { CRYPTO_DIGITS, Decimal, roundedDown } from '@crypto-naira/shared/amounts';
import { sql } from 'kysely';
import { flagForSupport, wasFlagged } from '../../db/attention.js';
import { SYSTEM } from '../../db/auditLog.js';
import { record } from '../../db/changes.js';
import { notify } from '../../db/notify.js';
import { HOUSE, move, outsideOf } from '../../ledger/postings.js';
import { freeze } from '../../money/freezes.js';
import { booking } from '../../money/transactions.js';
import { isSameArrival } from './arrivals.js';
import { OBSTACLES } from './obstacles.js';

function canBeBooked({ isListed, amount }) {
    return isListed && Decimal(amount).e < CRYPTO_DIGITS;
}

function moveSuspense(trx, at, direction, { key, currency, amount }) {
    const accounts = [outsideOf(currency), HOUSE.suspense];
    if (direction === 'out') accounts.reverse();
    const moved = move(...accounts, roundedDown(amount, CRYPTO_DIGITS), currency);
    return record(
        trx,
        at,
        booking(at, { type: 'suspense', direction, details: { key } }, [moved]).changes,
    );
}

/** Anyone can send spam for nothing, so all of a network's shares one item. */
function itemFor({ key, userId, isSpam, network }, summary) {
    return isSpam
        ? {
              key: `spam on ${network}`,
              kind: 'spam',
              summary: `Unknown tokens or dust on ${network}. Each owner's page lists theirs. The latest: ${summary}`,
          }
        : { key, kind: 'not_credited', summary, userId };
}

async function addToItem(trx, at, item) {
    const count = sql`case when attention_items.handled_at is null then attention_items.count + 1 else 1 end`;
    await trx
        .insertInto('attentionItems')
        .values({ ...item, createdAt: at })
        .onConflict((conflict) =>
            conflict.column('key').doUpdateSet({ count, summary: item.summary, handledAt: null }),
        )
        .execute();
}

async function takeFromItem(trx, key) {
    await trx
        .updateTable('attentionItems')
        .set({ count: sql`count - 1` })
        .where('key', '=', key)
        .execute();
    await trx.deleteFrom('attentionItems').where('key', '=', key).where('count', '=', 0).execute();
}

function wasToldOfSpam(trx, at, userId) {
    return trx
        .selectFrom('setAsides')
        .select('key')
        .where('userId', '=', userId)
        .where('toldOfSpamAt', '>', plus(at, -DAY))
        .executeTakeFirst();
}

async function tellOwner(trx, at, { userId, obstacle, isSpam }) {
    if (!userId || !obstacle.told || (isSpam && (await wasToldOfSpam(trx, at, userId)))) return {};
    const id = randomUUID();
    await record(
        trx,
        at,
        notify({ id, userId, title: 'Deposit not credited', body: obstacle.told }),
    );
    return { notificationId: id, toldOfSpamAt: isSpam ? at : undefined };
}

/** Nothing may go on reading as received once it is not. */
async function withdraw(trx, { itemKey, notificationId }) {
    await takeFromItem(trx, itemKey);
    await trx
        .updateTable('notifications')
        .set({
            title: 'Deposit dropped',
            body: 'The network dropped a transfer that we could not have credited.',
        })
        .where('id', '=', notificationId)
        .execute();
}

/** No report undoes an adjustment. */
async function contestSettled(trx, at, { key, summary }, { creditedUserId: userId }) {
    const item = {
        key: `${key} dropped`,
        kind: 'contradiction',
        summary: `${summary} was dropped after an adjustment settled it.`,
        userId,
    };
    if (await wasFlagged(trx, item)) return;
    await record(trx, at, flagForSupport(item), userId && freeze(SYSTEM, userId, item.summary));
}

/** Brings support's list, the owner's notice and `suspense` into line with an arrival's latest report. */
export async function setAside(trx, at, arrival, earlier) {
    const { key, userId, currency, amount, status } = arrival;
    if (earlier?.settledAt) return status === 'failed' && contestSettled(trx, at, arrival, earlier);
    const obstacle = arrival.obstacle ?? OBSTACLES.setAsideBefore;
    const wasShown = earlier && earlier.status !== 'failed';
    const stands = wasShown && status !== 'failed' && isSameArrival(earlier, arrival);
    let row = { key, userId, currency, amount, status, updatedAt: at };

    if (wasShown && !stands) {
        await withdraw(trx, earlier);
        if (earlier.inSuspense) await moveSuspense(trx, at, 'out', earlier);
    }
    if (!stands) {
        const summary = `${arrival.summary} was not credited: ${obstacle.reason}.`;
        const item = itemFor(arrival, summary);
        row = { ...row, summary, itemKey: item.key, inSuspense: false, notificationId: null };
        if (status !== 'failed') {
            await addToItem(trx, at, item);
            row = { ...row, ...(await tellOwner(trx, at, { ...arrival, obstacle })) };
        }
    }
    if (status === 'completed' && canBeBooked(arrival) && !(stands && earlier.inSuspense)) {
        await moveSuspense(trx, at, 'in', arrival);
        row.inSuspense = true;
    }
    await (
        earlier
            ? trx.updateTable('setAsides').set(row).where('key', '=', key)
            : trx.insertInto('setAsides').values({ ...row, createdAt: at })
    ).execute();
}

/** What came for a user and was not credited, for support. Real money comes before spam. */
export function setAsidesOf(db, userId) {
    return db
        .selectFrom('setAsides')
        .select(['key as id', 'summary', 'status', 'inSuspense', 'createdAt'])
        .where('userId', '=', userId)
        .where('status', '<>', 'failed')
        .where('settledAt', 'is', null)
        .orderBy('inSuspense', 'desc')
        .orderBy('createdAt', 'desc')
        .limit(100)
        .execute();
}
