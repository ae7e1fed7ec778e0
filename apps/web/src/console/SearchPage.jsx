import { useSearchParams } from 'react-router';
import { Loaded, Rows } from '../components/States.jsx';
import { Input } from './Actions.jsx';
import { useRead } from './api.js';
import { Filters } from './Lists.jsx';
import { Transactions } from './Transactions.jsx';
import { UserLink } from './UserLink.jsx';

function Results({ users, transactions }) {
    const empty = 'Nothing matches. A search needs whole names, or a whole number or reference.';
    return (
        <>
            <Rows items={users} empty={transactions.length === 0 && empty}>
                {(user) => (
                    <>
                        <UserLink userId={user.id} {...user} />
                        <p className="text-quiet">
                            @{user.username} ·{' '}
                            {user.phone ?? user.email ?? `${user.closedContact}, closed`}
                        </p>
                    </>
                )}
            </Rows>
            <Transactions transactions={transactions} open />
        </>
    );
}

export function SearchPage() {
    const [params] = useSearchParams();
    const query = useRead(`/search?${params}`, { enabled: params.has('q') });
    return (
        <>
            <Filters label="Search">
                {({ q }) => (
                    <Input
                        label="Name, contact, username, account number, address, reference, session id or transaction hash"
                        name="q"
                        defaultValue={q}
                    />
                )}
            </Filters>
            {params.has('q') && <Loaded query={query}>{(found) => <Results {...found} />}</Loaded>}
        </>
    );
}
