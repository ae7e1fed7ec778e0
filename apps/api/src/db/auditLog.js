import { defineWrite, record } from './changes.js';
import { transact } from './transact.js';

/** The actor of what no person did. */
export const SYSTEM = 'system';

/** The change that records who did what. */
export const logAction = defineWrite({
    columns: { actor: 'text', action: 'text', userId: 'uuid', detail: 'text' },
    statement: ({ given, at }) => `
        insert into audit_log (actor, action, user_id, detail, created_at) select *, ${at} from ${given}`,
});

/** Runs `act(trx, at)` and logs the `{action, userId, detail}` that it returns, in one commit. */
export async function audited(ctx, actor, act) {
    await transact(ctx, async (trx, at) => {
        await record(trx, at, logAction({ actor, ...(await act(trx, at)) }));
    });
}
