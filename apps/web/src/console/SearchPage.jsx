import { useSearchParams } from 'react-router';
import { Loaded, Rows } from '../components/States.jsx';
import { Input } from './Actions.jsx';
import { useRead } from './api.js';
import { Transactions, UserLink } from './Transactions.jsx';

function Results({ users, transactions }) {
    if (transactions.length > 0) return <Transactions transactions={transactions} open />;
    return (
        <Rows
            items={users}
            empty="Nothing matches. A search needs the whole reference, number or name."
        >
            {({ id, fullName, username, phone, email }) => (
                <>
                    <UserLink userId={id} fullName={fullName} />
                    <p className="text-quiet">
                        @{username} · {phone ?? email}
                    </p>
                </>
            )}
        </Rows>
    );
}

export function SearchPage() {
    const [params, setParams] = useSearchParams();
    const query = useRead(`/search?${params}`, { enabled: params.has('q') });
    function search(event) {
        event.preventDefault();
        setParams(new URLSearchParams(new FormData(event.target)));
    }
    return (
        <>
            <h1 className="page-title">Search</h1>
            <form className="flex flex-wrap items-end gap-2" onSubmit={search}>
                <Input
                    label="Reference, NIP session id, phone, e-mail or username"
                    name="q"
                    defaultValue={params.get('q')}
                />
                <button className="button main">Search</button>
            </form>
            {params.has('q') && <Loaded query={query}>{(found) => <Results {...found} />}</Loaded>}
        </>
    );
}
