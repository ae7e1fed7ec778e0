import { NAIRA } from '@crypto-naira/shared/amounts';
import { formatMoney } from '@crypto-naira/shared/format';
import { invalidField } from '@crypto-naira/shared/refusal';
import { optionalText, requiredText } from '@crypto-naira/shared/schemas/fields';
import { z } from 'zod';
import { HOUSE, move, outsideOf, walletOf } from '../../ledger/postings.js';
import { entriesOf } from './bookings.js';
import {
    checkStillOpen,
    ledgerAmount,
    lockNamedUser,
    typedCurrency,
    typedUser,
    userInWords,
} from './fields.js';

const money = { currency: typedCurrency, amount: requiredText('Enter an amount.', 60) };
const oneOf = (names, message) => z.enum(names, { message });

const placeOf = (currency) => (currency === NAIRA ? 'the bank' : 'custody');

/** Money of our own that staff have really moved. It touches no user, so one manager records it. */
export const treasuryMove = {
    takesOne: true,
    fields: {
        ...money,
        direction: oneOf(['in', 'out'], 'Say whether it went in or out.'),
        against: oneOf(['capital', 'trading', 'losses'], 'Say what it was for.'),
    },
    async assess(trx, _at, { currency, direction, against, ...input }) {
        const amount = await ledgerAmount(trx, input.amount, currency);
        const accounts = [outsideOf(currency), HOUSE[against]];
        if (direction === 'out') accounts.reverse();
        return {
            summary: `${formatMoney(amount, currency)} went ${direction === 'in' ? 'into' : 'out of'} ${placeOf(currency)}, against ${against}.`,
            entries: entriesOf(move(...accounts, amount, currency)),
        };
    },
};

// Suspense and money in transit are each the sum of their own rows, which have their own adjustments.
const side = oneOf(['user', 'held', 'trading', 'fees', 'losses', 'capital'], 'Choose an account.');

/** Any other correction. `reconcile` stops naming the reference that it `settles`. */
export const otherMove = {
    fields: { ...money, from: side, to: side, user: typedUser, settles: optionalText(64) },
    async assess(trx, _at, { from, to, currency, settles, ...input }) {
        if (from === to) throw invalidField('to', 'Choose two different accounts.');
        const amount = await ledgerAmount(trx, input.amount, currency);
        const user = [from, to].includes('user') ? await lockNamedUser(trx, input) : undefined;
        if (to === 'user') checkStillOpen(user);
        const accounts = { ...HOUSE, held: outsideOf(currency), user: walletOf(user?.id) };
        const names = { held: placeOf(currency), user: user && userInWords(user) };
        const matter = settles?.toUpperCase();
        return {
            matter,
            user,
            summary: `Move ${formatMoney(amount, currency)} from ${names[from] ?? from} to ${names[to] ?? to}${matter ? `, which settles ${matter}` : ''}.`,
            told: 'Our team made this correction. Message support if it is not clear.',
            entries: entriesOf(move(accounts[from], accounts[to], amount, currency)),
        };
    },
};
