import { SECOND } from '@crypto-naira/service/time';
import { NETWORKS } from '../mainNetworks.js';

const UNREAD_MS = 30 * SECOND;
const QUIET_BLOCKS = 24;

/** Notes each time that a network is read to its node's head, and says why if it is behind. */
export function createLagWatch({ now }, network) {
    const quietMs = Math.max(QUIET_BLOCKS * NETWORKS[network].fastestBlockMs, UNREAD_MS);
    let [levelAt, grewAt, lastHeight] = [now(), now()];
    return {
        level({ height }) {
            levelAt = now();
            if (height !== lastHeight) [grewAt, lastHeight] = [levelAt, height];
        },
        reason() {
            if (now() - levelAt > UNREAD_MS)
                return 'its node is down, or has blocks that we have not yet read.';
            if (now() - grewAt > quietMs)
                return `its node has had no block after ${lastHeight} for too long.`;
        },
    };
}
