import { Refusal, invalidField } from '@crypto-naira/shared/refusal';
import { parseBillCustomer } from '@crypto-naira/shared/schemas/payments';
import { countLookup } from '../users/lookups.js';

/** The biller and the customer, whose name is null where the provider cannot check it. */
export async function lookUpCustomer(
    ctx,
    userId,
    { category, providerCode, customerNumber: typed },
) {
    const { billers } = await ctx.rails.billers();
    const biller = billers.find((each) => each.code === providerCode && each.category === category);
    if (!biller) throw invalidField('providerCode', 'Choose a provider from the list.');
    const { value: customerNumber, error } = parseBillCustomer(category, typed);
    if (error) throw invalidField('customerNumber', error);
    if (!biller.validates) return { biller, customerNumber, customerName: null };

    await countLookup(ctx, userId, `${providerCode} ${customerNumber}`);
    const customer = await ctx.rails.findCustomer(providerCode, customerNumber);
    if (!customer) {
        const message = `${biller.name} has no customer with that number.`;
        throw new Refusal('NAME_NOT_RESOLVED', message, { fields: { customerNumber: message } });
    }
    return { biller, customerNumber, customerName: customer.name, postpaid: customer.postpaid };
}
