import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { Link, useSearchParams } from 'react-router';
import { Choices } from '../components/Choices.jsx';
import { Loaded, Rows } from '../components/States.jsx';
import { ActionForm, Input } from './Actions.jsx';
import { AdjustLink } from './adjustments/AdjustLink.jsx';
import { useFiltered } from './api.js';
import { Pager, Section } from './Lists.jsx';
import { RequeryButton, Transactions } from './Transactions.jsx';
import { UserLink } from './UserLink.jsx';

const KINDS = {
    lost_payment: 'Payments lost in a restore',
    contradiction: 'Contradictions from the rails',
    not_credited: 'Money in that was not credited',
    stuck: 'Pending over 10 minutes',
    incomplete: 'Paid, with no token',
    halted: 'Price jumps',
    unreadable: 'Reports that could not be used',
    spam: 'Unknown tokens and dust',
};

/** The adjustment that most likely settles an item of each kind. */
const REMEDIES = {
    lost_payment: ({ facts }) => ({ propose: 'lost_payment', reference: facts.reference }),
    contradiction: ({ reference }) =>
        reference ? { propose: 'take_back', reference } : { propose: 'other' },
    not_credited: ({ key }) => ({ propose: 'credit', setAside: key }),
};

function Item({ item }) {
    const { id, kind, summary, transactionId, transactionType, count, createdAt, facts } = item;
    const more = (
        <>
            {['sell', 'transfer_bank', 'bill'].includes(transactionType) && (
                <RequeryButton id={transactionId} />
            )}
            {facts?.accountNumber && (
                <Link className="button" to={`/search?q=${facts.accountNumber}`}>
                    Who saved that account?
                </Link>
            )}
            {REMEDIES[kind] && <AdjustLink {...REMEDIES[kind](item)} />}
        </>
    );
    return (
        <>
            <p className="text-xs font-semibold text-quiet">{KINDS[kind]}</p>
            <p className="font-medium">{summary}</p>
            <p className="pb-2 text-quiet">
                {count > 1 && `${count} since `}
                {formatLagosDateTime(createdAt)}{' '}
                <UserLink
                    userId={item.userId}
                    fullName={item.fullName}
                    frozenReason={item.frozenReason}
                />
            </p>
            <ActionForm path={`/attention/${id}/handled`} label="Mark handled" more={more}>
                <Input label="What was done" name="reason" />
            </ActionForm>
        </>
    );
}

export function AttentionPage() {
    const [params, setParams] = useSearchParams();
    const kindsIn = (counts) =>
        Object.keys(KINDS)
            .filter((kind) => counts[kind] > 0)
            .map((kind) => [kind, `${KINDS[kind]}: ${counts[kind]}`]);
    return (
        <Loaded query={useFiltered('/attention')}>
            {({ counts, items, stuck, nextPage }) => (
                <>
                    <Choices
                        label="Kind"
                        options={[['', 'All'], ...kindsIn(counts)]}
                        value={params.get('kind') ?? ''}
                        onChange={(kind) => setParams({ kind })}
                    />
                    <Rows items={items} empty={stuck.length === 0 && 'Nothing needs attention.'}>
                        {(item) => <Item item={item} />}
                    </Rows>
                    {stuck.length > 0 && (
                        <Section title={KINDS.stuck}>
                            <Transactions transactions={stuck} open />
                        </Section>
                    )}
                    <Pager nextPage={nextPage} />
                </>
            )}
        </Loaded>
    );
}
