import { lagosDate } from '@crypto-naira/shared/lagosTime';
import { typedDollars, typedNaira } from '@crypto-naira/shared/schemas/fields';
import { requestFields } from '@crypto-naira/shared/schemas/payments';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { DateField } from '../../components/DateField';
import { FormError, FormField, NairaField, useFormControl } from '../../components/Form';
import { Button, Chips, Screen } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useOnce } from '../../hooks/useOnce';
import { useIsOnline } from '../../stores/connection';
import { UserField, useUserLookup } from '../send/UserField';

const inNaira = requestFields.omit({ usdCents: true }).extend({ nairaKobo: typedNaira });
const inDollars = requestFields.omit({ nairaKobo: true }).extend({ usdCents: typedDollars });
const fromOutside = (fields) =>
    fields.omit({ payer: true }).refine(({ payerLabel }) => payerLabel, {
        path: ['payerLabel'],
        message: 'Say who should pay.',
    });
const SCHEMAS = {
    user: inNaira.omit({ payerLabel: true }),
    outside: fromOutside(inNaira),
    abroad: fromOutside(inDollars),
};
const TABS = [
    ['user', 'App user'],
    ['outside', 'Someone else'],
    ['abroad', 'In dollars'],
];
const BLANK = {
    payer: '',
    payerLabel: '',
    nairaKobo: '',
    usdCents: '',
    description: '',
    dueDate: null,
};

export function NewRequestScreen({ navigation }) {
    const client = useQueryClient();
    const isOnline = useIsOnline();
    const [kind, setKind] = useState('user');
    const [today] = useState(() => lagosDate(Date.now()));
    const keyFor = useOnce();
    const form = useApiForm(SCHEMAS[kind], BLANK, async (values) => {
        const request = await api.post('/requests', values, { headers: keyFor(values) });
        client.setQueryData(keys.request(request.id), request);
        client.invalidateQueries({ queryKey: keys.requests('sent') });
        navigation.replace('Request', { id: request.id });
    });
    const payer = useUserLookup(form, 'payer');
    const dueDate = useFormControl(form, 'dueDate');
    const footer = (
        <>
            <FormError form={form} />
            <Button
                label="Create request"
                busy={form.isBusy}
                disabled={!isOnline || (kind === 'user' && !payer.found)}
                onPress={form.submit}
            />
        </>
    );
    return (
        <Screen title="Request money" footer={footer}>
            <Chips label="Ask" options={TABS} value={kind} onChange={setKind} />
            {kind === 'user' ? (
                <UserField form={form} name="payer" lookup={payer} />
            ) : (
                <FormField
                    form={form}
                    name="payerLabel"
                    label="Their name"
                    autoCapitalize="words"
                    hint="You get a link to share. They need no account."
                />
            )}
            {kind === 'abroad' ? (
                <NairaField
                    key="dollars"
                    form={form}
                    name="usdCents"
                    prefix="$"
                    hint="They pay in USDT or USDC, which you can sell to your bank."
                />
            ) : (
                <NairaField form={form} />
            )}
            <FormField
                form={form}
                name="description"
                label="What is it for?"
                autoCapitalize="sentences"
            />
            <DateField label="Due date (optional)" earliest={today} {...dueDate} />
        </Screen>
    );
}
