// Why money that came cannot be credited: `reason` is for support and `told` for its owner. No
// text from a chain goes into `told`, since anyone can name a token.

/** A larger arrival is more likely a connector's mistake than money. */
export const MOST_CREDITED_KOBO = 100_000_000_000;

export const OBSTACLES = {
    noOwner: { reason: 'we gave that address or account to no one' },
    unknownToken: {
        reason: 'we do not support that token',
        told: 'A token that we do not support reached your address. If you sent it, message support.',
    },
    wrongNetwork: {
        reason: 'we do not take it at that address on that network',
        told: 'A deposit reached your address on a network where we do not take that coin. Our support team can see it.',
    },
    tooLarge: {
        reason: 'it is too large to credit unchecked',
        told: 'A very large amount was reported for you. Our support team will check it first.',
    },
    closed: { reason: 'its owner has closed their account' },
    setAsideBefore: { reason: 'it was set aside before' },
};
