import { parse } from 'node:querystring';
import { promisify } from 'node:util';
import { notFound, parseInput } from '@crypto-naira/shared/refusal';
import express from 'express';
import { z } from 'zod';
import { addressOf } from './rateLimit.js';
import { sendJson } from './sendJson.js';

/*
 * A route is data, so that one declaration serves Express and the OpenAPI document:
 *
 *   method, path, summary
 *   access     'public' needs no sign-in. 'token' leaves checking the sign-in to the handler.
 *   callerOf   optional; (ctx, body) => whose rate limit a public call counts against, if not its address's
 *   isRoutine  whether many people behind one address make this public call all the time
 *   before     an Express middleware that reads the body, in place of the JSON parser
 *   headers, query, body, reply    zod schemas
 *   handle     (ctx, {auth, params, headers, query, body, address, req, res}) => the reply, or none for 204
 */

const UUID = z.string().uuid();
const readJson = express.json({ limit: '64kb' });

/** `?type=&status=` asks for no filter. */
function queryOf({ url }) {
    const query = parse(url.replace(/^[^?]*\??/, ''));
    return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

function checkParams({ id, ...codes }) {
    const isValid =
        (id === undefined || UUID.safeParse(id).success) &&
        Object.values(codes).every((code) => /^[\w-]{1,64}$/.test(code));
    if (!isValid) throw notFound('record');
}

/**
 * Serves `routes` under `base`. Each part of `guard` is optional:
 *
 *   identify       (req) => who is calling, which becomes `auth`
 *   countRequest   (route, req), which throws for a caller past their rate limit
 *   checkAccess    (req, access), which throws for a caller who may not use the route
 */
export function mountRoutes(app, ctx, { base, routes, ...guard }) {
    for (const route of routes) {
        const readBody = (route.before || route.body) && promisify(route.before ?? readJson);

        app[route.method](base + route.path, async (req, res) => {
            res.setHeader('Cache-Control', 'no-store');
            res.setHeader('X-Content-Type-Options', 'nosniff');
            req.auth = await guard.identify?.(req);
            if (route.callerOf) await readBody(req, res);
            await guard.countRequest?.(route, req);
            if (route.access !== 'public') await guard.checkAccess(req, route.access);
            checkParams(req.params);
            if (readBody && !route.callerOf) await readBody(req, res);
            const reply = await route.handle(ctx, {
                auth: req.auth,
                params: req.params,
                headers: route.headers && parseInput(route.headers, req.headers),
                query: route.query && parseInput(route.query, queryOf(req)),
                body: route.body && parseInput(route.body, req.body),
                address: () => addressOf(ctx, req),
                req,
                res,
            });
            if (!res.headersSent) sendJson(res, reply);
        });
    }
}
