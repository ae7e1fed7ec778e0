import { useEffect, useState } from 'react';
import { Button, Facts, Loaded, Notice, Screen } from '../../components/ui';
import { useElapsed } from '../../hooks/useElapsed';
import { buzz } from '../../platform/haptics';
import { startStopwatch } from '../../platform/stopwatch';
import {
    HelpButton,
    ReceiptButton,
    SellAgainButton,
    SellNowButton,
    canSellAgain,
    useCanSellNow,
} from './actions';
import { Outcome } from './Outcome';
import { useLiveTransaction } from './useLiveTransaction';

const SLOW_AFTER_MS = 8000;
const BUZZES = { completed: 'success', reversed: 'warning' };

export function ResultScreen({ navigation, route }) {
    const { id, known, isFresh, isEarlier } = route.params;
    const query = useLiveTransaction(id, known);
    const [opened] = useState(startStopwatch);
    const isSlow = useElapsed(opened, (ms) => !isFresh || ms > SLOW_AFTER_MS);
    const canSellNow = useCanSellNow(query.data);
    const status = query.data?.status;
    useEffect(() => {
        if (BUZZES[status]) buzz(BUZZES[status]);
    }, [status]);

    const done = () => navigation.popTo('Tabs', { screen: 'Home' });
    const details = (
        <Button
            kind="link"
            label="Details"
            onPress={() => navigation.replace('Transaction', { id })}
        />
    );
    const footer = (
        <>
            {canSellNow && <SellNowButton transaction={query.data} />}
            <Button kind={canSellNow ? 'secondary' : 'primary'} label="Done" onPress={done} />
        </>
    );
    return (
        <Screen title="Result" action={details} footer={footer}>
            {isEarlier && (
                <Notice tone="info" title="This is your earlier payment">
                    It had reached us after all, so the one that you just confirmed was not sent.
                </Notice>
            )}
            <Loaded query={query}>
                {(transaction) => (
                    <>
                        <Outcome transaction={transaction} isSlow={isSlow} />
                        <Facts facts={[['Reference', transaction.reference]]} />
                        <ReceiptButton transaction={transaction} />
                        {canSellAgain(transaction) && (
                            <SellAgainButton transaction={transaction} kind="secondary" />
                        )}
                        {status !== 'completed' && <HelpButton transaction={transaction} />}
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
