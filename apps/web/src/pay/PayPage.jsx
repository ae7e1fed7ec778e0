import { useQuery } from '@tanstack/react-query';
import { Brand, SandboxStrip } from '../components/Brand.jsx';
import { Loaded, Problem } from '../components/States.jsx';
import { request } from '../request.js';
import { Invoice } from './Invoice.jsx';

const WRONG_LINK = {
    message: 'We know no request at this link. It may be mistyped or cut short: ask for it again.',
};

const canChange = ({ status, deposits = [] }) =>
    status === 'open' || deposits.some((deposit) => deposit.status === 'pending');

function Freshness({ query: { data, isError } }) {
    if (!data || !canChange(data)) return null;
    return isError ? (
        <p role="alert" className="warning print:hidden">
            The connection is lost, so this page may be out of date. A payment arrives all the same.
        </p>
    ) : (
        <p className="text-quiet print:hidden">This page updates as your payment arrives.</p>
    );
}

export function PayPage({ shareCode }) {
    const query = useQuery({
        queryKey: ['request'],
        queryFn: () => request(`/pay/api/${shareCode}`),
        enabled: Boolean(shareCode),
        refetchInterval: ({ state }) => Boolean(state.data) && canChange(state.data) && 3000,
    });
    return (
        <>
            <SandboxStrip mode={query.data?.mode} />
            <main className="mx-auto max-w-md space-y-4 p-5">
                <Brand />
                <Freshness query={query} />
                {!shareCode || query.error?.code === 'NOT_FOUND' ? (
                    <Problem error={WRONG_LINK} />
                ) : (
                    <Loaded query={query}>
                        {(shown) => <Invoice shareCode={shareCode} shown={shown} />}
                    </Loaded>
                )}
            </main>
        </>
    );
}
