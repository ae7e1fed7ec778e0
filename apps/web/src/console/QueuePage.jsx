import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { Link, useSearchParams } from 'react-router';
import { Choices } from '../components/Choices.jsx';
import { Loaded, Rows } from '../components/States.jsx';
import { Status } from '../components/Status.jsx';
import { useFiltered } from './api.js';
import { Pager } from './Lists.jsx';
import { Frozen } from './UserLink.jsx';

const STATUSES = [
    ['open', 'Open'],
    ['answered', 'Answered'],
    ['closed', 'Closed'],
];

export function Tickets({ tickets, empty }) {
    return (
        <Rows items={tickets} empty={empty}>
            {({ id, subject, status, fullName, frozenReason, waitingSince, updatedAt }) => (
                <Link to={`/tickets/${id}`} className="flex items-start justify-between gap-3">
                    <span>
                        <span className="link block">{subject}</span>
                        <span className="text-quiet">
                            {fullName && `${fullName} · `}
                            {waitingSince && 'Waiting since '}
                            {formatLagosDateTime(waitingSince ?? updatedAt)}
                        </span>
                        <Frozen frozenReason={frozenReason} />
                    </span>
                    <Status of={status} />
                </Link>
            )}
        </Rows>
    );
}

export function QueuePage() {
    const [params, setParams] = useSearchParams();
    const status = params.get('status') ?? 'open';
    return (
        <>
            <Choices
                label="Status"
                options={STATUSES}
                value={status}
                onChange={(next) => setParams({ status: next })}
            />
            <Loaded query={useFiltered('/tickets')}>
                {({ tickets, nextPage }) => (
                    <>
                        <Tickets tickets={tickets} empty={`No tickets are ${status}.`} />
                        <Pager nextPage={nextPage} />
                    </>
                )}
            </Loaded>
        </>
    );
}
