import { formatShortCrypto } from '@crypto-naira/shared/format';
import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { Rows } from '../components/States.jsx';
import { Status } from '../components/Status.jsx';

function stageOf({ status, confirmations }) {
    if (status === 'pending') return confirmations > 0 ? 'confirming' : 'seen';
    return status === 'completed' ? 'received' : 'failed';
}

function Payment(deposit) {
    const { cryptoAmount, assetCode, status, confirmations, requiredConfirmations } = deposit;
    return (
        <>
            <p className="flex items-center justify-between gap-3 font-semibold tabular-nums">
                {formatShortCrypto(cryptoAmount, assetCode)}
                <Status of={stageOf(deposit)} />
            </p>
            <p className="text-quiet">
                {status === 'pending'
                    ? `${confirmations} of ${requiredConfirmations} confirmations. Do not send it again.`
                    : `${formatLagosDateTime(deposit.createdAt)}, Lagos time`}
            </p>
            <p className="font-mono text-xs text-quiet">{deposit.txid}</p>
        </>
    );
}

export function Payments({ deposits }) {
    return (
        <section aria-live="polite" className="space-y-2">
            <h2 className="section-title">Payments</h2>
            <Rows items={deposits}>{(deposit) => <Payment {...deposit} />}</Rows>
        </section>
    );
}
