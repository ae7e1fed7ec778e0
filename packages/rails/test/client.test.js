import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE } from '@crypto-naira/service/time';
import { RailsError } from '../src/client.js';
import { PARTS } from '../src/protocol.js';
import { ConnectorError } from '../src/serve.js';
import { PAYOUT, clientOf, serve, serveHandlers } from './support/servers.js';

const ENTRIES = [
    { kind: 'payout', reference: 'A', status: 'paid', amountKobo: 5, accountNumber: '1' },
    { kind: 'bill', reference: 'B', status: 'paid', amountKobo: 5 },
    { kind: 'credit', accountNumber: '1', amountKobo: 5, sessionId: 'S' },
    {
        kind: 'deposit',
        network: 'bsc',
        address: '0x1',
        assetCode: 'USDT',
        txid: 'T',
        index: 0,
        amount: '1',
        confirmations: 1,
    },
];

const banksNamed = (name) => ({ banks: [{ code: '058', name }] });

function down() {
    throw new ConnectorError(503, 'Down.');
}

async function pagesOf(statement, since = new Date(0)) {
    const pages = [];
    for await (const page of statement.read(since)) pages.push(page);
    return pages;
}

test('each call goes to the connector of its part, and a failure names that part', async (t) => {
    const asked = [];
    const url = await serve(t, (req, res) => {
        asked.push(`${req.method} ${req.url}`);
        res.writeHead(503).end();
    });
    const rails = clientOf(
        t,
        url,
        Object.fromEntries(PARTS.map((part) => [part, `${url}/${part}`])),
    );
    const calls = {
        'GET /chains/networks': () => rails.networks(),
        'PUT /chains/addresses/bsc/U': () => rails.address('bsc', 'U'),
        'GET /prices/prices': () => rails.prices(),
        'GET /prices/price-history/BTC': () => rails.priceHistory('BTC'),
        'POST /messages/messages': () => rails.sendMessage({ to: 'a@example.com', text: 'Hi' }),
        'GET /bank/banks': () => rails.banks(),
        'GET /bank/banks/058/accounts/1%2F%3F': () => rails.findAccount('058', '1/?'),
        'PUT /bank/virtual-accounts/U': () => rails.virtualAccount('U', 'A Name'),
        'PUT /bank/payouts/R': () => rails.payouts.send('R', PAYOUT),
        'GET /bank/payouts/R': () => rails.payouts.find('R'),
        'GET /bank/float': () => rails.float(),
        'GET /bills/billers': () => rails.billers(),
        'GET /bills/billers/dstv/customers/1': () => rails.findCustomer('dstv', '1'),
        'PUT /bills/bills/R': () => rails.bills.send('R', {}),
        'GET /bills/bills/R': () => rails.bills.find('R'),
    };
    const messages = new Set();
    for (const [request, call] of Object.entries(calls)) {
        const error = await call().catch((thrown) => thrown);
        assert.ok(error instanceof RailsError, request);
        assert.equal(error.part, request.split('/')[1]);
        messages.add(error.message);
    }
    assert.deepEqual(asked, Object.keys(calls));
    assert.equal(messages.size, PARTS.length);
});

test('a 404 is an answer to a look-up or an optional route, and to nothing else', async (t) => {
    const rails = clientOf(t, await serveHandlers(t, {}));
    assert.equal(await rails.payouts.find('R'), null);
    assert.equal(await rails.float(), null);
    assert.deepEqual(
        (await rails.networks()).pairs.map(({ assetCode, network }) => `${assetCode} ${network}`),
        ['BTC bitcoin', 'ETH ethereum', 'USDT tron', 'BUSD bsc', 'BNB bsc', 'TRX tron'],
    );
    await assert.rejects(rails.payouts.send('R', PAYOUT), RailsError);
    await assert.rejects(pagesOf(rails.statements[0]), RailsError);
});

test('an unknown status is no answer, and a faulty extra hides no status', async (t) => {
    const outcomes = { A: { status: 'successful' }, B: { status: 'paid', sessionId: 7 } };
    const rails = clientOf(
        t,
        await serveHandlers(t, { findPayout: ({ reference }) => outcomes[reference] }),
    );
    await assert.rejects(rails.payouts.find('A'), RailsError);
    assert.equal((await rails.payouts.find('B')).status, 'paid');
});

test('a list is kept for a minute, and its copy serves while the connector fails or hangs', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const banks = t.mock.fn(down);
    const rails = clientOf(t, await serveHandlers(t, { banks }));
    const name = async () => (await rails.banks()).banks[0].name;
    await assert.rejects(name(), RailsError);

    banks.mock.mockImplementation(() => banksNamed('Old'));
    assert.deepEqual(
        [...(await Promise.all([name(), name()])), await name()],
        ['Old', 'Old', 'Old'],
    );
    assert.equal(banks.mock.callCount(), 2);

    t.mock.timers.tick(2 * MINUTE);
    let answer;
    banks.mock.mockImplementation(() => new Promise((resolve) => (answer = resolve)));
    banks.mock.mockImplementationOnce(down);
    while (!answer) assert.equal(await nextTurn().then(name), 'Old');
    assert.equal(await name(), 'Old');

    // The call that hung is still open, so no caller waited for it to be given up.
    answer(banksNamed('New'));
    while ((await name()) !== 'New' && banks.mock.callCount() === 4) await nextTurn();
    assert.equal(banks.mock.callCount(), 4);
});

test("each connector's statement is read once, and counts only for its own parts", async (t) => {
    const handlers = { statement: () => ({ entries: ENTRIES }) };
    const rails = clientOf(t, await serveHandlers(t, handlers), {
        chains: await serveHandlers(t, handlers),
        prices: await serveHandlers(t, handlers),
    });
    const kindsOn = async (statement) => [
        statement.parts.join(),
        (await pagesOf(statement))[0].entries.map(({ kind }) => kind),
    ];
    assert.deepEqual(await Promise.all(rails.statements.map(kindsOn)), [
        ['chains', ['deposit']],
        ['bank,bills', ['payout', 'bill', 'credit']],
    ]);
});

test('an unreadable entry hides neither its page nor the next, and any uint256 is readable', async (t) => {
    const most = String(2n ** 256n - 1n);
    const deposits = [most, '1e3', `0.${most}`].map((amount) => ({ ...ENTRIES[3], amount }));
    const statement = t.mock.fn(({ cursor }) =>
        cursor
            ? { entries: [null, { kind: 'fee' }, ENTRIES[0]] }
            : { entries: deposits, nextCursor: 'a +&b' },
    );
    const since = new Date('2027-03-01T09:00:00Z');
    const pages = await pagesOf(
        clientOf(t, await serveHandlers(t, { statement })).statements[0],
        since,
    );

    assert.deepEqual(
        pages.map(({ entries }) => entries),
        [[deposits[0], deposits[2]], [ENTRIES[0]]],
    );
    assert.deepEqual(
        pages.flatMap(({ unreadable }) => unreadable.map(({ entry }) => entry)),
        [deposits[1], null, { kind: 'fee' }],
    );
    assert.match(pages[0].unreadable[0].problem, /^amount/);
    assert.deepEqual(statement.mock.calls[1].arguments[0], { since, cursor: 'a +&b' });
});

const STUCK = {
    'stays the same': () => ({ entries: ENTRIES, nextCursor: 'a' }),
    'goes in a circle': ({ cursor }) =>
        cursor === 'a' ? { entries: [], nextCursor: 'b' } : { entries: ENTRIES, nextCursor: 'a' },
    'counts on past the end': ({ cursor = 0 }) => ({ entries: [], nextCursor: `${+cursor + 1}` }),
};
for (const [fault, statement] of Object.entries(STUCK)) {
    test(`a statement whose cursor ${fault} fails the read`, async (t) => {
        const rails = clientOf(t, await serveHandlers(t, { statement }));
        await assert.rejects(pagesOf(rails.statements[0]), ({ cause }) =>
            /does not advance/.test(cause.message),
        );
    });
}
