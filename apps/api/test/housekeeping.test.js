import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@crypto-naira/service/time';
import { sql } from 'kysely';
import { cleanUp } from '../src/jobs/housekeeping.js';
import { saleUnder } from './support/sales.js';
import { useStack } from './support/stack.js';

const stack = useStack();

test('housekeeping deletes old rows batch after batch, and leaves new ones and the money', async () => {
    const { db } = stack.ctx;
    const { user, expect } = await saleUnder(stack, 'completed');
    await sql`
        insert into quotes select gen_random_uuid(), user_id, asset_code, side, typed_field, crypto_amount,
            naira_kobo, fee_kobo, rate_ngn, expires_at
        from quotes, generate_series(1, 12000)`.execute(db);
    await stack.workAfter(2 * DAY);
    const { id } = await user.quote({ cryptoAmount: '1' });
    await cleanUp(stack.ctx);
    assert.deepEqual(await db.selectFrom('quotes').select('id').execute(), [{ id }]);
    await expect('completed', '60', 'paid');
});
