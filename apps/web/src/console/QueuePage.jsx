import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { Link, useSearchParams } from 'react-router';
import { Loaded, Rows } from '../components/States.jsx';
import { Status } from '../components/Status.jsx';
import { useRead } from './api.js';

export function Tickets({ tickets, empty }) {
    return (
        <Rows items={tickets} empty={empty}>
            {({ id, subject, status, fullName, updatedAt }) => (
                <Link to={`/tickets/${id}`} className="flex items-start justify-between gap-3">
                    <span>
                        <span className="link block">{subject}</span>
                        <span className="text-quiet">
                            {[fullName, formatLagosDateTime(updatedAt)].filter(Boolean).join(' · ')}
                        </span>
                    </span>
                    <Status of={status} />
                </Link>
            )}
        </Rows>
    );
}

export function QueuePage() {
    const [params, setParams] = useSearchParams({ status: 'open' });
    const status = params.get('status');
    return (
        <>
            <h1 className="page-title">Tickets</h1>
            <div className="flex flex-wrap gap-2">
                {['open', 'answered', 'closed'].map((each) => (
                    <button
                        key={each}
                        aria-pressed={each === status}
                        className={`button capitalize ${each === status ? 'main' : ''}`}
                        onClick={() => setParams({ status: each })}
                    >
                        {each}
                    </button>
                ))}
            </div>
            <Loaded query={useRead(`/tickets?${params}`)}>
                {({ tickets }) => <Tickets tickets={tickets} empty={`No tickets are ${status}.`} />}
            </Loaded>
        </>
    );
}
