import { createLog } from '@crypto-naira/service/log';
import { isSameSecret } from '@crypto-naira/service/secrets';
import express from 'express';
import { z } from 'zod';
import { ROUTES, problemOf } from './protocol.js';
import { pathPart } from './schemas.js';

const pathParts = z.record(pathPart);

/** A handler's refusal, with the HTTP status to answer. To the API it is "no clear answer". */
export class ConnectorError extends Error {
    constructor(status, message, { retryAfterSeconds } = {}) {
        super(message);
        this.status = status;
        this.retryAfterSeconds = retryAfterSeconds;
    }
}

function notFound() {
    throw new ConnectorError(404, 'Not found.');
}

function admit({ token, mode }) {
    if (!token || !mode) throw new TypeError('A connector needs a token and a mode.');
    return (req, _res, next) => {
        if (!isSameSecret(req.get('authorization') ?? '', `Bearer ${token}`))
            throw new ConnectorError(401, 'Wrong token.');
        if (req.get('rails-mode') !== mode)
            throw new ConnectorError(403, `This connector is in ${mode} mode.`);
        next();
    };
}

function checked(schema, value = {}) {
    if (!schema) return {};
    const { data, error } = schema.safeParse(value);
    if (error) throw new ConnectorError(400, problemOf(error));
    return data;
}

function answerWith(handle, route) {
    return async (req, res) => {
        const input = {
            ...checked(route.query, req.query),
            ...checked(route.body, req.body),
            ...checked(pathParts, req.params),
        };
        const reply = await handle(input, req);
        if (reply === null || (route.reply && !reply)) notFound();
        res.json(route.reply ? reply : {});
    };
}

/**
 * A provider's error may carry a `status` of its own, and its 404 must never pass for "this payout
 * never arrived". Its words may hold a secret, so they go only to the log.
 */
function guarded(handlers, name, log) {
    return async (...input) => {
        try {
            return await handlers[name](...input);
        } catch (error) {
            if (error instanceof ConnectorError) throw error;
            log.error({ err: error }, `the ${name} handler failed`);
            throw new ConnectorError(500, 'The connector failed. Its log says why.');
        }
    };
}

function replyWithError(error, _req, res, _next) {
    const message =
        error instanceof ConnectorError ? error.message : 'That request could not be read.';
    if (error.retryAfterSeconds) res.set('Retry-After', String(error.retryAfterSeconds));
    res.status(error.status ?? 500).json({ message });
}

/**
 * Serves `handlers`, named as in ROUTES. Each gets its path parameters, query and body as one
 * checked object, and then the request. It returns the reply, or null for 404.
 */
export function railsRouter(handlers, { token, mode, log = createLog('warn') }) {
    const router = express.Router().use(admit({ token, mode }), express.json({ limit: '64kb' }));
    for (const [name, route] of Object.entries(ROUTES)) {
        if (!handlers[name]) continue;
        const handle = guarded(handlers, name, log);
        router[route.method.toLowerCase()](route.path, answerWith(handle, route));
    }
    return router.use(notFound, replyWithError);
}
