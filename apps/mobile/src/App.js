import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Suspense, useEffect } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { StatusStrip } from './components/StatusStrip';
import { SignedIn } from './navigation/signedInEntry';
import { NeedsPin, SignedOut } from './navigation/SignedOut';
import { tellHost } from './platform/host';
import { KeyboardProvider } from './platform/keyboard';
import { useConnectionWatch } from './providers/useConnectionWatch';
import { restoreSession, useSession } from './stores/session';
import { FONT_FILES, themedStyles, useColors } from './theme';

function Screens() {
    const userId = useSession(({ session }) => session?.userId);
    const hasPin = useSession(({ session }) => session?.hasPin);
    useEffect(() => tellHost(userId), [userId]);
    if (!userId) return <SignedOut />;
    return hasPin ? <SignedIn key={userId} userId={userId} /> : <NeedsPin />;
}

export function App() {
    const styles = useStyles();
    const isRestored = useSession((state) => state.isRestored);
    const [hasFonts, fontError] = useFonts(FONT_FILES);
    useConnectionWatch();
    useEffect(() => {
        restoreSession();
    }, []);

    const isReady = isRestored && (hasFonts || fontError || Platform.OS === 'web');
    const spinner = (
        <ActivityIndicator aria-label="Loading" color={useColors().mark} style={styles.app} />
    );
    return (
        <SafeAreaProvider>
            <KeyboardProvider>
                <View style={styles.app}>
                    <StatusBar style="auto" />
                    {isReady && <StatusStrip />}
                    <CrashBoundary>
                        <View style={styles.app}>
                            <Suspense fallback={spinner}>
                                {isReady ? <Screens /> : spinner}
                            </Suspense>
                        </View>
                    </CrashBoundary>
                </View>
            </KeyboardProvider>
        </SafeAreaProvider>
    );
}

const useStyles = themedStyles((colors) => ({
    app: { flex: 1, backgroundColor: colors.page },
}));
