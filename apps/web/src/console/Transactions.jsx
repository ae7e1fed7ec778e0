import { formatCrypto, formatNaira, formatPowerToken } from '@crypto-naira/shared/format';
import { formatLagosDateTime, formatLagosTime } from '@crypto-naira/shared/lagosTime';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Facts } from '../components/Facts.jsx';
import { Loaded, Rows } from '../components/States.jsx';
import { Status } from '../components/Status.jsx';
import { request } from '../request.js';
import { ActionButton } from './Actions.jsx';
import { AdjustLink } from './adjustments/AdjustLink.jsx';
import { BASE } from './api.js';
import { Section } from './Lists.jsx';
import { UserLink } from './UserLink.jsx';

function answerInWords({ said, at }) {
    const words = said
        ? `said ${said === 'unknown' ? 'that they never had it' : said}`
        : 'did not answer';
    return `At ${formatLagosTime(at, { seconds: true })} the rails ${words}.`;
}

export function RequeryButton({ id }) {
    return (
        <ActionButton path={`/transactions/${id}/requery`} done={answerInWords}>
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
        ['Number', bill?.customerNumber],
        [
            'Token',
            transaction.token
                ? formatPowerToken(transaction.token)
                : transaction.tokenDue && 'Not come yet',
        ],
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
                    {transaction.status === 'pending' && (
                        <AdjustLink propose="fail_payout" reference={transaction.reference} />
                    )}
                </div>
            )}
        </div>
    );
}

export function Transactions({ transactions, open, empty }) {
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
        <Section title="Transactions">
            <Loaded query={query}>
                {({ pages }) => (
                    <Transactions
                        transactions={pages.flatMap((page) => page.transactions)}
                        empty="No transactions."
                    />
                )}
            </Loaded>
            {query.hasNextPage && (
                <button className="button" onClick={() => query.fetchNextPage()}>
                    Show more
                </button>
            )}
        </Section>
    );
}
