import { PLAN_CATEGORIES, billAmountProblem } from '@crypto-naira/shared/bills';
import { code, typed } from '@crypto-naira/shared/schemas/fields';
import { billCustomerSchema, parseBillCustomer } from '@crypto-naira/shared/schemas/payments';
import { parseNaira } from '@crypto-naira/shared/typedAmount';

export const CATEGORIES = {
    power: { label: 'Power', number: 'Meter number' },
    airtime: { label: 'Airtime', number: 'Phone number' },
    data: { label: 'Data', number: 'Phone number' },
    tv: { label: 'TV', number: 'Smartcard number' },
};

function parseBillAmount(category, text) {
    const parsed = parseNaira(text);
    const error = parsed.error ?? billAmountProblem(category, parsed.value);
    return error ? { error } : parsed;
}

export function billFormSchema(category) {
    return billCustomerSchema.pick({ providerCode: true }).extend({
        customerNumber: typed((text) => parseBillCustomer(category, text), 'Enter the number.'),
        ...(PLAN_CATEGORIES.includes(category)
            ? { planCode: code('Choose a plan.') }
            : { nairaKobo: typed((text) => parseBillAmount(category, text), 'Enter an amount.') }),
    });
}
