import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { choose, launchAs, pass, relaunch, tap } from './support/app';
import { NETWORKS, NO_SIGNAL, SERVER_TIME, fakeApi, later, sale, wallet } from './support/fakeApi';

const ADDRESSES = {
    tron: 'Tmyaddressontron',
    bsc: '0xmyaddressonbsc',
    ethereum: '0xmyaddressonethereum',
};
const UNPRICED = { networks: [], asset: { priced: false } };

const minutesAgo = (minutes) => new Date(Date.parse(SERVER_TIME) - minutes * 60_000).toISOString();
const usdt = (more) =>
    wallet('USDT', { networks: Object.values(NETWORKS), asset: { minTrade: '1' }, ...more });
const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const button = (name) => screen.queryByRole('button', { name });
const option = (name) => screen.queryByRole('radio', { name });
const qrCodes = () => screen.UNSAFE_queryAllByType(QRCode).map(({ props }) => props.value);

function deposit(cryptoAmount, status, { confirmations = 12, at = SERVER_TIME, ...more } = {}) {
    return {
        id: cryptoAmount,
        type: 'deposit_crypto',
        title: 'Received USDT',
        direction: 'in',
        status,
        assetCode: 'USDT',
        cryptoAmount,
        nairaKobo: Math.floor(cryptoAmount * 150_000),
        deposit: { network: 'ethereum', txid: 'ab', confirmations, requiredConfirmations: 12 },
        timeline: [{ status, at }],
        createdAt: at,
        ...more,
    };
}

function apiWith(wallets = [wallet('ETH'), usdt()], transactions = []) {
    const api = fakeApi({ wallets, transactions: transactions.filter(({ quiet }) => !quiet) });
    api.routes['get /transactions'] = () => ({ transactions });
    for (const code of ['ETH', 'USDT'])
        api.routes[`get /wallets/${code}/address`] = ({ params }) => ({
            address: ADDRESSES[params.network],
        });
    return api;
}

async function hear(api, changes) {
    api.change(changes);
    await pass(200);
}

async function openReceive() {
    await launchAs('A');
    await tap('Receive');
}

describe('the address', () => {
    test("is the chosen network's, in the text, the QR code, Copy and Share, however late replies come", async () => {
        const api = apiWith();
        const share = jest.spyOn(Share, 'share').mockResolvedValue({});
        await openReceive();
        expect(option('Tron (TRC20). About 1 min')).toBeChecked();
        expect(qrCodes()).toEqual([ADDRESSES.tron]);

        const replies = { bsc: later(), ethereum: later() };
        api.routes['get /wallets/USDT/address'] = ({ params }) => replies[params.network].promise;
        await choose(/BEP20/);
        sees(/^Send only USDT on the BNB Smart Chain \(BEP20\) network/);
        expect([qrCodes(), button('Copy address')]).toEqual([[], null]);

        await choose('Ethereum (ERC20). About 3 min');
        for (const network of ['ethereum', 'bsc']) {
            replies[network].resolve({ address: ADDRESSES[network] });
            await pass(100);
        }
        sees(ADDRESSES.ethereum);
        expect(qrCodes()).toEqual([ADDRESSES.ethereum]);
        await tap('Share');
        expect(share).toHaveBeenCalledWith({
            message: `Send only USDT on the Ethereum (ERC20) network to:\n${ADDRESSES.ethereum}`,
        });
        await tap('Copy address');
        expect(setStringAsync).toHaveBeenCalledWith(ADDRESSES.ethereum);
        sees('Copied');
        await choose(/TRC20/);
        expect(button('Copied')).toBeNull();
        await choose('ETH');
        sees(/^Send only ETH on the Ethereum/);
        expect(qrCodes()).toEqual([ADDRESSES.ethereum]);
    });

    test("goes when its asset is taken off offer, and no other asset's takes its place", async () => {
        const api = apiWith();
        await openReceive();
        await hear(api, { wallets: [wallet('ETH'), usdt({ networks: [] })] });
        sees('We are not taking USDT deposits now');
        expect([qrCodes(), option('USDT')]).toEqual([[], null]);
    });
});

describe('a deposit', () => {
    test('confirms live, and then sells with its amount filled in', async () => {
        const ether = wallet('ETH', { balance: '1', valueKobo: 1e8 });
        const api = apiWith([ether, usdt()]);
        await openReceive();
        sees('Watching for your deposit');
        await hear(api, { transactions: [deposit('250.5', 'pending', { confirmations: 3 })] });
        for (const text of [
            '250.5 USDT is confirming',
            '3 of 12 confirmations',
            'About 2 min left',
        ])
            sees(text);
        expect(screen.getByRole('progressbar', { name: 'Confirmations' })).toHaveAccessibilityValue(
            { now: 25 },
        );
        expect(button('Sell now')).toBeNull();

        await hear(api, {
            transactions: [deposit('250.5', 'completed')],
            wallets: [ether, usdt({ balance: '300' })],
        });
        sees('250.5 USDT has arrived');
        await pass(100);
        await tap('Sell now');
        expect(screen.getByLabelText('You sell (USDT)')).toHaveDisplayValue('250.5');
        sees('Balance 300 USDT');
    });

    test("that landed while the app was closed is offered until it is sold, whatever the phone's clock says", async () => {
        const landed = [
            deposit('40', 'completed', { at: minutesAgo(5) }),
            deposit('60', 'completed', { at: minutesAgo(90) }),
        ];
        const api = apiWith([usdt({ balance: '100' })], landed);
        jest.setSystemTime(new Date('2031-01-01'));
        await openReceive();
        sees('40 USDT has arrived');
        expect(button(/^See all \d/)).toBeNull();

        const sold = (status) => [
            sale({ assetCode: 'USDT', status, createdAt: SERVER_TIME }),
            ...landed,
        ];
        await hear(api, { transactions: sold('pending') });
        sees('Watching for your deposit');
        await hear(api, { transactions: sold('reversed') });
        expect(button('Sell now')).toBeEnabled();
    });

    test('that is dropped says so, and offers help and no sale', async () => {
        const api = apiWith(
            [usdt({ balance: '500' })],
            [deposit('40', 'pending', { confirmations: 1 })],
        );
        await openReceive();
        await hear(api, {
            transactions: [
                deposit('40', 'failed', { failureReason: 'The network dropped this deposit.' }),
            ],
        });
        sees('40 USDT did not arrive');
        sees(/^The network dropped this deposit/);
        expect(button('Sell now')).toBeNull();
        expect(button('Get help')).toBeEnabled();
    });

    test('is not hidden by spam that follows it', async () => {
        apiWith(
            [usdt({ balance: '40' })],
            [
                deposit('0.01', 'pending', { confirmations: 1 }),
                deposit('40', 'completed', { at: minutesAgo(1) }),
            ],
        );
        await openReceive();
        sees('40 USDT has arrived');
        await tap('See all 2 deposits');
        sees('0.01 USDT is confirming');
        await tap('Sell now');
        expect(screen.getByLabelText('You sell (USDT)')).toHaveDisplayValue('40');
        expect(screen.queryByText('Latest deposits', { includeHiddenElements: true })).toBeNull();
    });

    test('says how old its progress is while there is no signal', async () => {
        const api = apiWith(undefined, [deposit('40', 'pending', { confirmations: 1 })]);
        await openReceive();
        for (const route of Object.keys(api.routes)) api.routes[route] = () => NO_SIGNAL;
        await pass(11_000);
        sees('1 of 12 confirmations');
        sees(/^Last updated/);
    });

    test('that is quiet shows only under Deposits, and its detail names its network', async () => {
        apiWith([usdt({ balance: '5' })], [deposit('0.001', 'completed', { quiet: true })]);
        await launchAs('A');
        await tap('Transactions');
        expect(button(/Received USDT/)).toBeNull();
        await choose('Deposits');
        sees(/under ₦10 are credited too/);
        await tap(/Received USDT/);
        sees('Ethereum (ERC20)');
        expect(button('Sell now')).toBeNull();
    });
});

describe('an asset that has never had a price', () => {
    test.each(['Receive', 'Buy', 'Sell', 'Calculator', 'Wallets'])(
        'is on %s only if it is held',
        async (name) => {
            apiWith([
                wallet('BTC', UNPRICED),
                usdt(),
                wallet('BUSD', { ...UNPRICED, balance: '5' }),
            ]);
            await launchAs('A');
            await tap(name);
            expect(['BTC', 'USDT', 'BUSD'].filter(option)).toEqual(['USDT', 'BUSD']);
        },
    );

    test('is not shown as worth nothing', async () => {
        apiWith([wallet('BUSD', { ...UNPRICED, balance: '5' })]);
        await launchAs('A');
        sees('Plus 5 BUSD, which has no price yet');
        await tap('Wallets');
        sees('BUSD has no price yet');
        expect(screen.queryByText(/^Worth/)).toBeNull();
        for (const name of ['Receive', 'Buy']) expect(button(name)).toBeDisabled();
    });

    test('leaves a plain message when every asset is one', async () => {
        const api = apiWith([wallet('BTC', UNPRICED)]);
        await openReceive();
        sees('Prices unavailable');
        await hear(api, { wallets: [usdt()] });
        sees('Receive USDT');
    });
});

test('an address that has been seen opens offline, after a restart', async () => {
    const api = apiWith();
    await openReceive();
    await pass(2000);
    for (const route of Object.keys(api.routes)) api.routes[route] = () => NO_SIGNAL;
    await relaunch();
    await tap('Receive');
    await pass(2000);
    sees(/^We cannot check now/);
    expect(qrCodes()).toEqual([ADDRESSES.tron]);
});
