import { NAIRA } from '@crypto-naira/shared/amounts';
import { useSearchParams } from 'react-router';
import { Choices } from '../../components/Choices.jsx';
import { ActionForm, Input } from '../Actions.jsx';
import { useRead } from '../api.js';

const ACCOUNTS = [
    ['user', 'A user'],
    ['losses', 'Losses'],
    ['held', 'The bank or custody'],
    ['trading', 'Trading'],
    ['fees', 'Fees'],
    ['capital', 'Our own money'],
];

export function MoneyInputs({ label = 'Amount', required = true }) {
    const codes = useRead('/status').data?.assets.map(({ code }) => code) ?? [];
    return (
        <>
            <Input
                label="Currency"
                name="currency"
                options={[NAIRA, ...codes].map((code) => [code, code])}
            />
            <Input label={label} name="amount" inputMode="decimal" required={required} />
        </>
    );
}

const Reference = ({ reference }) => (
    <Input label="Reference" name="reference" defaultValue={reference} />
);
const UserInput = ({ label }) => (
    <Input label={label} name="user" placeholder="Phone, e-mail or username" required={false} />
);

/** Each kind's name, and its inputs. Those of suspense start from the money's own row. */
const OF_SUSPENSE = {
    credit: ['Credit it', () => <UserInput label="To, if not its owner" />],
    write_off: ['Write it off, and keep it'],
    sent_back: ['It was sent back, or never came'],
};
const OTHERS = {
    take_back: ['Take back a refund or credit', Reference],
    fail_payout: ['Fail a payout', Reference],
    lost_payment: [
        'Book a payout lost in a restore',
        (filled) => (
            <>
                <Reference {...filled} />
                <UserInput label="Who made it, unless it is a loss" />
                <MoneyInputs label="Coins sold, unless at today’s rate" required={false} />
            </>
        ),
    ],
    other: [
        'Another correction',
        () => (
            <>
                <MoneyInputs />
                <Input label="From" name="from" options={ACCOUNTS} defaultValue="losses" />
                <Input label="To" name="to" options={ACCOUNTS} />
                <UserInput label="The user, if any" />
                <Input
                    label="The reference that it settles, if any"
                    name="settles"
                    required={false}
                />
            </>
        ),
    ],
};

export function Proposal() {
    const [params, setParams] = useSearchParams();
    const { propose: kind, ...filled } = Object.fromEntries(params);
    const kinds = filled.setAside ? OF_SUSPENSE : OTHERS;
    const [name, Inputs] = kinds[kind] ?? [];
    return (
        <div className="card space-y-4">
            {filled.setAside && <p className="font-mono text-xs">{filled.setAside}</p>}
            <Choices
                label="Kind"
                options={Object.entries(kinds).map(([each, [label]]) => [each, label])}
                value={kind}
                onChange={(propose) => setParams({ ...filled, propose })}
            />
            {name && (
                <ActionForm
                    key={params}
                    path="/adjustments"
                    name={String(params)}
                    body={{ kind, setAside: filled.setAside }}
                    label="Propose"
                    main
                    onDone={() => setParams({})}
                >
                    {Inputs && <Inputs reference={filled.reference} />}
                    <Input label="Reason" name="reason" />
                </ActionForm>
            )}
            <p className="text-quiet">
                Nothing moves until another manager approves. A user loses at most their balance,
                and the rest is our loss.
            </p>
        </div>
    );
}
