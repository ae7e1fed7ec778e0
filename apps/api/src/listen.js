import { once } from 'node:events';
import { SetupError } from './setupError.js';

/** Starts an Express app, or says in one line why it cannot. `setting` names the port's setting. */
export async function listen(app, { host, port }, setting) {
    const server = app.listen(port, host);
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
