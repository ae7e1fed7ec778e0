import { Refusal } from '@crypto-naira/shared/refusal';

/** The HTTP status of each error code. */
export const STATUS_OF = {
    INVALID_INPUT: 400,
    WRONG_CODE: 400,
    UNAUTHENTICATED: 401,
    WRONG_PASSWORD: 401,
    WRONG_PIN: 403,
    ACCOUNT_FROZEN: 403,
    PIN_RESET_BLOCKED: 403,
    FORBIDDEN: 403,
    NOT_FOUND: 404,
    QUOTE_EXPIRED: 409,
    QUOTE_USED: 409,
    KEY_REUSED: 409,
    CONTACT_TAKEN: 409,
    USERNAME_TAKEN: 409,
    PIN_NOT_SET: 409,
    PIN_ALREADY_SET: 409,
    ACCOUNT_IN_USE: 409,
    REQUEST_CLOSED: 409,
    TOO_LARGE: 413,
    INSUFFICIENT_BALANCE: 422,
    BELOW_MINIMUM: 422,
    OVER_TRANSACTION_LIMIT: 422,
    OVER_DAILY_LIMIT: 422,
    NAME_NOT_RESOLVED: 422,
    SELF_TRANSFER: 422,
    TOO_MANY_ACCOUNTS: 422,
    PIN_LOCKED: 423,
    RATE_LIMITED: 429,
    PRICES_UNAVAILABLE: 503,
    SERVICE_UNAVAILABLE: 503,
};

export function notFound(what) {
    return new Refusal('NOT_FOUND', `We could not find that ${what}.`);
}

/** `value`, or a NOT_FOUND refusal when there is none. */
export function found(value, what) {
    if (!value) throw notFound(what);
    return value;
}

export function signedOut() {
    return new Refusal('UNAUTHENTICATED', 'Please sign in again.');
}
