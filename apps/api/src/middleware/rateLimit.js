import { MINUTE } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

/** The caller's address. An IPv6 caller holds a whole block, which counts as one. */
export function addressOf(req) {
    return ipKeyGenerator(req.ip ?? '');
}

export function limitRate(perMinute) {
    return rateLimit({
        windowMs: MINUTE,
        limit: perMinute,
        legacyHeaders: false,
        validate: false,
        keyGenerator: (req) => req.auth?.userId ?? addressOf(req),
        handler(req, res, next) {
            res.set(
                'Retry-After',
                String(Math.ceil((req.rateLimit.resetTime - Date.now()) / 1000)),
            );
            next(new Refusal('RATE_LIMITED', 'Too many requests. Wait a minute and try again.'));
        },
    });
}
