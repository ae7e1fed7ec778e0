import { toNairaText } from '@crypto-naira/shared/amounts';
import { typedNaira } from '@crypto-naira/shared/schemas/fields';
import { z } from 'zod';
import { useOverview } from '../../api/queries';
import { NairaField } from '../../components/Form';
import { Button, Loaded, Screen } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { payeeFacts } from '../banks/accounts';
import { Destination, useDestination } from '../banks/Destination';
import { ConfirmFooter } from '../confirm/ConfirmFooter';
import { nairaPayment, useBalanceHint, useEntered } from '../confirm/nairaPayment';
import { useConfirm } from '../confirm/useConfirm';

const schema = z.object({ nairaKobo: typedNaira });
const TYPE = 'transfer_bank';

function Withdrawal({ overview }) {
    const form = useApiForm(schema, { nairaKobo: '' });
    const destination = useDestination(overview.bankAccounts);
    const { account } = destination;
    const { nairaKobo } = useEntered(form);
    const confirm = useConfirm({ type: TYPE, nairaKobo, payoutKobo: nairaKobo }, [
        nairaKobo,
        account?.id,
    ]);

    function review(checked) {
        const { bankCode, accountNumber } = account;
        return confirm.open(
            nairaPayment('withdrawal', payeeFacts(account), {
                type: TYPE,
                bankCode,
                accountNumber,
                ...checked,
            }),
        );
    }
    const all = overview.nairaKobo > 0 && (
        <Button
            kind="link"
            label="All"
            onPress={() => form.fill({ nairaKobo: toNairaText(overview.nairaKobo) })}
        />
    );
    return (
        <Screen
            title="Withdraw"
            footer={
                <ConfirmFooter
                    confirm={confirm}
                    label="Withdraw"
                    disabled={!account}
                    onPress={form.handleSubmit(review)}
                />
            }
        >
            <NairaField form={form} hint={useBalanceHint()} end={all} />
            <Destination destination={destination} />
        </Screen>
    );
}

export function WithdrawScreen() {
    const query = useOverview();
    if (query.data) return <Withdrawal overview={query.data} />;
    return (
        <Screen title="Withdraw">
            <Loaded query={query} />
        </Screen>
    );
}
