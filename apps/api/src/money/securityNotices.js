import { formatLagosDateTime, formatLagosTime, nextMinute } from '@crypto-naira/shared/lagosTime';

function securityNotice(userId, title, when) {
    const body = `${title} ${when}, Lagos time. If this was not you, contact support at once.`;
    return { userId, title, body, message: { kind: 'security' } };
}

export function pinLockedNotice(userId, lockedUntil) {
    const when = `after too many wrong tries, until ${formatLagosTime(nextMinute(lockedUntil))}`;
    return securityNotice(userId, 'Your PIN is locked', when);
}

/** `secret` is 'PIN' or 'password'. */
export function changedNotice(userId, secret, at) {
    return securityNotice(userId, `Your ${secret} was changed`, `on ${formatLagosDateTime(at)}`);
}
