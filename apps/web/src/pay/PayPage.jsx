import { formatNaira } from '@crypto-naira/shared/format';
import { formatLagosDate } from '@crypto-naira/shared/lagosTime';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Check, Copy } from 'lucide-react';
import { Brand, SandboxStrip } from '../components/Brand.jsx';
import { Facts } from '../components/Facts.jsx';
import { Loaded, Problem } from '../components/States.jsx';
import { Status } from '../components/Status.jsx';
import { request } from '../request.js';

function HowToPay({ account, owedKobo }) {
    const copy = useMutation({
        mutationFn: () => navigator.clipboard.writeText(account.accountNumber),
    });
    if (!account)
        return (
            <Problem
                error={{ message: 'We cannot show the account just now. This page keeps trying.' }}
            />
        );
    return (
        <section className="card space-y-4">
            <h2 className="text-base font-semibold">
                Transfer {formatNaira(owedKobo)} from any bank to
            </h2>
            <p className="text-center text-3xl font-bold tabular-nums select-all">
                {account.accountNumber}
            </p>
            <button className="button main w-full" onClick={() => copy.mutate()}>
                {copy.isSuccess ? <Check size={18} /> : <Copy size={18} />}
                {copy.isSuccess ? 'Copied' : 'Copy account number'}
            </button>
            <Problem
                error={copy.isError && { message: 'Select the number and copy it by hand.' }}
            />
            <Facts
                facts={[
                    ['Bank', account.bankName],
                    ['Account name', account.accountName],
                ]}
            />
            <p className="text-quiet">
                This account is for this request only. The page updates when your transfer arrives.
            </p>
        </section>
    );
}

function Request({
    requesterName,
    nairaKobo,
    receivedKobo,
    description,
    dueDate,
    status,
    account,
}) {
    return (
        <>
            <section className="card space-y-3">
                <div className="flex items-start justify-between gap-3">
                    <h1 className="text-base font-semibold">{requesterName} asks for</h1>
                    <Status of={status} />
                </div>
                <p className="text-3xl font-bold tracking-tight tabular-nums">
                    {formatNaira(nairaKobo)}
                </p>
                <Facts
                    facts={[
                        ['For', description],
                        ['Due', dueDate && formatLagosDate(dueDate)],
                        ['Received', receivedKobo > 0 && formatNaira(receivedKobo)],
                    ]}
                />
            </section>
            {status === 'open' ? (
                <HowToPay account={account} owedKobo={nairaKobo - receivedKobo} />
            ) : (
                <p role="status" className="card">
                    {status === 'paid'
                        ? 'This request is paid. Thank you.'
                        : `This request is ${status}. Do not pay it.`}
                </p>
            )}
        </>
    );
}

export function PayPage({ shareCode }) {
    const query = useQuery({
        queryKey: ['request'],
        queryFn: () => request(`/pay/api/${shareCode}`),
        refetchInterval: ({ state }) => state.data?.status === 'open' && 3000,
    });
    return (
        <>
            <SandboxStrip mode={query.data?.mode} />
            <main className="mx-auto max-w-md space-y-4 p-5">
                <Brand />
                <Loaded query={query}>{(shown) => <Request {...shown} />}</Loaded>
            </main>
        </>
    );
}
