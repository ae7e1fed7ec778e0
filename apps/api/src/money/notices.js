import { formatCrypto, formatNaira, formatPowerToken } from '@crypto-naira/shared/format';
import { formatDebit, reversalTitle } from '@crypto-naira/shared/transactions';
import { railsAmountKobo } from './records.js';

// What users are told about their transactions.

function notice({ id, userId }, title, body) {
    return { userId, transactionId: id, title, body };
}

export function paidNotice(transaction) {
    const { counterparty, reference, details } = transaction;
    const amount = formatNaira(railsAmountKobo(transaction));
    const token = details.token ? ` Token: ${formatPowerToken(details.token)}.` : '';
    const title = { sell: 'Paid to your bank', transfer_bank: 'Transfer paid', bill: 'Bill paid' };
    const body = `${amount} was paid to ${counterparty}.${token} Ref ${reference}.`;
    return notice(transaction, title[transaction.type], body);
}

export function reversedNotice(transaction) {
    const { counterparty, reference } = transaction;
    const body = `The payment to ${counterparty} did not go through, so ${formatDebit(transaction)} is back in your wallet. Ref ${reference}.`;
    return notice(transaction, reversalTitle(transaction), body);
}

export function boughtNotice(transaction) {
    const { cryptoAmount, assetCode, nairaKobo } = transaction;
    const body = `You bought ${formatCrypto(cryptoAmount, assetCode)} for ${formatNaira(nairaKobo)}.`;
    return notice(transaction, `${assetCode} bought`, body);
}

export function sentNotice(transaction) {
    const { type, nairaKobo, counterparty } = transaction;
    const title = type === 'request_payment' ? 'Request paid' : 'Money sent';
    return notice(transaction, title, `You paid ${formatNaira(nairaKobo)} to ${counterparty}.`);
}

export function receivedNotice(transaction) {
    const { nairaKobo, counterparty } = transaction;
    const body = `You received ${formatNaira(nairaKobo)} from ${counterparty}.`;
    return notice(transaction, 'Money received', body);
}

export function depositNotice(transaction) {
    const { status, cryptoAmount, assetCode } = transaction;
    const amount = formatCrypto(cryptoAmount, assetCode);
    return status === 'completed'
        ? notice(transaction, `${assetCode} received`, `${amount} is in your wallet.`)
        : notice(transaction, 'Deposit dropped', `The network dropped your deposit of ${amount}.`);
}
