import { PLAN_CATEGORIES, billAmountProblem } from '@crypto-naira/shared/bills';
import { formatNaira } from '@crypto-naira/shared/format';
import { invalidField } from '@crypto-naira/shared/refusal';
import { paymentThroughRails } from '../transfers/actions.js';
import { lookUpCustomer } from './billers.js';

function priceOfPlan(biller, { planCode, nairaKobo }) {
    const plan = biller.plans.find(({ code }) => code === planCode);
    if (!plan) throw invalidField('planCode', 'Choose a plan from the list.');
    // An amount sent with a plan is the price that the user saw.
    if (nairaKobo !== undefined && nairaKobo !== plan.amountKobo) {
        throw invalidField('planCode', `${plan.name} now costs ${formatNaira(plan.amountKobo)}.`);
    }
    return { nairaKobo: plan.amountKobo, plan };
}

function priceOfBill(biller, input) {
    const { category, planCode, nairaKobo } = input;
    if (planCode || PLAN_CATEGORIES.includes(category)) return priceOfPlan(biller, input);
    const problem =
        nairaKobo === undefined ? 'Enter an amount.' : billAmountProblem(category, nairaKobo);
    if (problem) throw invalidField('nairaKobo', problem);
    return { nairaKobo };
}

export const payBill = {
    type: 'bill',
    async prepare({ rails }, _userId, input) {
        const { biller, ...customer } = await lookUpCustomer(rails, input);
        const { nairaKobo, plan } = priceOfBill(biller, input);
        const bill = {
            category: biller.category,
            providerCode: biller.code,
            providerName: biller.name,
            ...customer,
            planCode: plan?.code ?? null,
            planName: plan?.name ?? null,
        };
        return { nairaKobo, bill };
    },
    plan({ facts: { nairaKobo, bill }, create }) {
        const counterparty = `${bill.providerName} ${bill.customerNumber}`;
        return paymentThroughRails(
            create({ status: 'pending', nairaKobo, counterparty, details: { bill } }),
        );
    },
};
