import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@crypto-naira/service/time';
import { Decimal } from '@crypto-naira/shared/amounts';
import { freeze, unfreeze } from '../../src/money/freezes.js';
import { DEPOSIT_LIVES, INTENTS, USERS } from './scenarios.js';
import { ok } from './stack.js';
import { newUser } from './users.js';

const START = { USDT: '200', kobo: 5_000_000 };
const RAILS_SAY = { completed: ['paid'], reversed: ['failed', 'returned'] };

async function act(users, { kind, who, size, copies }) {
    const [user, other] = [users[who], users[(who + 1) % USERS]];
    const submit = await INTENTS[kind](user, other, size, randomUUID());
    const replies = await Promise.all(Array.from({ length: copies }, submit));
    assert.ok(
        replies.every(({ body }) => !body.outcomeUnknown),
        'the API failed',
    );
    const accepted = replies.filter((reply) => reply.ok).map((reply) => reply.body);
    assert.ok(new Set(accepted.map(({ id }) => id)).size <= 1, 'one intent made two transactions');
    return accepted.slice(0, 1).map((transaction) => ({ user, other, transaction }));
}

function railOf(world, { bank, bill }) {
    return (bank && world.payouts) ?? (bill && world.bills);
}

function endPending(world, payments, { status, notify }) {
    for (const { transaction } of payments) {
        const rail = railOf(world, transaction);
        if (rail?.get(transaction.reference)?.status === 'pending')
            rail.change(transaction.reference, status, { notify });
    }
}

/** Holds every payment to the rails' own record, and every balance to the payments. */
async function checkMoney(stack, { users, payments, deposited }) {
    const jobs = await stack.ctx.db.selectFrom('settlements').select('transactionId').execute();
    const expected = new Map(
        users.map((user) => [
            user,
            { usdt: Decimal(START.USDT).plus(deposited.get(user) ?? 0), kobo: START.kobo },
        ]),
    );
    for (const { user, other, transaction } of payments) {
        const { id, type, status, reference, cryptoAmount, nairaKobo, payoutKobo } =
            await user.reload(transaction);
        const rail = railOf(stack.world, transaction);
        const said = rail?.get(reference)?.status ?? 'unknown';
        const hasJob = jobs.some(({ transactionId }) => transactionId === id);
        assert.ok(
            !rail || hasJob || RAILS_SAY[status]?.includes(said),
            `${reference} is ${status} here and ${said} at the rails`,
        );
        if (status === 'reversed') continue;
        const own = expected.get(user);
        if (cryptoAmount)
            own.usdt = type === 'sell' ? own.usdt.minus(cryptoAmount) : own.usdt.plus(cryptoAmount);
        if (type !== 'sell') own.kobo -= nairaKobo;
        else if (!rail) own.kobo += payoutKobo;
        if (!rail && !cryptoAmount) expected.get(other).kobo += nairaKobo;
    }
    for (const [user, { usdt, kobo }] of expected) {
        assert.equal(await user.balance(), usdt.toFixed(), 'the USDT balance is wrong');
        assert.equal(await user.naira(), kobo, 'the naira balance is wrong');
    }
}

function setRails({ world }, mode) {
    for (const rail of [world.payouts, world.bills]) rail.setSwitch({ mode });
}

async function deposit(stack, run, { life, who, size, heard }) {
    const user = run.users[who];
    const seen = {
        ...(await user.address('USDT')),
        txid: randomUUID(),
        index: 0,
        amount: String(size),
    };
    const reports = DEPOSIT_LIVES[life].map((stage) => ({ ...seen, ...stage }));
    stack.world.conditions.set({ lostEventsPercent: 100 });
    stack.world.chain.send(reports.at(-1));
    for (const place of heard) ok(await stack.sendEvent('deposit.seen', reports[place]));
    if (!reports.at(-1).dropped) run.deposited.set(user, (run.deposited.get(user) ?? 0) + size);
}

async function setHolds(stack, run, { frozen = null, isPaused }) {
    for (const [place, user] of run.users.entries()) {
        const wasFrozen = place === run.frozen;
        assert.equal((await user.get('/me')).frozen, wasFrozen, 'a user was frozen for nothing');
        if (wasFrozen !== (place === frozen))
            await stack.record((wasFrozen ? unfreeze : freeze)('an agent', user.id, 'A test'));
    }
    run.frozen = frozen;
    await stack.admin(isPaused ? 'pause-payouts' : 'resume-payouts');
}

/** Has two workers do what is due, and checks that they send nothing that is held. */
async function work(stack, { users, payments }, { frozen, isPaused }) {
    const isUnsent = ({ transaction }) => {
        const rail = railOf(stack.world, transaction);
        return rail && !rail.get(transaction.reference);
    };
    const held = payments.filter(
        (payment) => isUnsent(payment) && (isPaused || payment.user === users[frozen]),
    );
    await Promise.all([stack.work(), stack.settleDue()]);
    assert.ok(held.every(isUnsent), `a payment was sent in a ${isPaused ? 'pause' : 'freeze'}`);
}

async function takeStep(stack, run, step) {
    const { conditions } = stack.world;
    setRails(stack, step.rails);
    const made = (await Promise.all(step.intents.map((each) => act(run.users, each)))).flat();
    for (const { rateNgn } of made.map(({ transaction }) => transaction))
        assert.ok(
            !rateNgn || Math.abs(rateNgn / conditions.get('usdNgn') - 1) < 0.02,
            'a trade was made at an old price',
        );
    run.payments.push(...made);
    for (const each of step.deposits) await deposit(stack, run, each);
    conditions.set({ usdNgn: step.usdNgn, lostEventsPercent: step.losesEvents ? 100 : 0 });
    await setHolds(stack, run, step);
    if (step.worker === 'dies') await stack.claim();
    if (step.worker === 'runs') await work(stack, run, step);
    if (step.bankEnds) endPending(stack.world, run.payments, step.bankEnds);
    await stack.passTime(step.jumpMs);
}

export async function runScenario(stack, steps, afterStep) {
    // A run that caught a planted fault left its work half done.
    await stack.ctx.db.deleteFrom('settlements').execute();
    stack.world.conditions.reset();
    await stack.admin('resume-payouts');
    await stack.passTime(10 * MINUTE);
    const users = await Promise.all(Array.from({ length: USERS }, () => newUser(stack, START)));
    const run = { users, payments: [], deposited: new Map(), frozen: null };
    for (const step of steps) {
        await takeStep(stack, run, step);
        await afterStep?.(run.payments);
    }
    await stack.world.tick();
    await stack.sweep();
    await checkMoney(stack, run);

    // Once the rails recover and the holds are lifted, every job finishes by itself.
    await setHolds(stack, run, {});
    setRails(stack, 'completed');
    endPending(stack.world, run.payments, { status: 'paid', notify: false });
    await stack.workAfter(10 * MINUTE);
    await stack.sweep();
    await stack.workAfter(SECOND);
    assert.deepEqual(await stack.ctx.db.selectFrom('settlements').selectAll().execute(), []);
    await checkMoney(stack, run);
}
