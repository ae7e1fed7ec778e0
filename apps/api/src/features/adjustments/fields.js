import { NAIRA } from '@crypto-naira/shared/amounts';
import { invalidField } from '@crypto-naira/shared/refusal';
import { optionalText, requiredText } from '@crypto-naira/shared/schemas/fields';
import { parseCrypto, parseNaira } from '@crypto-naira/shared/typedAmount';
import { withoutSeparators } from '@crypto-naira/shared/typedText';
import { lockUser } from '../../db/userLocks.js';
import { findMarket } from '../prices/market.js';
import { findUserByAnyName } from '../users/queries.js';

// What adjustments are told, as staff type it.

const inCapitals = (text) => withoutSeparators(text).toUpperCase();

export const typedReference = requiredText('Give the reference.', 64).transform(inCapitals);
export const typedCurrency = requiredText('Choose a currency.', 12).transform(inCapitals);
export const typedUser = optionalText(254);

/** The locked user that `typed` names. Once proposed, an adjustment keeps their id as `userId`. */
export async function lockNamedUser(trx, { user: typed, userId }) {
    const id = userId ?? (await findUserByAnyName(trx, typed ?? ''))?.id;
    if (!id)
        throw invalidField('user', 'Give the phone number, e-mail address or username of a user.');
    return lockUser(trx, id);
}

export function checkStillOpen(user) {
    if (user.closedAt)
        throw invalidField('user', 'That account is closed. Name the one to credit.');
}

export const userInWords = ({ fullName, username }) => `${fullName} (@${username})`;

export async function decimalsOf(db, currency) {
    const decimals = currency === NAIRA ? 0 : (await findMarket(db, currency ?? ''))?.decimals;
    if (decimals === undefined) throw invalidField('currency', 'That is no currency of ours.');
    return decimals;
}

/** A typed amount in the ledger's unit: kobo, or the coin. */
export async function ledgerAmount(db, typed, currency) {
    const asset = { code: currency, decimals: await decimalsOf(db, currency) };
    const { value, error } = currency === NAIRA ? parseNaira(typed) : parseCrypto(typed, asset);
    if (error) throw invalidField('amount', error);
    return value;
}
