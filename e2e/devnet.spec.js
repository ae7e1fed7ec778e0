import { once } from 'node:events';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import * as AbiFunction from 'ox/AbiFunction';
import * as Secp256k1 from 'ox/Secp256k1';
import * as TxEnvelopeEip1559 from 'ox/TxEnvelopeEip1559';
import { DEMO } from '../cli/demo.js';
import { runCli } from '../scripts/processes.js';
import { devnetEnv, inTerminal, startDevnet } from './support/devnet.js';
import { newPhoneNumber } from './support/fixtures.js';
import { PASSWORD, PIN, phoneOn } from './support/phone.js';

/** Twelve blocks of a second each, on a busy machine. */
const TO_CONFIRM = { timeout: 60_000 };

const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern.
    async start({}, use) {
        const started = [];
        await use(async (env) => {
            started.push(await startDevnet(env));
            return started.at(-1);
        });
        for (const devnet of started) await devnet.stop();
    },
});
test.slow();

async function isListening(port) {
    const socket = connect(port, '127.0.0.1');
    return once(socket, 'connect')
        .then(Boolean, () => false)
        .finally(() => socket.destroy());
}

/** Signs a transfer of USDT as a browser wallet would, from what the devnet printed. */
function signedTransfer({ printed }, to, units) {
    const envelope = TxEnvelopeEip1559.from({
        chainId: Number(printed('Chain id')),
        to: printed('USDT token'),
        data: AbiFunction.encodeData(AbiFunction.from('function transfer(address, uint256)'), [
            to,
            units,
        ]),
        nonce: 0n,
        gas: 100_000n,
        maxFeePerGas: 10n ** 10n,
    });
    const payload = TxEnvelopeEip1559.getSignPayload(envelope);
    const signature = Secp256k1.sign({ payload, privateKey: printed('Funded test key') });
    return TxEnvelopeEip1559.serialize(envelope, { signature });
}

test("a new user is sent USDT on the node, watches it confirm, and is paid at the feed's price", async ({
    page,
    start,
}) => {
    const env = await devnetEnv();
    const devnet = await start(env);
    const phone = phoneOn(page, devnet);
    const contact = newPhoneNumber();
    await phone.startSignUp(contact);
    await phone.tap('Continue');
    await phone.setPin(PIN);

    await phone.tap('Receive');
    await phone.sees('Send only USDT on the Ethereum (ERC20) network');
    await expect(page.getByRole('radio')).toHaveText(['USDT', 'ETH', 'USDC', /^ERC20/]);
    const address = await phone.copy('Copy address');
    const [sent] = await Promise.all([
        devnet.send(`${address} 100`),
        expect(phone.text(/^\d+ of 12 confirmations$/)).toBeInViewport(TO_CONFIRM),
    ]);
    expect(sent).toEqual({
        code: 0,
        output: expect.stringContaining(`Sent 100 USDT to ${address}`),
    });
    await expect(phone.button('Sell now')).toBeInViewport(TO_CONFIRM);
    const user = await devnet.signIn({ contact, password: PASSWORD });
    expect(await user.balance()).toBe('100');

    await phone.tap('Sell now');
    await expect(phone.field('You sell (USDT)')).toHaveValue('100');
    // The feeds say $0.999 and ₦1,600. The sandbox would say $1 and ₦1,500.
    await phone.sees('₦1,598.40');
    await phone.pick('Bank', 'Access Bank$');
    await phone.fill('Account number', '2233445566');
    await phone.tap('Save account');
    await phone.tap('Confirm');
    await phone.enterPin();
    await expect(phone.heading('Paid')).toBeVisible();
    // 100 × ₦1,598.40 × 0.985 is ₦157,442.40, and the fee is 0.5% of that.
    await phone.sees('₦156,655.19');
    expect(await user.balance()).toBe('0');
    expect((await devnet.control('GET', '/state')).payouts).toMatchObject([
        { status: 'paid', amountKobo: 15_665_519, accountNumber: '2233445566' },
    ]);

    const books = await runCli(['admin', 'reconcile'], { DATA_DIR: join(env.DATA_DIR, 'devnet') });
    expect(books.code, books.output).toBe(0);
    await page.goto(devnet.controlUrl);
    await expect(
        page.getByRole('listitem').filter({ hasText: '₦156,655.19 to Access' }),
    ).toContainText('paid');
    await expect(page.getByRole('button', { name: 'Send crypto' })).toHaveCount(0);
});

test('a dollar request is paid in two parts on the node, and its requester sells it to their bank', async ({
    context,
    page,
    start,
}) => {
    const devnet = await start(await devnetEnv());
    const user = await devnet.signIn(DEMO);
    const phone = phoneOn(page, devnet);
    await phone.signIn({ phone: DEMO.contact }, DEMO.password);
    await phone.tap('Request', 'New request');
    await phone.choose('In dollars');
    await phone.fill('Their name', 'A client abroad');
    await phone.fill('Amount', '250');
    await phone.fill('What is it for?', 'Logo design');
    await phone.tap('Create request');

    const payer = await context.newPage();
    const shows = (text) => expect(payer.getByText(text)).toBeVisible(TO_CONFIRM);
    await payer.goto(await phone.text(/\/pay\//).innerText());
    await payer.getByRole('button', { name: 'Ethereum (ERC20)' }).click();
    await shows('Send exactly 250 USDT');
    await shows('Many exchanges take their fee out of the amount');
    const address = await payer.getByText(/^0x\w{40}$/).innerText();
    await Promise.all([devnet.send(`${address} 100`), shows(/^\d+ of 12 confirmations/)]);
    await shows('part paid');
    await shows('Send exactly 150 USDT');
    await devnet.send(`${address} 150`);
    await shows('This request is paid');
    await shows('Print receipt');

    await phone.sees('250 USDT has arrived');
    await phone.seesNo('USDT received');
    await phone.tap('Sell now');
    await expect(phone.field('You sell (USDT)')).toHaveValue('250');
    await phone.tap('Confirm');
    await phone.enterPin(DEMO.pin);
    await expect(phone.heading('Paid')).toBeVisible();
    // The demo account's own coins are left.
    expect(await user.balance()).toBe('1000');
    expect((await devnet.control('GET', '/state')).payouts).toMatchObject([
        { status: 'paid', amountKobo: 39_163_797 },
    ]);
});

test('the devnet starts again after a kill, takes coins from the command and a wallet, and leaves nothing running', async ({
    request,
    start,
}) => {
    const env = await devnetEnv();
    const ports = [env.PORT, env.SANDBOX_PORT, env.GATEWAY_PORT, env.NODE_PORT];
    const allStopped = () =>
        expect.poll(() => Promise.all(ports.map(isListening))).not.toContain(true);
    await (await start(env)).stop('SIGKILL');
    await allStopped();

    const devnet = await start(env);
    expect((await inTerminal('npm run devnet', env)).output).toContain('already running');
    const user = await devnet.signIn(DEMO);
    const { address } = await user.api('GET', '/wallets/USDT/address?network=ethereum');
    for (const [words, complaint] of [
        [`${address.slice(0, -1)} 5`, 'That is not an Ethereum address.'],
        [`${address} 5 BTC`, 'The devnet has only USDT, USDC, ETH.'],
        [`${address} 0.0000001`, 'USDT has at most 6 decimals.'],
        [`${address} 5000000000`, 'The chain refused to send 5,000,000,000 USDT.'],
    ])
        expect(await devnet.send(words)).toEqual({
            code: 1,
            output: expect.stringContaining(complaint),
        });
    await expect(
        devnet.control('POST', '/deposits', { address, assetCode: 'USDT', amount: '5' }),
    ).rejects.toThrow();

    await devnet.send(`${address.toLowerCase()} 0.05 eth`);
    await request.post(devnet.printed('RPC address'), {
        data: {
            jsonrpc: '2.0',
            id: 1,
            method: 'eth_sendRawTransaction',
            params: [signedTransfer(devnet, address, 25_500_000n)],
        },
    });
    await expect
        .poll(() => Promise.all(['USDT', 'ETH'].map(user.balance)), TO_CONFIRM)
        .toEqual(['1025.5', '0.45']);

    expect(await devnet.stop('SIGINT')).toBe(0);
    await allStopped();
    expect((await devnet.send(`${address} 5`)).output).toContain('No devnet is ready');
});

test('the devnet empties no folder but its own', async () => {
    const env = await devnetEnv();
    const notes = join(env.DATA_DIR, 'devnet', 'notes.txt');
    mkdirSync(join(env.DATA_DIR, 'devnet'));
    writeFileSync(notes, 'mine');
    await expect(startDevnet(env)).rejects.toThrow('holds files that no devnet made');
    expect(existsSync(notes)).toBe(true);
});
