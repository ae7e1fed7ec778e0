import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { useParams } from 'react-router';
import { Loaded } from '../components/States.jsx';
import { Status } from '../components/Status.jsx';
import { ActionButton, ActionForm, Input } from './Actions.jsx';
import { useRead } from './api.js';
import { Transactions, UserTransactions } from './Transactions.jsx';
import { SetAsides, UserCard } from './UserCard.jsx';

function Message({ from, text, imageUrl, createdAt }) {
    return (
        <li
            className={`w-fit max-w-[90%] space-y-1 rounded-xl p-3 ${from === 'agent' ? 'ml-auto bg-green-100' : 'bg-slate-100'}`}
        >
            {imageUrl && (
                <a href={imageUrl} target="_blank" rel="noreferrer" className="block">
                    <img
                        src={imageUrl}
                        alt="Attached by the user"
                        className="max-h-64 rounded-lg"
                    />
                </a>
            )}
            <p className="whitespace-pre-wrap">{text}</p>
            <p className="text-xs text-quiet">
                {from === 'agent' ? 'Support' : 'User'} · {formatLagosDateTime(createdAt)}
            </p>
        </li>
    );
}

function TransactionInQuestion({ reference }) {
    return (
        <Loaded query={useRead(`/search?q=${reference}`)}>
            {({ transactions }) => <Transactions transactions={transactions} open />}
        </Loaded>
    );
}

function Ticket({ id, userId, subject, status, transactionRef, messages }) {
    const close = status !== 'closed' && (
        <ActionButton path={`/tickets/${id}/close`} body={{ lastMessageId: messages.at(-1).id }}>
            Close ticket
        </ActionButton>
    );
    return (
        <div className="grid items-start gap-4 lg:grid-cols-2">
            <div className="flex items-start justify-between gap-3 lg:col-span-2">
                <h1 className="page-title">{subject}</h1>
                <Status of={status} />
            </div>
            <section className="space-y-4">
                <div className="card space-y-4">
                    <ol className="space-y-3">
                        {messages.map((message) => (
                            <Message key={message.id} {...message} />
                        ))}
                    </ol>
                    <ActionForm path={`/tickets/${id}/reply`} label="Send reply" main more={close}>
                        <Input wide as="textarea" rows={3} label="Reply" name="text" />
                    </ActionForm>
                </div>
                {transactionRef && <TransactionInQuestion reference={transactionRef} />}
            </section>
            <section className="space-y-4">
                <Loaded query={useRead(`/users/${userId}`)}>
                    {(file) => (
                        <>
                            <UserCard {...file} />
                            <SetAsides {...file} />
                        </>
                    )}
                </Loaded>
                <UserTransactions userId={userId} />
            </section>
        </div>
    );
}

export function TicketPage() {
    const { id } = useParams();
    return (
        <Loaded query={useRead(`/tickets/${id}`)}>
            {(ticket) => <Ticket key={id} {...ticket} />}
        </Loaded>
    );
}
