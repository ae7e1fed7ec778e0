import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@crypto-naira/service/time';
import { faultOf, readAnswer } from './reading.js';

const PATIENCE_MS = 2 * SECOND;

/** The newest reading of each configured feed. */
export function createFeeds({ config, chains, now }) {
    const latest = new Map();
    const underWay = new Map();

    /** Runs `task`, or joins its run in progress, so that calls never pile up on a slow node. */
    function shared(key, task) {
        if (!underWay.has(key))
            underWay.set(
                key,
                task().finally(() => underWay.delete(key)),
            );
        return underWay.get(key);
    }

    async function readFeed(feed) {
        const chain = chains[feed.network];
        try {
            // The head comes first, so that the answer is at least as new as it.
            const head = await shared(chain, () => chain.head());
            const answer = await readAnswer(chain, feed.address);
            latest.set(feed, { ...answer, headTime: head.time, readAt: now() });
        } catch (error) {
            latest.set(feed, { fault: error.message });
        }
    }

    return {
        /** Reads every feed. A slow one is not waited for, and counts whenever it arrives. */
        async read() {
            const reads = Object.values(config.feeds).map((feed) =>
                shared(feed, () => readFeed(feed)),
            );
            await Promise.race([Promise.all(reads), sleep(PATIENCE_MS, null, { ref: false })]);
        },

        /** Each feed's reading with its `name`, and a `fault` if it cannot be used just now. */
        readings: () =>
            Object.entries(config.feeds).map(([name, feed]) => {
                const reading = latest.get(feed) ?? { fault: 'Its node has not answered yet' };
                return { ...reading, name, fault: reading.fault ?? faultOf(reading, feed, now()) };
            }),
    };
}
