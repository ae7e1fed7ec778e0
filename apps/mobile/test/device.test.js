// What only a phone shows. Each test runs on both presets, against the fakes in phoneStandIns.js.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import * as ScreenCapture from 'expo-screen-capture';
import { AccessibilityInfo, BackHandler, Modal, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import app from '../app.json';
import manifest from '../package.json';
import {
    launch,
    launchAs,
    pass,
    reachPinSheet,
    relaunch,
    setAppState,
    tap,
    type,
} from './support/app';
import { fakeApi } from './support/fakeApi';

const only = (platform) => (Platform.OS === platform ? test : () => {});

afterEach(() => act(() => useKeyboardState.setState({ isVisible: false })));

test('the PIN sheet opens above a keyboard that is already up, and asks for focus once it has shown', async () => {
    fakeApi();
    await launchAs('A');
    act(() => useKeyboardState.setState({ isVisible: true, height: 300 }));
    await reachPinSheet();
    const modal = screen.UNSAFE_getByType(Modal);
    const paddings = modal
        .findAll(({ props }) => Boolean(props.style))
        .map(({ props }) => StyleSheet.flatten(props.style)?.paddingBottom ?? 0);
    expect(Math.max(...paddings)).toBeGreaterThan(300);
    expect(screen.getByLabelText('PIN').props.autoFocus).toBe(false);
    act(() => modal.props.onShow());
    expect(screen.getByLabelText('PIN').props.autoFocus).toBe(true);
});

test('a form scrolls in the view that keeps a focused field above the keyboard', async () => {
    fakeApi();
    await launchAs('A');
    await tap('Send');
    const scrollers = screen.UNSAFE_root.findAll(({ props }) => props.bottomOffset > 0);
    const isNote = ({ props }) => props['aria-label'] === 'Note (optional)';
    expect(scrollers.some((scroller) => scroller.findAll(isNote).length > 0)).toBe(true);
});

for (const [taps, title, password] of [
    [['Create account'], 'Create account', 'Password'],
    [['Sign in', 'Forgot password?'], 'Reset password', 'New password'],
]) {
    only('android')(
        `Back from the code goes one step back, to "${title}" as it was filled in`,
        async () => {
            const api = fakeApi();
            const listening = jest.spyOn(BackHandler, 'addEventListener');
            api.routes['post /auth/otp'] = () => ({});
            await launch();
            for (const name of taps) await tap(name);
            await type('Phone number or e-mail', '0803 000 0001');
            await type(password, 'correct horse');
            await tap('Send code');
            expect(screen.getByLabelText('Code')).toBeOnTheScreen();
            act(() => void listening.mock.calls.findLast(([, onBack]) => onBack()));
            await pass(100);
            expect(screen.getByLabelText(password)).toHaveDisplayValue('correct horse');
        },
    );
}

only('android')('dark mode has the module that Android needs for it', () => {
    expect(app.expo.userInterfaceStyle).toBe('automatic');
    expect(manifest.dependencies).toHaveProperty('expo-system-ui');
});

test('a reinstall, which keeps only the secure store, starts signed out', async () => {
    fakeApi();
    await launchAs('A');
    await pass(1000);
    await AsyncStorage.clear();
    await relaunch();
    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

only('ios')('today can be the due date, though the picker reports only a change', async () => {
    fakeApi();
    jest.setSystemTime(new Date('2031-05-06T11:00:00Z'));
    await launchAs('A');
    for (const name of ['Request', 'New request', /^Due date/, 'Use this date']) await tap(name);
    expect(screen.getByText('6 May 2031')).toBeOnTheScreen();
});

test('an alert is announced on iOS, and left to its role on Android', async () => {
    fakeApi();
    await launchAs('A');
    await tap('Sell');
    await type('You sell (ETH)', '21');
    const said = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(said).toEqual(
        Platform.OS === 'ios' ? ['That is more than your balance of 20 ETH.'] : [],
    );
});

test('an address is set in a monospaced face', async () => {
    const api = fakeApi();
    api.routes['get /wallets/ETH/address'] = () => ({ address: '0x1234567890abcdef' });
    await launchAs('A');
    await tap('Receive');
    expect(screen.getByText('0x1234')).toHaveStyle({
        fontFamily: Platform.select({ ios: 'Menlo', android: 'monospace' }),
    });
});

test('a screen lock with no fingerprint reader is enough for "Unlock before PIN"', async () => {
    fakeApi();
    await launchAs('A');
    await tap('More');
    await tap(/^Security/);
    expect(screen.getByLabelText('Unlock before PIN')).toBeEnabled();
});

test('the network is asked about again on return to the foreground', async () => {
    fakeApi();
    await launchAs('A');
    await setAppState('background');
    expect(NetInfo.refresh).not.toHaveBeenCalled();
    await setAppState('active');
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('a photo is chosen with no permission, and can be sent alone', async () => {
    fakeApi();
    launchImageLibraryAsync.mockResolvedValue({
        assets: [{ uri: 'file:///alert.png', width: 1080, height: 9000, mimeType: 'image/png' }],
    });
    await launchAs('A');
    for (const name of ['Support', 'New ticket', 'Attach a photo']) await tap(name);
    expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('balances are hidden from the app switcher, and an address can still be photographed', async () => {
    fakeApi();
    await launchAs('A');
    await tap('Receive');
    const called = Object.entries(ScreenCapture)
        .filter(([, call]) => call.mock?.calls.length)
        .map(([name]) => name);
    expect(called).toEqual(
        Platform.select({
            ios: ['enableAppSwitcherProtectionAsync'],
            android: ['allowScreenCaptureAsync', 'preventScreenCaptureAsync'],
        }),
    );
});
