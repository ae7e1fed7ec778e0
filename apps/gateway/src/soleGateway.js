import { repeat } from '@crypto-naira/service/repeat';
import { SetupError } from '@crypto-naira/service/setupError';
import { SECOND } from '@crypto-naira/service/time';

const LOCK_NOT_AVAILABLE = '55P03';

// The keep-alives free the lock of a machine that lost power, and the wait lets a killed process's go.
const TAKE_LOCK = `
    set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3;
    set lock_timeout = '3s';
    select pg_advisory_lock(hashtext('crypto-naira gateway'))`;

/**
 * Refuses to be the second gateway on a PostgreSQL database: two would send a deposit's events out
 * of order, and neither's DATA_DIR would have the highest index. The lock goes with its connection,
 * so it is taken again, and `onReplaced(error)` is called if another gateway was quicker.
 */
export async function beSoleGateway({ database, log }, onReplaced) {
    let holder;

    async function hold() {
        // A connection that has gone silent times out on this, which ends it.
        if (holder) return holder.query('select');
        const client = database.createClient().on('error', () => {});
        try {
            await client.connect();
            await client.query(TAKE_LOCK);
        } catch (error) {
            await client.end();
            if (error.code !== LOCK_NOT_AVAILABLE) throw error;
            throw new SetupError('Another gateway is running on this database. Run only one.');
        }
        holder = client.once('end', () => (holder = undefined));
    }

    await hold();
    const loop = repeat('locking the database', SECOND, log, () =>
        hold().catch((error) => {
            if (!(error instanceof SetupError)) throw error;
            onReplaced(error);
        }),
    );
    return {
        async stop() {
            await loop.stop();
            await holder?.end();
        },
    };
}
