import { formatNaira } from '@crypto-naira/shared/format';
import { View } from 'react-native';
import { useCanRaiseLimit, useLimits } from '../../api/queries';
import { LastUpdated } from '../../components/LastUpdated';
import { Amount, Button, Card, Facts, Loaded, Screen, Text } from '../../components/ui';
import { radius, themedStyles } from '../../theme';

function Limits({ limits }) {
    const { tier, perTxKobo, dailyKobo, usedTodayKobo, billsTodayKobo, leftTodayKobo } = limits;
    const styles = useStyles();
    return (
        <Card>
            <Text variant="label" tone="quiet">
                Left today
            </Text>
            <Amount variant="display">{formatNaira(leftTodayKobo)}</Amount>
            <View style={styles.track}>
                <View style={[styles.left, { width: `${(leftTodayKobo / dailyKobo) * 100}%` }]} />
            </View>
            <Facts
                facts={[
                    ['Used today', formatNaira(usedTodayKobo)],
                    ['Bills today', formatNaira(billsTodayKobo)],
                    ['Per day', formatNaira(dailyKobo)],
                    ['Per transaction', formatNaira(perTxKobo)],
                    ['Tier', String(tier)],
                ]}
            />
        </Card>
    );
}

export function LimitsScreen({ navigation }) {
    const query = useLimits();
    return (
        <Screen title="Limits" onRefresh={query.refetch}>
            <LastUpdated query={query} />
            <Loaded query={query}>{(limits) => <Limits limits={limits} />}</Loaded>
            <Text variant="small" tone="quiet">
                Sales, buys, transfers and requests that you pay count toward the day, which starts
                at midnight in Lagos. Bills have a total of their own, and money coming in has no
                limit.
            </Text>
            {useCanRaiseLimit() && (
                <Button
                    kind="secondary"
                    label="Raise my limit"
                    onPress={() => navigation.navigate('RaiseLimit')}
                />
            )}
        </Screen>
    );
}

const useStyles = themedStyles((colors) => ({
    track: { height: 8, borderRadius: radius.round, backgroundColor: colors.well },
    left: { height: 8, borderRadius: radius.round, backgroundColor: colors.mark },
}));
