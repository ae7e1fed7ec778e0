import { once } from 'node:events';
import { SECOND } from './time.js';

/** Lets requests in progress finish, and closes each connection as it falls idle. */
export async function drain(server) {
    server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
    const closing = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), 15 * SECOND);
    await once(server.close(), 'close');
    clearInterval(closing);
    clearTimeout(deadline);
}

/** Stops in order on the first signal, or when the process that forked this one is gone. */
export function runUntilStopped({ stop }) {
    let stopping;
    const end = () => (stopping ??= stop().then(() => process.exit()));
    for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, end);
    process.send?.('ready', (isOrphan) => isOrphan && end());
}
