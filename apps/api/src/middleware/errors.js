import { Refusal } from '@crypto-naira/shared/refusal';
import { STATUS_OF } from '../refusals.js';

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
        res.status(STATUS_OF[code]).json({ code, message, ...details });
    };
}
