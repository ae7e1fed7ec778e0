import { Refusal } from '@crypto-naira/shared/refusal';
import { sendJson } from './sendJson.js';

/** The HTTP status of each error code. */
export const STATUS_OF = {
    INVALID_INPUT: 400,
    WRONG_CODE: 400,
    UNAUTHENTICATED: 401,
    WRONG_PASSWORD: 401,
    CODE_REQUIRED: 401,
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
    RECIPIENT_CHANGED: 409,
    AMOUNT_CHANGED: 409,
    ACCOUNT_NOT_EMPTY: 409,
    CHANGED: 409,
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

/** Express and its body parsers throw errors with a 4xx status for a request they cannot read. */
function unreadable({ status, type }) {
    if (status === 413) return new Refusal('TOO_LARGE', 'That request is larger than 64 KB.');
    const message =
        type === 'entity.parse.failed'
            ? 'The body is not valid JSON.'
            : 'That request could not be read.';
    return new Refusal('INVALID_INPUT', message, { fields: { body: message } });
}

function unexpected() {
    // The failure may have come after a commit, so a client must check before it says "failed".
    return new Refusal(
        'SERVICE_UNAVAILABLE',
        'Something went wrong on our side. Try again shortly.',
        {
            outcomeUnknown: true,
        },
    );
}

function asRefusal(error) {
    if (error instanceof Refusal) return error;
    return error.status >= 400 && error.status < 500 ? unreadable(error) : unexpected();
}

export function replyWithError(log) {
    return (error, _req, res, next) => {
        if (res.headersSent) return next(error);
        const { code, message, details } = asRefusal(error);
        if (details.outcomeUnknown) log.error({ err: error }, 'a request failed');
        else if (error.cause) log.warn({ err: error.cause }, 'no clear answer from the rails');
        if (details.retryAfterSeconds)
            res.setHeader('Retry-After', String(details.retryAfterSeconds));
        sendJson(res, { code, message, ...details }, STATUS_OF[code]);
    };
}
