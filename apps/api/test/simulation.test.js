import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RailsError } from '@crypto-naira/rails/client';
import fc from 'fast-check';
import { REPORTS } from '../src/features/incoming/reports.js';
import { HOUSE, move, post, posting, walletOf } from '../src/ledger/postings.js';
import { scenarios } from './support/scenarios.js';
import { runScenario } from './support/simulation.js';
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
            await stack.record(post(again));
        }
    }
    const { errorInstance } = await simulate({ endOnFailure: true }, refundAgain);
    assert.match(errorInstance.message, /USDT balance/);
});

/** Has the worker's claims and repeated sends read `false` where they read a hold. */
function blindWorkerTo(t, column) {
    const executor = stack.ctx.db.getExecutor();
    const run = executor.executeQuery.bind(executor);
    t.mock.method(executor, 'executeQuery', (query) =>
        run({ ...query, sql: query.sql.replace(`select ${column} from`, 'select false from') }),
    );
}

const PLANTED = {
    'deposit that changes its identity': {
        plant(t) {
            const { apply } = REPORTS.deposit;
            t.mock.method(REPORTS.deposit, 'apply', (trx, at, seen, source) =>
                apply(trx, at, { ...seen, index: source.readAt ? 1 : 0 }, source),
            );
            t.mock.method(REPORTS.deposit, 'isKnown', () => false);
        },
        caught: /USDT balance/,
    },
    'reliance on events': {
        plant: (t) => void t.mock.method(stack.ctx.rails.statements[0], 'read', () => []),
        caught: /balance is wrong|at the rails/,
    },
    'trust in late events': {
        plant(t) {
            const { apply } = REPORTS.deposit;
            t.mock.method(REPORTS.deposit, 'apply', (trx, at, seen) =>
                apply(trx, at, seen, { readAt: at }),
            );
        },
        caught: /frozen for nothing/,
    },
    'sale through a price jump': {
        plant: () => () => stack.ctx.db.updateTable('prices').set({ jump: null }).execute(),
        caught: /at an old price/,
    },
    'send to a frozen user': {
        plant: (t) => blindWorkerTo(t, 'frozen'),
        caught: /sent in a freeze/,
    },
    'send in a pause': {
        plant: (t) => blindWorkerTo(t, 'payouts_paused'),
        caught: /sent in a pause/,
    },
};

for (const [fault, { plant, caught }] of Object.entries(PLANTED)) {
    test(`the simulation catches a planted ${fault}`, async (t) => {
        const { errorInstance } = await simulate({ endOnFailure: true }, plant(t));
        assert.match(errorInstance.message, caught);
    });
}
