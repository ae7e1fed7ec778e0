import { findRow } from '@crypto-naira/service/db/findRow';
import { lagosDayEnd, lagosDayStart } from '@crypto-naira/shared/lagosTime';
import { DAILY_LIMIT_TYPES, leftTodayKobo } from '@crypto-naira/shared/limits';
import { Refusal } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';

export function findUser(db, where) {
    return findRow(db, 'users', where);
}

export function updateUser(db, id, fields) {
    return db
        .updateTable('users')
        .set(fields)
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst();
}

export function contactColumn(contact) {
    return contact.includes('@') ? { email: contact } : { phone: contact };
}

export function contactOf(user) {
    return user.phone ?? user.email;
}

/** The other user whose whole username or phone number this is. */
export async function findOtherUser(db, userId, handle) {
    const user = await findUser(
        db,
        handle.startsWith('+') ? { phone: handle } : { username: handle },
    );
    if (!user) throw new Refusal('NOT_FOUND', 'No one here has that username or phone number.');
    if (user.id === userId) throw new Refusal('SELF_TRANSFER', 'That is you. Choose someone else.');
    return user;
}

/** How one user appears in another's history. */
export function labelOf({ fullName, username }) {
    return `${fullName} (@${username})`;
}

export async function limitsOf(db, userId, now) {
    const used = sql`used_today_kobo(id, ${DAILY_LIMIT_TYPES}, ${lagosDayStart(now)})`;
    const limits = await db
        .selectFrom('users')
        .innerJoin('limits', 'limits.tier', 'users.tier')
        .select(['users.tier', 'perTxKobo', 'dailyKobo', used.as('usedTodayKobo')])
        .where('id', '=', userId)
        .executeTakeFirst();
    return { ...limits, leftTodayKobo: leftTodayKobo(limits), resetsAt: lagosDayEnd(now) };
}

export function userView(user) {
    return {
        id: user.id,
        authUid: user.id,
        fullName: user.fullName,
        phone: user.phone,
        email: user.email,
        username: user.username,
        tier: user.tier,
        frozen: user.frozen,
        hasPin: Boolean(user.pinHash),
        pinFailedCount: user.pinFailedCount,
        pinLockedUntil: user.pinLockedUntil,
        createdAt: user.createdAt,
    };
}
