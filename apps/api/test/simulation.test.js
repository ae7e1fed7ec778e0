import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RailsError } from '@crypto-naira/rails/client';
import fc from 'fast-check';
import { recordChanges } from '../src/db/changes.js';
import { HOUSE, move, posting, walletOf } from '../src/ledger/postings.js';
import { runScenario, scenarios } from './support/simulation.js';
import { useStack } from './support/stack.js';

const stack = useStack({ CODES_PER_HOUR: '100000' });
const SEED = Number(process.env.SIMULATION_SEED ?? 2027);
const RUNS = Number(process.env.SIMULATION_RUNS ?? 12);

function simulate(options, afterStep) {
    const property = fc.asyncProperty(scenarios, (steps) => runScenario(stack, steps, afterStep));
    return fc.check(property, { seed: SEED, numRuns: RUNS, ...options });
}

test('whatever the rails and the clock do, each payment is paid once or refunded once', async () => {
    const result = await simulate();
    assert.equal(
        result.failed,
        false,
        `${fc.defaultReportMessage(result)}\n${result.errorInstance}`,
    );
    assert.deepEqual(await stack.differences(), []);
    const endings = await stack.ctx.db
        .selectFrom('transactions')
        .select(['type', 'status'])
        .distinct()
        .execute();
    const met = endings.map(({ type, status }) => `${type} ${status}`);
    for (const type of ['sell', 'transfer_bank', 'bill']) {
        assert.ok(
            met.includes(`${type} completed`) && met.includes(`${type} reversed`),
            `no run ended a ${type} both ways`,
        );
    }
});

test('the simulation catches a planted refund on timeout', async (t) => {
    const { send } = stack.ctx.rails.payouts;
    const giveUp = (error) =>
        error instanceof RailsError ? { status: 'failed' } : Promise.reject(error);
    t.mock.method(stack.ctx.rails.payouts, 'send', (...call) => send(...call).catch(giveUp));
    const { errorInstance } = await simulate({ endOnFailure: true });
    assert.match(errorInstance.message, /is reversed here and (paid|unknown) at the rails/);
});

test('the simulation catches a planted double refund', async () => {
    const refundedTwice = new Set();
    async function refundAgain(payments) {
        for (const { user, transaction } of payments.filter(
            (each) => each.transaction.type === 'sell',
        )) {
            const { id, status, cryptoAmount } = await user.reload(transaction);
            if (status !== 'reversed' || refundedTwice.has(id)) continue;
            refundedTwice.add(id);
            const again = posting(id, 'planted', [
                move(HOUSE.trading, walletOf(user.id), cryptoAmount, 'USDT'),
            ]);
            await recordChanges(stack.ctx.db, { at: stack.now(), postings: [again] });
        }
    }
    const { errorInstance } = await simulate({ endOnFailure: true }, refundAgain);
    assert.match(errorInstance.message, /USDT balance/);
});
