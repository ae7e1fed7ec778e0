import { Decimal, NAIRA } from '@crypto-naira/shared/amounts';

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
    /** Joins the two transactions of a payment between users, and is always zero. */
    betweenUsers: { account: 'between_users' },
};

export function walletOf(userId) {
    return { account: 'user', userId };
}

export function move(from, to, amount, currency = NAIRA) {
    return { from, to, amount, currency };
}

/** Nets `moves` into one entry for each account and currency. */
export function posting(transactionId, step, moves) {
    const entries = new Map();
    function add({ account, userId }, currency, amount) {
        const key = `${account} ${currency}`;
        const earlier = entries.get(key);
        const total = earlier ? amount.plus(earlier.amount) : amount;
        entries.set(key, { account, userId, currency, amount: total.toFixed() });
    }
    for (const { from, to, amount, currency } of moves) {
        add(from, currency, Decimal(amount).neg());
        add(to, currency, Decimal(amount));
    }
    return {
        transactionId,
        step,
        entries: [...entries.values()].filter(({ amount }) => amount !== '0'),
    };
}
