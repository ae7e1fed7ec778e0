import assert from 'node:assert/strict';
import { ok } from './stack.js';
import { newUser } from './users.js';

/** A user who had 100 USDT and has sold 40 while the bank's switch is on `mode`. */
export async function saleUnder(stack, mode, details) {
    const user = await newUser(stack, { USDT: '100', ...details });
    stack.world.payouts.setSwitch({ mode, bankCode: details?.bankCode });
    const sale = ok(await user.sell('40'));
    const { reference } = sale;
    return {
        user,
        sale,
        reference,
        /** Asserts our status, the wallet's balance and the bank's own record. */
        async expect(status, balance, atBank) {
            const state = [
                (await user.reload(sale)).status,
                await user.balance(),
                stack.world.payouts.get(reference)?.status,
            ];
            assert.deepEqual(state, [status, balance, atBank]);
        },
    };
}
