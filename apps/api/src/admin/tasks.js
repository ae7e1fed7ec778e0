import { randomToken } from '@crypto-naira/service/secrets';
import { SetupError } from '@crypto-naira/service/setupError';
import { audited } from '../db/auditLog.js';
import { reconcile } from '../features/books/reconcile.js';
import { setTier } from '../features/console/actions.js';
import { removeAgent, saveAgent } from '../features/console/agents.js';
import { findUserByAnyName } from '../features/console/queries.js';
import { setPauses } from '../money/pauses.js';
import { resolve } from './resolve.js';

function pausing(action, pauses, line) {
    return async (ctx, actor) => {
        await audited(ctx, actor, async (trx) => {
            await setPauses(trx, pauses);
            return { action };
        });
        return { lines: [line] };
    };
}

function switchingAsset(enabled, verb) {
    return async (ctx, actor, { code }) => {
        await audited(ctx, actor, async (trx) => {
            const asset = await trx
                .updateTable('assets')
                .set({ enabled })
                .where('code', '=', code)
                .returning('code')
                .executeTakeFirst();
            if (!asset) throw new SetupError(`There is no asset ${code}.`);
            return { action: `${verb} an asset`, detail: code };
        });
        return { lines: [`${code} is ${verb}.`] };
    };
}

/** The operator's tasks. Each is `(ctx, actor, input) => {lines, failed?}`. */
const TASKS = {
    async 'add-agent'(ctx, actor, { email, name = email, password }) {
        const chosen = password ?? randomToken(12);
        await audited(ctx, actor, async (trx) => {
            await saveAgent(trx, { email, name, password: chosen });
            return { action: 'added an agent', detail: email };
        });
        return {
            lines: [
                `${email} can sign in at ${ctx.settings.publicUrl}/console`,
                ...(password ? [] : [`Password: ${chosen}`]),
            ],
        };
    },
    async 'remove-agent'(ctx, actor, { email }) {
        await audited(ctx, actor, async (trx) => {
            if (!(await removeAgent(trx, email)))
                throw new SetupError(`No agent has the address ${email}.`);
            return { action: 'removed an agent', detail: email };
        });
        return { lines: [`${email} can no longer sign in.`] };
    },
    async 'set-tier'(ctx, actor, { user: typed, tier }) {
        const user = await findUserByAnyName(ctx.db, typed);
        if (!user)
            throw new SetupError(`No user has the phone number, e-mail or username ${typed}.`);
        await setTier(ctx, actor, user.id, tier);
        return { lines: [`@${user.username} is on tier ${tier}.`] };
    },
    async reconcile(ctx, _actor, { since }) {
        const differences = await reconcile(ctx, { since: since && new Date(since) });
        return differences.length === 0
            ? { lines: ['The ledger balances and agrees with the rails.'] }
            : { lines: [...differences, `Differences: ${differences.length}.`], failed: true };
    },
    async resolve(ctx, actor, input) {
        await resolve(ctx, actor, input);
        return {
            lines: [
                `${input.reference} is ${input.outcome === 'paid' ? 'completed' : 'reversed'}.`,
            ],
        };
    },
    'pause-trading': pausing('paused trading', { tradingPaused: true }, 'Trading is paused.'),
    'resume-trading': pausing('resumed trading', { tradingPaused: false }, 'Trading is resumed.'),
    'pause-payouts': pausing('paused payouts', { payoutsPaused: true }, 'Payouts are paused.'),
    'resume-payouts': pausing(
        'resumed payouts',
        { payoutsPaused: false, transfersPaused: false },
        'Payouts are resumed.',
    ),
    'disable-asset': switchingAsset(false, 'disabled'),
    'enable-asset': switchingAsset(true, 'enabled'),
};

export function runTask(ctx, { name, actor, input }) {
    return TASKS[name](ctx, actor, input);
}
