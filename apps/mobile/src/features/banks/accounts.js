import { maskAccountNumber } from '@crypto-naira/shared/format';

/** What people call a bank: the 'GTBank' of 'Guaranty Trust Bank (GTBank)'. */
export function shortBankName(name) {
    return (
        name.match(/\(([A-Z]{3,4}|\w+Bank)\)$/)?.[1] ??
        name.replace(/ (Microfinance Bank|of Nigeria)$/, '')
    );
}

export function describeAccount({ bankName, accountNumber }) {
    return `${shortBankName(bankName)} ${maskAccountNumber(accountNumber)}`;
}

export function payeeFacts(account) {
    return [
        ['To', account.accountName],
        ['Bank', describeAccount(account)],
    ];
}

// By name, since connectors give the same bank different codes.
const POPULAR = [
    /^opay/i,
    /^palmpay/i,
    /^moniepoint/i,
    /^kuda/i,
    /^(guaranty|gtb)/i,
    /^access bank( plc)?$/i,
    /^zenith/i,
    /^first bank/i,
    /^(united bank|uba)/i,
];

export function popularFirst(banks) {
    const popular = POPULAR.map((pattern) => banks.find(({ name }) => pattern.test(name))).filter(
        Boolean,
    );
    return [...popular, ...banks.filter((bank) => !popular.includes(bank))];
}
