import { formatNaira } from '@crypto-naira/shared/format';
import { View } from 'react-native';
import { useLimits } from '../../api/queries';
import { LastUpdated } from '../../components/LastUpdated';
import { Button, Card, Facts, Loaded, Screen, Text } from '../../components/ui';
import { radius, themedStyles } from '../../theme';
import { RAISE_LIMIT } from '../support/drafts';

function Limits({ limits: { tier, perTxKobo, dailyKobo, usedTodayKobo, leftTodayKobo } }) {
    const styles = useStyles();
    return (
        <Card>
            <Text variant="label" tone="quiet">
                Left today
            </Text>
            <Text variant="display" figures>
                {formatNaira(leftTodayKobo)}
            </Text>
            <View style={styles.track}>
                <View style={[styles.left, { width: `${(leftTodayKobo / dailyKobo) * 100}%` }]} />
            </View>
            <Facts
                facts={[
                    ['Used today', formatNaira(usedTodayKobo)],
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
                at midnight in Lagos. Bills and money coming in do not.
            </Text>
            <Button
                kind="secondary"
                label="Raise my limit"
                onPress={() => navigation.navigate('Ticket', RAISE_LIMIT)}
            />
        </Screen>
    );
}

const useStyles = themedStyles((colors) => ({
    track: { height: 8, borderRadius: radius.round, backgroundColor: colors.well },
    left: { height: 8, borderRadius: radius.round, backgroundColor: colors.mark },
}));
