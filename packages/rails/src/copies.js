import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@crypto-naira/service/time';

const FRESH_MS = MINUTE;
// Without this moment's wait, the first caller after a quiet night would get yesterday's list.
const GRACE_MS = 100;

/**
 * Gives `kept(key, load)`, for lists that change rarely. The last good copy serves while `load`
 * fails or hangs. With no copy, the caller gets the failure.
 */
export function keepCopies() {
    const copies = new Map();
    const refreshes = new Map();

    async function reload(key, load) {
        const list = await load().finally(() => refreshes.delete(key));
        copies.set(key, { list, freshUntil: Date.now() + FRESH_MS });
        return list;
    }

    return async (key, load) => {
        const copy = copies.get(key);
        if (copy?.freshUntil > Date.now()) return copy.list;
        if (!refreshes.has(key)) {
            const fresh = reload(key, load);
            refreshes.set(
                key,
                copy
                    ? Promise.race([fresh.catch(() => copy.list), sleep(GRACE_MS, copy.list)])
                    : fresh,
            );
        }
        return refreshes.get(key);
    };
}
