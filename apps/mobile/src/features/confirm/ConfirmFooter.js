import { Button } from '../../components/ui';
import { ConfirmSheet } from './ConfirmSheet';
import { RefusalNotice } from './RefusalNotice';

/** The foot of a payment form: why it cannot go, its button, and the PIN sheet that it opens. */
export function ConfirmFooter({
    confirm,
    label = 'Continue',
    disabled,
    busy,
    onPress,
    children,
    ...notice
}) {
    return (
        <>
            {!confirm.payment && <RefusalNotice refusal={confirm.refusal} {...notice} />}
            {children}
            <Button
                label={label}
                busy={busy && !confirm.obstacle}
                disabled={disabled || Boolean(confirm.obstacle)}
                onPress={onPress}
            />
            <ConfirmSheet confirm={confirm} />
        </>
    );
}
