// Params of the Ticket screen that start a new ticket with its first message written.

export const RAISE_LIMIT = { text: 'Please raise my limit.' };

export function helpWith(transaction) {
    const { reference } = transaction;
    return {
        transactionRef: reference,
        text: `I need help with ${reference} (${transaction.title}).`,
    };
}
