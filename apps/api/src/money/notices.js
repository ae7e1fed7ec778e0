import { formatCrypto, formatNaira, formatPowerToken } from '@crypto-naira/shared/format';
import { FAST_POLL_WINDOW_MS, formatDebit, reversalTitle } from '@crypto-naira/shared/transactions';
import { railsAmountKobo } from './records.js';

// What users are told about their transactions.

function notice({ id, userId }, title, body) {
    return { userId, transactionId: id, title, body };
}

/** A notice about a payee, whose name is what gives way in an SMS. With a `kind`, it is sent too. */
function payeeNotice(transaction, title, [before, after], kind) {
    const parts = [before, transaction.counterparty, `${after} Ref ${transaction.reference}.`];
    return { ...notice(transaction, title, parts.join('')), message: kind && { kind, parts } };
}

function paidWords(transaction) {
    const { token } = transaction.details;
    const after = token ? `. Token: ${formatPowerToken(token)}.` : '.';
    return [`${formatNaira(railsAmountKobo(transaction))} was paid to `, after];
}

/** Senders choose their own names, and phones make a link of a web address or a long number. */
function withoutLinks(name) {
    const hasNumber = name.match(/\p{Nd}/gu)?.length > 4;
    return (hasNumber ? name.replace(/\p{Nd}/gu, '') : name)
        .replace(/[^\p{L}\p{M}\p{Nd}'’&,-]+/gu, ' ')
        .trim();
}

export function paidNotice(transaction) {
    const { type, details, createdAt, updatedAt } = transaction;
    const title = { sell: 'Paid to your bank', transfer_bank: 'Transfer paid', bill: 'Bill paid' };
    const isLate = updatedAt - createdAt > FAST_POLL_WINDOW_MS;
    const kind = isLate ? 'outcome' : details.token && 'update';
    return payeeNotice(transaction, title[type], paidWords(transaction), kind);
}

export function lateTokenNotice(transaction) {
    return payeeNotice(transaction, 'Your token is ready', paidWords(transaction), 'update');
}

export function reversedNotice(transaction) {
    const after = ` did not go through, so ${formatDebit(transaction)} is back in your wallet.`;
    const title = reversalTitle(transaction);
    return payeeNotice(transaction, title, ['The payment to ', after], 'outcome');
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

export function receivedNotice(transaction, senderName = transaction.counterparty) {
    const { nairaKobo, counterparty, reference } = transaction;
    const before = `You received ${formatNaira(nairaKobo)} from `;
    const parts = [before, withoutLinks(senderName) || 'someone', `. Ref ${reference}.`];
    return {
        ...notice(transaction, 'Money received', `${before}${counterparty}.`),
        message: { kind: 'incoming', worthKobo: nairaKobo, parts },
    };
}
