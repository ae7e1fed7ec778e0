import { setTimeout as sleep } from 'node:timers/promises';

/** What `check` gives, once it neither throws nor gives false. */
export async function eventually(check, timeoutMs = 60_000) {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        try {
            const result = await check();
            if (result === false) throw new Error(`Never true: ${check}`);
            return result;
        } catch (error) {
            if (Date.now() > deadline) throw error;
        }
        await sleep(100);
    }
}
