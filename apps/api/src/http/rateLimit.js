import { MINUTE, SECOND } from '@crypto-naira/service/time';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { sharedLimiter, tooMany } from '../db/throttles.js';

/** How many people's cheap, routine calls one address may carry, as a carrier's does. */
const CROWD = 100;
/** A process tells the others of a caller only once for each such share of the limit. */
const SHARES = 10;

/** A proxy of ours has a private address, and a caller on the internet cannot. */
const isPrivate = proxyAddress.compile(['loopback', 'linklocal', 'uniquelocal']);

/** The caller's address. An IPv6 caller holds a whole block, which counts as one. */
export function addressOf({ settings: { trustProxy } }, req) {
    const ip = proxyAddress(req, trustProxy >= 0 ? (_address, hop) => hop < trustProxy : isPrivate);
    if (!ipaddr.isValid(ip)) return '';
    const address = ipaddr.process(ip);
    return String(
        address.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/56`) : address,
    );
}

/** Counts in memory, so that a quiet caller costs no query, and shares the count of a busy one. */
function createCounter(ctx, limit) {
    const local = new RateLimiterMemory({ points: limit, duration: MINUTE / SECOND });
    const shared = sharedLimiter(ctx, { limit: SHARES, windowMs: MINUTE });
    const share = Math.ceil(limit / SHARES);
    return async (key) => {
        let count = await local.penalty(key);
        if (count.consumedPoints <= limit && count.consumedPoints % share === 0) {
            const everywhere = await shared.penalty(`requests ${key}`);
            if (everywhere.consumedPoints > SHARES) count = await local.penalty(key, limit);
        }
        if (count.consumedPoints > limit)
            throw tooMany('Too many requests. Wait a minute and try again.', count);
    };
}

/** Gives `countRequest(route, req)`, which throws RATE_LIMITED for a caller who is past their limit. */
export function createRateLimit(ctx) {
    const { rateLimitPerMinute } = ctx.settings;
    const [one, crowd] = [1, CROWD].map((people) =>
        createCounter(ctx, people * rateLimitPerMinute),
    );
    return async (route, req) => {
        const known =
            req.auth?.userId ?? req.auth?.agentId ?? (await route.callerOf?.(ctx, req.body));
        return known
            ? one(known)
            : route.isRoutine
              ? crowd(`routine ${addressOf(ctx, req)}`)
              : one(addressOf(ctx, req));
    };
}
