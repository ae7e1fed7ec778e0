import { promisify } from 'node:util';
import { Refusal } from '@crypto-naira/shared/refusal';
import { z } from 'zod';
import { notFound } from '../refusals.js';
import { addressOf } from './rateLimit.js';

/*
 * A route is data, so that one declaration serves Express and the OpenAPI document:
 *
 *   method, path, summary
 *   access    'public' needs no sign-in. 'token' leaves checking the sign-in to the handler.
 *   before    an Express middleware to run after the access check
 *   headers, query, body, reply    zod schemas
 *   handle    (ctx, {auth, params, headers, query, body, address, req, res}) => the reply, or none for 204
 */

const UUID = z.string().uuid();

export function parseInput(schema, input) {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return data;
    const fields = {};
    for (const { path, message } of error.issues) fields[path[0] ?? 'body'] ??= message;
    throw new Refusal('INVALID_INPUT', Object.values(fields)[0], { fields });
}

/** `?type=&status=` asks for no filter. */
function withoutBlanks(query) {
    return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

function checkParams({ id, ...codes }) {
    const isValid =
        (id === undefined || UUID.safeParse(id).success) &&
        Object.values(codes).every((code) => /^[\w-]{1,64}$/.test(code));
    if (!isValid) throw notFound('record');
}

/** `checkAccess(req, access)` throws for a caller who may not use the route. */
export function mountRoutes(router, ctx, routes, checkAccess) {
    for (const route of routes) {
        const before = route.before && promisify(route.before);

        router[route.method](route.path, async (req, res) => {
            if (route.access !== 'public') await checkAccess(req, route.access);
            checkParams(req.params);
            if (before) await before(req, res);
            const reply = await route.handle(ctx, {
                auth: req.auth,
                params: req.params,
                headers: route.headers && parseInput(route.headers, req.headers),
                query: route.query && parseInput(route.query, withoutBlanks(req.query)),
                body: route.body && parseInput(route.body, req.body),
                address: () => addressOf(req),
                req,
                res,
            });
            if (res.headersSent) return;
            if (reply === undefined) res.status(204).end();
            else res.json(reply);
        });
    }
}
