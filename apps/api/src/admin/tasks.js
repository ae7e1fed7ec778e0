import { randomToken } from '@crypto-naira/service/secrets';
import { SetupError } from '@crypto-naira/service/setupError';
import { audited } from '../db/auditLog.js';
import { transact } from '../db/transact.js';
import { readUpkeep } from '../db/upkeep.js';
import { askForReconcile } from '../features/books/daily.js';
import { reconcile } from '../features/books/reconcile.js';
import { removeAgent, saveAgent, setRole } from '../features/staff/agents.js';
import { SWITCHES, flipSwitch } from '../features/status/switches.js';
import { findUserByAnyName } from '../features/users/queries.js';
import { setTier } from '../features/users/tiers.js';
import { resolve } from './resolve.js';

const noSuchAgent = (email) => new SetupError(`No agent has the address ${email}.`);

/** The operator's tasks. Each is `(ctx, actor, input) => {lines, failed?}`. */
const TASKS = {
    async 'add-agent'(ctx, actor, { email, password, ...more }) {
        const chosen = password ?? randomToken(12);
        await audited(ctx, actor, async (trx) => {
            const { role } = await saveAgent(trx, { email, password: chosen, ...more });
            return { action: 'added an agent', detail: `${email}, as ${role}` };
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
            if (!(await removeAgent(trx, email))) throw noSuchAgent(email);
            return { action: 'removed an agent', detail: email };
        });
        return { lines: [`${email} can no longer sign in.`] };
    },
    async 'set-role'(ctx, actor, { email, role }) {
        await audited(ctx, actor, async (trx) => {
            if (!(await setRole(trx, email, role))) throw noSuchAgent(email);
            return { action: "set an agent's role", detail: `${email}, as ${role}` };
        });
        return { lines: [`${email} has the role ${role}.`] };
    },
    async 'set-tier'(ctx, actor, { user: typed, tier }) {
        const user = await findUserByAnyName(ctx.db, typed);
        if (!user)
            throw new SetupError(`No user has the phone number, e-mail or username ${typed}.`);
        await setTier(ctx, actor, { id: user.id, tier });
        return { lines: [`@${user.username} is on tier ${tier}.`] };
    },
    async reconcile(ctx, _actor, { since }) {
        const differences = await reconcile(ctx, { since: since && new Date(since) });
        // The Status page then agrees with what was printed here.
        if (differences.length !== (await readUpkeep(ctx.db)).differenceCount)
            await transact(ctx, askForReconcile);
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
};

export function runTask(ctx, { name, actor, input }) {
    return name in SWITCHES
        ? flipSwitch(ctx, actor, { ...input, name })
        : TASKS[name](ctx, actor, input);
}
