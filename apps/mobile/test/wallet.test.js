import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { launchAs, pass, setAppState, tap, type } from './support/app';
import { NO_SIGNAL, SERVER_TIME, fakeApi, sale } from './support/fakeApi';

test('prices are unavailable once the last one is 2 minutes old', async () => {
    const api = fakeApi();
    await launchAs('A');
    await tap('Wallets');
    api.routes['get /prices'] = () => NO_SIGNAL;
    await pass(115_000);
    expect(screen.queryByText('Prices unavailable')).toBeNull();
    await pass(6000);
    expect(screen.getByText('Prices unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
});

test('a notification shows once as a banner, and opens its transaction', async () => {
    const api = fakeApi();
    await launchAs('A');
    api.routes['get /transactions/sale'] = () => sale();
    api.change({ unreadCount: 1 }, { id: 'n', title: 'Paid to your bank', transactionId: 'sale' });
    await pass(200);
    expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
    await tap('Paid to your bank');
    expect(screen.getByText('CNTEST')).toBeOnTheScreen();
    expect(api.callsTo('post /notifications/read')[0].body).toEqual({ ids: ['n'] });
    await pass(3200);
    expect(screen.queryByText('Paid to your bank')).toBeNull();
});

test('a message outlasts a failed send and a tap on Back', async () => {
    const api = fakeApi();
    api.routes['post /tickets'] = () => NO_SIGNAL;
    await launchAs('A');
    await tap('Support');
    await tap('New ticket');
    await type('Message', 'Where is it?');
    await tap('Send');
    expect(api.callsTo('post /tickets')[0].body).toEqual({ text: 'Where is it?' });
    await tap('Back');
    await tap('Not now');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Where is it?');
});

test("a request's due date is the day picked on the phone", async () => {
    const api = fakeApi();
    await launchAs('A');
    await tap('Request');
    await tap('New request');
    fireEvent.press(screen.getByRole('radio', { name: 'Someone else' }));
    await type('Their name', 'A client');
    await type('Amount', 'N5,000');
    await type('What is it for?', 'Rent');
    await tap(/^Due date/);
    fireEvent(
        screen.UNSAFE_getByType('DateTimePicker'),
        'valueChange',
        {},
        new Date(2099, 0, 31, 23, 30),
    );
    await tap('Create request');
    expect(api.callsTo('post /requests')[0].body).toEqual({
        payerLabel: 'A client',
        nairaKobo: 500_000,
        description: 'Rent',
        dueDate: '2099-01-31',
    });
});

test('an app in the background fetches no notice, so that its user is sent an SMS', async () => {
    const api = fakeApi();
    await launchAs('A');
    await setAppState('background');
    const polls = api.callsTo('get /notifications').length;
    api.change({ nairaKobo: 900 }, { id: 'n', title: 'Money received' });
    await pass(60_000);
    expect(api.callsTo('get /notifications')).toHaveLength(polls);
    await setAppState('active');
    expect(screen.getByText('Money received')).toBeOnTheScreen();
    expect(screen.getByLabelText('Naira balance ₦9')).toBeOnTheScreen();
});

test('a kind of transaction that this version has never heard of shows in the words of the server', async () => {
    const unknown = { type: 'loan', title: 'Loan repaid', bank: null, rateNgn: null };
    fakeApi({ transactions: [sale({ ...unknown, updatedAt: SERVER_TIME })] });
    await launchAs('A');
    await tap(/Loan repaid/);
    expect(screen.getByText('CNTEST')).toBeOnTheScreen();
});

test('a crash is reported without its message, and the app can start again', async () => {
    const api = fakeApi({ transactions: [sale({ cryptoAmount: 'Test Trader' })] });
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await launchAs('A');
    expect(screen.getByRole('button', { name: 'Start again' })).toBeOnTheScreen();
    const [{ body }] = api.callsTo('post /crashes');
    expect(Object.keys(body)).toEqual(['name', 'stack', 'platform', 'version']);
    expect(body.stack).toMatch(/TransactionRow/);
    expect(body.stack).not.toMatch(/Invalid number/);
});

test("a statement's CSV is shared as a file, byte for byte", async () => {
    const api = fakeApi();
    const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 65]);
    api.routes['get /statement.csv'] = () => bytes.buffer;
    await launchAs('A');
    await tap('Transactions');
    await tap('Statement');
    await tap('Share as CSV');
    const { uri, write } = File.mock.results[0].value;
    expect(write).toHaveBeenCalledWith(bytes);
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
});
