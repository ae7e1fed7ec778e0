import { formatNaira } from '@crypto-naira/shared/format';
import { parseNaira } from '@crypto-naira/shared/typedAmount';
import { useWatch } from 'react-hook-form';
import { useOverview } from '../../api/queries';

/** A payment from the naira balance, for useConfirm's `open`. */
export function nairaPayment(what, facts, body) {
    const amount = formatNaira(body.nairaKobo);
    return {
        label: `${what} of ${amount}`,
        facts: [['You pay', amount, { strong: true }], ...facts],
        path: '/transactions',
        body,
    };
}

export function useBalanceHint() {
    const balanceKobo = useOverview().data?.nairaKobo;
    return balanceKobo === undefined ? undefined : `Balance ${formatNaira(balanceKobo)}`;
}

/** A form's values as typed, with its amount in kobo once that can be read. */
export function useEntered(form) {
    const values = useWatch({ control: form.control });
    return { values, nairaKobo: parseNaira(values.nairaKobo).value ?? 0 };
}
