import { Card, Facts, Loaded, Screen } from '../../components/ui';
import {
    HelpButton,
    ReceiptButton,
    SellAgainButton,
    SellNowButton,
    canSellAgain,
    useCanSellNow,
} from './actions';
import { factsOf } from './describe';
import { Outcome } from './Outcome';
import { useLiveTransaction } from './useLiveTransaction';

export function TransactionScreen({ route }) {
    const query = useLiveTransaction(route.params.id, route.params.known);
    const transaction = query.data;
    const nextStep = useCanSellNow(transaction) ? (
        <SellNowButton transaction={transaction} />
    ) : (
        transaction && canSellAgain(transaction) && <SellAgainButton transaction={transaction} />
    );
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
                            <Facts facts={factsOf(transaction)} />
                        </Card>
                        <ReceiptButton transaction={transaction} />
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
