import { formatPowerToken } from '@crypto-naira/shared/format';
import { netKobo } from '../../money/transactions.js';
import { paidNotice, reversedNotice } from '../notifications/paymentNotices.js';

/** Whether a bill is for a prepaid meter and its token has not come. */
export function lacksToken({ details: { bill, token, isPostpaid } }) {
    return bill?.category === 'power' && !isPostpaid && !token;
}

function billNotice(transaction, title) {
    const { token } = transaction.details;
    if (token)
        return paidNotice(transaction, title, {
            more: ` Token: ${formatPowerToken(token)}.`,
            isNeeded: true,
        });
    return paidNotice(transaction, title, {
        more: lacksToken(transaction) ? ' Your token is on its way.' : '',
    });
}

export const billRail = {
    name: 'bills',
    payeeOf: ({ details }) => details.bill.providerCode,
    instruction(transaction) {
        const { providerCode, customerNumber, planCode } = transaction.details.bill;
        return {
            providerCode,
            customerNumber,
            amountKobo: netKobo(transaction),
            planCode: planCode ?? undefined,
        };
    },
    reasons: {
        failed: 'The provider could not complete the payment.',
        returned: 'The provider refunded the payment.',
    },
    notices: {
        paid: (transaction) => billNotice(transaction, 'Bill paid'),
        arrived: (transaction) => billNotice(transaction, 'Your token is ready'),
        reversed: reversedNotice,
    },
    awaited: (transaction) => lacksToken(transaction) && 'its token',
};
