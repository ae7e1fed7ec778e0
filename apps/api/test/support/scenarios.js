import { HOUR, MINUTE, SECOND } from '@crypto-naira/service/time';
import fc from 'fast-check';
import { BEHAVIOURS } from '../../../sandbox/src/payments.js';

export const USERS = 4;

// These take real seconds, and reach the API as a lost reply or an outage does.
const SLOW_MODES = ['timeout', 'hanging', 'sluggish'];

const trade = (side, confirm) => async (user, _other, size, key) => {
    const quote = await user.post('/quotes', {
        assetCode: 'USDT',
        side,
        cryptoAmount: String(size),
    });
    return () => (quote.ok ? confirm(user, quote.body, key) : quote);
};
const payment = (body) => (user, _other, size, key) => () =>
    user.pay({ ...body, nairaKobo: size * 9001 }, key);

/** Each gives a function that submits one intent, however often it is called. */
export const INTENTS = {
    sell: trade('sell', (user, quote, key) => user.confirm(quote, {}, key)),
    cashIn: trade('sell', (user, { id }, key) => user.pay({ type: 'sell', quoteId: id }, key)),
    buy: trade('buy', (user, { id }, key) => user.pay({ type: 'buy', quoteId: id }, key)),
    async request(user, other, size) {
        const { body } = await other.post('/requests', {
            payer: user.username,
            nairaKobo: size * 9001,
            description: 'Owed',
        });
        return () => user.pay({ type: 'request_payment', requestId: body.id });
    },
    send: (user, other, size, key) => () => user.send(other, size * 9001, key),
    bank: payment({ type: 'transfer_bank', bankCode: '044', accountNumber: '2233445566' }),
    bill: payment({
        type: 'bill',
        category: 'airtime',
        providerCode: 'glo',
        customerNumber: '08050000001',
    }),
};

const DROPPED = { confirmations: 0, dropped: true };

/** What a chain reports of one deposit, in the order that it happens. */
export const DEPOSIT_LIVES = {
    confirms: [{ confirmations: 0 }, { confirmations: 5 }, { confirmations: 30 }],
    drops: [{ confirmations: 0 }, { confirmations: 5 }, DROPPED],
    isMinedAgain: [{ confirmations: 5 }, DROPPED, { confirmations: 30 }],
};

const who = fc.nat(USERS - 1);
const size = fc.integer({ min: 1, max: 90 });
const sometimes = (value) => fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, value);

const intent = fc.record({
    kind: fc.constantFrom('sell', 'sell', 'sell', ...Object.keys(INTENTS)),
    who,
    size,
    copies: fc.integer({ min: 1, max: 3 }),
});

const deposit = fc.record({
    life: fc.constantFrom(...Object.keys(DEPOSIT_LIVES)),
    who,
    size,
    /** Which of its events arrive, and in what order. */
    heard: fc.shuffledSubarray([0, 1, 2]),
});

/** A scenario is a list of steps. In each, users act at once and then the world takes a turn. */
export const scenarios = fc.array(
    fc.record({
        rails: fc.constantFrom(
            ...Object.keys(BEHAVIOURS).filter((mode) => !SLOW_MODES.includes(mode)),
        ),
        intents: fc.array(intent, { minLength: 1, maxLength: 4 }),
        deposits: fc.array(deposit, { maxLength: 2 }),
        frozen: sometimes(who),
        isPaused: sometimes(fc.constant(true)),
        usdNgn: sometimes(fc.constantFrom('1100', '1600', '2000')),
        losesEvents: fc.boolean(),
        worker: fc.constantFrom('runs', 'runs', 'runs', 'sleeps', 'dies'),
        jumpMs: fc.constantFrom(0, 2 * SECOND, 31 * SECOND, 11 * MINUTE, 25 * HOUR),
        bankEnds: fc.option(
            fc.record({ status: fc.constantFrom('paid', 'failed'), notify: fc.boolean() }),
        ),
    }),
    { minLength: 3, maxLength: 7 },
);
