import { maskAccountNumber } from '@crypto-naira/shared/format';
import { netKobo } from '../../money/transactions.js';
import { paidNotice, reversedNotice } from '../notifications/paymentNotices.js';
import { plainLetters } from '../users/plainLetters.js';

const NARRATION_LENGTH = 100;

/** Banks refuse, or garble, any other character. */
function narrationOf({ reference, details: { note = '' } }) {
    const words = plainLetters(note)
        .replace(/['’]/g, '')
        .replace(/[^A-Za-z0-9.,/-]+/g, ' ')
        .trim();
    return `${reference} ${words || 'Crypto Naira'}`.slice(0, NARRATION_LENGTH).trim();
}

/** The rail of a kind that pays a bank account. `paidTitle` heads the notice that it has. */
export function payoutRail(paidTitle) {
    return {
        name: 'payouts',
        payeeOf: ({ bankCode }) => bankCode,
        instruction(transaction) {
            const { bankCode, accountNumber, accountName } = transaction.details.bank;
            return {
                bankCode,
                accountNumber,
                accountName,
                amountKobo: netKobo(transaction),
                narration: narrationOf(transaction),
            };
        },
        reasons: {
            failed: 'The bank could not complete the transfer.',
            returned: 'The bank returned the money.',
        },
        notices: {
            paid: (transaction) => paidNotice(transaction, paidTitle),
            reversed: reversedNotice,
        },
    };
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
