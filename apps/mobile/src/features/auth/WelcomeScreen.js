import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArrowDownToLine, Banknote, RotateCcw } from '../../components/icons';
import { Button, Inline, Mark, Notice, Row, RowGroup, Stack, Text } from '../../components/ui';
import { useSession } from '../../stores/session';
import { space, themedStyles } from '../../theme';

export function WelcomeScreen({ navigation }) {
    const styles = useStyles();
    const reason = useSession((state) => state.reason);
    return (
        <ScrollView
            style={styles.page}
            contentContainerStyle={[styles.content, { paddingBottom: useSafeAreaInsets().bottom }]}
        >
            <View style={styles.hero}>
                <RowGroup>
                    <Row
                        icon={ArrowDownToLine}
                        tone="good"
                        title="Receive crypto"
                        detail="BTC, ETH, USDT and more"
                    />
                    <Row
                        icon={Banknote}
                        tone="good"
                        title="Sell to your bank"
                        detail="See the exact naira first"
                    />
                    <Row
                        icon={RotateCcw}
                        tone="good"
                        title="Never left hanging"
                        detail="If the bank fails, it comes back"
                    />
                </RowGroup>
            </View>
            <Stack style={styles.words}>
                <Inline gap="md">
                    <Mark />
                    <Text role="heading" variant="display">
                        Crypto Naira
                    </Text>
                </Inline>
                <Text tone="quiet" style={styles.pitch}>
                    Naira in your bank in seconds, or your crypto back.
                </Text>
                {reason && <Notice tone="info">{reason}</Notice>}
                <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
                <Button
                    label="Sign in"
                    kind="secondary"
                    onPress={() => navigation.navigate('SignIn')}
                />
            </Stack>
        </ScrollView>
    );
}

const useStyles = themedStyles((colors) => ({
    page: { backgroundColor: colors.card },
    content: { flexGrow: 1 },
    hero: {
        flexGrow: 1,
        justifyContent: 'center',
        padding: space.xl,
        backgroundColor: colors.wash,
    },
    words: { padding: space.xl },
    pitch: { marginBottom: space.sm },
}));
