import { formatLagosDate } from '@crypto-naira/shared/lagosTime';
import { sumsOf } from '@crypto-naira/shared/requests';
import { Printer } from 'lucide-react';
import { Facts } from '../components/Facts.jsx';
import { Status } from '../components/Status.jsx';
import { BankTransfer } from './BankTransfer.jsx';
import { CoinTransfer } from './CoinTransfer.jsx';
import { Payments } from './Payments.jsx';

export function Invoice({ shareCode, shown }) {
    const { requesterName, payerLabel, description, createdAt, dueDate, status, deposits } = shown;
    const { asked, received, left } = sumsOf(shown);
    const isOpen = status === 'open';
    const isPaid = status === 'paid';
    const Transfer = shown.usdCents ? CoinTransfer : BankTransfer;
    return (
        <>
            <section className="card space-y-3">
                <div className="flex items-center justify-between gap-3">
                    <p className="font-medium text-quiet">{isPaid ? 'Receipt' : 'Invoice'}</p>
                    <Status of={isOpen && received ? 'part paid' : status} />
                </div>
                <h1 className="section-title">
                    {requesterName} {isPaid ? 'asked' : 'asks'} for
                </h1>
                <p className="text-3xl font-bold tracking-tight tabular-nums">{asked}</p>
                <Facts
                    facts={[
                        ['For', description],
                        ['To be paid by', payerLabel],
                        ['Made', createdAt && formatLagosDate(createdAt)],
                        ['Due', dueDate && formatLagosDate(dueDate)],
                        ['Received', received],
                        ['Left to pay', isOpen && received && left],
                    ]}
                />
            </section>
            {!isOpen && (
                <p role="status" className="card">
                    {isPaid
                        ? 'This request is paid. Thank you.'
                        : `This request is ${status}. Do not pay it.`}
                </p>
            )}
            {deposits?.length > 0 && <Payments deposits={deposits} />}
            {isOpen && <Transfer shareCode={shareCode} {...shown} />}
            <p className="hidden text-quiet print:block">{location.href}</p>
            {(isOpen || isPaid) && (
                <button className="button w-full print:hidden" onClick={() => window.print()}>
                    <Printer size={18} />
                    Print {isPaid ? 'receipt' : 'invoice'}
                </button>
            )}
        </>
    );
}
