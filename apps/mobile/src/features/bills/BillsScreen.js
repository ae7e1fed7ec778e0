import { PHONE_CATEGORIES, PLAN_CATEGORIES } from '@crypto-naira/shared/bills';
import { formatNaira } from '@crypto-naira/shared/format';
import { parseBillCustomer } from '@crypto-naira/shared/schemas/payments';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { FormField, NairaField, useFormControl } from '../../components/Form';
import { LookupResult } from '../../components/LookupResult';
import { Picker } from '../../components/Picker';
import { Chips, Loaded, Screen } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useLookup } from '../../hooks/useLookup';
import { ConfirmFooter } from '../confirm/ConfirmFooter';
import { useNairaPayment } from '../confirm/useNairaPayment';
import { billFacts } from '../transactions/describe';
import { CATEGORIES, billFormSchema } from './billForm';

const TABS = Object.entries(CATEGORIES).map(([category, { label }]) => [category, label]);
const BLANK = { providerCode: '', customerNumber: '', nairaKobo: '', planCode: '' };

export function BillsScreen() {
    const [category, setCategory] = useState('power');
    const billers = useGet(keys.billers, '/billers', { select: (reply) => reply.billers });
    const payment = useNairaPayment(() => billers.refetch());
    const form = useApiForm(billFormSchema(category), BLANK);
    const provider = useFormControl(form, 'providerCode');
    const plan = useFormControl(form, 'planCode');

    const providers = billers.data?.filter((each) => each.category === category) ?? [];
    const biller = providers.find(({ code }) => code === provider.value);
    const customerNumber = parseBillCustomer(
        category,
        useWatch({ control: form.control, name: 'customerNumber' }),
    ).value;
    const needsName = Boolean(biller?.validates && customerNumber);
    const customer = useLookup(
        '/billers/resolve',
        needsName ? { category, providerCode: biller.code, customerNumber } : undefined,
    );

    function review(values) {
        const chosen = biller.plans.find(({ code }) => code === values.planCode);
        const nairaKobo = chosen?.amountKobo ?? values.nairaKobo;
        const facts = billFacts({
            providerName: biller.name,
            customerNumber,
            customerName: customer.found?.customerName,
            planName: chosen?.name,
        });
        return payment.pay({
            what: 'bill',
            nairaKobo,
            facts,
            body: { type: 'bill', category, ...values, nairaKobo },
        });
    }

    function changeCategory(chosen) {
        setCategory(chosen);
        form.reset(BLANK);
        payment.close();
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
                    confirm={payment}
                    disabled={needsName && !customer.found}
                    onPress={form.handleSubmit(review)}
                />
            }
        >
            <Chips label="Category" options={TABS} value={category} onChange={changeCategory} />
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
                <NairaField form={form} hint={payment.balanceHint} />
            )}
        </Screen>
    );
}
