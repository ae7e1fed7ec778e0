import { userLookupSchema } from '@crypto-naira/shared/schemas/payments';
import { useWatch } from 'react-hook-form';
import { FormField } from '../../components/Form';
import { LookupResult } from '../../components/LookupResult';
import { useLookup } from '../../hooks/useLookup';
import { useHasPaused } from '../../hooks/useTypingPause';

/** Finds the user that a form's field names. */
export function useUserLookup(form, name) {
    const handle = useWatch({ control: form.control, name });
    const { data, error } = userLookupSchema.safeParse({ handle });
    const lookup = useLookup('/users/lookup', data);
    const typingError =
        useHasPaused(handle) && handle.length >= 8 ? error?.issues[0].message : undefined;
    return {
        ...lookup,
        typingError,
        label: lookup.found && `${lookup.found.fullName} (@${lookup.found.username})`,
    };
}

export function UserField({ form, name, lookup }) {
    return (
        <>
            <FormField
                form={form}
                name={name}
                label="Username or phone number"
                placeholder="@username or 0803 000 0001"
                error={lookup.typingError}
            />
            <LookupResult lookup={lookup} name={lookup.label} />
        </>
    );
}
