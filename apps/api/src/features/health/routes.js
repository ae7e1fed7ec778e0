import { sql } from 'kysely';
import { z } from 'zod';
import { object, text } from '../../replies.js';

export const healthRoute = {
    method: 'get',
    path: '/health',
    access: 'public',
    summary: 'Check that the API and its database answer',
    reply: object({ mode: z.enum(['live', 'sandbox']), supportContact: text }),
    async handle({ db, settings }) {
        await sql`select 1`.execute(db);
        return { mode: settings.mode, supportContact: settings.supportContact };
    },
};
