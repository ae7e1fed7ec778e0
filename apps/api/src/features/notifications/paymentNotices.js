import { formatNaira } from '@crypto-naira/shared/format';
import { FAST_POLL_WINDOW_MS, formatDebit, reversalTitle } from '@crypto-naira/shared/transactions';
import { netKobo } from '../../money/transactions.js';

// What users are told about their transactions.

export function noticeAbout({ id, userId }, title, body) {
    return { userId, transactionId: id, title, body };
}

/** A notice about a payee, whose name is what gives way in an SMS. With a `kind`, it is sent too. */
function payeeNotice(transaction, title, [before, after], kind) {
    const parts = [before, transaction.counterparty, `${after} Ref ${transaction.reference}.`];
    return { ...noticeAbout(transaction, title, parts.join('')), message: kind && { kind, parts } };
}

/** `more` is a further sentence. If it `isNeeded`, it is sent to a user whose app is closed. */
export function paidNotice(transaction, title, { more = '', isNeeded } = {}) {
    const isLate = transaction.updatedAt - transaction.createdAt > FAST_POLL_WINDOW_MS;
    const words = [`${formatNaira(netKobo(transaction))} was paid to `, `.${more}`];
    return payeeNotice(transaction, title, words, isLate ? 'outcome' : isNeeded && 'update');
}

export function reversedNotice(transaction) {
    const after = ` did not go through, so ${formatDebit(transaction)} is back in your wallet.`;
    return payeeNotice(
        transaction,
        reversalTitle(transaction),
        ['The payment to ', after],
        'outcome',
    );
}

/** Senders choose their own names, and phones make a link of a web address or a long number. */
function withoutLinks(name) {
    const hasNumber = name.match(/\p{Nd}/gu)?.length > 4;
    return (hasNumber ? name.replace(/\p{Nd}/gu, '') : name)
        .replace(/[^\p{L}\p{M}\p{Nd}'’&,-]+/gu, ' ')
        .trim();
}

export function receivedNotice(transaction, senderName = transaction.counterparty) {
    const { nairaKobo, counterparty, reference } = transaction;
    const before = `You received ${formatNaira(nairaKobo)} from `;
    const parts = [before, withoutLinks(senderName) || 'someone', `. Ref ${reference}.`];
    return {
        ...noticeAbout(transaction, 'Money received', `${before}${counterparty}.`),
        message: { kind: 'incoming', worthKobo: nairaKobo, parts },
    };
}
