import { once } from 'node:events';
import { SECOND } from './time.js';

const DRAIN_MS = 12 * SECOND;
const STOP_MS = 20 * SECOND;

/** Lets requests in progress finish, and closes each connection as it falls idle. */
export async function drain(server) {
    server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
    const closing = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await once(server.close(), 'close');
    clearInterval(closing);
    clearTimeout(deadline);
}

/** Stops in order on the first signal, or when the process that forked this one is gone. */
export function runUntilStopped({ stop }) {
    let stopping;
    function end() {
        // Whatever is cut short is safe to cut, as it is in a kill.
        setTimeout(() => process.exit(1), STOP_MS);
        stopping ??= stop().then(() => process.exit());
    }
    for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, end);
    process.send?.('ready', (isOrphan) => isOrphan && end());
}
