import { useParams } from 'react-router';
import { Loaded } from '../components/States.jsx';
import { Actions } from './LogPage.jsx';
import { Tickets } from './QueuePage.jsx';
import { UserTransactions } from './Transactions.jsx';
import { UserCard } from './UserCard.jsx';
import { useRead } from './api.js';

export function UserPage() {
    const { id } = useParams();
    return (
        <Loaded query={useRead(`/users/${id}`)}>
            {(file) => (
                <div key={id} className="grid items-start gap-4 lg:grid-cols-2">
                    <h1 className="page-title lg:col-span-2">{file.user.fullName}</h1>
                    <section className="space-y-4">
                        <UserCard {...file} />
                        <h2 className="text-base font-semibold">Tickets</h2>
                        <Tickets tickets={file.tickets} empty="No tickets." />
                        <h2 className="text-base font-semibold">What agents did</h2>
                        <Actions actions={file.actions} />
                    </section>
                    <section className="space-y-4">
                        <UserTransactions userId={id} />
                    </section>
                </div>
            )}
        </Loaded>
    );
}
