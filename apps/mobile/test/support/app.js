import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/App';
import { useConnection } from '../../src/stores/connection';
import { usePreferences } from '../../src/stores/preferences';
import { saveSession, useSession } from '../../src/stores/session';
import { sessionFor } from './fakeApi';

const SecureStore = jest.requireMock('expo-secure-store');

beforeEach(async () => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    SecureStore.items.clear();
    usePreferences.setState({ unlockBeforePin: false });
    await AsyncStorage.clear();
});

export async function pass(ms) {
    // In steps, so that what one timer sets off can itself run.
    for (let step = 0; step < 4; step++) await act(() => jest.advanceTimersByTimeAsync(ms / 4));
}

/** Starts the app cold, with whatever the phone has stored. */
export async function launch() {
    useSession.setState({ isRestored: false, session: null });
    useConnection.setState({ phoneOnline: true, apiReachable: true });
    render(<App />);
    await pass(100);
}

export async function relaunch() {
    screen.unmount();
    await launch();
}

export async function launchAs(userId) {
    await saveSession(sessionFor(userId));
    await launch();
}

export async function tap(name) {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
    await pass(100);
}

export async function choose(name) {
    fireEvent.press(screen.getAllByRole('radio', { name }).at(-1));
    await pass(100);
}

export async function type(label, text, thenMs = 500) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await pass(thenMs);
}

/** Moves the app to the 'background', or makes it 'active'. */
export async function setAppState(state) {
    for (const [, listener] of AppState.addEventListener.mock.calls)
        act(() => void listener(state));
    await pass(100);
}

export async function reachPinSheet(amount = '0.01') {
    await tap('Sell');
    await type('You sell (ETH)', amount);
    await tap('Confirm');
}
