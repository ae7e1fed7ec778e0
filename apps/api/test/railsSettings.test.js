import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyPartAt } from '@crypto-naira/rails/client';
import { readSettings } from '../src/settings.js';

const [GATEWAY, BANK] = ['https://gateway.example.com', 'https://bank.example.com'];
const LIVE = {
    DATABASE_URL: 'postgres://db.example.com/wallet',
    PUBLIC_URL: 'https://wallet.example.com',
    JWT_SECRET: 'j'.repeat(32),
    PIN_PEPPER: 'p'.repeat(32),
    RAILS_TOKEN: 'token',
    RAILS_WEBHOOK_SECRET: 'whsec_c2VjcmV0',
    RAILS_BANK_URL: BANK,
    RAILS_BILLS_URL: `${BANK}/`,
};

test('each part defaults to RAILS_URL, which is needed until all five have their own', () => {
    const expected = { ...everyPartAt(GATEWAY), bank: BANK, bills: BANK };
    assert.deepEqual(readSettings({ ...LIVE, RAILS_URL: GATEWAY }).railsUrls, expected);

    const four = { ...LIVE, RAILS_CHAINS_URL: GATEWAY, RAILS_PRICES_URL: GATEWAY };
    assert.throws(() => readSettings({ ...four, RAILS_MESSAGES_URL: '' }), /RAILS_URL is required/);
    assert.throws(
        () => readSettings({ ...four, RAILS_MESSAGES_URL: 'sms' }),
        /RAILS_MESSAGES_URL must be/,
    );
    assert.deepEqual(readSettings({ ...four, RAILS_MESSAGES_URL: GATEWAY }).railsUrls, expected);
});
