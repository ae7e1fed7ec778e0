import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCrypto, formatNaira, formatPowerToken, formatRate } from '../src/format.js';
import { formatLagosDate, formatLagosDateTime, lagosDayStart } from '../src/lagosTime.js';
import { limitRefusal } from '../src/limits.js';

test('formats amounts exactly', () => {
    assert.equal(formatNaira(0), '₦0');
    assert.equal(formatNaira(88_206_750), '₦882,067.50');
    assert.equal(formatRate('146644458.4594775'), '₦146,644,458.46');
    assert.equal(formatCrypto('0.000000010', 'BTC'), '0.00000001 BTC');
    assert.equal(formatCrypto('1234.012345678999999999', 'ETH'), '1,234.012345678999999999 ETH');
    assert.equal(formatPowerToken('1234-56789012'), '1234 5678 9012');
});

test('the day turns at midnight in Lagos', () => {
    assert.equal(lagosDayStart('2027-01-06T22:59:00Z').toISOString(), '2027-01-05T23:00:00.000Z');
    assert.equal(lagosDayStart('2027-01-06T23:01:00Z').toISOString(), '2027-01-06T23:00:00.000Z');
    assert.equal(formatLagosDateTime('2027-01-06T23:01:00Z'), '7 Jan 2027, 00:01');
    assert.equal(formatLagosDate('2027-01-31'), '31 Jan 2027');
});

test('limits allow the exact amount, and bills have a daily total of their own', () => {
    const limits = {
        perTxKobo: 20_000_000,
        dailyKobo: 50_000_000,
        usedTodayKobo: 35_000_000,
        billsTodayKobo: 0,
    };
    assert.equal(limitRefusal('sell', 15_000_000, limits), null);
    assert.equal(limitRefusal('sell', 15_000_001, limits).code, 'OVER_DAILY_LIMIT');
    assert.equal(limitRefusal('bill', 20_000_000, limits), null);
    assert.equal(limitRefusal('bill', 20_000_001, limits).code, 'OVER_TRANSACTION_LIMIT');
});
