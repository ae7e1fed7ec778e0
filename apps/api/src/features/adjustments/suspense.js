import { DAY } from '@crypto-naira/service/time';
import { CRYPTO_DIGITS, Decimal, roundedDown } from '@crypto-naira/shared/amounts';
import { formatMoney } from '@crypto-naira/shared/format';
import { found } from '@crypto-naira/shared/refusal';
import { requiredText } from '@crypto-naira/shared/schemas/fields';
import { closeItems } from '../../db/attention.js';
import { HOUSE, move, outsideOf, walletOf } from '../../ledger/postings.js';
import { changed } from '../console/routeKinds.js';
import { lockArrival } from '../incoming/arrivals.js';
import { entriesOf } from './bookings.js';
import { checkStillOpen, decimalsOf, lockNamedUser, typedUser, userInWords } from './fields.js';

const fields = { setAside: requiredText('Choose it under Needs attention.', 400) };

/** Locks a set-aside, and gives it with the amount to book and the account that it is in. */
async function takeUp(trx, at, key) {
    const aside = found((await lockArrival(trx, key)).aside, 'deposit');
    if (aside.settledAt) throw changed('That money has already been settled.');
    if (aside.status === 'failed') throw changed('The network dropped that deposit.');
    // The first release did not keep whether a deposit went on to confirm.
    if (!aside.inSuspense && at - aside.updatedAt < DAY)
        throw changed(
            'That money is not in suspense: it has not confirmed, or is no currency of ours.',
        );
    const decimals = await decimalsOf(trx, aside.currency);
    if (Decimal(aside.amount).e >= CRYPTO_DIGITS)
        throw changed('That amount is too large to book.');
    return {
        ...aside,
        decimals,
        amount: roundedDown(aside.amount, CRYPTO_DIGITS),
        source: aside.inSuspense ? HOUSE.suspense : outsideOf(aside.currency),
        origin:
            aside.summary +
            (aside.inSuspense ? '' : ' We have no word that it confirmed, so check that first.'),
    };
}

const settling =
    ({ key, itemKey }, userId) =>
    async (trx, at) => {
        await trx
            .updateTable('setAsides')
            .set({ settledAt: at, inSuspense: false, status: 'completed', creditedUserId: userId })
            .where('key', '=', key)
            .execute();
        await closeItems(trx, at, { key: itemKey, kind: 'not_credited' });
    };

export const creditSetAside = {
    fields: { ...fields, user: typedUser },
    async assess(trx, at, input) {
        const aside = await takeUp(trx, at, input.setAside);
        const { amount, currency, source } = aside;
        const user = await lockNamedUser(trx, input.user ? input : aside);
        checkStillOpen(user);
        const credited = roundedDown(amount, aside.decimals);
        return {
            matter: aside.key,
            user,
            summary: `Credit ${formatMoney(credited, currency)} to ${userInWords(user)}. ${aside.origin}`,
            told: 'It was sent to you earlier, and we have now checked it.',
            entries: entriesOf(
                move(source, HOUSE.trading, amount, currency),
                move(HOUSE.trading, walletOf(user.id), credited, currency),
            ),
            finish: settling(aside, user.id),
        };
    },
};

const clearing = (verb, destinationOf) => ({
    fields,
    async assess(trx, at, input) {
        const aside = await takeUp(trx, at, input.setAside);
        const { amount, currency, source } = aside;
        return {
            matter: aside.key,
            summary: `${verb}: ${formatMoney(amount, currency)}. ${aside.origin}`,
            entries: entriesOf(move(source, destinationOf(currency), amount, currency)),
            finish: settling(aside),
        };
    },
});

export const writeOffSetAside = clearing('Write off, and keep', () => HOUSE.losses);
export const removeSetAside = clearing('Write off, as sent back or never received', outsideOf);
