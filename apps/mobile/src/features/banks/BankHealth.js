import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { Notice, Pill } from '../../components/ui';

const HEALTH = {
    ok: { label: 'Paying fast', tone: 'good' },
    slow: {
        label: 'Slow now',
        tone: 'waiting',
        warning: 'have been slow. Yours may take a while.',
    },
    failing: {
        label: 'Failing now',
        tone: 'bad',
        warning: 'have often failed. If yours does, it comes back to your wallet.',
    },
};

/** How our own recent payouts to a bank went, if there were enough to tell. */
function useHealth({ bankCode }) {
    return HEALTH[useGet(keys.bankHealth(bankCode), `/banks/${bankCode}/health`).data?.status];
}

export function BankHealthPill({ bank }) {
    const health = useHealth(bank);
    return health ? <Pill {...health} /> : null;
}

export function BankWarning({ bank }) {
    const warning = useHealth(bank)?.warning;
    return warning ? (
        <Notice tone="waiting">{`Recent payouts to ${bank.bankName} ${warning}`}</Notice>
    ) : null;
}
