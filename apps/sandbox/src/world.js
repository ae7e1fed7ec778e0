import { accountNameAt, createVirtualBank } from './bank.js';
import { inspectBill } from './billers.js';
import { createChain } from './chain.js';
import { createConditions } from './conditions.js';
import { createOutbox } from './outbox.js';
import { createPayments } from './payments.js';
import { createPrices } from './prices.js';
import { createStatement } from './statement.js';
import { openStore } from './store.js';

function inspectPayout({ bankCode, accountNumber }) {
    return accountNameAt(bankCode, accountNumber)
        ? {}
        : { rejection: 'The bank has no such account.' };
}

/** The outside world: a bank, a chain, billers, a price feed and a message inbox. */
export function openWorld({ dataDir, apiUrl, webhookSecret, now = () => new Date() }) {
    const store = openStore(dataDir);
    const conditions = createConditions(store);
    const outbox = createOutbox(store, { apiUrl, webhookSecret, conditions });
    const statement = createStatement(store);
    const parts = { store, statement, outbox, conditions, now };
    const payouts = createPayments('payout', parts, inspectPayout);
    const bills = createPayments('bill', parts, inspectBill);
    const chain = createChain(parts);
    const virtualBank = createVirtualBank(parts);
    return {
        now,
        outbox,
        conditions,
        payouts,
        bills,
        chain,
        virtualBank,
        prices: createPrices(parts),
        messages: store.table('messages'),
        notes: store.table('notes'),
        statement: statement.page,
        /** Lets time take effect, then sends the events that are waiting. */
        async tick() {
            for (const part of [payouts, bills, chain]) part.tick();
            await outbox.deliver();
        },
        close: store.close,
    };
}
