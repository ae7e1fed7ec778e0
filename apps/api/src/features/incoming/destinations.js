import { findRow } from '@crypto-naira/service/db/findRow';
import { findUser } from '../users/queries.js';
import { addressKey } from './identity.js';

// Where money comes in. Each is asked of the rails on first use, and then kept.

async function findOrAsk(db, table, owner, ask) {
    const find = () => findRow(db, table, owner);
    const kept = await find();
    if (kept) return kept;
    const row = { ...owner, ...(await ask()) };
    await db
        .insertInto(table)
        .values(row)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    const stored = await find();
    if (!stored) throw new Error(`the rails gave one of our ${table} to two owners`);
    return stored;
}

/** The address of `ownerId`, a user or one of their requests. Deposits to it credit `userId`. */
export function depositAddress({ db, rails }, { ownerId, userId }, network) {
    return findOrAsk(db, 'depositAddresses', { ownerId, userId, network }, async () => {
        const given = await rails.address(network, ownerId);
        return { ...given, matchKey: addressKey(given.address) };
    });
}

/** The account of `ownerId`, a user or one of their requests. Transfers to it credit `userId`. */
export async function virtualAccount({ db, rails }, ownerId, userId) {
    const { fullName } = await findUser(db, { id: userId });
    const { accountNumber, bankName } = await findOrAsk(
        db,
        'virtualAccounts',
        { ownerId, userId },
        () => rails.virtualAccount(ownerId, fullName),
    );
    return { accountNumber, bankName, accountName: fullName };
}

/** Whose address this is, on `network` if we gave it out there and otherwise on any. */
export async function findAddressOwner(db, address, network) {
    const owners = await db
        .selectFrom('depositAddresses')
        .select(['ownerId', 'userId', 'network'])
        .where('matchKey', '=', addressKey(address))
        .execute();
    return owners.find((owner) => owner.network === network) ?? owners[0];
}

export function findVirtualAccount(db, accountNumber) {
    return findRow(db, 'virtualAccounts', { accountNumber });
}
