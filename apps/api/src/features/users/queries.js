import { findRow } from '@crypto-naira/service/db/findRow';
import { parseContact } from '@crypto-naira/shared/typedContact';
import { parseUsername } from '@crypto-naira/shared/typedText';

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

/** The user with this phone number, e-mail address or username, however it was typed. */
export async function findUserByAnyName(db, typed) {
    const [contact, username] = [parseContact(typed).value, parseUsername(typed).value];
    if (contact) return findUser(db, contactColumn(contact));
    return username && findUser(db, { username });
}
