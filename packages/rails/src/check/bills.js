import { randomInt } from 'node:crypto';
import { PHONE_CATEGORIES } from '@crypto-naira/shared/bills';
import { ROUTES } from '../protocol.js';
import { checkKnownNumber, checkUnknownNumber } from './lookups.js';
import { paymentChecks } from './payments.js';
import { NO_SUCH_CODE, NO_SUCH_NUMBER, TEST_METER, TEST_PHONE } from './samples.js';
import { Skip, demand } from './verdicts.js';

const OPTION = '--customer';

export function billChecks(run) {
    const { probe, customer } = run;

    async function listBillers() {
        const { billers } = await probe.ask(ROUTES.billers);
        demand(billers.length > 0, 'the list of billers is empty');
        return billers;
    }

    /** Power by choice, since a second token gives away a second payment. */
    async function testCustomer() {
        const billers = await listBillers();
        const biller = customer
            ? billers.find(({ code }) => code === customer.code)
            : (billers.find(({ category }) => category === 'power') ??
              billers.find(({ validates }) => validates) ??
              billers[0]);
        demand(biller, `it does not list the biller given with ${OPTION}`);
        const guess = PHONE_CATEGORIES.includes(biller.category) ? TEST_PHONE : TEST_METER;
        return { ...biller, customerNumber: customer?.number ?? guess };
    }

    async function customerToLookUp() {
        const chosen = await testCustomer();
        if (!chosen.validates) throw new Skip(`${chosen.name} does not look customers up`);
        return chosen;
    }

    async function newBill() {
        const { code, customerNumber, plans } = await testCustomer();
        const [plan] = plans;
        const amountKobo = plan?.amountKobo ?? randomInt(1001, 1500) * 100;
        return { providerCode: code, customerNumber, planCode: plan?.code, amountKobo };
    }

    return {
        'lists its billers': async () => `${(await listBillers()).length} listed`,
        'names a customer': async () =>
            checkKnownNumber(run, ROUTES.findCustomer, await customerToLookUp(), {
                isNamed: Boolean(customer),
                option: OPTION,
            }),
        'answers 404 for an unknown customer': async () =>
            checkUnknownNumber(
                run,
                ROUTES.findCustomer,
                { ...(await customerToLookUp()), customerNumber: NO_SUCH_NUMBER },
                { code: NO_SUCH_CODE },
            ),
        ...paymentChecks(run, {
            kind: 'bill',
            send: ROUTES.sendBill,
            find: ROUTES.findBill,
            newPayment: newBill,
            option: OPTION,
        }),
    };
}
