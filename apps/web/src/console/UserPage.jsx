import { Link, useNavigate, useParams } from 'react-router';
import { Loaded } from '../components/States.jsx';
import { ActionForm, Input } from './Actions.jsx';
import { useRead } from './api.js';
import { Section } from './Lists.jsx';
import { LogEntries } from './LogPage.jsx';
import { Tickets } from './QueuePage.jsx';
import { UserTransactions } from './Transactions.jsx';
import { SetAsides, UserCard } from './UserCard.jsx';

function UserFile({ file }) {
    const navigate = useNavigate();
    const { id, fullName } = file.user;
    return (
        <div className="grid items-start gap-5 lg:grid-cols-2">
            <h1 className="page-title lg:col-span-2">{fullName}</h1>
            <div className="space-y-5">
                <UserCard {...file} />
                <Section title="Tickets">
                    <Tickets tickets={file.tickets} />
                    <ActionForm
                        path={`/users/${id}/message`}
                        label="Send message"
                        onDone={(ticket) => navigate(`/tickets/${ticket.id}`)}
                    >
                        <Input wide as="textarea" rows={2} label="Write to them" name="text" />
                    </ActionForm>
                </Section>
                <Section title="Their name">
                    <ActionForm path={`/users/${id}/name`} label="Correct name">
                        <Input label="The right name" name="fullName" />
                        <Input label="How you know" name="reason" />
                    </ActionForm>
                </Section>
                <Section title="What was done">
                    <LogEntries actions={file.actions} hidesUser />
                    <Link className="link" to={`/log?userId=${id}`}>
                        Open in the log
                    </Link>
                </Section>
            </div>
            <div className="space-y-5">
                <SetAsides {...file} />
                <UserTransactions userId={id} />
            </div>
        </div>
    );
}

export function UserPage() {
    const { id } = useParams();
    return (
        <Loaded query={useRead(`/users/${id}`)}>
            {(file) => <UserFile key={id} file={file} />}
        </Loaded>
    );
}
