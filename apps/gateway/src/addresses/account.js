import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import { NONE, highestIndexFile } from './highestIndex.js';

// Deriving holds the process for a millisecond or two an address.
const DERIVED_AT_ONCE = 100;

/** The indexes of one account key. Its row is the lock on them and on its file, among processes. */
export function openAccount({ db, settings, stopping }, accountId, key) {
    const file = highestIndexFile(settings.dataDir, key);
    // Callers queue here, and not each on a connection that the followers need.
    const turn = new Mutex();
    const rows = (from) => from.selectFrom('addresses').where('accountId', '=', accountId);
    const rowAt = (index) => ({ accountId, index, ...key.derive(index) });
    const rowOf = (from, ownerId) =>
        rows(from).select('publicKey').where('ownerId', '=', ownerId).executeTakeFirst();

    async function highestStored(from = db) {
        const { highest } = await rows(from)
            .select(({ fn }) => fn.max('index').as('highest'))
            .executeTakeFirst();
        return highest ?? NONE;
    }

    /** Brings the database and the file a step nearer. Gives the highest index once they agree. */
    async function level(trx) {
        const [stored, marked] = [await highestStored(trx), await file.read()];
        if (stored > marked) await file.write(stored);
        if (stored >= marked) return stored;
        const length = Math.min(marked - stored, DERIVED_AT_ONCE);
        const skipped = Array.from({ length }, (_, place) => rowAt(stored + 1 + place));
        await trx.insertInto('addresses').values(skipped).execute();
    }

    /** Runs `task(trx, highest)` alone, once every index that was ever used has its row. */
    async function whenLevel(task) {
        async function attempt(trx) {
            await trx
                .selectFrom('accounts')
                .select('id')
                .where('id', '=', accountId)
                .forUpdate()
                .execute();
            const highest = await level(trx);
            return highest !== undefined && { result: await task(trx, highest) };
        }
        for (;;) {
            const done = await turn.runExclusive(() => db.transaction().execute(attempt));
            if (done) return done.result;
            await letOthersRun(undefined, { signal: stopping });
        }
    }

    async function giveNext(trx, highest, ownerId) {
        const row = { ...rowAt(highest + 1), ownerId };
        await trx.insertInto('addresses').values(row).execute();
        await file.write(row.index);
        return row;
    }

    const catchUp = () => whenLevel((_trx, highest) => highest);

    return {
        catchUp,
        isInUse: async () => (await highestStored()) !== NONE,
        async publicKeyOf(ownerId) {
            const row =
                (await rowOf(db, ownerId)) ??
                (await whenLevel(
                    async (trx, highest) =>
                        (await rowOf(trx, ownerId)) ?? giveNext(trx, highest, ownerId),
                ));
            return row.publicKey;
        },
        /** Their rows are made by the next `catchUp`. */
        async skip(count) {
            await whenLevel((_trx, highest) => file.write(highest + count));
        },
    };
}
