import { setTimeout as sleep } from 'node:timers/promises';
import { contentOf } from './probe.js';

// Most arrive together. The rest arrive while the first may be at the provider, or being stored.
const DELAYS_MS = [0, 0, 0, 0, 0, 0, 5, 20, 60];

const BUSY = [409, 429, 503];

/** Makes one call many times at once. All but one may be told that it is in hand. */
export async function callAtOnce(probe, route, input) {
    const replies = await Promise.all(
        DELAYS_MS.map((delay) => sleep(delay).then(() => probe.call(route, input))),
    );
    const answered = replies.filter(({ status }) => !BUSY.includes(status));
    return (answered.length > 0 ? answered : replies).map(contentOf);
}
