import { formatNaira } from '@crypto-naira/shared/format';
import { Link } from 'react-router';
import { Facts } from '../../components/Facts.jsx';
import { ActionForm, Input } from '../Actions.jsx';
import { MoneyInputs } from '../adjustments/Proposal.jsx';
import { Section } from '../Lists.jsx';

const DIRECTIONS = [
    ['in', 'Money in'],
    ['out', 'Money out'],
];
const PURPOSES = [
    ['capital', 'Our own money'],
    ['trading', 'One side of a trade elsewhere'],
    ['losses', 'A bank charge or network fee'],
];

export function Treasury({ float: { bankKobo, ledgerKobo } }) {
    const isKnown = bankKobo !== null;
    return (
        <div className="grid items-start gap-5 lg:grid-cols-2">
            <Section title="The float">
                <div className="card">
                    <Facts
                        facts={[
                            ['The bank says', isKnown ? formatNaira(bankKobo) : 'It does not say'],
                            ['The ledger says', formatNaira(ledgerKobo)],
                            ['Not recorded', isKnown && formatNaira(bankKobo - ledgerKobo)],
                        ]}
                    />
                </div>
                <Link className="link" to="/adjustments?kind=treasury">
                    What has been recorded
                </Link>
            </Section>
            <Section title="Record a move at the bank or in custody">
                <div className="card">
                    <ActionForm
                        path="/adjustments"
                        name="treasury"
                        body={{ kind: 'treasury' }}
                        label="Record"
                        main
                    >
                        <MoneyInputs />
                        <Input label="Which way" name="direction" options={DIRECTIONS} />
                        <Input label="What it was" name="against" options={PURPOSES} />
                        <Input label="Reason" name="reason" />
                    </ActionForm>
                </div>
            </Section>
        </div>
    );
}
