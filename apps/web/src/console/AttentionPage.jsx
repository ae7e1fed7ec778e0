import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { Loaded, Rows } from '../components/States.jsx';
import { ActionForm, Input } from './Actions.jsx';
import { useRead } from './api.js';
import { RequeryButton, Transactions, UserLink } from './Transactions.jsx';

const KINDS = {
    contradiction: 'Contradictions from the rails',
    not_credited: 'Money in that was not credited',
    unreadable: 'Reports that could not be used',
    spam: 'Unknown tokens and dust',
};

function Item(item) {
    const { id, summary, userId, transactionId, transactionType, count, createdAt } = item;
    const requery = ['sell', 'transfer_bank', 'bill'].includes(transactionType) && (
        <RequeryButton id={transactionId} />
    );
    return (
        <>
            <p className="font-medium">{summary}</p>
            <p className="pb-2 text-quiet">
                {count > 1 && `${count} since `}
                {formatLagosDateTime(createdAt)} {userId && <UserLink {...item} />}
            </p>
            <ActionForm path={`/attention/${id}/handled`} label="Mark handled" more={requery}>
                <Input label="What was done" name="reason" />
            </ActionForm>
        </>
    );
}

export function AttentionPage() {
    return (
        <>
            <h1 className="page-title">Needs attention</h1>
            <Loaded query={useRead('/attention')}>
                {({ stuck, items }) => (
                    <>
                        <h2 className="text-base font-semibold">Pending over 10 minutes</h2>
                        <Transactions transactions={stuck} open empty="None." />
                        {Object.entries(KINDS).map(([kind, title]) => (
                            <section key={kind} className="space-y-4">
                                <h2 className="text-base font-semibold">{title}</h2>
                                <Rows
                                    items={items.filter((item) => item.kind === kind)}
                                    empty="None."
                                >
                                    {(item) => <Item {...item} />}
                                </Rows>
                            </section>
                        ))}
                    </>
                )}
            </Loaded>
        </>
    );
}
