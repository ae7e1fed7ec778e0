import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { DigitsStep } from '../../components/DigitsStep';
import { Sheet } from '../../components/Sheet';
import { Button, Card, Facts, Notice, Text } from '../../components/ui';
import { CheckingNotice } from './CheckingNotice';
import { useHasRunOut, useSecondsLeft } from './countdown';
import { useIntent } from './IntentProvider';

function PinEntry({ confirm, isSending }) {
    const { navigate } = useNavigation();
    const secondsLeft = useSecondsLeft(confirm.payment.countdown);

    function forgot() {
        confirm.close();
        navigate('ForgotPin');
    }
    return (
        <>
            <DigitsStep pin label="PIN" onEntered={confirm.enterPin} />
            {secondsLeft > 0 && (
                <Text variant="small" tone="quiet" center figures>
                    This rate holds for {secondsLeft}s
                </Text>
            )}
            <Button kind="link" label="Forgot PIN?" disabled={isSending} onPress={forgot} />
        </>
    );
}

export function ConfirmSheet({ confirm }) {
    const { isSending } = useIntent();
    const { payment, isChecking, isOnline, paymentObstacle } = confirm;
    const hasExpired = useHasRunOut(payment?.countdown) && !isSending && !isChecking;
    useEffect(() => {
        if (hasExpired) confirm.refuse({ code: 'QUOTE_EXPIRED' });
    }, [hasExpired, confirm]);

    if (!payment) return null;
    const obstacle = !isChecking && !isSending && paymentObstacle;
    return (
        <Sheet
            title={isChecking || obstacle ? 'Your payment' : 'Enter your PIN'}
            onClose={isSending ? undefined : confirm.close}
        >
            <Card>
                <Facts facts={payment.facts} />
            </Card>
            {obstacle && <Notice title="Nothing was sent">{obstacle.message}</Notice>}
            {!isChecking && !obstacle && <PinEntry confirm={confirm} isSending={isSending} />}
            {isChecking && (
                <>
                    <CheckingNotice />
                    <Button
                        label="Confirm again"
                        disabled={!isOnline}
                        onPress={() => confirm.open(payment)}
                    />
                </>
            )}
        </Sheet>
    );
}
