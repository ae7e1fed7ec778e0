import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useOverview } from '../../api/queries';
import { LastUpdated } from '../../components/LastUpdated';
import { Sheet } from '../../components/Sheet';
import { Button, Card, Inline, Stack, Text } from '../../components/ui';
import { useIsOnline } from '../../stores/connection';
import { useColors } from '../../theme';
import { findWallet } from '../market/offered';
import { Arrival } from './Arrival';
import { arrivalsIn } from './latestDeposits';

function Watching({ query }) {
    const { mark } = useColors();
    const isWatching = useIsOnline() && !query.isError;
    return (
        <Inline gap="md">
            {isWatching && <ActivityIndicator aria-hidden color={mark} />}
            <Text variant="label" tone="quiet">
                {isWatching
                    ? 'Watching for your deposit'
                    : 'We cannot check now. A deposit is credited all the same.'}
            </Text>
        </Inline>
    );
}

/** Every arrival, in a sheet that closes when one of them leads to another screen. */
function AllArrivals({ count, children }) {
    const navigation = useNavigation();
    const [isOpen, setOpen] = useState(false);
    useEffect(() => navigation.addListener('blur', () => setOpen(false)), [navigation]);
    return (
        <>
            <Button kind="link" label={`See all ${count} deposits`} onPress={() => setOpen(true)} />
            {isOpen && (
                <Sheet title="Latest deposits" onClose={() => setOpen(false)}>
                    {children}
                </Sheet>
            )}
        </>
    );
}

/** The foot of Receive, which stays in view: the deposit that matters most now. */
export function Arrivals({ wallets }) {
    const query = useOverview();
    const arrivals = arrivalsIn(query.data);
    const show = (transaction) => (
        <Arrival transaction={transaction} wallet={findWallet(wallets, transaction.assetCode)} />
    );
    return (
        <>
            <Stack aria-live="polite">
                {arrivals.length > 0 ? show(arrivals[0]) : <Watching query={query} />}
            </Stack>
            <LastUpdated query={query} />
            {arrivals.length > 1 && (
                <AllArrivals count={arrivals.length}>
                    {arrivals.map((transaction) => (
                        <Card key={transaction.id}>{show(transaction)}</Card>
                    ))}
                </AllArrivals>
            )}
        </>
    );
}
