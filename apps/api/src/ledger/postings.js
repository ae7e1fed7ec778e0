import { Decimal, NAIRA } from '@crypto-naira/shared/amounts';
import { defineWrite } from '../db/changes.js';

// A posting is one step of one transaction. Its entries sum to zero in each currency.

export const HOUSE = {
    /** The other side of every buy and sell. */
    trading: { account: 'trading' },
    fees: { account: 'fees' },
    /** Naira taken for a payout, transfer or bill that the rails have not yet paid. */
    inTransit: { account: 'in_transit' },
    /** The outside world's naira and crypto: negative by what we hold. */
    bank: { account: 'bank' },
    custody: { account: 'custody' },
    /** Confirmed money that came and could not be credited. */
    suspense: { account: 'suspense' },
    /** Negative by what we could not get back, and what we were charged. */
    losses: { account: 'losses' },
    /** The operator's own money, put into the bank or custody. */
    capital: { account: 'capital' },
    /** Joins the two transactions of a payment between users, and is always zero. */
    betweenUsers: { account: 'between_users' },
};

/** Where a currency is really kept. */
export const outsideOf = (currency) => (currency === NAIRA ? HOUSE.bank : HOUSE.custody);

export function walletOf(userId) {
    return { account: 'user', userId };
}

export function move(from, to, amount, currency = NAIRA) {
    return { from, to, amount, currency };
}

/** One entry for each account, user and currency among `entries` that does not come to zero. */
export function netted(entries) {
    const totals = new Map();
    for (const entry of entries) {
        const key = `${entry.account} ${entry.userId} ${entry.currency}`;
        const earlier = totals.get(key);
        const amount = earlier
            ? Decimal(earlier.amount).plus(entry.amount).toFixed()
            : entry.amount;
        totals.set(key, { ...entry, amount });
    }
    return [...totals.values()].filter(({ amount }) => Number(amount) !== 0);
}

/** The entries that make `moves`, as one step of a transaction. */
export function posting(transactionId, step, moves) {
    return netted(
        moves.flatMap(({ from, to, amount, currency }) => {
            const entry = ({ account, userId }, signed) => ({
                transactionId,
                step,
                account,
                userId,
                currency,
                amount: signed.toFixed(),
            });
            const exact = Decimal(amount);
            return [entry(from, exact.neg()), entry(to, exact)];
        }),
    );
}

const addEntry = defineWrite({ statement: ({ json, at }) => `select ledger_post(${json}, ${at})` });

/** The changes that put a posting's entries in the ledger. */
export function post(entries) {
    return entries.map(addEntry);
}
