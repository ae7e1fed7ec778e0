import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, SECOND } from '@crypto-naira/service/time';
import { foldTotals } from '../src/features/books/totals.js';
import { assertRefused, ok, useStack } from './support/stack.js';
import { newManagers } from './support/staff.js';
import { newUser } from './support/users.js';

const stack = useStack();

test('Finance agrees with the ledger and the float, by currency, day and bank', async () => {
    stack.world.conditions.set({ floatKobo: 100_000_000 });
    const user = await newUser(stack, { USDT: '200' });
    async function sell(mode, takesMs = 0) {
        stack.world.payouts.setSwitch({ mode });
        const sale = ok(await user.sell('40'));
        await stack.workAfter(takesMs);
        return sale;
    }
    await sell('completed', 2 * SECOND);
    await sell('completed', 4 * SECOND);
    await sell('failed');
    const returned = await sell('completed');
    await foldTotals(stack.ctx.db);
    await stack.passTime(DAY);
    stack.world.payouts.change(returned.reference, 'returned');
    await sell('silent');
    await stack.passTime(SECOND);

    const { first: manager, propose } = await newManagers(stack);
    const topUp = {
        kind: 'treasury',
        currency: 'NGN',
        amount: '1,000,000',
        direction: 'in',
        against: 'capital',
    };
    for (let sent = 0; sent < 2; sent++) ok(await propose(topUp, { 'idempotency-key': 'top-up' }));
    const finance = await manager.get('/finance');
    const none = { inTransit: '0', suspense: '0', fees: '0', capital: '0', losses: '0' };
    // Each sale is ₦59,100, of which ₦295.50 is the fee.
    assert.deepEqual(finance.currencies, [
        {
            ...none,
            currency: 'NGN',
            held: '88239100',
            owed: '0',
            inTransit: '5880450',
            trading: '-17730000',
            fees: '88650',
            capital: '100000000',
        },
        { ...none, currency: 'USDT', held: '200', owed: '80', trading: '120' },
    ]);
    assert.deepEqual(finance.float, { bankKobo: 82_358_650, ledgerKobo: 82_358_650 });
    const figures = {
        payments: 2,
        volumeKobo: 11_820_000,
        salesKobo: 11_820_000,
        feesKobo: 59_100,
        payouts: 4,
        payoutsPaid: 2,
        meanSeconds: 3,
    };
    assert.deepEqual(finance.days, [{ day: '2027-03-01', ...figures }]);
    assert.deepEqual(finance.banks, [
        { bankCode: '058', bankName: 'Guaranty Trust Bank (GTBank)', ...figures },
    ]);

    await foldTotals(stack.ctx.db);
    assert.deepEqual(await manager.get('/finance'), finance);
    assert.equal(
        (await manager.read('/finance.csv')).text.split('\r\n')[1],
        '2027-03-01,Guaranty Trust Bank (GTBank),2,118200,118200,591,4,2,0.500,3',
    );
    assertRefused(await manager.read('/finance?from=2020-01-01'), 400, 'INVALID_INPUT');
    assert.deepEqual(await stack.differences(), []);
});
