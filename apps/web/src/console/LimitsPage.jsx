import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { Facts } from '../components/Facts.jsx';
import { Loaded, Rows } from '../components/States.jsx';
import { Status } from '../components/Status.jsx';
import { ActionForm, Input } from './Actions.jsx';
import { BASE, useFiltered } from './api.js';
import { Pager } from './Lists.jsx';
import { UserLink } from './UserLink.jsx';

function LimitRequest(request) {
    const { id, legalName, accounts, createdAt } = request;
    const imageUrl = `${BASE}/limits/${id}/image`;
    const holder = ({ accountName, matches }) => (
        <>
            {accountName} <Status of={matches ? 'matches' : 'mismatch'} />
        </>
    );
    const decline = (
        <button className="button" name="status" value="declined">
            Decline
        </button>
    );
    return (
        <div className="grid items-start gap-4 lg:grid-cols-2">
            <a href={imageUrl} target="_blank" rel="noreferrer">
                <img src={imageUrl} alt="Their ID" loading="lazy" className="max-h-80 rounded-lg" />
            </a>
            <div className="space-y-4">
                <Facts
                    facts={[
                        ['User', <UserLink key="user" {...request} />],
                        ['Asked', formatLagosDateTime(createdAt)],
                        ['Legal name', legalName],
                        ...accounts.map((each) => [
                            `${each.bankName} ${each.accountNumber}`,
                            holder(each),
                        ]),
                        ['Bank accounts', accounts.length === 0 && 'None saved'],
                    ]}
                />
                <ActionForm
                    path={`/limits/${id}`}
                    body={{ status: 'approved' }}
                    label="Approve"
                    main
                    more={decline}
                >
                    <Input
                        wide
                        as="textarea"
                        rows={2}
                        label="Reason, which the user sees if you decline"
                        name="reason"
                    />
                </ActionForm>
            </div>
        </div>
    );
}

export function LimitsPage() {
    return (
        <Loaded query={useFiltered('/limits')}>
            {({ requests, nextPage }) => (
                <>
                    <Rows items={requests} empty="No one is waiting for a higher limit.">
                        {(request) => <LimitRequest {...request} />}
                    </Rows>
                    <Pager nextPage={nextPage} />
                </>
            )}
        </Loaded>
    );
}
