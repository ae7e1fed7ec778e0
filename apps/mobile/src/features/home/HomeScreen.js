import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import { useOverview } from '../../api/queries';
import { OverviewAge } from '../../components/LastUpdated';
import { Card, Loaded, Notice, Screen } from '../../components/ui';
import { usePreferences } from '../../stores/preferences';
import { CheckingNotice } from '../confirm/CheckingNotice';
import { findWallet } from '../market/offered';
import { BellButton } from '../notifications/BellButton';
import { Arrival } from '../receive/Arrival';
import { arrivalsIn } from '../receive/latestDeposits';
import { saleOfDeposit } from '../transactions/nextSale';
import { Activity } from './Activity';
import { Balances } from './Balances';
import { QuickActions } from './QuickActions';

/** The latest deposit, while it waits to be sold. */
function Landed({ overview }) {
    const deposit = arrivalsIn(overview, { forMs: 86_400_000 }).find((each) =>
        saleOfDeposit(each, overview),
    );
    return deposit ? (
        <Card>
            <Arrival
                transaction={deposit}
                wallet={findWallet(overview.wallets, deposit.assetCode)}
            />
        </Card>
    ) : null;
}

function Summary({ overview }) {
    const { navigate } = useNavigation();
    const isHidden = usePreferences(({ hidesBalances }) => hidesBalances);
    // The balances are drawn first, and the rest a frame later.
    const isDrawn = useDeferredValue(true, false);
    return (
        <>
            {overview.user.frozen && (
                <Notice
                    title="Payments are on hold"
                    actions={[['Message support', () => navigate('Support')]]}
                >
                    You can still receive money.
                </Notice>
            )}
            <Balances overview={overview} isHidden={isHidden} />
            {!isHidden && <Landed overview={overview} />}
            {isDrawn && <QuickActions />}
            {isDrawn && <Activity overview={overview} isHidden={isHidden} />}
        </>
    );
}

export function HomeScreen() {
    const client = useQueryClient();
    const query = useOverview();
    const name = query.data?.user.fullName.split(' ')[0];
    return (
        <Screen
            tab
            title={name ? `Hi, ${name}` : 'Home'}
            action={<BellButton />}
            onRefresh={() => client.invalidateQueries()}
        >
            <CheckingNotice dismissible />
            <OverviewAge />
            <Loaded query={query}>{(overview) => <Summary overview={overview} />}</Loaded>
        </Screen>
    );
}
