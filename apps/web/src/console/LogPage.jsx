import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { Loaded, Rows } from '../components/States.jsx';
import { useRead } from './api.js';
import { UserLink } from './Transactions.jsx';

export function Actions({ actions }) {
    return (
        <Rows items={actions} empty="Nothing yet.">
            {(entry) => (
                <>
                    <p>
                        <b className="font-semibold">{entry.actor}</b> {entry.action}{' '}
                        {entry.userId && <UserLink {...entry} />}
                    </p>
                    <p className="text-quiet">
                        {[formatLagosDateTime(entry.createdAt), entry.detail]
                            .filter(Boolean)
                            .join(' · ')}
                    </p>
                </>
            )}
        </Rows>
    );
}

export function LogPage() {
    return (
        <>
            <h1 className="page-title">Log</h1>
            <p className="text-quiet">
                The latest 100 actions of agents and operators, in Lagos time.
            </p>
            <Loaded query={useRead('/log')}>
                {({ actions }) => <Actions actions={actions} />}
            </Loaded>
        </>
    );
}
