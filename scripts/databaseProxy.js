import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands before PostgreSQL. `silence()` leaves the open connections open and dead, as a failover does. */
export async function startDatabaseProxy(databaseUrl) {
    const { hostname, port } = new URL(databaseUrl);
    const links = new Set();
    const server = createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
        const database = connect({ port, host: hostname, noDelay: true });
        const link = { client, database };
        links.add(link);
        for (const socket of [client, database]) {
            socket.unref().on('error', () => {});
            socket.on('close', () => links.delete(link) && [client.destroy(), database.destroy()]);
        }
        client.pipe(database).pipe(client);
    });
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');
    return {
        url: Object.assign(new URL(databaseUrl), { port: server.address().port }).href,
        silence() {
            for (const { client, database } of links) {
                client.unpipe().resume();
                database.unpipe().destroy();
            }
            links.clear();
        },
    };
}
