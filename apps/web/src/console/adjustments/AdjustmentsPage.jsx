import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { Loaded, Rows } from '../../components/States.jsx';
import { Status } from '../../components/Status.jsx';
import { ActionButton } from '../Actions.jsx';
import { useAgent, useFiltered } from '../api.js';
import { Pager } from '../Lists.jsx';
import { SetAsides } from '../UserCard.jsx';
import { UserLink } from '../UserLink.jsx';
import { Proposal } from './Proposal.jsx';

function Adjustment({
    adjustment: { id, summary, reason, status, proposedBy, decidedBy, createdAt, key, ...user },
}) {
    const isOwn = useAgent().email === proposedBy;
    return (
        <>
            <p className="flex items-start justify-between gap-3 font-medium">
                {summary}
                <Status of={status} />
            </p>
            <p>
                {reason} <UserLink {...user} />
            </p>
            <p className="text-quiet">
                {formatLagosDateTime(createdAt)} · proposed by {proposedBy}
                {decidedBy && ` · ${status} by ${decidedBy}`}
            </p>
            {status === 'waiting' && (
                <div className="flex flex-wrap gap-2 pt-2">
                    <ActionButton main path={`/adjustments/${id}/approve`} disabled={isOwn}>
                        Approve
                    </ActionButton>
                    <ActionButton path={`/adjustments/${id}/decline`}>
                        {isOwn ? 'Withdraw' : 'Decline'}
                    </ActionButton>
                </div>
            )}
        </>
    );
}

export function AdjustmentsPage() {
    const suspense = useFiltered('/suspense');
    return (
        <>
            <Proposal />
            <Loaded query={useFiltered('/adjustments')}>
                {({ adjustments, nextPage }) => (
                    <>
                        <Rows items={adjustments} empty="None yet.">
                            {(adjustment) => <Adjustment adjustment={adjustment} />}
                        </Rows>
                        <Loaded query={suspense}>{(held) => <SetAsides {...held} />}</Loaded>
                        <Pager nextPage={nextPage ?? suspense.data?.nextPage} />
                    </>
                )}
            </Loaded>
        </>
    );
}
