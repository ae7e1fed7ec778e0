import { fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { launchAs, pass, tap, type } from './support/app';
import { NO_SIGNAL, fakeApi, sale } from './support/fakeApi';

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
    const quiet = api.routes['get /notifications'];
    await launchAs('A');
    api.routes['get /transactions/sale'] = () => sale();
    api.routes['get /notifications'] = () => ({
        ...quiet(),
        unreadCount: 1,
        notifications: [{ id: 'n', title: 'Paid to your bank', transactionId: 'sale' }],
    });
    await pass(3200);
    expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
    await tap('Paid to your bank');
    expect(screen.getByText('CNTEST')).toBeOnTheScreen();
    expect(api.callsTo('post /notifications/read')[0].body).toEqual({ ids: ['n'] });
    await pass(3200);
    expect(screen.queryByText('Paid to your bank')).toBeNull();
});

test('photo permission is asked only on attach, and a message outlasts a refusal and a failed send', async () => {
    const api = fakeApi();
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    api.routes['post /tickets'] = () => NO_SIGNAL;
    await launchAs('A');
    await tap('Support');
    await tap('New ticket');
    await type('Message', 'Where is it?');
    expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    await tap('Attach a photo');
    expect(screen.getByText(/send text alone/)).toBeOnTheScreen();
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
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
