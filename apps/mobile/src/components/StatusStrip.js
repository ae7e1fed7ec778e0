import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnection } from '../stores/connection';
import { space, useColors } from '../theme';
import { Text } from './ui';

function Strip({ tone, children, ...props }) {
    const backgroundColor = useColors().tones[tone].tint;
    return (
        <View
            style={{ backgroundColor, paddingVertical: 3, paddingHorizontal: space.sm }}
            {...props}
        >
            <Text variant="tiny" tone={tone} center>
                {children}
            </Text>
        </View>
    );
}

/** The top of every screen: room for the status bar, and the sandbox and offline notices. */
export function StatusStrip() {
    const { phoneOnline, apiReachable, server } = useConnection();
    return (
        <View style={{ paddingTop: useSafeAreaInsets().top }}>
            {server?.mode === 'sandbox' && (
                <Strip tone="info">Sandbox: no money here is real</Strip>
            )}
            {!(phoneOnline && apiReachable) && (
                <Strip tone="waiting" role="alert">
                    {phoneOnline ? 'We cannot reach Crypto Naira.' : 'You are offline.'} Payments
                    are off for now.
                </Strip>
            )}
        </View>
    );
}
