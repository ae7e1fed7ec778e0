/**
 * One database transaction in two round trips: BEGIN travels with `read`, and COMMIT with the
 * write. `decide(row)` returns `{write, ...anything}`, where `write` may be undefined.
 */
export async function readThenWrite(pool, read, decide) {
    const client = await pool.connect();
    let broken;
    try {
        const [, { rows }] = await Promise.all([client.query('begin'), client.query(read)]);
        const decision = decide(rows[0]);
        await Promise.all([decision.write && client.query(decision.write), client.query('commit')]);
        return decision;
    } catch (error) {
        await client.query('rollback').catch((lost) => (broken = lost));
        throw error;
    } finally {
        client.release(broken);
    }
}
