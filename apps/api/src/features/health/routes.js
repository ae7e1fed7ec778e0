import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { object, text } from '@crypto-naira/shared/schemas/replyFields';
import { sql } from 'kysely';
import { z } from 'zod';

const DEADLINE_MS = 3 * SECOND;

async function troubleOf({ db, loops }) {
    const answered = sql`select 1`.execute(db).then(Boolean, () => false);
    if (!(await Promise.race([answered, sleep(DEADLINE_MS, false, { ref: false })])))
        return 'The database is not answering.';
    return loops.stalled().length > 0 && `Stalled: ${loops.stalled().join('; ')}.`;
}

export const healthRoute = {
    method: 'get',
    path: '/health',
    access: 'public',
    summary: 'Check that the database answers within 3 seconds, and that no loop has stalled',
    reply: object({
        mode: z.enum(['live', 'sandbox']),
        supportContact: text,
        termsUrl: text.optional(),
        privacyUrl: text.optional(),
    }),
    async handle(ctx) {
        const trouble = await troubleOf(ctx);
        if (trouble) throw new Refusal('SERVICE_UNAVAILABLE', trouble);
        const { mode, supportContact, termsUrl, privacyUrl } = ctx.settings;
        return { mode, supportContact, termsUrl, privacyUrl };
    },
};
