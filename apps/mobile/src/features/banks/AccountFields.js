import { bankAccountSchema } from '@crypto-naira/shared/schemas/trade';
import { parseAccountNumber } from '@crypto-naira/shared/typedText';
import { useWatch } from 'react-hook-form';
import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { FormField, useFormControl } from '../../components/Form';
import { LookupResult } from '../../components/LookupResult';
import { Picker } from '../../components/Picker';
import { Loaded } from '../../components/ui';
import { useDebounced } from '../../hooks/useDebounced';
import { useLookup } from '../../hooks/useLookup';

export const NO_ACCOUNT = { bankCode: '', accountNumber: '' };

/** Looks up the holder of the form's account. `account` is set once the name has resolved. */
export function useAccountLookup(form) {
    const [bankCode, accountNumber] = useWatch({
        control: form.control,
        name: ['bankCode', 'accountNumber'],
    });
    const banks = useGet(keys.banks, '/banks', {
        staleTime: 600_000,
        select: (reply) => reply.banks,
    });
    const input = bankAccountSchema.safeParse({ bankCode, accountNumber }).data;
    const lookup = useLookup('/banks/resolve', input);
    const bankName = banks.data?.find(({ code }) => code === bankCode)?.name;
    // The button waits for a name, so a wrong length is pointed out as soon as typing pauses.
    const typingError =
        useDebounced(accountNumber) && accountNumber.length >= 9
            ? parseAccountNumber(accountNumber).error
            : undefined;
    return {
        banks,
        lookup,
        typingError,
        account: lookup.found && { ...input, bankName, ...lookup.found },
    };
}

export function AccountFields({ form, holder: { banks, lookup, typingError } }) {
    const bank = useFormControl(form, 'bankCode');
    return (
        <>
            <Loaded query={banks}>
                {(options) => (
                    <Picker label="Bank" placeholder="Choose a bank" options={options} {...bank} />
                )}
            </Loaded>
            <FormField
                form={form}
                name="accountNumber"
                label="Account number"
                placeholder="10 digits"
                inputMode="numeric"
                error={typingError}
            />
            <LookupResult lookup={lookup} name={lookup.found?.accountName} />
        </>
    );
}
