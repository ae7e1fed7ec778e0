import { toNairaText } from '@crypto-naira/shared/amounts';
import { PHONE_CATEGORIES, PLAN_CATEGORIES } from '@crypto-naira/shared/bills';
import { formatNaira } from '@crypto-naira/shared/format';
import { parseBillCustomer } from '@crypto-naira/shared/schemas/payments';
import { useState } from 'react';
import { keys } from '../../api/keys';
import { useGet, useMe } from '../../api/queries';
import { FormField, NairaField, useFormControl } from '../../components/Form';
import { LookupResult } from '../../components/LookupResult';
import { Picker } from '../../components/Picker';
import { Chips, Loaded, Screen } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useLookup } from '../../hooks/useLookup';
import { ConfirmFooter } from '../confirm/ConfirmFooter';
import { nairaPayment, useBalanceHint, useEntered } from '../confirm/nairaPayment';
import { useConfirm } from '../confirm/useConfirm';
import { Payees } from '../send/Payees';
import { billFacts } from '../transactions/describe';
import { CATEGORIES, billFormSchema } from './billForm';

const TABS = Object.entries(CATEGORIES).map(([category, { label }]) => [category, label]);
const BLANK = { providerCode: '', customerNumber: '', nairaKobo: '', planCode: '' };

const PRESETS = [10_000, 20_000, 50_000, 100_000, 200_000, 500_000].map((kobo) => [
    kobo,
    formatNaira(kobo),
]);

/** The user's own number, and the meters and numbers that they have paid for. */
function Customers({ category, onChoose }) {
    const phone = useMe().data?.phone ?? '';
    const own = PHONE_CATEGORIES.includes(category) && parseBillCustomer(category, phone).value;
    return (
        <Payees
            which={(payee) => payee.category === category}
            first={own ? [{ customerName: 'My number', customerNumber: own }] : []}
            nameOf={(payee) => [payee.customerName ?? payee.providerName, payee.customerNumber]}
            onChoose={({ providerCode, customerNumber }) =>
                onChoose({ customerNumber, ...(providerCode && { providerCode }) })
            }
        />
    );
}

export function BillsScreen() {
    const [category, setCategory] = useState('power');
    const billers = useGet(keys.billers, '/billers', { select: (reply) => reply.billers });
    const form = useApiForm(billFormSchema(category), BLANK);
    const provider = useFormControl(form, 'providerCode');
    const plan = useFormControl(form, 'planCode');

    const providers = billers.data?.filter((each) => each.category === category) ?? [];
    const biller = providers.find(({ code }) => code === provider.value);
    const entered = useEntered(form);
    const chosen = biller?.plans.find(({ code }) => code === plan.value);
    const nairaKobo = chosen?.amountKobo ?? entered.nairaKobo;
    const confirm = useConfirm({ type: 'bill', nairaKobo, payoutKobo: nairaKobo }, [
        category,
        entered.values,
    ]);
    const balanceHint = useBalanceHint();
    const customerNumber = parseBillCustomer(category, entered.values.customerNumber).value;
    const needsName = Boolean(biller?.validates && customerNumber);
    const customer = useLookup(
        '/billers/resolve',
        needsName ? { category, providerCode: biller.code, customerNumber } : undefined,
    );

    function review(values) {
        const facts = billFacts({
            providerName: biller.name,
            customerNumber,
            customerName: customer.found?.customerName,
            planName: chosen?.name,
        });
        return confirm.open(
            nairaPayment('bill', facts, { type: 'bill', category, ...values, nairaKobo }),
        );
    }

    function changeCategory(next) {
        setCategory(next);
        form.reset(BLANK);
    }

    function changeProvider(code) {
        provider.onChange(code);
        form.resetField('planCode');
    }

    const plans = biller?.plans.map(({ code, name, amountKobo }) => ({
        code,
        name: `${name} · ${formatNaira(amountKobo)}`,
    }));
    return (
        <Screen
            title="Pay a bill"
            footer={
                <ConfirmFooter
                    confirm={confirm}
                    disabled={needsName && !customer.found}
                    onPress={form.handleSubmit(review)}
                />
            }
        >
            <Chips label="Category" options={TABS} value={category} onChange={changeCategory} />
            <Customers category={category} onChoose={form.fill} />
            <Loaded query={billers}>
                {() => (
                    <Picker
                        label="Provider"
                        placeholder="Choose a provider"
                        options={providers}
                        {...provider}
                        onChange={changeProvider}
                    />
                )}
            </Loaded>
            <FormField
                form={form}
                name="customerNumber"
                label={CATEGORIES[category].number}
                inputMode={PHONE_CATEGORIES.includes(category) ? 'tel' : 'numeric'}
            />
            <LookupResult lookup={customer} name={customer.found?.customerName} />
            {PLAN_CATEGORIES.includes(category) ? (
                plans && (
                    <Picker label="Plan" placeholder="Choose a plan" options={plans} {...plan} />
                )
            ) : (
                <NairaField form={form} hint={balanceHint} />
            )}
            {category === 'airtime' && (
                <Chips
                    label="Usual amounts"
                    options={PRESETS}
                    value={nairaKobo}
                    onChange={(kobo) => form.fill({ nairaKobo: toNairaText(kobo) })}
                />
            )}
        </Screen>
    );
}
