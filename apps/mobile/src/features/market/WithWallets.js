import { useOverview } from '../../api/queries';
import { Clock } from '../../components/icons';
import { Empty, Loaded, Screen } from '../../components/ui';
import { byHolding, isListed } from './offered';

/**
 * Renders the screen `children(overview, query)` with the wallets on offer. While there are none, it
 * renders the loading, error or empty state under the same title.
 */
export function WithWallets({ children, ...screen }) {
    const query = useOverview();
    const wallets = query.data?.wallets.filter(isListed).sort(byHolding) ?? [];
    if (wallets.length > 0) return children({ ...query.data, wallets }, query);
    return (
        <Screen {...screen}>
            <Loaded query={query}>
                {() => (
                    <Empty
                        icon={Clock}
                        title="Prices unavailable"
                        action="Try again"
                        onAction={query.refetch}
                    >
                        Coins show here as soon as we have their prices.
                    </Empty>
                )}
            </Loaded>
        </Screen>
    );
}
