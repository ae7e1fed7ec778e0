import { formatNaira } from '@crypto-naira/shared/format';
import { CopyButton } from '../components/CopyButton.jsx';
import { Facts } from '../components/Facts.jsx';
import { Problem } from '../components/States.jsx';

export function BankTransfer({ account, nairaKobo, receivedKobo }) {
    if (!account)
        return (
            <Problem
                error={{ message: 'We cannot show the account just now. This page keeps trying.' }}
            />
        );
    return (
        <section className="card grid gap-4">
            <h2 className="section-title">
                Transfer {formatNaira(nairaKobo - receivedKobo)} from any bank to
            </h2>
            <p className="text-center text-3xl font-bold tabular-nums select-all">
                {account.accountNumber}
            </p>
            <CopyButton main label="Copy account number" text={account.accountNumber} />
            <Facts
                facts={[
                    ['Bank', account.bankName],
                    ['Account name', account.accountName],
                ]}
            />
            <p className="text-quiet">This account is for this request only.</p>
        </section>
    );
}
