import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { Inline, Pill, Text } from '../../components/ui';
import { useColors } from '../../theme';

const WIDTH = 300;
const HEIGHT = 120;
const MARGIN = 6;
/** The least range drawn, as a share of the price, so that a steady coin looks steady. */
const MIN_RANGE = 0.01;

// These floats only place pixels. No amount comes from them.
function linePath(prices) {
    const [low, high] = [Math.min(...prices), Math.max(...prices)];
    const range = Math.max(high - low, high * MIN_RANGE);
    const yOf = (price) =>
        HEIGHT / 2 - ((price - (low + high) / 2) / range) * (HEIGHT - 2 * MARGIN);
    return `M${prices.map((price, place) => `${(place / (prices.length - 1)) * WIDTH} ${yOf(price)}`).join('L')}`;
}

export function PriceChart({ assetCode }) {
    const colors = useColors();
    const { data, isPending } = useGet(keys.history(assetCode), `/prices/${assetCode}/history`, {
        staleTime: 60_000,
    });
    const prices = data?.points.map(({ priceUsd }) => Number(priceUsd)) ?? [];
    if (prices.length < 2) {
        return (
            <View style={styles.blank}>
                <Text variant="small" tone="quiet" center>
                    {isPending ? 'Loading the chart…' : 'The chart is not available now.'}
                </Text>
            </View>
        );
    }
    const line = linePath(prices);
    const change = (prices.at(-1) / prices[0] - 1) * 100;
    return (
        <>
            <View role="img" aria-label={`${assetCode} price over the last 24 hours`}>
                <Svg
                    width="100%"
                    height={HEIGHT}
                    viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
                    preserveAspectRatio="none"
                >
                    <Path d={`${line}V${HEIGHT}H0Z`} fill={colors.mark} fillOpacity={0.1} />
                    <Path
                        d={line}
                        fill="none"
                        stroke={colors.mark}
                        strokeWidth={2}
                        strokeLinejoin="round"
                    />
                </Svg>
            </View>
            <Inline spread>
                <Text variant="small" tone="quiet">
                    Last 24 hours
                </Text>
                <Pill
                    tone={change < 0 ? 'bad' : 'good'}
                    label={`${change < 0 ? '↓' : '↑'} ${Math.abs(change).toFixed(2)}%`}
                />
            </Inline>
        </>
    );
}

const styles = StyleSheet.create({
    blank: { height: HEIGHT + 32, justifyContent: 'center' },
});
