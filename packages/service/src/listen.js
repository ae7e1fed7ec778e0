import { once } from 'node:events';
import { createServer } from 'node:http';
import { SetupError } from './setupError.js';
import { MINUTE, SECOND } from './time.js';

const TIMEOUTS = {
    // Longer than proxies keep an idle connection, so that none is closed under a request.
    keepAliveTimeout: 75 * SECOND,
    // A sender this slow is only holding a place.
    requestTimeout: 2 * MINUTE,
};

/** Starts an Express app, or says in one line why it cannot. `setting` names the port's setting. */
export async function listen(app, { host, port }, setting) {
    const server = createServer(TIMEOUTS, app).listen({ port, host, backlog: 4096 });
    try {
        await once(server, 'listening');
    } catch (error) {
        throw new SetupError(
            error.code === 'EADDRINUSE'
                ? `Port ${port} is taken. Stop what is using it, or set ${setting} to another.`
                : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and ${setting}.`,
        );
    }
    return server;
}
