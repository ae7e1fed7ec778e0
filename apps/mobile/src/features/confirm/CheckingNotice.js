import { Notice } from '../../components/ui';
import { useIntent } from './IntentProvider';

/** Says what is known of a payment whose reply never came. It never says that it failed. */
export function CheckingNotice({ dismissible }) {
    const { inDoubt, wasNotFound, hide } = useIntent();
    if (!inDoubt || inDoubt.isHidden) return null;
    return (
        <Notice
            tone="waiting"
            title="Checking…"
            actions={dismissible && wasNotFound ? [['Hide', hide]] : []}
        >
            {wasNotFound
                ? `Your ${inDoubt.label} has not reached us so far. You can confirm it again: it cannot go through twice.`
                : `We did not hear back about your ${inDoubt.label}. We will show the result as soon as we can connect.`}
        </Notice>
    );
}
