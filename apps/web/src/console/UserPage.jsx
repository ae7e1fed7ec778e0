import { useParams } from 'react-router';
import { Loaded, Rows } from '../components/States.jsx';
import { useRead } from './api.js';
import { Actions } from './LogPage.jsx';
import { Tickets } from './QueuePage.jsx';
import { UserTransactions } from './Transactions.jsx';
import { UserCard } from './UserCard.jsx';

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
                        {file.setAsides.length > 0 && (
                            <>
                                <h2 className="text-base font-semibold">Not credited</h2>
                                <Rows items={file.setAsides}>{({ summary }) => summary}</Rows>
                            </>
                        )}
                        <UserTransactions userId={id} />
                    </section>
                </div>
            )}
        </Loaded>
    );
}
