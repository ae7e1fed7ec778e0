import { contactOf, findUser } from '../features/users/queries.js';
import { MESSAGES } from './queue.js';

const BATCH_SIZE = 50;

async function deliver(ctx, { id, data }) {
    try {
        const user = await findUser(ctx.db, { id: data.userId });
        await ctx.rails.sendMessage({ to: contactOf(user), text: `Crypto Naira: ${data.body}` });
        await ctx.jobs.complete(MESSAGES, id);
    } catch (error) {
        await ctx.jobs.fail(MESSAGES, id, { message: error.message });
    }
}

export async function sendQueuedMessages(ctx) {
    let batch;
    do {
        batch = await ctx.jobs.fetch(MESSAGES, { batchSize: BATCH_SIZE });
        await Promise.all(batch.map((job) => deliver(ctx, job)));
    } while (batch.length === BATCH_SIZE);
}
