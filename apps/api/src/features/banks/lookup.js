import { Refusal, invalidField } from '@crypto-naira/shared/refusal';
import { countLookup } from '../users/lookups.js';

/** The bank details of an account, with its holder's name. Name lookup alone decides that it exists. */
export async function lookUpAccount(ctx, userId, { bankCode, accountNumber }) {
    const bank = (await ctx.rails.banks()).banks.find(({ code }) => code === bankCode);
    if (!bank) throw invalidField('bankCode', 'Choose a bank from the list.');
    await countLookup(ctx, userId, `${bankCode} ${accountNumber}`);
    const holder = await ctx.rails.findAccount(bankCode, accountNumber);
    if (!holder) {
        const message = `${bank.name} has no account with that number.`;
        throw new Refusal('NAME_NOT_RESOLVED', message, { fields: { accountNumber: message } });
    }
    return { bankCode, bankName: bank.name, accountNumber, accountName: holder.accountName };
}
