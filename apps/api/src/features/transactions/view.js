import { plain } from '@crypto-naira/shared/amounts';
import { netKobo } from '../../money/transactions.js';
import { lacksToken } from '../bills/rail.js';
import { PAYMENT_KINDS } from '../paymentKinds.js';

// What came in has no kind to name it.
const INCOMING_TITLES = {
    deposit_crypto: ({ status, assetCode }) =>
        status === 'completed' ? `Received ${assetCode}` : `${assetCode} deposit`,
    fund_naira: () => 'Naira added',
    transfer_user: () => 'Money received',
    request_payment: ({ details }) =>
        details.isPart ? 'Part payment of a request' : 'Request paid to you',
};

export const TRANSACTION_TYPES = [
    ...new Set([...PAYMENT_KINDS.map(({ type }) => type), ...Object.keys(INCOMING_TITLES)]),
];

export const adjustmentTitle = ({ direction }) =>
    direction === 'in' ? 'Credited by support' : 'Taken back by support';

function titleOf(row) {
    const kind = PAYMENT_KINDS.find(({ name }) => name === row.kind);
    return (kind?.title ?? (row.details.adjustment ? adjustmentTitle : INCOMING_TITLES[row.type]))(
        row,
    );
}

/** A transaction as the API shows it. */
export function transactionView(row) {
    const { details } = row;
    return {
        id: row.id,
        userId: row.userId,
        type: row.type,
        title: titleOf(row),
        direction: row.direction,
        status: row.status,
        assetCode: row.assetCode ?? null,
        cryptoAmount: row.cryptoAmount ? plain(row.cryptoAmount) : null,
        nairaKobo: row.nairaKobo,
        feeKobo: row.feeKobo,
        payoutKobo: details.bank || row.type === 'sell' ? netKobo(row) : null,
        rateNgn: details.rateNgn ?? null,
        typedField: details.typedField ?? null,
        counterparty: row.counterparty ?? null,
        note: details.note ?? null,
        quoteId: row.quoteId ?? null,
        requestId: details.requestId ?? null,
        idempotencyKey: row.idempotencyKey ?? null,
        reference: row.reference,
        failureReason: row.failureReason ?? null,
        sessionId: row.sessionId ?? null,
        token: details.token ?? null,
        tokenDue: row.status === 'completed' && lacksToken(row),
        bank: details.bank ?? null,
        bill: details.bill ?? null,
        deposit: details.deposit ?? null,
        adjustment: details.adjustment ?? null,
        quiet: row.listing === 'quiet',
        timeline: row.timeline,
        sentAt: row.sentAt ?? null,
        createdAt: row.createdAt,
        updatedAt: row.updatedAt,
    };
}
