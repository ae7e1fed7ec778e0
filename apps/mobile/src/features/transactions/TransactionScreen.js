import { useMe } from '../../api/queries';
import { Card, Facts, Loaded, Screen } from '../../components/ui';
import { HelpButton, NextSaleButton, ReceiptButton, useNextSale } from './actions';
import { factsOf } from './describe';
import { Outcome } from './Outcome';
import { useLiveTransaction } from './useLiveTransaction';

export function TransactionScreen({ route }) {
    const query = useLiveTransaction(route.params.id, route.params.known);
    const transaction = query.data;
    const me = useMe().data;
    const nextStep = useNextSale(transaction) && <NextSaleButton transaction={transaction} />;
    return (
        <Screen
            title="Transaction"
            onRefresh={query.refetch}
            action={transaction && <HelpButton transaction={transaction} />}
            footer={nextStep}
        >
            <Loaded query={query}>
                {() => (
                    <>
                        <Outcome transaction={transaction} isSlow />
                        <Card>
                            <Facts facts={factsOf(transaction, me)} />
                        </Card>
                        <ReceiptButton transaction={transaction} />
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
