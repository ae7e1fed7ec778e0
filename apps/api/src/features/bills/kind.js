import { PLAN_CATEGORIES, billAmountProblem } from '@crypto-naira/shared/bills';
import { formatNaira } from '@crypto-naira/shared/format';
import { invalidField } from '@crypto-naira/shared/refusal';
import { billSchema } from '@crypto-naira/shared/schemas/payments';
import { paymentThroughRails } from '../transfers/kinds.js';
import { lookUpCustomer } from './billers.js';
import { billRail } from './rail.js';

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

const TITLES = { power: 'Electricity', airtime: 'Airtime', data: 'Data', tv: 'TV' };

export const payBill = {
    name: 'bill',
    type: 'bill',
    schema: billSchema,
    title: ({ details }) => TITLES[details.bill.category],
    rail: billRail,
    async prepare(ctx, userId, input) {
        const { biller, postpaid, ...customer } = await lookUpCustomer(ctx, userId, input);
        const { nairaKobo, plan } = priceOfBill(biller, input);
        const bill = {
            category: biller.category,
            providerCode: biller.code,
            providerName: biller.name,
            ...customer,
            planCode: plan?.code ?? null,
            planName: plan?.name ?? null,
        };
        const isPostpaid =
            postpaid ?? /post.?paid/i.test([biller.code, biller.name, plan?.name].join());
        return { nairaKobo, details: { bill, isPostpaid } };
    },
    plan({ facts: { nairaKobo, details }, create }) {
        const counterparty = `${details.bill.providerName} ${details.bill.customerNumber}`;
        return paymentThroughRails(create({ status: 'pending', nairaKobo, counterparty, details }));
    },
};
