/** The item that tells support that a report is at odds with a credit. */
export function contradictionOf({ id, userId, reference }, arrival, what) {
    return {
        key: `${reference} ${what}`,
        kind: 'contradiction',
        summary: `${reference} ${what}: ${arrival.summary}.`,
        userId,
        transactionId: id,
    };
}
