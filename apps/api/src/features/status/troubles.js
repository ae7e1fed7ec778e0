import { SECOND, plus } from '@crypto-naira/service/time';
import { sql } from 'kysely';
import { SYSTEM, logAction } from '../../db/auditLog.js';
import { defineWrite, record } from '../../db/changes.js';
import { transact } from '../../db/transact.js';
import { CONDITIONS, findTroubles } from './conditions.js';

/** A trouble ends once no process has seen it for this long, so one that flickers is told of once. */
export const ENDS_AFTER_MS = 25 * SECOND;

const queueAlert = defineWrite({
    columns: { contact: 'text', title: 'text', body: 'text' },
    statement: ({ given, at }) => `
        insert into unsent_alerts (contact, title, body, next_try_at, created_at) select *, ${at}, ${at} from ${given}`,
});

/** Stores what is wrong now. Whichever process starts or ends a trouble logs it and queues its alerts. */
export async function watchForTrouble(ctx) {
    const seen = await findTroubles(ctx);
    const tell = (action, title, body) => [
        logAction({ actor: SYSTEM, action, detail: body }),
        ctx.settings.alertContacts.map((contact) => queueAlert({ contact, title, body })),
    ];
    await transact(ctx, async (trx, at) => {
        const { rows } = await sql`
            insert into troubles select kind, summary, ${at}, ${at}
            from json_to_recordset(${JSON.stringify(seen)}::text::json) as seen (kind text, summary text)
            on conflict (kind) do update set summary = excluded.summary, seen_at = excluded.seen_at
            returning *, xmax = 0 as is_new`.execute(trx);
        const ended = await trx
            .deleteFrom('troubles')
            .where('seenAt', '<=', plus(at, -ENDS_AFTER_MS))
            .returningAll()
            .execute();
        await record(
            trx,
            at,
            rows
                .filter(({ isNew }) => isNew)
                .map(({ kind, summary }) =>
                    tell('raised an alert', `Alert: ${CONDITIONS[kind].name}`, `ALERT. ${summary}`),
                ),
            ended.map(({ kind, summary }) =>
                tell(
                    'ended an alert',
                    `Over: ${CONDITIONS[kind].name}`,
                    `This is over: ${summary}`,
                ),
            ),
        );
    });
}

/** Every condition, gravest first, with its `summary` and `since` if it holds. */
export async function listConditions(db) {
    const troubles = await db.selectFrom('troubles').select(['kind', 'summary', 'since']).execute();
    return Object.entries(CONDITIONS).map(([kind, { name }]) => ({
        kind,
        name,
        ...troubles.find((trouble) => trouble.kind === kind),
    }));
}
