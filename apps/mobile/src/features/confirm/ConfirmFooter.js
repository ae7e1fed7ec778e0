import { Button } from '../../components/ui';
import { ConfirmSheet } from './ConfirmSheet';
import { RefusalNotice } from './RefusalNotice';

/** The foot of a payment form: its last refusal, its button, and the PIN sheet that it opens. */
export function ConfirmFooter({ confirm, label = 'Continue', disabled, onPress }) {
    return (
        <>
            <RefusalNotice refusal={confirm.refusal} />
            <Button label={label} disabled={disabled || !confirm.isOnline} onPress={onPress} />
            <ConfirmSheet confirm={confirm} />
        </>
    );
}
