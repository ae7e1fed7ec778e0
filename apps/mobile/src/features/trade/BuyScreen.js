import { WithWallets } from '../market/WithWallets';
import { TradeForm } from './TradeForm';

const ORDER = { path: '/transactions', body: { type: 'buy' }, facts: [] };

export function BuyScreen({ route }) {
    return (
        <WithWallets title="Buy">
            {(holdings) => (
                <TradeForm side="buy" holdings={holdings} start={route.params} order={ORDER} />
            )}
        </WithWallets>
    );
}
