import { holderOf } from './bank.js';

// The providers are real. Their plans and prices are made up.

const POWER = {
    aedc: 'Abuja Electricity',
    aple: 'Aba Power',
    bedc: 'Benin Electricity',
    ekedc: 'Eko Electricity',
    eedc: 'Enugu Electricity',
    ibedc: 'Ibadan Electricity',
    ikedc: 'Ikeja Electric',
    jed: 'Jos Electricity',
    kaedco: 'Kaduna Electric',
    kedco: 'Kano Electricity',
    phed: 'Port Harcourt Electricity',
    yedc: 'Yola Electricity',
};
const NETWORKS = { mtn: 'MTN', airtel: 'Airtel', glo: 'Glo', '9mobile': '9mobile' };
const DATA_PLANS = { '1 GB, 1 day': 500, '5 GB, 7 days': 2500, '10 GB, 30 days': 4500 };
const TV = {
    DStv: { Padi: 4400, Confam: 11_000, Compact: 19_000 },
    GOtv: { Jinja: 3900, Jolli: 5800, Max: 8500 },
    StarTimes: { Nova: 2100, Basic: 4000, Classic: 6000 },
};

const slug = (name) => name.toLowerCase().replace(/\W+/g, '-');

function biller(category, code, name, prices = {}) {
    const plans = Object.entries(prices).map(([plan, naira]) => ({
        code: slug(plan),
        name: plan,
        amountKobo: naira * 100,
    }));
    return { code, name, category, validates: category === 'power' || category === 'tv', plans };
}

export const BILLERS = [
    ...Object.entries(POWER).map(([code, name]) => biller('power', code, name)),
    ...Object.entries(NETWORKS).map(([code, name]) => biller('airtime', code, name)),
    ...Object.entries(NETWORKS).map(([code, name]) =>
        biller('data', `${code}-data`, name, DATA_PLANS),
    ),
    ...Object.entries(TV).map(([name, plans]) => biller('tv', slug(name), name, plans)),
];

export function findBiller(providerCode) {
    return BILLERS.find(({ code }) => code === providerCode);
}

export const isPostpaid = (customerNumber) => customerNumber.endsWith('9999');

export function inspectBill({ providerCode, customerNumber }) {
    const provider = findBiller(providerCode);
    const isKnown = provider && (!provider.validates || holderOf(customerNumber));
    return isKnown
        ? { hasToken: provider.category === 'power' && !isPostpaid(customerNumber) }
        : { rejection: 'The provider has no such customer.' };
}
