import { formatLagosTime } from '@crypto-naira/shared/lagosTime';
import { ActivityIndicator, View } from 'react-native';
import { Check, RotateCcw, X } from '../../components/icons';
import { Card, Inline, Text, Tile } from '../../components/ui';
import { space, themedStyles, useColors } from '../../theme';
import { stepsOf } from './describe';

const DOT = 26;
const ICONS = { good: Check, bad: X, info: RotateCcw };

export function Timeline({ transaction }) {
    const styles = useStyles();
    const colors = useColors();
    return (
        <Card aria-live="polite" style={styles.card}>
            {stepsOf(transaction).map(({ label, at, tone }, place) => (
                <View key={place}>
                    {place > 0 && <View style={styles.link} />}
                    <Inline gap="md">
                        {at ? (
                            <Tile icon={ICONS[tone]} tone={tone} size={DOT} />
                        ) : (
                            <ActivityIndicator aria-hidden color={colors.mark} style={styles.dot} />
                        )}
                        <Text variant="label" style={styles.label}>
                            {label}
                        </Text>
                        {at && (
                            <Text variant="small" tone="quiet" figures style={styles.time}>
                                {formatLagosTime(at, { seconds: true })}
                            </Text>
                        )}
                    </Inline>
                </View>
            ))}
        </Card>
    );
}

const useStyles = themedStyles((colors) => ({
    card: { gap: 0 },
    dot: { width: DOT, height: DOT },
    link: {
        width: 2,
        height: space.md,
        marginVertical: 2,
        marginLeft: DOT / 2 - 1,
        backgroundColor: colors.outline,
    },
    label: { flex: 1 },
    time: { flexShrink: 0 },
}));
