import { formatCrypto, formatNaira } from '@crypto-naira/shared/format';
import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { Facts } from '../components/Facts.jsx';
import { Loaded, Rows } from '../components/States.jsx';
import { Status } from '../components/Status.jsx';
import { request } from '../request.js';
import { ActionButton } from './Actions.jsx';
import { BASE } from './api.js';

export function UserLink({ userId, fullName }) {
    return (
        <Link className="link" to={`/users/${userId}`}>
            {fullName}
        </Link>
    );
}

export function RequeryButton({ id }) {
    return (
        <ActionButton path={`/transactions/${id}/requery`} done="Asked the rails.">
            Re-query now
        </ActionButton>
    );
}

function Details({ transaction }) {
    const { id, fullName, cryptoAmount, assetCode, payoutKobo, bank, bill, deposit, timeline } =
        transaction;
    const facts = [
        ['User', fullName && <UserLink {...transaction} />],
        ['Crypto', cryptoAmount && formatCrypto(cryptoAmount, assetCode)],
        ['Payout', payoutKobo && formatNaira(payoutKobo)],
        ['With', transaction.counterparty],
        ['Account', bank?.accountNumber],
        ['Note', transaction.note],
        ['NIP session id', transaction.sessionId],
        [
            'Chain transaction',
            deposit && `${deposit.txid} (${deposit.confirmations} confirmations)`,
        ],
        ['Reason', transaction.failureReason],
    ];
    return (
        <div className="space-y-3 pt-3">
            <Facts facts={facts} />
            <ol aria-label="Timeline" className="space-y-2">
                {timeline.map(({ status, at }, place) => (
                    <li
                        key={place}
                        className="flex items-center justify-between gap-3 tabular-nums"
                    >
                        <Status of={status} />
                        {formatLagosDateTime(at, { seconds: true })}
                    </li>
                ))}
            </ol>
            {(bank ?? bill) && (
                <div className="flex flex-wrap items-center gap-3">
                    <RequeryButton id={id} />
                </div>
            )}
        </div>
    );
}

export function Transactions({ transactions, open, empty = 'No transactions.' }) {
    return (
        <Rows items={transactions} empty={empty}>
            {(transaction) => (
                <details open={open}>
                    <summary className="flex cursor-pointer items-start justify-between gap-3">
                        <span>
                            <span className="block font-semibold">
                                {transaction.title} · {formatNaira(transaction.nairaKobo)}
                            </span>
                            <span className="text-quiet">
                                {transaction.reference} ·{' '}
                                {formatLagosDateTime(transaction.createdAt)}
                            </span>
                        </span>
                        <Status of={transaction.status} />
                    </summary>
                    <Details transaction={transaction} />
                </details>
            )}
        </Rows>
    );
}

export function UserTransactions({ userId }) {
    const query = useInfiniteQuery({
        queryKey: ['transactions', userId],
        queryFn: ({ pageParam }) =>
            request(`${BASE}/users/${userId}/transactions?page=${pageParam}`),
        initialPageParam: '1',
        getNextPageParam: ({ nextPage }) => nextPage,
        refetchInterval: 5000,
    });
    return (
        <>
            <h2 className="text-base font-semibold">Transactions</h2>
            <Loaded query={query}>
                {({ pages }) => (
                    <Transactions transactions={pages.flatMap((page) => page.transactions)} />
                )}
            </Loaded>
            {query.hasNextPage && (
                <button className="button" onClick={() => query.fetchNextPage()}>
                    Show more
                </button>
            )}
        </>
    );
}
