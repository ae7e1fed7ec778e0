import { Decimal, plain } from '@crypto-naira/shared/amounts';
import { useOverview } from '../../api/queries';
import { Card } from '../../components/ui';
import { findWallet } from '../market/offered';
import { Arrival } from '../receive/Arrival';
import { arrivalsIn } from '../receive/latestDeposits';

/** Parts that have arrived in one coin count as one deposit, so that one sale takes them all. */
function joined(deposits) {
    const groups = new Map();
    for (const deposit of deposits) {
        const key = deposit.status === 'completed' ? deposit.assetCode : deposit.id;
        const { cryptoAmount = '0', nairaKobo = 0 } = groups.get(key) ?? {};
        groups.set(key, {
            ...deposit,
            cryptoAmount: plain(Decimal(cryptoAmount).plus(deposit.cryptoAmount)),
            nairaKobo: nairaKobo + deposit.nairaKobo,
        });
    }
    return [...groups.values()];
}

/** The coins that have come for a dollar request, while they wait to be sold. */
export function RequestDeposits({ id }) {
    const overview = useOverview().data;
    if (!overview) return null;
    const deposits = arrivalsIn(overview, { forMs: Infinity });
    return joined(deposits.filter(({ requestId }) => requestId === id)).map((deposit) => (
        <Card key={deposit.id}>
            <Arrival
                transaction={deposit}
                wallet={findWallet(overview.wallets, deposit.assetCode)}
            />
        </Card>
    ));
}
