import { Notice } from '../../components/ui';
import { WithWallets } from '../market/WithWallets';
import { TradeForm } from './TradeForm';

const ORDER = {
    path: '/transactions',
    body: { type: 'buy' },
    facts: [],
    proceedsLabel: 'You receive',
};

export function BuyScreen({ route }) {
    return (
        <WithWallets title="Buy">
            {(overview) => (
                <TradeForm side="buy" overview={overview} start={route.params} order={ORDER}>
                    <Notice tone="neutral">
                        You can hold coins here and sell them. They cannot be sent out of the app.
                    </Notice>
                </TradeForm>
            )}
        </WithWallets>
    );
}
