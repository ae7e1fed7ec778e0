import { payeeFacts } from '../banks/accounts';
import { Destination, useDestination } from '../banks/Destination';
import { WithWallets } from '../market/WithWallets';
import { TradeForm } from './TradeForm';

function orderFor({ account, isBalance }) {
    if (isBalance)
        return {
            path: '/transactions',
            body: { type: 'sell' },
            facts: [],
            proceedsLabel: 'Your naira balance receives',
        };
    return {
        isPayout: true,
        proceedsLabel: 'Your bank receives',
        ...(account && {
            path: '/sell',
            body: { bankAccountId: account.id },
            facts: payeeFacts(account),
        }),
    };
}

function Sale({ overview, start }) {
    const destination = useDestination(overview.bankAccounts, start);
    return (
        <TradeForm side="sell" overview={overview} start={start} order={orderFor(destination)}>
            <Destination destination={destination} offersBalance />
        </TradeForm>
    );
}

/** Its params may fill it in: `assetCode`, `cryptoAmount` or `kobo`, and those of useDestination. */
export function SellScreen({ route: { params } }) {
    return (
        <WithWallets title="Sell">
            {(overview) => <Sale key={JSON.stringify(params)} overview={overview} start={params} />}
        </WithWallets>
    );
}
