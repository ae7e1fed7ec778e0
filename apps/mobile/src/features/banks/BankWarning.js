import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { Notice } from '../../components/ui';

const WARNINGS = {
    slow: 'have been slow. Yours may take a while.',
    failing: 'have often failed. If yours does, it comes back to your wallet.',
};

/** Says nothing unless our own recent payouts to the bank went badly. */
export function BankWarning({ bank: { bankCode, bankName } }) {
    const status = useGet(keys.bankHealth(bankCode), `/banks/${bankCode}/health`).data?.status;
    return WARNINGS[status] ? (
        <Notice tone="waiting">{`Recent payouts to ${bankName} ${WARNINGS[status]}`}</Notice>
    ) : null;
}
