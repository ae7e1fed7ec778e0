import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { Loaded, Rows } from '../components/States.jsx';
import { Input } from './Actions.jsx';
import { useFiltered } from './api.js';
import { Filters, Pager } from './Lists.jsx';
import { UserLink } from './UserLink.jsx';

export function LogEntries({ actions, hidesUser }) {
    return (
        <Rows items={actions} empty="No entries.">
            {(entry) => (
                <>
                    <p>
                        <b className="font-semibold">{entry.actor}</b> {entry.action}{' '}
                        {!hidesUser && <UserLink {...entry} />}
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
            <Filters label="Filter">
                {({ q, from, to, userId }) => (
                    <>
                        <Input label="Who, or what" name="q" required={false} defaultValue={q} />
                        <Input
                            label="From"
                            name="from"
                            type="date"
                            required={false}
                            defaultValue={from}
                        />
                        <Input
                            label="To"
                            name="to"
                            type="date"
                            required={false}
                            defaultValue={to}
                        />
                        <input type="hidden" name="userId" defaultValue={userId} />
                    </>
                )}
            </Filters>
            <Loaded query={useFiltered('/log')}>
                {({ actions, nextPage }) => (
                    <>
                        <LogEntries actions={actions} />
                        <Pager nextPage={nextPage} />
                    </>
                )}
            </Loaded>
        </>
    );
}
