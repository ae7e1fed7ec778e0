import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { api as client, signOut } from '../src/api/client';
import { currentSession, saveSession } from '../src/stores/session';
import { launch, launchAs, pass, relaunch } from './support/app';
import { NO_SIGNAL, fakeApi, later, refusal, sessionFor } from './support/fakeApi';

const SecureStore = jest.requireMock('expo-secure-store');

test('an early refresh and three 401s make one refresh', async () => {
    const api = fakeApi();
    const first = sessionFor('A');
    const expiring = later();
    api.routes['get /me'] = ({ headers }) =>
        headers.Authorization.endsWith(first.accessToken)
            ? expiring.promise.then(() => refusal(401, 'UNAUTHENTICATED'))
            : { id: 'A' };
    await saveSession(first);
    const calls = [1, 2, 3].map(() => client.get('/me'));
    await jest.advanceTimersByTimeAsync(850_000);
    calls.push(client.get('/me'));
    expiring.resolve();
    expect(await Promise.all(calls)).toEqual(Array(4).fill({ id: 'A' }));
    expect(api.callsTo('post /auth/refresh')).toHaveLength(1);
});

test('a phone whose clock is an hour fast does not refresh on every call', async () => {
    const api = fakeApi();
    const [first, second] = [sessionFor('A'), sessionFor('A')];
    api.routes['post /auth/refresh'] = () => second;
    jest.setSystemTime(Date.now() + 3_600_000);
    await saveSession(first);
    for (let call = 0; call < 3; call++) await client.get('/me');
    expect(api.callsTo('post /auth/refresh')).toHaveLength(1);
});

test('only a refused refresh signs the user out', async () => {
    const api = fakeApi();
    await saveSession(sessionFor('A', 0));
    for (const answer of [
        NO_SIGNAL,
        refusal(429, 'RATE_LIMITED'),
        refusal(401, 'UNAUTHENTICATED'),
    ]) {
        expect(currentSession()).not.toBeNull();
        api.routes['post /auth/refresh'] = () => answer;
        await expect(client.get('/me')).rejects.toThrow();
    }
    expect([currentSession(), SecureStore.items.has('session')]).toEqual([null, false]);
});

test('A signs out with calls in flight; B signs in and restarts offline, and sees nothing of A', async () => {
    const api = fakeApi();
    await launchAs('A');
    expect(screen.getByLabelText('Naira balance ₦1,234')).toBeOnTheScreen();
    const slow = later();
    const overviewOfA = api.routes['get /overview'];
    api.routes['get /overview'] = () => slow.promise.then(overviewOfA);
    api.routes['post /auth/refresh'] = () => slow.promise.then(() => sessionFor('A'));
    api.change();
    await pass(200);
    jest.setSystemTime(Date.now() + 900_000);
    await pass(11_000);
    await act(signOut);

    api.routes['get /overview'] = () => ({ ...overviewOfA(), nairaKobo: 700 });
    await act(() => saveSession(sessionFor('B')));
    slow.resolve();
    await pass(3000);
    for (const route of Object.keys(api.routes)) api.routes[route] = () => NO_SIGNAL;
    await relaunch();
    expect(currentSession().userId).toBe('B');
    expect(screen.getByLabelText('Naira balance ₦7')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).not.toContain('cache:A');
});

test('a secure store that throws is cleared, and Welcome shows', async () => {
    fakeApi();
    await saveSession(sessionFor('A'));
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
    await launch();
    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
    expect(SecureStore.items.size).toBe(0);
});
