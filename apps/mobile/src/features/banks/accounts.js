import { maskAccountNumber } from '@crypto-naira/shared/format';
import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';

/** The saved accounts, the last used first. */
export function useBankAccounts() {
    return useGet(keys.bankAccounts, '/bank-accounts', {
        select: ({ bankAccounts }) => bankAccounts,
    });
}

export function describeAccount({ bankName, accountNumber }) {
    return `${bankName} ${maskAccountNumber(accountNumber)}`;
}

export function payeeFacts(account) {
    return [
        ['To', account.accountName],
        ['Bank', describeAccount(account)],
    ];
}
