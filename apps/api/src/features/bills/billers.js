import { Refusal, invalidField } from '@crypto-naira/shared/refusal';
import { parseBillCustomer } from '@crypto-naira/shared/schemas/payments';

/** The biller and the customer, whose name is null where the provider cannot check it. */
export async function lookUpCustomer(rails, { category, providerCode, customerNumber: typed }) {
    const { billers } = await rails.billers();
    const biller = billers.find((each) => each.code === providerCode && each.category === category);
    if (!biller) throw invalidField('providerCode', 'Choose a provider from the list.');
    const { value: customerNumber, error } = parseBillCustomer(category, typed);
    if (error) throw invalidField('customerNumber', error);
    if (!biller.validates) return { biller, customerNumber, customerName: null };

    const customer = await rails.findCustomer(providerCode, customerNumber);
    if (!customer) {
        const message = `${biller.name} has no customer with that number.`;
        throw new Refusal('NAME_NOT_RESOLVED', message, { fields: { customerNumber: message } });
    }
    return { biller, customerNumber, customerName: customer.name };
}
