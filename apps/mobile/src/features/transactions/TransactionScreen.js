import { Card, Facts, Loaded, Screen } from '../../components/ui';
import { Outcome } from './Outcome';
import { HelpButton, ReceiptButton, SellAgainButton, canSellAgain } from './actions';
import { factsOf } from './describe';
import { useLiveTransaction } from './useLiveTransaction';

export function TransactionScreen({ route }) {
    const query = useLiveTransaction(route.params.id, route.params.known);
    const transaction = query.data;
    return (
        <Screen
            title="Transaction"
            onRefresh={query.refetch}
            action={transaction && <HelpButton transaction={transaction} />}
            footer={
                transaction &&
                canSellAgain(transaction) && <SellAgainButton transaction={transaction} />
            }
        >
            <Loaded query={query}>
                {() => (
                    <>
                        <Outcome transaction={transaction} isSlow />
                        <Card>
                            <Facts facts={factsOf(transaction)} />
                        </Card>
                        <ReceiptButton transaction={transaction} />
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
