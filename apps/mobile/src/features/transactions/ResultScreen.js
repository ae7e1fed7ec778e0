import { useEffect, useState } from 'react';
import { Button, Facts, Inline, Loaded, Notice, Screen } from '../../components/ui';
import { useElapsed } from '../../hooks/useElapsed';
import { buzz } from '../../platform/haptics';
import { startStopwatch } from '../../platform/stopwatch';
import { HelpButton, NextSaleButton, ReceiptButton, useNextSale } from './actions';
import { Outcome } from './Outcome';
import { useLiveTransaction } from './useLiveTransaction';

const SLOW_AFTER_MS = 8000;
const BUZZES = { completed: 'success', reversed: 'warning' };

function whatHappened({ title, type, status, direction, bank, bill }) {
    if (status !== 'completed' && direction === 'out') return `${title} ${status}`;
    return type !== 'sell' && (bank ?? bill) ? `${title} paid` : title;
}

export function ResultScreen({ navigation, route }) {
    const { id, known, isFresh, isEarlier } = route.params;
    const query = useLiveTransaction(id, known);
    const transaction = query.data;
    const [opened] = useState(startStopwatch);
    const isSlow = useElapsed(opened, (ms) => !isFresh || ms > SLOW_AFTER_MS);
    const canSellNow = Boolean(useNextSale(transaction) && transaction.deposit);
    const status = transaction?.status;
    useEffect(() => {
        if (BUZZES[status]) buzz(BUZZES[status]);
    }, [status]);

    const footer = (
        <>
            {canSellNow && <NextSaleButton transaction={transaction} />}
            <Button
                kind={canSellNow ? 'secondary' : 'primary'}
                label="Done"
                onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
            />
        </>
    );
    return (
        <Screen title={transaction ? whatHappened(transaction) : 'Your payment'} footer={footer}>
            {isEarlier && (
                <Notice tone="info" title="This is your earlier payment">
                    It had reached us after all, so the one that you just confirmed was not sent.
                </Notice>
            )}
            <Loaded query={query}>
                {() => (
                    <>
                        <Outcome transaction={transaction} isSlow={isSlow} />
                        <Facts facts={[['Reference', transaction.reference]]} />
                        <Inline wrap>
                            <ReceiptButton grow transaction={transaction} />
                            {!canSellNow && (
                                <NextSaleButton grow kind="secondary" transaction={transaction} />
                            )}
                        </Inline>
                        <Inline gap="xxl" wrap center>
                            <Button
                                kind="link"
                                label="Details"
                                onPress={() => navigation.replace('Transaction', { id })}
                            />
                            {status !== 'completed' && <HelpButton transaction={transaction} />}
                        </Inline>
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
