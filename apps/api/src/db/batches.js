import { commitBatch } from './commitBatch.js';
import { USER_WAIT_MS, userIsBusy } from './userLocks.js';

// Attempts that come together share a commit. One whose user is busy waits here, with no
// connection, so only that user's payments wait.

const BATCH_SIZE = 200;
const BATCHES_AT_ONCE = 4;
/** While a batch is on its way, the next of its sort waits for it unless this many have gathered. */
const WORTH_ANOTHER = 16;
const HELD_RETRY_MS = 20;

const LOCK_NOT_AVAILABLE = '55P03';
/** The database refused the write, so nothing was committed, and one attempt may be to blame. */
const REFUSED = /^(22|23|40P01|55P03|P0)/;

export function createBatches({ database: { pool, signals }, now }) {
    const busyIds = new Set();
    let waiting = [];
    const running = new Set();
    let isDue = false;

    function schedule() {
        if (isDue) return;
        isDue = true;
        setImmediate(() => {
            isDue = false;
            for (const reading of new Set(waiting.map((attempt) => attempt.reading)))
                for (let batch; hasRoomFor(reading) && (batch = takeBatch(reading)).length > 0;)
                    run(batch);
        });
    }

    function hasRoomFor(reading) {
        const isOfSort = (attempt) => attempt.reading === reading;
        if (running.size === BATCHES_AT_ONCE) return false;
        return (
            ![...running].some(([first]) => isOfSort(first)) ||
            waiting.filter(isOfSort).length >= WORTH_ANOTHER
        );
    }

    function takeBatch(reading) {
        const batch = [];
        const fits = (attempt) =>
            attempt.reading === reading &&
            (batch.length === 0 ||
                (batch.length < BATCH_SIZE && !attempt.goesAlone && !batch[0].goesAlone));
        const time = performance.now();
        waiting = waiting.filter((attempt) => {
            if (attempt.deadline < time) attempt.reject(userIsBusy());
            else if (fits(attempt) && !attempt.userIds.some((id) => busyIds.has(id))) {
                for (const id of attempt.userIds) busyIds.add(id);
                batch.push(attempt);
            } else return true;
        });
        return batch;
    }

    async function decisionsOf(batch) {
        try {
            const { decisions, topics } = await commitBatch({ pool, now }, batch[0].reading, batch);
            for (const topic of topics) signals.send(topic);
            return decisions;
        } catch (error) {
            if (batch.length > 1 && REFUSED.test(error.code))
                return batch.map(() => ({ goesAlone: true }));
            if (error.code === LOCK_NOT_AVAILABLE)
                return [{ heldId: batch[0].userIds[0], goesAlone: true }];
            return batch.map(() => ({ error }));
        }
    }

    function rest(userId) {
        busyIds.add(userId);
        setTimeout(() => {
            busyIds.delete(userId);
            schedule();
        }, HELD_RETRY_MS);
    }

    async function run(batch) {
        running.add(batch);
        const decisions = await decisionsOf(batch);
        running.delete(batch);
        for (const [place, attempt] of batch.entries()) {
            const { result, error, heldId, goesAlone } = decisions[place];
            for (const id of attempt.userIds) busyIds.delete(id);
            if (heldId) rest(heldId);
            if (heldId || goesAlone)
                waiting.unshift({ ...attempt, ...(goesAlone && { goesAlone }) });
            else if (error) attempt.reject(error);
            else attempt.resolve(result);
        }
        schedule();
    }

    /**
     * Reads, decides and writes under the locks of `userIds`, and gives the decision's `result`.
     *
     *   reading   from composeReading
     *   input     (now) => the fields that its reads are given
     *   decide    (state, now) => `{changes, result}`. It may be called again, and only the last counts.
     */
    return ({ userIds, reading, input, decide }) =>
        new Promise((resolve, reject) => {
            const deadline = performance.now() + USER_WAIT_MS;
            waiting.push({ userIds, reading, input, decide, resolve, reject, deadline });
            schedule();
        });
}
