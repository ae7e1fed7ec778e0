import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { usePreferences } from '../src/stores/preferences';
import { launchAs, pass, reachPinSheet, relaunch, tap, type } from './support/app';
import { NO_SIGNAL, fakeApi, later, quoteFor, refusal, sale } from './support/fakeApi';

const keysSent = (api) =>
    api.callsTo('post /sell').map(({ headers }) => headers['Idempotency-Key']);
const amountsQuoted = (api) => api.callsTo('post /quotes').map(({ body }) => body.cryptoAmount);

test('"Sell all" sends the exact balance', async () => {
    const api = fakeApi({ balance: '0.012345678999999999' });
    await launchAs('A');
    await tap('Sell');
    await tap('Sell all');
    expect(screen.getByLabelText('Your bank receives')).toHaveDisplayValue('54,448.61');
    expect(screen.getByLabelText('You sell (ETH)')).toHaveDisplayValue('0.01234567');
    await pass(500);
    expect(amountsQuoted(api)).toEqual(['0.012345678999999999']);
});

test('a comma is a decimal point, and a pasted 1,500 is asked about', async () => {
    const api = fakeApi();
    await launchAs('A');
    await tap('Sell');
    await type('You sell (ETH)', '0,5');
    await type('You sell (ETH)', '1,500');
    expect(screen.getByText(/could be 1.5 or 1500/)).toBeOnTheScreen();
    getLocales.mockReturnValueOnce([{ decimalSeparator: ',' }]);
    await type('You sell (ETH)', '1', 10);
    await type('You sell (ETH)', '1,', 10);
    expect(screen.getByLabelText('You sell (ETH)')).toHaveDisplayValue('1.');
    expect(amountsQuoted(api)).toEqual(['0.5']);
});

test('a slow quote for 1 never replaces the quote for 10', async () => {
    const api = fakeApi();
    const slow = later();
    api.routes['post /quotes'] = ({ body }) =>
        body.cryptoAmount === '1' ? slow.promise.then(() => quoteFor(body)) : quoteFor(body);
    await launchAs('A');
    await tap('Sell');
    await type('You sell (ETH)', '1');
    await type('You sell (ETH)', '10');
    slow.resolve();
    await pass(100);
    await tap('Confirm');
    await type('PIN', '4821');
    expect(api.callsTo('post /sell')[0].body.quoteId).toBe('quote for 10');
});

test('time asleep counts against the quote, and setting the clock back gains none', async () => {
    fakeApi();
    await launchAs('A');
    await reachPinSheet();
    jest.setSystemTime(Date.now() - 600_000);
    await pass(10_000);
    expect(screen.getByText('This rate holds for 20s')).toBeOnTheScreen();
    jest.setSystemTime(Date.now() + 625_000);
    await pass(300);
    expect(screen.getByText('Quote expired')).toBeOnTheScreen();
    expect(screen.queryByLabelText('PIN')).toBeNull();
});

test('a PIN field that reports three times uses one try, and takes no SMS autofill', async () => {
    const api = fakeApi();
    api.routes['post /sell'] = () => refusal(403, 'WRONG_PIN');
    await launchAs('A');
    await reachPinSheet();
    const field = screen.getByLabelText('PIN');
    expect(field.props).toMatchObject({
        autoComplete: 'off',
        textContentType: 'none',
        secureTextEntry: true,
    });
    for (let report = 0; report < 3; report++) fireEvent.changeText(field, '0000');
    await pass(100);
    expect(keysSent(api)).toHaveLength(1);
    expect(await AsyncStorage.getItem('intent:A')).toBeNull();
});

test('when the signal drops on Confirm, nothing is sent later by itself', async () => {
    const api = fakeApi();
    api.routes['post /sell'] = () => NO_SIGNAL;
    await launchAs('A');
    await reachPinSheet();
    await type('PIN', '4821');
    api.routes['post /sell'] = () => sale();
    await pass(3_600_000);
    expect(keysSent(api)).toHaveLength(1);
    expect(screen.getByText('Checking…')).toBeOnTheScreen();
    expect(
        JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
    ).not.toMatch(/"4821|"pin|Token/);
});

test('killed mid-submit: the key outlasts the restart and a refusal, and finds the first sale', async () => {
    const api = fakeApi();
    api.routes['post /sell'] = () => later().promise;
    await launchAs('A');
    await reachPinSheet();
    await type('PIN', '4821');
    await relaunch();
    expect(screen.getByText('Checking…')).toBeOnTheScreen();

    api.routes['post /sell'] = () => refusal(403, 'WRONG_PIN');
    await reachPinSheet('0.02');
    await type('PIN', '0000');
    api.routes['post /sell'] = () => refusal(409, 'KEY_REUSED', { transaction: sale() });
    await type('PIN', '4821');
    expect(screen.getByText('This is your earlier payment')).toBeOnTheScreen();
    expect(keysSent(api)).toEqual(Array(3).fill(keysSent(api)[0]));
    expect(await AsyncStorage.getItem('intent:A')).toBeNull();
});

test('a server error after Confirm is "Checking…", and the sale is then found by its key', async () => {
    const api = fakeApi();
    api.routes['post /sell'] = () => refusal(503, 'SERVICE_UNAVAILABLE', { outcomeUnknown: true });
    await launchAs('A');
    await reachPinSheet();
    await type('PIN', '4821');
    expect(screen.getByText('Checking…')).toBeOnTheScreen();
    api.routes['get /transactions'] = ({ params }) => ({
        transactions: params.idempotencyKey === keysSent(api)[0] ? [sale()] : [],
    });
    await pass(4000);
    expect(screen.getByText('Paid')).toBeOnTheScreen();
});

test('nothing is sent if the key cannot be saved first', async () => {
    const api = fakeApi();
    await launchAs('A');
    await reachPinSheet();
    await pass(2000);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
    await type('PIN', '4821');
    expect(screen.getByText(/Nothing was sent/)).toBeOnTheScreen();
    expect(keysSent(api)).toEqual([]);
});

test('a pending sale is polled every 3 seconds for 2 minutes, then slower, and not once it ends', async () => {
    const api = fakeApi();
    const pending = sale({ status: 'pending', timeline: [] });
    api.routes['post /sell'] = api.routes['get /transactions/sale'] = () => pending;
    const polls = () =>
        api.callsTo('get /transactions/sale').filter(({ params }) => params?.wait === 3).length;
    await launchAs('A');
    await reachPinSheet();
    await type('PIN', '4821', 4);
    await pass(119_000);
    expect(polls()).toBe(40);
    await pass(60_000);
    expect(polls()).toBe(44);
    api.routes['get /transactions/sale'] = () => sale();
    await pass(8000);
    await pass(60_000);
    expect([polls(), screen.queryAllByText('Paid').length]).toEqual([45, 1]);
});

test('with "Unlock before PIN" on, a failed unlock opens no PIN sheet', async () => {
    fakeApi();
    usePreferences.setState({ unlockBeforePin: true });
    authenticateAsync
        .mockResolvedValueOnce({ success: false })
        .mockResolvedValueOnce({ success: true });
    await launchAs('A');
    await reachPinSheet();
    expect(screen.queryByLabelText('PIN')).toBeNull();
    await tap('Confirm');
    expect(screen.getByLabelText('PIN')).toBeOnTheScreen();
});

test("a receipt is shared as a PDF, with the account masked and others' text kept as text", async () => {
    const api = fakeApi();
    api.routes['post /sell'] = () => sale({ note: '<script>x</script>' });
    await launchAs('A');
    await reachPinSheet();
    await type('PIN', '4821');
    await tap('Share receipt');
    const [[{ html }]] = printToFileAsync.mock.calls;
    expect(html).toMatch(/••••6789.*&lt;script&gt;.*1 Mar 2027, 10:00:00/);
    expect(html).not.toMatch(/0123456789|<script/);
    expect(shareAsync).toHaveBeenCalledWith(
        'file:///receipt.pdf',
        expect.objectContaining({ mimeType: 'application/pdf' }),
    );
});
