import { bankAccountSchema } from '@crypto-naira/shared/schemas/trade';
import { parseAccountNumber } from '@crypto-naira/shared/typedText';
import { useWatch } from 'react-hook-form';
import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { FormField, useFormControl } from '../../components/Form';
import { LookupResult } from '../../components/LookupResult';
import { Picker } from '../../components/Picker';
import { Avatar, Loaded } from '../../components/ui';
import { useLookup } from '../../hooks/useLookup';
import { useHasPaused } from '../../hooks/useTypingPause';
import { popularFirst, shortBankName } from './accounts';

export const NO_ACCOUNT = { bankCode: '', accountNumber: '' };

const bankOptions = ({ banks }) =>
    popularFirst(banks).map((bank) => ({
        ...bank,
        lead: <Avatar name={shortBankName(bank.name)} />,
    }));

/** Looks up the holder of the form's account. `account` is set once the name has resolved. */
export function useAccountLookup(form) {
    const [bankCode, accountNumber] = useWatch({
        control: form.control,
        name: ['bankCode', 'accountNumber'],
    });
    const banks = useGet(keys.banks, '/banks', {
        staleTime: 600_000,
        select: bankOptions,
    });
    const input = bankAccountSchema.safeParse({ bankCode, accountNumber }).data;
    const lookup = useLookup('/banks/resolve', input);
    const bankName = banks.data?.find(({ code }) => code === bankCode)?.name;
    // The button waits for a name, so a wrong length is pointed out as soon as typing pauses.
    const typingError =
        useHasPaused(accountNumber) && accountNumber !== ''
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
