import { maskAccountNumber } from '@crypto-naira/shared/format';
import { Refusal, invalidField } from '@crypto-naira/shared/refusal';

/** The bank details of an account, with its holder's name. Name lookup alone decides that it exists. */
export async function lookUpAccount(rails, { bankCode, accountNumber }) {
    const bank = (await rails.banks()).banks.find(({ code }) => code === bankCode);
    if (!bank) throw invalidField('bankCode', 'Choose a bank from the list.');
    const holder = await rails.findAccount(bankCode, accountNumber);
    if (!holder) {
        const message = `${bank.name} has no account with that number.`;
        throw new Refusal('NAME_NOT_RESOLVED', message, { fields: { accountNumber: message } });
    }
    return { bankCode, bankName: bank.name, accountNumber, accountName: holder.accountName };
}

/** The fields of a transaction that pays a bank account. It keeps its own copy of the details. */
export function payoutFields(bank, details) {
    return {
        status: 'pending',
        counterparty: `${bank.accountName}, ${bank.bankName} ${maskAccountNumber(bank.accountNumber)}`,
        bankCode: bank.bankCode,
        details: { bank, ...details },
    };
}
