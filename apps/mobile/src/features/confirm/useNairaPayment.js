import { formatNaira } from '@crypto-naira/shared/format';
import { limitRefusal } from '@crypto-naira/shared/limits';
import { Refusal } from '@crypto-naira/shared/refusal';
import { useLimits, useWallets } from '../../api/queries';
import { useConfirm } from './useConfirm';

export function shortOfNaira(nairaKobo, balanceKobo) {
    if (!(nairaKobo > balanceKobo)) return null;
    return new Refusal(
        'INSUFFICIENT_BALANCE',
        `That is more than your balance of ${formatNaira(balanceKobo)}.`,
        { canFund: true },
    );
}

/** useConfirm for a payment from the naira balance. A limit or a short balance shows before the PIN. */
export function useNairaPayment(onRefused) {
    const confirm = useConfirm(onRefused);
    const limits = useLimits().data;
    const balanceKobo = useWallets().data?.nairaKobo;

    function pay({ what, nairaKobo, facts, body }) {
        const refusal =
            (limits && limitRefusal(body.type, nairaKobo, limits)) ??
            shortOfNaira(nairaKobo, balanceKobo);
        if (refusal) return confirm.refuse(refusal);
        const amount = formatNaira(nairaKobo);
        return confirm.open({
            label: `${what} of ${amount}`,
            facts: [['You pay', amount, { strong: true }], ...facts],
            path: '/transactions',
            body,
        });
    }

    return {
        ...confirm,
        pay,
        balanceHint: balanceKobo === undefined ? undefined : `Balance ${formatNaira(balanceKobo)}`,
    };
}
